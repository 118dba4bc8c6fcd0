import type { PollView, TallyView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatisticsCard } from '../../components/results/StatisticsCard';
import { TallyFootnote } from '../../components/results/TallyFootnote';
import { useFormatters } from '../../hooks/useFormatters';
import { ExportButton } from '../export/ExportButton';
import { OutcomeSection } from './OutcomeSection';

interface TallyDetailsProps {
	poll: PollView;
	tallyView: TallyView;
}

/** The content below the bars. */
export function TallyDetails({ poll, tallyView }: TallyDetailsProps): ReactElement {
	const { groupId, pollId, tally, lateVoteCount } = tallyView;
	const { t } = useTranslation(['tally', 'results']);
	const { formatNumber } = useFormatters();
	const navigation = useNavigation();
	const isProvisional = poll.status === 'closed' && !poll.result;

	return (
		<>
			<StatisticsCard
				statistics={[
					{ label: t('results:abstained'), value: formatNumber(tally.abstainCount) },
					{
						label: t('results:lateVotes'),
						value: formatNumber(lateVoteCount),
						valueColor: lateVoteCount > 0 ? 'warning' : 'onSurface',
					},
				]}
			/>
			{isProvisional && <OutcomeSection poll={poll} tally={tally} />}
			<TallyFootnote tally={tally} publishedAt={poll.result?.publishedAt} />
			{isProvisional && (
				<ExportButton variant="outlined" poll={poll} label={t('exportProvisional')} />
			)}
			{poll.status === 'open' && (
				<Button
					variant="outlined"
					icon="vote-outline"
					label={t(poll.ownVote ? 'showOwnVote' : 'castOwnVote')}
					onPress={() => navigation.navigate('PollDetail', { groupId, pollId })}
				/>
			)}
		</>
	);
}
