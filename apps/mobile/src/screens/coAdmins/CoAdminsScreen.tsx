import { Fragment, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { NumberedStep } from '../../components/NumberedStep';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { spacing } from '../../theme/theme';
import { AdminRow } from './AdminRow';

export function CoAdminsScreen({ navigation, route }: RootScreenProps<'CoAdmins'>): ReactElement {
	const { groupId } = route.params;
	const { t } = useTranslation('coAdmins');
	const admins = useAppSelector((state) => selectGroup(state, groupId)?.admins);

	return (
		<Screen
			title={t('title')}
			footer={
				<Button
					icon="qrcode-scan"
					label={t('scan.title')}
					onPress={() => navigation.navigate('AddCoAdmin', { groupId })}
				/>
			}
		>
			<Text variant="bodyLarge" color="onSurfaceVariant">
				{t('introduction')}
			</Text>
			<Card style={styles.admins}>
				{admins?.map((admin, index) => (
					<Fragment key={admin.fingerprint}>
						{index > 0 && <Divider />}
						<AdminRow admin={admin} index={index} />
					</Fragment>
				))}
			</Card>
			<Text role="heading" variant="titleMedium" style={styles.heading}>
				{t('steps.heading')}
			</Text>
			<Card style={styles.steps}>
				<NumberedStep number={1}>{t('steps.join')}</NumberedStep>
				<NumberedStep number={2}>
					<Trans
						t={t}
						i18nKey="steps.showCode"
						components={{ bold: <Text variant="titleSmall" /> }}
					/>
				</NumberedStep>
				<NumberedStep number={3}>{t('steps.scan')}</NumberedStep>
			</Card>
			<Notice tone="warning" title={t('warning.title')} message={t('warning.message')} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	admins: { marginTop: spacing.extraSmall, paddingVertical: 0 },
	heading: { marginTop: spacing.small },
	steps: { gap: spacing.large },
});
