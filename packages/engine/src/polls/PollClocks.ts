import type { Poll, SignedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';

const MIN_STORED_OFFSET_CHANGE_MS = 1_000;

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

	constructor(private readonly context: GroupContext) {
		this.storedOffsets = context.openTable('clockOffset');
		context.notifications.on('pollChanged', (poll) => {
			const isNew = this.storedOffsets.getRecord(poll.id) === undefined;
			if (isNew && poll.closedAt === null) this.addSample(poll.id, poll.openedAt);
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

	/** A close that is stamped too early loses votes, and the estimate can be far behind. */
	getClosingTime(poll: Poll): number {
		return Math.max(this.getVoteTime(poll), this.context.engine.clock.getUnixTimeMs());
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
