import type { Poll, SignedEvent, Vote } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';
import type { VoteStore } from './VoteStore';

const MIN_STORED_OFFSET_CHANGE_MS = 1_000;

/** A voter can sign any `ts`, so this bounds how far a vote moves a close. */
export const MAX_VOTE_TIME_LEAD_MS: number = 24 * 60 * 60 * 1_000;

/**
 * Estimates the clock of each open poll's opening admin, because phones' clocks differ by more than
 * the closing grace period. A signed timestamp is always in the past when it arrives, so the
 * estimate runs behind, which errs toward counting a vote.
 */
export class PollClocks {
	/** The admin's time less this phone's wall clock. Used after a restart, until a beacon arrives. */
	private readonly storedOffsets: RecordTable<number>;
	/** The admin's time less this phone's monotonic clock, which the user cannot change. */
	private readonly monotonicOffsets = new Map<string, number>();
	/** The same, from the `ts` of votes. It stamps only closes, so a false `ts` makes no vote late. */
	private readonly voteOffsets = new Map<string, number>();

	constructor(
		private readonly context: GroupContext,
		private readonly votes: VoteStore,
	) {
		this.storedOffsets = context.openTable('clockOffset');
		context.notifications.on('pollChanged', (poll) => {
			const isNew = this.storedOffsets.getRecord(poll.id) === undefined;
			if (isNew && poll.closedAt === null) this.addSample(poll.id, poll.openedAt);
		});
		context.notifications.on('eventStored', (event) => {
			if (event.type === 'vote' && context.hasAdminRole()) this.addVoteSample(event);
		});
	}

	applyBeacon({ authorKey, payload }: SignedEvent<'beacon'>): void {
		for (const poll of this.context.state.listPolls()) {
			if (poll.openedBy !== authorKey || poll.closedAt !== null) continue;
			// After a restart, a beacon that is replayed or from a clock set back would backdate a close.
			const minTime = this.context.hasAdminRole() ? this.getVoteTime(poll) : 0;
			this.addSample(poll.id, Math.max(payload.timestamp, minTime));
		}
	}

	getVoteTime(poll: Poll): number {
		return Math.max(poll.openedAt, this.estimateTime(poll.id) ?? poll.openedAt);
	}

	/**
	 * A close that is stamped too early loses votes. If the poll arrived late, no beacon followed and
	 * this phone's clock is slow, only the votes show how far the opening admin's clock has advanced.
	 */
	async getClosingTime(poll: Poll): Promise<number> {
		if (poll.openedBy === this.context.getOwnAdminKey()) return this.getTrustedTime(poll);

		const { clock, yieldControl } = this.context.engine;
		// This covers the votes that were stored before a restart, or before this phone was an admin.
		await this.votes.getPollVotes(poll.id).readCount(async ({ votes }) => {
			for (const vote of votes) {
				this.addVoteSample(vote);
				await yieldControl();
			}
		});
		const voteOffset = this.voteOffsets.get(poll.id) ?? -Infinity;
		return Math.max(this.getTrustedTime(poll), Math.round(clock.getMonotonicTimeMs() + voteOffset));
	}

	/** The later of the estimate and this phone's clock. No voter can advance it. */
	private getTrustedTime(poll: Poll): number {
		return Math.max(this.getVoteTime(poll), this.context.engine.clock.getUnixTimeMs());
	}

	private addVoteSample({ payload: { pollId, ts } }: Vote): void {
		if (ts > this.getTrustedTime(this.context.requirePoll(pollId)) + MAX_VOTE_TIME_LEAD_MS) return;
		const offset = ts - this.context.engine.clock.getMonotonicTimeMs();
		this.voteOffsets.set(pollId, Math.max(offset, this.voteOffsets.get(pollId) ?? -Infinity));
	}

	private estimateTime(pollId: string): number | undefined {
		const { clock } = this.context.engine;
		const monotonicOffset = this.monotonicOffsets.get(pollId);
		if (monotonicOffset !== undefined)
			return Math.round(clock.getMonotonicTimeMs() + monotonicOffset);
		const storedOffset = this.storedOffsets.getRecord(pollId);
		return storedOffset === undefined ? undefined : clock.getUnixTimeMs() + storedOffset;
	}

	private addSample(pollId: string, adminTime: number): void {
		const { clock } = this.context.engine;
		const monotonicTimeMs = clock.getMonotonicTimeMs();
		const monotonicOffset = Math.max(
			adminTime - monotonicTimeMs,
			this.monotonicOffsets.get(pollId) ?? -Infinity,
		);
		this.monotonicOffsets.set(pollId, monotonicOffset);

		const offset = Math.round(monotonicTimeMs + monotonicOffset - clock.getUnixTimeMs());
		const offsetChangeMs = Math.abs(offset - (this.storedOffsets.getRecord(pollId) ?? Infinity));
		if (offsetChangeMs >= MIN_STORED_OFFSET_CHANGE_MS) {
			this.context.runInBackground(this.storedOffsets.putRecord(pollId, offset));
		}
	}
}
