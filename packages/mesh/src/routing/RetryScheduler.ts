import type { VerifiedEvent } from '@hallvote/protocol';
import type { CancelTimer } from '../environment';
import type { GroupContext } from '../group/GroupContext';
import { addJitter } from '../topology/random';
import type { Route } from './Route';
import type { UpstreamQueue } from './UpstreamQueue';

export const INITIAL_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 80_000;
/** When congestion ends, forwarders repeat most lost votes, and a retry would only duplicate them. */
export const REQUEUE_PERIOD_MS = 5_000;
/** A member can keep the admin congested for good by replaying one vote. */
export const MAX_CONGESTION_DELAY_MS = 300_000;
const SINGLE_PATH_ATTEMPT_COUNT = 2;

interface Retry {
	attemptCount: number;
	dueTimeMs: number;
}

/** Sends this phone's own and unrouted votes to one admin, and repeats them until confirmed. */
export class RetryScheduler {
	/** Rebuilt on every pass, so it holds no vote that has been confirmed or recast. */
	private retriesByVoteId = new Map<string, Retry>();
	private cancelTimer?: CancelTimer;

	constructor(
		private readonly context: GroupContext,
		private readonly route: Route,
		private readonly queue: UpstreamQueue,
	) {}

	/** Call this after each beacon and each new vote. */
	sendDueVotes(): void {
		const { clock, group, scheduler } = this.context;
		this.cancelTimer?.();
		if (!this.route.isActive()) return;

		const ownVotes = group.ownVotes.listUnconfirmedVotes(this.route.beacon.authorKey);
		for (const vote of ownVotes) {
			if (!this.retriesByVoteId.has(vote.id)) this.queue.addVote(vote, 0);
		}
		// The first attempt at an unrouted vote is left to its author, who is usually still present.
		const votes = [...ownVotes, ...group.unroutedVotes.listVotes()];
		this.retriesByVoteId = new Map(votes.map((vote) => [vote.id, this.retryIfDue(vote)]));

		if (votes.length === 0 || this.route.isCongested()) return;
		const dueTimeMs = Array.from(this.retriesByVoteId.values()).reduce(
			(earliestMs, retry) => Math.min(earliestMs, this.getDueTimeMs(retry)),
			Infinity,
		);
		const delayMs = Math.ceil(dueTimeMs - clock.getMonotonicTimeMs());
		this.cancelTimer = scheduler.setTimer(delayMs, () => this.sendDueVotes());
	}

	private retryIfDue(vote: VerifiedEvent<'vote'>): Retry {
		const { clock, random } = this.context;
		const timeMs = clock.getMonotonicTimeMs();
		const retry = this.retriesByVoteId.get(vote.id);
		if (retry && this.getDueTimeMs(retry) > timeMs) return retry;

		const attemptCount = retry?.attemptCount ?? 0;
		if (attemptCount >= SINGLE_PATH_ATTEMPT_COUNT) this.sendThroughEveryPeer(vote);
		else if (retry) this.queue.addVote(vote, 0);
		const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
		return { attemptCount: attemptCount + 1, dueTimeMs: timeMs + addJitter(delayMs, random) };
	}

	private getDueTimeMs({ dueTimeMs }: Retry): number {
		const resumeTimeMs = this.route.getCongestionEndTimeMs() + REQUEUE_PERIOD_MS;
		return Math.max(dueTimeMs, Math.min(resumeTimeMs, dueTimeMs + MAX_CONGESTION_DELAY_MS));
	}

	private sendThroughEveryPeer({ envelope: { body } }: VerifiedEvent<'vote'>): void {
		this.context.peers.broadcastMessage(
			{ kind: 'routedVote', routeId: this.route.id, hopCount: 1, backlog: 0, body },
			{ priority: 'routedVote' },
		);
	}
}
