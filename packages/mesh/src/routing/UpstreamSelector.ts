import { BoundedMap } from '../BoundedMap';
import type { Clock } from '../environment';

const LOAD_BOUNDS = { maxEntryCount: 16, maxAgeMs: Infinity };

interface UpstreamLoad {
	/** The votes sent to this neighbour, less those that it has returned a receipt for. */
	unansweredVoteCount: number;
	/** As its latest receipt reported. */
	backlog: number;
}

/** Tracks how each upstream answers, so that votes avoid one that is slow or drops them. */
export class UpstreamSelector {
	private readonly loadsByPeerId: BoundedMap<string, UpstreamLoad>;

	constructor(clock: Clock) {
		this.loadsByPeerId = new BoundedMap(clock, LOAD_BOUNDS);
	}

	/** Returns the first of `peerIds` that has the fewest unanswered votes. */
	selectPeerId(peerIds: readonly string[]): string | undefined {
		const counts = peerIds.map((peerId) => this.getLoad(peerId).unansweredVoteCount);
		return peerIds[counts.indexOf(Math.min(...counts))];
	}

	hasBacklog(peerId: string): boolean {
		return this.getLoad(peerId).backlog > 0;
	}

	recordSentVote(peerId: string): void {
		const load = this.getLoad(peerId);
		this.loadsByPeerId.set(peerId, { ...load, unansweredVoteCount: load.unansweredVoteCount + 1 });
	}

	recordReceipt(peerId: string, voteCount: number, backlog: number): void {
		const unansweredVoteCount = Math.max(0, this.getLoad(peerId).unansweredVoteCount - voteCount);
		this.loadsByPeerId.set(peerId, { unansweredVoteCount, backlog });
	}

	private getLoad(peerId: string): UpstreamLoad {
		return this.loadsByPeerId.get(peerId) ?? { unansweredVoteCount: 0, backlog: 0 };
	}
}
