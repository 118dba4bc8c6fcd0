import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/theme';
import { useNextPollAction } from '../admin/useNextPollAction';
import { ExportSheet } from '../export/ExportSheet';

export function TallyActions({ poll }: { poll: PollView }): ReactElement {
	const { groupId, id: pollId } = poll;
	const { t } = useTranslation(['tally', 'admin']);
	const navigation = useNavigation();
	const nextAction = useNextPollAction(poll);
	const [isExportVisible, setIsExportVisible] = useState(false);

	return (
		<View style={styles.row}>
			<Button
				variant="tonal"
				icon="presentation"
				label={t('present')}
				onPress={() => navigation.navigate('Presenter', { groupId, pollId })}
				style={styles.button}
			/>
			<Button
				icon={nextAction ? undefined : 'tray-arrow-up'}
				label={nextAction?.label ?? t('admin:tools.Export')}
				onPress={nextAction?.confirmAndRun ?? (() => setIsExportVisible(true))}
				style={styles.button}
			/>
			{isExportVisible && (
				<ExportSheet scope={{ groupId, pollId }} onDismiss={() => setIsExportVisible(false)} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
	button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
