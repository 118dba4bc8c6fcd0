import { isVoteInTime, type VerifiedEvent, type Vote, VoteCounter } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { EventLog } from '../storage/EventLog';
import type { RecordTable } from '../storage/RecordTable';
import { restoreEvent } from '../storage/storedEnvelope';

/** Decrypted votes are released from memory after a whole period without use. */
const IDLE_RELEASE_PERIOD_MS = 5 * 60 * 1_000;

/** A vote is counted if it is in time for `closedAt` and among the first `logLength` stored. */
export interface Cutoff {
	closedAt: number | null;
	/** Null unless the poll's result is the one that this phone published. */
	logLength: number | null;
}

export function areCutoffsEqual(left: Cutoff, right: Cutoff): boolean {
	return left.closedAt === right.closedAt && left.logLength === right.logLength;
}

export interface Count {
	counter: VoteCounter;
	cutoff: Cutoff;
	/** Every stored vote, in the order of the log. */
	votes: Vote[];
}

function addVoteToCount(
	{ counter, cutoff, votes }: Count,
	{ authorKey, signature, payload }: Vote,
): void {
	// The copy omits the envelope, which would more than double the memory per vote.
	const vote = { authorKey, signature, payload };
	const isBeforeResult = votes.length < (cutoff.logLength ?? Infinity);
	counter.addVote(vote, isBeforeResult && isVoteInTime(payload.ts, cutoff.closedAt));
	votes.push(vote);
}

/** The stored votes of one poll, and their count, which is built when it is first needed. */
export class PollVotes {
	readonly log: EventLog<'vote'>;
	private count?: Count;
	private wasRecentlyUsed = false;

	constructor(
		private readonly context: GroupContext,
		private readonly pollId: string,
		private readonly publishedLogLengths: RecordTable<number>,
	) {
		this.log = context.openLog<'vote'>(pollId, (votes) => this.countNewVotes(votes));
	}

	/** Runs `operation` on the count of all stored votes. No vote is stored until it has finished. */
	readCount<Result>(operation: (count: Count) => Result | Promise<Result>): Promise<Result> {
		return this.log.runExclusive(async () => {
			this.wasRecentlyUsed = true;
			let { count } = this;
			// Counting yields, so the poll can close meanwhile.
			while (!count || !areCutoffsEqual(count.cutoff, this.getCutoff())) {
				count = await this.buildCount(count?.votes);
			}
			if (!this.count) this.scheduleRelease();
			this.count = count;
			return operation(count);
		});
	}

	getCutoff(): Cutoff {
		const { closedAt, result } = this.context.requirePoll(this.pollId);
		const isPublisher = result?.publishedBy === this.context.getOwnAdminKey();
		const logLength = isPublisher ? this.publishedLogLengths.getRecord(this.pollId) : undefined;
		return { closedAt, logLength: logLength ?? null };
	}

	/** Records which votes a result covers. It takes effect once that result is stored. */
	recordPublishedVotes(count: Count): Promise<void> {
		return this.publishedLogLengths.putRecord(this.pollId, count.votes.length);
	}

	private countNewVotes(votes: VerifiedEvent<'vote'>[]): void {
		if (!this.count) return;
		for (const vote of votes) addVoteToCount(this.count, vote);
	}

	private async buildCount(decryptedVotes: Vote[] | undefined): Promise<Count> {
		const { codec, engine } = this.context;
		const { optionLabels } = this.context.requirePoll(this.pollId).definition;
		const count = {
			counter: new VoteCounter(optionLabels.length),
			cutoff: this.getCutoff(),
			votes: [],
		};
		if (!decryptedVotes) {
			await this.log.visitEnvelopes((stored) => addVoteToCount(count, restoreEvent(codec, stored)));
			return count;
		}
		for (const vote of decryptedVotes) {
			addVoteToCount(count, vote);
			await engine.yieldControl();
		}
		return count;
	}

	private scheduleRelease(): void {
		this.wasRecentlyUsed = false;
		this.context.scheduler.setTimer(IDLE_RELEASE_PERIOD_MS, () => {
			if (this.wasRecentlyUsed) this.scheduleRelease();
			else this.count = undefined;
		});
	}
}
