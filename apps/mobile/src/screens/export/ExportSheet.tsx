import { createExportFile, EXPORT_FORMATS, type ExportFormat } from '@hallvote/formats';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import type { IconName } from '../../components/Icon';
import { EmptyPollsIllustration } from '../../components/illustrations/EmptyPollsIllustration';
import { Notice } from '../../components/Notice';
import { ProgressIndicator } from '../../components/ProgressIndicator';
import { RadioOption } from '../../components/RadioOption';
import { createSubtask, useProgressTask } from '../../hooks/useProgressTask';
import { getErrorKey } from '../../i18n/getErrorKey';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectPolls } from '../../store/selectors';
import { spacing } from '../../theme/theme';
import { useMinutesLabels } from './useMinutesLabels';

/** The share of the progress bar that loading the votes takes. Writing the file takes the rest. */
const LOADING_FRACTION = 0.4;

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
	xlsx: 'file-table-outline',
	csv: 'file-delimited-outline',
	json: 'code-json',
	txt: 'text-long',
};

interface ExportSheetProps {
	groupId: string;
	/** Without it, every poll of the group is exported. */
	pollId?: string;
	onDismiss(): void;
}

export function ExportSheet({ groupId, pollId, onDismiss }: ExportSheetProps): ReactElement {
	const { t } = useTranslation(['exportSheet', 'errors']);
	const engine = useEngine();
	const { sharing } = useServices();
	const labels = useMinutesLabels();
	const { percent, runTask } = useProgressTask();
	const [format, setFormat] = useState<ExportFormat>('xlsx');
	const [hasVoteMismatch, setHasVoteMismatch] = useState(false);
	const groupPolls = useAppSelector((state) => selectPolls(state, groupId));
	const polls = groupPolls.filter(({ id }) => pollId === undefined || id === pollId);
	const unpublishedCount = polls.filter(({ result }) => !result).length;

	async function shareExport(): Promise<void> {
		setHasVoteMismatch(false);
		const pollIdsOldestFirst = polls.map(({ id }) => id).reverse();
		const file = await runTask(async (task) => {
			const { onProgress } = createSubtask(task, 0, LOADING_FRACTION);
			const source = await engine.getExportSource(groupId, pollIdsOldestFirst, onProgress);
			return createExportFile(source, { format, labels }, createSubtask(task, LOADING_FRACTION, 1));
		});
		if (file && (await sharing.shareFile(file)) === 'shared') onDismiss();
	}

	function showVoteMismatch(error: unknown): void {
		if (getErrorKey(error) !== 'resultVotesMismatch') throw error;
		setHasVoteMismatch(true);
	}

	if (polls.length === 0) {
		return (
			<BottomSheet isVisible title={t('title')} onDismiss={onDismiss}>
				<EmptyState
					illustration={<EmptyPollsIllustration />}
					title={t('empty.title')}
					message={t('empty.message')}
				/>
			</BottomSheet>
		);
	}

	return (
		<BottomSheet
			isVisible
			title={t(pollId ? 'singlePollTitle' : 'title')}
			subtitle={t('subtitle')}
			onDismiss={onDismiss}
			footer={
				<>
					{hasVoteMismatch && <FieldError message={t('errors:resultVotesMismatch')} />}
					{percent !== null && <ProgressIndicator label={t('preparing')} percent={percent} />}
					<Button
						icon="share-variant-outline"
						label={t('share')}
						onPress={() => shareExport().catch(showVoteMismatch)}
					/>
				</>
			}
		>
			{unpublishedCount > 0 && (
				<Notice
					tone="warning"
					icon="timer-sand"
					title={t('unpublished.title', { count: unpublishedCount })}
					message={t('unpublished.message', { count: unpublishedCount })}
				/>
			)}
			<View role="radiogroup" aria-label={t('format')} style={styles.formats}>
				{EXPORT_FORMATS.map((candidate) => (
					<RadioOption
						key={candidate}
						icon={FORMAT_ICONS[candidate]}
						label={t(`formats.${candidate}.label`)}
						description={t(`formats.${candidate}.description`)}
						isSelected={candidate === format}
						onPress={() => setFormat(candidate)}
					/>
				))}
			</View>
		</BottomSheet>
	);
}

const styles = StyleSheet.create({
	formats: { gap: spacing.small },
});
