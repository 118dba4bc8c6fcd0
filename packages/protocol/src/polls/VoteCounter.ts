import type { Hex } from '../encoding/bytes';
import { getOptionIndex, type Tally } from './poll';
import type { Choice, Vote } from './vote';
import { WriteInCounter } from './WriteInCounter';

export const VOTE_STATUSES = ['counted', 'late', 'superseded'] as const;

export type VoteStatus = (typeof VOTE_STATUSES)[number];

/** The higher `seq` takes precedence, then the lower signature. */
export function hasPrecedence(vote: Vote, other: Vote | undefined): boolean {
	if (other === undefined) return true;
	if (vote.payload.seq !== other.payload.seq) return vote.payload.seq > other.payload.seq;
	return vote.signature < other.signature;
}

/**
 * Counts the valid votes of one poll in constant time per vote. The result does not depend on the
 * order in which votes are added, or on how often each is added.
 */
export class VoteCounter {
	private readonly countedVotes = new Map<Hex, Vote>();
	private readonly lateVotes = new Map<Hex, Vote>();
	private readonly writeInCounter = new WriteInCounter();
	private readonly countByKind = { option: 0, writein: 0, abstain: 0 };
	private readonly optionCounts: number[];

	constructor(optionCount: number) {
		this.optionCounts = new Array<number>(optionCount).fill(0);
	}

	addVote(vote: Vote, isInTime: boolean): void {
		const voterKey = vote.authorKey;
		const countedVote = this.countedVotes.get(voterKey);
		if (!hasPrecedence(vote, countedVote)) return;

		const isLatest = hasPrecedence(vote, this.lateVotes.get(voterKey));
		if (!isInTime) {
			if (isLatest) this.lateVotes.set(voterKey, vote);
			return;
		}
		if (isLatest) this.lateVotes.delete(voterKey);
		if (countedVote) this.adjustCount(countedVote.payload, -1);
		this.adjustCount(vote.payload, 1);
		this.countedVotes.set(voterKey, vote);
	}

	/** `vote` must have been added. */
	getVoteStatus({ authorKey, signature }: Vote): VoteStatus {
		if (this.countedVotes.get(authorKey)?.signature === signature) return 'counted';
		return this.lateVotes.get(authorKey)?.signature === signature ? 'late' : 'superseded';
	}

	listCountedVotes(): Vote[] {
		return Array.from(this.countedVotes.values());
	}

	/** At most one per voter: the latest vote, if it came too late to be counted. */
	listLateVotes(): Vote[] {
		return Array.from(this.lateVotes.values());
	}

	getVoterCount(): number {
		return this.countedVotes.size;
	}

	getTally(): Tally {
		return {
			optionCounts: [...this.optionCounts],
			writeIns: this.writeInCounter.listWriteIns(),
			writeInCount: this.countByKind.writein,
			abstainCount: this.countByKind.abstain,
			voterCount: this.getVoterCount(),
		};
	}

	private adjustCount({ kind, value }: Choice, delta: 1 | -1): void {
		this.countByKind[kind] += delta;
		if (kind === 'writein') this.writeInCounter.adjustCount(value, delta);
		if (kind === 'option') {
			const optionIndex = getOptionIndex(value);
			this.optionCounts[optionIndex] = (this.optionCounts[optionIndex] ?? 0) + delta;
		}
	}
}
