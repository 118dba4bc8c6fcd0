import { findReceiptStatus, type VerifiedEvent } from '@hallvote/protocol';
import { BoundedMap } from '../BoundedMap';
import type { GroupContext } from '../group/GroupContext';
import type { RouteTable } from './RouteTable';

const OWN_VOTE_BOUNDS = { maxEntryCount: 100, maxAgeMs: Infinity };

/** Tracks the votes that this phone stored while it had no upstream, until they are confirmed. */
export class UnroutedVoteTracker {
	private readonly ownVoteIds: BoundedMap<string, string>;

	constructor(
		private readonly context: GroupContext,
		private readonly routes: RouteTable,
	) {
		this.ownVoteIds = new BoundedMap(context.clock, OWN_VOTE_BOUNDS);
	}

	/** With no upstream, someone else's vote enters the persistent queue, as its author may leave. */
	async recordVote(vote: VerifiedEvent<'vote'>): Promise<void> {
		if (!this.canReachAdmin()) await this.context.group.unroutedVotes.addVote(vote);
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

	private canReachAdmin(): boolean {
		return this.routes.listRoutes().some((route) => route.reachesAdmin());
	}
}
