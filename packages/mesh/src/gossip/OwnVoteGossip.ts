import type { VerifiedEvent } from '@hallvote/protocol';
import { BoundedMap } from '../BoundedMap';
import type { GroupContext } from '../group/GroupContext';
import type { SendStatus } from '../transport/MeshTransport';

const DELIVERY_BOUNDS = { maxEntryCount: 1_000, maxAgeMs: Infinity };

interface Delivery {
	/** The latest status on each link that was open when the delivery last changed. */
	statusByPeerId: Map<string, SendStatus>;
	peerCount: number;
}

/** Sends this phone's votes to all of its neighbours, in a group of any size, and reports delivery. */
export class OwnVoteGossip {
	private readonly deliveries: BoundedMap<string, Delivery>;

	constructor(private readonly context: GroupContext) {
		this.deliveries = new BoundedMap(context.clock, DELIVERY_BOUNDS);
	}

	broadcastVote(vote: VerifiedEvent<'vote'>): void {
		for (const peerId of this.context.peers.peerIds) this.sendVote(peerId, vote);
	}

	sendUnconfirmedVotes(peerId: string): void {
		for (const vote of this.context.group.ownVotes.listUnconfirmedVotes()) {
			this.sendVote(peerId, vote);
		}
	}

	private sendVote(peerId: string, { id, envelope }: VerifiedEvent<'vote'>): void {
		this.context.peers.sendMessage(
			peerId,
			{ kind: 'event', hopCount: 1, envelope },
			{ priority: 'routedVote', onStatus: (status) => this.recordStatus(id, peerId, status) },
		);
	}

	private recordStatus(voteId: string, peerId: string, status: SendStatus): void {
		const { group, peers } = this.context;
		const previous = this.deliveries.get(voteId);
		const statusByPeerId = new Map(
			Array.from(previous?.statusByPeerId ?? []).filter(([id]) => peers.peerIds.has(id)),
		).set(peerId, status);
		const statuses = Array.from(statusByPeerId.values());
		// A neighbour that reconnects has a new id, so only links that are open together add up.
		const acknowledgedCount = statuses.filter((value) => value === 'acknowledged').length;
		const peerCount = Math.max(previous?.peerCount ?? 0, acknowledgedCount);

		this.deliveries.set(voteId, { statusByPeerId, peerCount });
		const isRelayed = peerCount > 0 || statuses.includes('written');
		group.ownVotes.reportMeshDelivery(voteId, { isRelayed, peerCount });
	}
}
