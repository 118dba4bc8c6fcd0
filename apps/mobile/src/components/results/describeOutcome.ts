import { decideOutcome, getMajorityBase, type PollContent, type Tally } from '@hallvote/protocol';
import type { TFunction } from 'i18next';

export interface OutcomeDescription {
	hasWinner: boolean;
	verdict: string;
	headline: string;
	explanation: string;
}

/** No text says "passed": option labels are free text, so the winner can be "No". */
export function describeOutcome(
	t: TFunction<'results'>,
	poll: PollContent,
	tally: Tally,
): OutcomeDescription {
	const outcome = decideOutcome(poll, tally);
	const count = getMajorityBase(tally);

	function describeUndecided(headline: string, explanation: string): OutcomeDescription {
		return { hasWinner: false, verdict: t('verdict.undecided'), headline, explanation };
	}

	switch (outcome.kind) {
		case 'winner':
			return {
				hasWinner: true,
				verdict: t(poll.majorityRule === 'plurality' ? 'verdict.plurality' : 'verdict.majority'),
				headline: outcome.winner.label,
				explanation: t('winner', {
					count,
					winnerCount: outcome.winner.count,
					requirement: t(`requirement.${poll.majorityRule}`),
				}),
			};
		case 'tie':
			return describeUndecided(
				t('tie.headline'),
				t('tie.explanation', {
					candidateCount: outcome.runoffCandidates.length,
					count: outcome.runoffCandidates[0]?.count ?? 0,
				}),
			);
		case 'noMajority':
			return describeUndecided(
				t('noMajority.headline'),
				count === 0
					? t('noMajority.noVotes')
					: t('noMajority.explanation', {
							majorityBase: count,
							requirement: t(`requirement.${poll.majorityRule}`),
						}),
			);
		case 'noQuorum':
			return describeUndecided(
				t('noQuorum.headline'),
				t('noQuorum.explanation', { count: tally.voterCount, quorum: poll.quorum ?? 0 }),
			);
	}
}
