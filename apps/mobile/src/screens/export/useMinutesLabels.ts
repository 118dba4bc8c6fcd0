import type { MinutesLabels } from '@hallvote/formats';
import { useTranslation } from 'react-i18next';
import { computeTurnoutPercent } from '../../components/results/turnout';
import { computeVotePercent } from '../../components/results/votePercent';
import { useFormatters } from '../../hooks/useFormatters';

/** The wording of the plain-text export, in the app's language. */
export function useMinutesLabels(): MinutesLabels {
	const { t } = useTranslation(['exportSheet', 'results']);
	const { formatNumber, formatDate, formatTime } = useFormatters();

	return {
		...t('minutes', { returnObjects: true }),
		abstentions: t('results:abstained'),
		voters: t('results:voters'),
		lateVotes: t('results:lateVotes'),
		majorityRules: t('results:rules', { returnObjects: true }),
		describeMajorityBase: (count) => t('results:majorityBase', { count }),
		describeQuorum: (quorum, isMet) =>
			t(isMet ? 'results:quorum.met' : 'results:quorum.notMet', { quorum }),
		describeTurnout: (voterCount, count) => {
			const percent = computeTurnoutPercent(voterCount, count);
			return `${t('results:turnout.label')}: ${t('results:turnout.share', { percent, count })}`;
		},
		describeOutcome: (outcome, majorityRule) =>
			outcome.kind === 'winner'
				? t('winner', {
						label: outcome.winner.label,
						requirement: t(`results:requirement.${majorityRule}`),
					})
				: t(`results:${outcome.kind}.headline`),
		formatDateTime: (timeMs) => `${formatDate(timeMs)}, ${formatTime(timeMs)}`,
		formatNumber,
		formatPercent: (fraction) => t('results:percent', { percent: computeVotePercent(fraction) }),
	};
}
