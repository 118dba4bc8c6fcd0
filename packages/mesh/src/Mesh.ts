import type { VerifiedEvent } from '@hallvote/protocol';
import type { Unsubscribe } from './environment';
import type { MeshGroup } from './MeshGroup';
import type { Peer, TransportState } from './transport/MeshTransport';

export interface MeshStatus extends TransportState {
	peers: readonly Peer[];
}

/** Gossip, digests and routing for every group on one phone. */
export interface Mesh {
	start(): void;
	/** Cancels every timer and stops the transport. `start` can be called again. */
	stop(): void;
	addGroup(group: MeshGroup): void;
	removeGroup(groupId: string): void;
	/**
	 * Spreads a valid event that no link has just delivered: this phone's control event or chat
	 * message, a control event or receipt from the relay, or an event that has stopped being pending.
	 */
	publishEvent(groupId: string, event: VerifiedEvent): void;
	/** Sends a vote that this phone has just cast and stored, and retries until it is confirmed. */
	publishOwnVote(groupId: string, vote: VerifiedEvent<'vote'>): void;
	/** Exchanges digests with every neighbour now. */
	resynchronize(): void;
	getStatus(): MeshStatus;
	onStatusChange(listener: () => void): Unsubscribe;
}
