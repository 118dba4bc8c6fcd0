import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectVoterCount } from '../../store/selectors';
import type { ExportScope } from '../export/ExportSheet';
import { AgendaCard } from './AgendaCard';
import { useNextPollAction } from './useNextPollAction';

interface AdminPollCardProps {
	poll: PollView;
	onExport(scope: ExportScope): void;
}

export const AdminPollCard = memo(function AdminPollCard({
	poll,
	onExport,
}: AdminPollCardProps): ReactElement {
	const { groupId, id: pollId, title, status } = poll;
	const { t } = useTranslation(['admin', 'results']);
	const navigation = useNavigation();
	const voterCount = useAppSelector((state) => selectVoterCount(state, pollId));
	const nextAction = useNextPollAction(poll);
	const label = nextAction?.shortLabel ?? t('tools.Export');

	return (
		<AgendaCard
			title={title}
			status={status}
			summary={t(poll.result ? 'publishedVoterCount' : 'results:voterCount', { count: voterCount })}
			summaryIcon="poll"
			pressLabel={t('actionOnPoll', { action: t('showTally'), title })}
			onPress={() => navigation.navigate('Tally', { groupId, pollId })}
			action={
				<Button
					isCompact
					variant={status === 'closed' && !poll.result ? 'primary' : 'outlined'}
					icon={nextAction?.icon ?? 'tray-arrow-up'}
					label={label}
					aria-label={t('actionOnPoll', { action: label, title })}
					onPress={nextAction?.confirmAndRun ?? (() => onExport({ groupId, pollId }))}
				/>
			}
		/>
	);
});
