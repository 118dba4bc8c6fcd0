import type { MinutesLabels } from '../src';

const OUTCOME_NAMES = { tie: 'Tie', noMajority: 'No majority', noQuorum: 'No quorum' };

export const TEST_MINUTES_LABELS: MinutesLabels = {
	title: 'Voting results',
	exportedAt: 'Exported',
	creatorFingerprint: "Creator's key",
	openedAt: 'Opened',
	closedAt: 'Closed',
	publishedAt: 'Result published',
	provisionalNotice: 'Provisional: this result has not been published',
	writeIn: 'write-in',
	abstentions: 'Abstained',
	voters: 'Voters',
	lateVotes: 'Late votes, not counted',
	majorityRule: 'Majority needed',
	outcome: 'Outcome',
	majorityRules: {
		plurality: 'Most votes',
		simpleMajority: 'More than half',
		twoThirds: 'Two thirds',
	},
	describeMajorityBase: (count) => `Percentages are of ${count} votes, without abstentions.`,
	describeQuorum: (quorum, isMet) => `Quorum of ${quorum} ${isMet ? 'met' : 'not met'}`,
	describeTurnout: (count, credentialCount) => `${count} of ${credentialCount} voter passes used`,
	describeOutcome: (outcome) =>
		outcome.kind === 'winner'
			? `“${outcome.winner.label}” has the required majority`
			: OUTCOME_NAMES[outcome.kind],
	formatDateTime: (timestamp) => new Date(timestamp).toISOString().slice(0, 16).replace('T', ' '),
	formatNumber: String,
	formatPercent: (fraction) => `${Math.round(100 * fraction)}%`,
};
