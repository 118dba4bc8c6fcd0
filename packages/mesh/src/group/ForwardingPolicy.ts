import type { VerifiedEvent } from '@hallvote/protocol';
import type { MeshMessage } from './meshMessage';

/** Decides what one phone sends to its neighbours in one group. */
export interface ForwardingPolicy {
	handlePeerConnected(peerId: string): void;
	handlePeerDisconnected(peerId: string): void;
	/** Resolves once the message is validated and stored, which acknowledges it. */
	handleMessage(peerId: string, message: MeshMessage): Promise<void>;
	publishEvent(event: VerifiedEvent): Promise<void>;
	publishOwnVote(vote: VerifiedEvent<'vote'>): void;
	resynchronize(): void;
	/** Infinity if there has been no beacon. */
	getTimeSinceBeaconMs(): number;
}
