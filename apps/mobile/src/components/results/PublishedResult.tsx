import type { PollView, ResultView } from '@hallvote/engine';
import { isQuorumMet } from '@hallvote/protocol';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { Text } from '../Text';
import { OutcomeCard } from './OutcomeCard';
import { type Statistic, StatisticsCard } from './StatisticsCard';
import { TallyFootnote } from './TallyFootnote';
import { TallyList } from './TallyList';
import { TurnoutMeter } from './TurnoutMeter';

interface PublishedResultProps {
	poll: PollView;
	result: ResultView;
	/** Shown between the outcome and the bars. */
	notice: ReactNode;
}

/** The scrolling body of the screen on which every member sees a result. */
export function PublishedResult({ poll, result, notice }: PublishedResultProps): ReactElement {
	const { t } = useTranslation('results');
	const { formatNumber } = useFormatters();
	const { tally, publishedAt } = result;
	const { quorum, credentialCount } = poll;

	const statistics: Statistic[] = [
		{ label: t('voters'), value: formatNumber(tally.voterCount) },
		{ label: t('abstained'), value: formatNumber(tally.abstainCount) },
	];
	if (quorum !== null) {
		const value = t(isQuorumMet(quorum, tally) ? 'quorum.metValue' : 'quorum.notMetValue');
		statistics.push({ label: t('quorum.label', { quorum }), value });
	}

	return (
		<TallyList
			poll={poll}
			tally={tally}
			header={
				<>
					<Text role="heading" variant="titleLarge">
						{poll.title}
					</Text>
					<OutcomeCard poll={poll} tally={tally} />
					{notice}
				</>
			}
			footer={
				<>
					<StatisticsCard statistics={statistics} />
					{credentialCount !== null && (
						<Card>
							<TurnoutMeter voterCount={tally.voterCount} credentialCount={credentialCount} />
						</Card>
					)}
					<TallyFootnote tally={tally} publishedAt={publishedAt} />
				</>
			}
		/>
	);
}
