import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectVoterCount } from '../../store/selectors';
import { ExportButton } from '../export/ExportButton';
import { AgendaCard } from './AgendaCard';
import { useNextPollAction } from './useNextPollAction';

interface AdminPollCardProps {
	poll: PollView;
}

export const AdminPollCard = memo(function AdminPollCard({
	poll,
}: AdminPollCardProps): ReactElement {
	const { groupId, id: pollId, title, status } = poll;
	const { t } = useTranslation(['admin', 'results']);
	const navigation = useNavigation();
	const voterCount = useAppSelector((state) => selectVoterCount(state, pollId));
	const nextAction = useNextPollAction(poll);
	const label = nextAction?.shortLabel ?? t('tools.Export');
	const buttonProps = {
		isCompact: true,
		label,
		'aria-label': t('actionOnPoll', { action: label, title }),
	};

	return (
		<AgendaCard
			title={title}
			status={status}
			summary={t(poll.result ? 'publishedVoterCount' : 'results:voterCount', { count: voterCount })}
			summaryIcon="poll"
			pressLabel={t('actionOnPoll', { action: t('showTally'), title })}
			onPress={() => navigation.navigate('Tally', { groupId, pollId })}
			action={
				nextAction ? (
					<Button
						{...buttonProps}
						variant={status === 'open' ? 'outlined' : 'primary'}
						icon={nextAction.icon}
						onPress={nextAction.confirmAndRun}
					/>
				) : (
					<ExportButton {...buttonProps} variant="outlined" poll={poll} />
				)
			}
		/>
	);
});
