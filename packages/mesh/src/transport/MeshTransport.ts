import type { GroupKeys } from '@hallvote/protocol';
import type { Unsubscribe } from '../environment';
import type { BluetoothState } from './BleAdapter';

/** From the highest to the lowest. Link control precedes all of them. */
export const SEND_PRIORITIES = [
	'control',
	'receipt',
	'routedVote',
	'chat',
	'gossipedVote',
] as const;

export type SendPriority = (typeof SEND_PRIORITIES)[number];

/**
 * `written`: every frame was handed to the radio. It is followed by one of the other two.
 * `acknowledged`: the peer's listener has resolved for this message.
 * `dropped`: the link closed first, the queue was full, or the message became obsolete.
 */
export type SendStatus = 'written' | 'acknowledged' | 'dropped';

export interface OutboundMessage {
	groupId: string;
	priority: SendPriority;
	payload: Uint8Array;
	/** Evaluated when the message reaches the head of its queue. */
	isObsolete?: () => boolean;
	onStatus?: (status: SendStatus) => void;
}

/** A neighbour with a completed handshake. */
export interface Peer {
	/** Identifies one link. A neighbour that reconnects gets a new id. */
	peerId: string;
	/** The groups that both phones have proved membership of. */
	groupIds: readonly string[];
	/** As measured by the link's central. */
	rssi: number;
	/** Whether this phone is the link's central. */
	isOutbound: boolean;
}

export type TransportEvent =
	| { type: 'peerConnected' | 'peerDisconnected'; peerId: string; groupId: string }
	| { type: 'message'; peerId: string; groupId: string; payload: Uint8Array }
	| { type: 'stateChanged' };

export interface TransportState {
	bluetooth: BluetoothState;
	/** Bluetooth is on and peers were connected earlier, but none has been for 30 s. */
	isStalled: boolean;
}

export interface TransportGroup extends Pick<GroupKeys, 'groupId' | 'linkKey'> {
	/** Whether this phone is an admin of the group. It can change at any time. */
	isAdmin?(): boolean;
}

/** Prioritised, acknowledged messages to direct neighbours. It chooses the neighbours itself. */
export interface MeshTransport {
	start(): void;
	/** Closes every link and releases the radio. `start` can be called again. */
	stop(): void;
	/** Takes effect on existing links too, with a `peerConnected` or `peerDisconnected` per group. */
	setGroups(groups: readonly TransportGroup[]): void;
	/** Throws a `RangeError` if the payload exceeds `MAX_MESSAGE_BYTES`. */
	send(peerId: string, message: OutboundMessage): void;
	/**
	 * A message is acknowledged when the promise that `listener` returns for it resolves. If that
	 * promise rejects, the link closes without acknowledging. Messages are passed in order, without
	 * waiting for earlier promises.
	 */
	onEvent(listener: (event: TransportEvent) => void | Promise<void>): Unsubscribe;
	peers(): readonly Peer[];
	state(): TransportState;
	/** Links to one more peer, even a full one, then closes any excess link. It merges clusters. */
	replaceOutboundLink(): void;
}
