import type { MeshTransport, OutboundMessage } from '../transport/MeshTransport';
import { encodeMeshMessage, type MeshMessage } from './meshMessage';

export type SendOptions = Omit<OutboundMessage, 'groupId' | 'payload'>;

/** The neighbours that are members of one group. */
export class GroupPeers {
	readonly peerIds = new Set<string>();

	constructor(
		private readonly transport: MeshTransport,
		private readonly groupId: string,
	) {}

	sendMessage(peerId: string, message: MeshMessage, options: SendOptions): void {
		this.multicastMessage([peerId], message, options);
	}

	/** Sends to every neighbour except `excludedPeerId`. */
	broadcastMessage(message: MeshMessage, options: SendOptions, excludedPeerId?: string): void {
		const peerIds = Array.from(this.peerIds).filter((peerId) => peerId !== excludedPeerId);
		this.multicastMessage(peerIds, message, options);
	}

	multicastMessage(peerIds: Iterable<string>, message: MeshMessage, options: SendOptions): void {
		const outbound = { groupId: this.groupId, payload: encodeMeshMessage(message), ...options };
		for (const peerId of peerIds) {
			if (this.peerIds.has(peerId)) this.transport.send(peerId, outbound);
		}
	}
}
