import type { DraftView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { AgendaCard } from './AgendaCard';
import { OpeningNotices } from './OpeningNotices';

interface DraftCardProps {
	groupId: string;
	draft: DraftView;
}

export const DraftCard = memo(function DraftCard({ groupId, draft }: DraftCardProps): ReactElement {
	const { title } = draft;
	const { t } = useTranslation('admin');
	const navigation = useNavigation();
	const engine = useEngine();
	const confirm = useConfirmation();

	async function openPoll(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('open.question'),
			message: t('open.message', { title }),
			confirmLabel: t('open.label'),
			content: <OpeningNotices groupId={groupId} draft={draft} />,
		});
		if (!isConfirmed) return;
		const pollId = await engine.openPoll(groupId, draft.id);
		navigation.navigate('Tally', { groupId, pollId });
	}

	return (
		<AgendaCard
			title={title}
			status="draft"
			summary={t('optionCount', { count: draft.optionLabels.length })}
			summaryIcon="pencil-outline"
			pressLabel={t('actionOnPoll', { action: t('edit'), title })}
			onPress={() => navigation.navigate('PollEditor', { groupId, draftId: draft.id })}
			action={
				<Button
					isCompact
					variant="tonal"
					icon="play"
					label={t('open.shortLabel')}
					aria-label={t('actionOnPoll', { action: t('open.shortLabel'), title })}
					onPress={openPoll}
				/>
			}
		/>
	);
});
