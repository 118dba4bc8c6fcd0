import { BoundedMap } from '../BoundedMap';
import type { Clock } from '../environment';
import { preferItems } from '../topology/preferItems';

/** The current neighbours, and the most recent ones that have left. */
const PEER_BOUNDS = { maxEntryCount: 16, maxAgeMs: Infinity };

/** Tracks the upstreams toward one admin, so that votes avoid one that is slow or drops them. */
export class UpstreamSelector {
	/** The votes sent to each neighbour, less those that it has returned a receipt for. */
	private readonly unansweredCountsByPeerId: BoundedMap<string, number>;
	private readonly hasBacklogByPeerId: BoundedMap<string, boolean>;

	constructor(clock: Clock) {
		this.unansweredCountsByPeerId = new BoundedMap(clock, PEER_BOUNDS);
		this.hasBacklogByPeerId = new BoundedMap(clock, PEER_BOUNDS);
	}

	/** Prefers no backlog, then fewer unanswered votes, then a lower index in `peerIds`. */
	selectPeerId(peerIds: string[]): string | undefined {
		const candidateIds = preferItems(peerIds, (peerId) => !this.hasBacklog(peerId));
		const counts = candidateIds.map((peerId) => this.getUnansweredCount(peerId));
		return candidateIds[counts.indexOf(Math.min(...counts))];
	}

	hasBacklog(peerId: string): boolean {
		return this.hasBacklogByPeerId.get(peerId) ?? false;
	}

	recordQueueState(peerId: string, hasBacklog: boolean): void {
		this.hasBacklogByPeerId.set(peerId, hasBacklog);
	}

	recordSentVote(peerId: string): void {
		this.unansweredCountsByPeerId.set(peerId, this.getUnansweredCount(peerId) + 1);
	}

	recordReceipt(peerId: string, voteCount: number): void {
		const unansweredCount = Math.max(0, this.getUnansweredCount(peerId) - voteCount);
		this.unansweredCountsByPeerId.set(peerId, unansweredCount);
	}

	private getUnansweredCount(peerId: string): number {
		return this.unansweredCountsByPeerId.get(peerId) ?? 0;
	}
}
