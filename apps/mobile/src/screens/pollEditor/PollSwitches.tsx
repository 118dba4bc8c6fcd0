import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import type { PollForm } from './usePollForm';

interface PollSwitchesProps {
	groupId: string;
	form: PollForm;
}

export function PollSwitches({ groupId, form }: PollSwitchesProps): ReactElement {
	const { t } = useTranslation('pollEditor');
	const group = useAppSelector((state) => selectGroup(state, groupId));
	const { values, updateValues } = form;

	return (
		<Card style={styles.card}>
			<SwitchRow
				label={t('allowWriteIn')}
				value={values.allowWriteIn}
				onValueChange={(allowWriteIn) => updateValues({ allowWriteIn })}
			/>
			<Divider />
			<SwitchRow
				label={t('allowAbstain')}
				value={values.allowAbstain}
				onValueChange={(allowAbstain) => updateValues({ allowAbstain })}
			/>
			<Divider />
			<SwitchRow
				label={t('isGeofenced')}
				description={values.isGeofenced && !group?.geofence ? t('geofenceMissing') : undefined}
				value={values.isGeofenced}
				onValueChange={(isGeofenced) => updateValues({ isGeofenced })}
			/>
			{group?.credentials && (
				<>
					<Divider />
					<SwitchRow
						label={t('requiresCredential')}
						value={values.requiresCredential}
						onValueChange={(requiresCredential) => updateValues({ requiresCredential })}
					/>
				</>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: 0 },
});
