import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/theme';
import { useNextPollAction } from '../admin/useNextPollAction';
import { ExportButton } from '../export/ExportButton';

export function TallyActions({ poll }: { poll: PollView }): ReactElement {
	const { groupId, id: pollId } = poll;
	const { t } = useTranslation(['tally', 'admin']);
	const navigation = useNavigation();
	const nextAction = useNextPollAction(poll);

	return (
		<View style={styles.row}>
			<Button
				variant="tonal"
				icon="presentation"
				label={t('present')}
				onPress={() => navigation.navigate('Presenter', { groupId, pollId })}
				style={styles.button}
			/>
			{nextAction ? (
				<Button label={nextAction.label} onPress={nextAction.confirmAndRun} style={styles.button} />
			) : (
				<ExportButton poll={poll} label={t('admin:tools.Export')} style={styles.button} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
	button: { flexGrow: 1, minWidth: '48%' },
});
