import { type Poll, VoteCounter } from '@hallvote/protocol';
import type { TallyView } from '../api/views';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';
import { areCutoffsEqual, type Count, type Cutoff } from './PollVotes';
import type { VoteStore } from './VoteStore';

const MIN_PUBLISH_INTERVAL_MS = 250;
const MAX_ARRIVAL_MINUTE_COUNT = 30;
/** A stored summary with more write-ins is cut, and is recounted when the app starts. */
const MAX_STORED_WRITE_IN_COUNT = 500;
const MINUTE_MS = 60_000;

/** Stored, so that a tally shows at once without its votes being decrypted. */
interface TallySummary extends Omit<TallyView, 'groupId' | 'pollId'> {
	/** The number of stored votes and the cutoff that this summary was counted from. */
	logLength: number;
	cutoff: Cutoff;
}

function addArrivals(
	arrivals: TallyView['recentArrivals'],
	time: number,
	newVoterCount: number,
): TallyView['recentArrivals'] {
	if (newVoterCount <= 0) return arrivals;
	const minuteStart = time - (time % MINUTE_MS);
	const earlierCount = arrivals.find((entry) => entry.minuteStart === minuteStart)?.voterCount ?? 0;
	return [
		...arrivals.filter((entry) => entry.minuteStart < minuteStart),
		{ minuteStart, voterCount: earlierCount + newVoterCount },
	].slice(-MAX_ARRIVAL_MINUTE_COUNT);
}

/** Keeps the tally views of an admin's phone current. */
export class TallyPublisher {
	private readonly table: RecordTable<TallySummary>;
	private readonly summaries: Map<string, TallySummary>;
	private readonly scheduledPollIds = new Set<string>();
	private isStarted = false;

	constructor(
		private readonly context: GroupContext,
		private readonly votes: VoteStore,
	) {
		this.table = context.openTable('tallySummary');
		this.summaries = new Map(this.table.listEntries());
	}

	/** Call it when this phone has the admin role. Later calls do nothing. */
	start(): void {
		if (this.isStarted) return;
		this.isStarted = true;
		const { notifications, state } = this.context;
		notifications.on('pollChanged', (poll) => this.publishTally(poll));
		notifications.on('eventStored', (event) => {
			if (event.type === 'vote') this.scheduleRecount(event.payload.pollId);
		});
		for (const poll of state.listPolls()) {
			this.publishTally(poll);
			const { writeIns } = this.getSummary(poll).tally;
			if (writeIns.length === MAX_STORED_WRITE_IN_COUNT) this.scheduleRecount(poll.id);
		}
	}

	listViews(): TallyView[] {
		return this.isStarted ? this.context.state.listPolls().map((poll) => this.buildView(poll)) : [];
	}

	getVoterCount(pollId: string): number {
		return this.summaries.get(pollId)?.tally.voterCount ?? 0;
	}

	private publishTally(poll: Poll): void {
		this.context.emitUpdate({ type: 'tallyChanged', tally: this.buildView(poll) });
		if (!this.isSummaryCurrent(poll)) this.scheduleRecount(poll.id);
	}

	private scheduleRecount(pollId: string): void {
		if (this.scheduledPollIds.has(pollId)) return;
		this.scheduledPollIds.add(pollId);
		this.context.scheduler.setTimer(MIN_PUBLISH_INTERVAL_MS, () =>
			this.context.runInBackground(this.recountVotes(pollId)),
		);
	}

	private async recountVotes(pollId: string): Promise<void> {
		const summary = await this.votes
			.getPollVotes(pollId)
			.readCount((count) => this.buildSummary(this.context.requirePoll(pollId), count))
			.finally(() => this.scheduledPollIds.delete(pollId));
		this.summaries.set(pollId, summary);
		this.publishTally(this.context.requirePoll(pollId));

		const writeIns = summary.tally.writeIns.slice(0, MAX_STORED_WRITE_IN_COUNT);
		await this.table.putRecord(pollId, { ...summary, tally: { ...summary.tally, writeIns } });
	}

	private buildSummary(poll: Poll, { counter, cutoff, votes }: Count): TallySummary {
		const previous = this.getSummary(poll);
		const now = this.context.engine.clock.getUnixTimeMs();
		const tally = counter.getTally();
		return {
			tally,
			lateVoteCount: counter.listLateVotes().length,
			lastVoteReceivedAt: votes.length > previous.logLength ? now : previous.lastVoteReceivedAt,
			recentArrivals: addArrivals(
				previous.recentArrivals,
				now,
				tally.voterCount - previous.tally.voterCount,
			),
			logLength: votes.length,
			cutoff,
		};
	}

	private getSummary(poll: Poll): TallySummary {
		return (
			this.summaries.get(poll.id) ?? {
				tally: new VoteCounter(poll.definition.optionLabels.length).getTally(),
				lateVoteCount: 0,
				lastVoteReceivedAt: null,
				recentArrivals: [],
				logLength: 0,
				cutoff: this.votes.getPollVotes(poll.id).getCutoff(),
			}
		);
	}

	private isSummaryCurrent(poll: Poll): boolean {
		const { logLength, cutoff } = this.getSummary(poll);
		const pollVotes = this.votes.getPollVotes(poll.id);
		return (
			logLength === pollVotes.log.getEventCount() && areCutoffsEqual(cutoff, pollVotes.getCutoff())
		);
	}

	private buildView(poll: Poll): TallyView {
		const { tally, lateVoteCount, lastVoteReceivedAt, recentArrivals, cutoff } =
			this.getSummary(poll);
		// The publisher's own count equals the result, and also lists the rarer write-ins.
		const isPublishedCount =
			cutoff.logLength !== null && poll.result?.publishedBy === this.context.getOwnAdminKey();
		return {
			groupId: this.context.groupId,
			pollId: poll.id,
			tally: poll.result && !isPublishedCount ? poll.result.tally : tally,
			lateVoteCount,
			lastVoteReceivedAt,
			recentArrivals,
		};
	}
}
