import type { MajorityRule, PollContent, Tally } from './poll';

/** A listed option or a group of write-ins. */
export interface Candidate {
	label: string;
	count: number;
}

export type Outcome =
	| { kind: 'winner'; winner: Candidate }
	| { kind: 'tie' | 'noMajority'; runoffCandidates: Candidate[] }
	| { kind: 'noQuorum' };

/** The votes that a majority is measured against: all but abstentions. */
export function getMajorityBase(tally: Tally): number {
	return tally.voterCount - tally.abstainCount;
}

/** Abstentions count toward the quorum. */
export function isQuorumMet(quorum: number | null, tally: Pick<Tally, 'voterCount'>): boolean {
	return quorum === null || tally.voterCount >= quorum;
}

function hasRequiredMajority(majorityRule: MajorityRule, count: number, base: number): boolean {
	switch (majorityRule) {
		case 'plurality':
			return true;
		case 'simpleMajority':
			return 2 * count > base;
		case 'twoThirds':
			return 3 * count >= 2 * base;
	}
}

/**
 * `runoffCandidates` holds the two leading candidates and any that tie with them, in ballot order.
 */
export function decideOutcome(content: PollContent, tally: Tally): Outcome {
	if (!isQuorumMet(content.quorum, tally)) return { kind: 'noQuorum' };

	const candidates: Candidate[] = [
		...content.optionLabels.map((label, index) => ({
			label,
			count: tally.optionCounts[index] ?? 0,
		})),
		...tally.writeIns.map(({ text, count }) => ({ label: text, count })),
	];
	const [leader, runnerUp] = [...candidates].sort((left, right) => right.count - left.count);
	const runnerUpCount = runnerUp?.count ?? 0;
	const runoffCandidates = candidates.filter(({ count }) => count >= runnerUpCount);

	if (!leader || leader.count === 0) return { kind: 'noMajority', runoffCandidates };
	if (leader.count === runnerUpCount) return { kind: 'tie', runoffCandidates };
	return hasRequiredMajority(content.majorityRule, leader.count, getMajorityBase(tally))
		? { kind: 'winner', winner: leader }
		: { kind: 'noMajority', runoffCandidates };
}
