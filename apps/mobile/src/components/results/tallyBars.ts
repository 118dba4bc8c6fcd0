import { getMajorityBase, type PollContent, type Tally } from '@hallvote/protocol';

export interface TallyBar {
	label: string;
	count: number;
	/** The share of the majority base, from 0 to 1. */
	fraction: number;
	/** `leader` is the one option with more votes than any other option or write-in. */
	kind: 'leader' | 'option' | 'writeIns';
}

/** Returns one bar per option, in ballot order, and then one for all write-ins together. */
export function listTallyBars(poll: PollContent, tally: Tally, writeInsLabel: string): TallyBar[] {
	const majorityBase = getMajorityBase(tally);
	const topWriteInCount = tally.writeIns[0]?.count ?? 0;

	function createBar(label: string, count: number, kind: TallyBar['kind']): TallyBar {
		return { label, count, kind, fraction: majorityBase === 0 ? 0 : count / majorityBase };
	}

	const optionBars = poll.optionLabels.map((label, optionIndex) => {
		const count = tally.optionCounts[optionIndex] ?? 0;
		const otherCounts = tally.optionCounts.filter((_, index) => index !== optionIndex);
		const isLeader = count > Math.max(topWriteInCount, ...otherCounts);
		return createBar(label, count, isLeader ? 'leader' : 'option');
	});
	return poll.allowWriteIn
		? [...optionBars, createBar(writeInsLabel, tally.writeInCount, 'writeIns')]
		: optionBars;
}
