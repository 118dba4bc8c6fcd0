import { findReceiptStatus, type VerifiedEvent } from '@hallvote/protocol';
import { BoundedMap } from '../BoundedMap';
import type { CancelTimer } from '../environment';
import type { GroupContext } from '../group/GroupContext';
import { ROUTE_LIFETIME_MS } from './Route';
import type { RouteTable } from './RouteTable';

const OWN_VOTE_BOUNDS = { maxEntryCount: 100, maxAgeMs: Infinity };
/** As many as the persistent queue holds. */
const MAX_VOTE_COUNT_SINCE_BEACON = 500;

/** Tracks the votes that this phone stored while it had no upstream, until they are confirmed. */
export class UnroutedVoteTracker {
	private readonly ownVoteIds: BoundedMap<string, string>;
	/** A route outlives its admin's departure, so these may have had no upstream after all. */
	private votesSinceBeacon: VerifiedEvent<'vote'>[] = [];
	private cancelExpiryTimer?: CancelTimer;

	constructor(
		private readonly context: GroupContext,
		private readonly routes: RouteTable,
	) {
		this.ownVoteIds = new BoundedMap(context.clock, OWN_VOTE_BOUNDS);
	}

	/** With no upstream, someone else's vote enters the persistent queue, as its author may leave. */
	async recordVote(vote: VerifiedEvent<'vote'>): Promise<void> {
		const { group, scheduler } = this.context;
		if (!this.canReachAdmin()) return group.unroutedVotes.addVote(vote);
		if (group.getAdmin() || this.votesSinceBeacon.length === MAX_VOTE_COUNT_SINCE_BEACON) return;
		this.votesSinceBeacon.push(vote);
		this.cancelExpiryTimer ??= scheduler.setTimer(
			ROUTE_LIFETIME_MS - this.routes.getTimeSinceBeaconMs(),
			() => this.handleRouteExpiry(),
		);
	}

	clearVotesSinceBeacon(): void {
		this.votesSinceBeacon = [];
		this.cancelExpiryTimer?.();
		this.cancelExpiryTimer = undefined;
	}

	recordOwnVote({ id }: VerifiedEvent<'vote'>): void {
		if (!this.canReachAdmin()) this.ownVoteIds.set(id, id);
	}

	/** Returns whether the receipt listed any tracked vote. */
	removeConfirmedVotes({ payload }: VerifiedEvent<'vote.receipt'>): boolean {
		const { unroutedVotes } = this.context.group;
		const voteIds = [
			...this.ownVoteIds.listValues(),
			...unroutedVotes.listVotes().map(({ id }) => id),
		];
		const confirmedIds = voteIds.filter((id) => findReceiptStatus(payload, id));
		for (const id of confirmedIds) this.ownVoteIds.delete(id);
		unroutedVotes.removeVotes(confirmedIds);
		return confirmedIds.length > 0;
	}

	private async handleRouteExpiry(): Promise<void> {
		const votes = this.votesSinceBeacon;
		this.clearVotesSinceBeacon();
		await Promise.all(votes.map((vote) => this.context.group.unroutedVotes.addVote(vote)));
	}

	private canReachAdmin(): boolean {
		return this.routes.listRoutes().some((route) => route.reachesAdmin());
	}
}
