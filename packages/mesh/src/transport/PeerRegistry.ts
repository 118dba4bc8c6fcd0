import type { Link } from '../link/Link';
import type { Peer, TransportEvent } from './MeshTransport';

/** Presents established links as peers, and derives the peer events from their changes. */
export class PeerRegistry {
	private readonly peersByLink = new Map<Link, Peer>();
	private readonly linksByPeerId = new Map<string, Link>();
	private peers: readonly Peer[] = [];
	private nextPeerNumber = 1;

	listPeers(): readonly Peer[] {
		return this.peers;
	}

	getPeerId(link: Link): string | undefined {
		return this.peersByLink.get(link)?.peerId;
	}

	getLink(peerId: string): Link | undefined {
		return this.linksByPeerId.get(peerId);
	}

	/** Records the current state of `link`, and returns the events that describe the change. */
	updateLink(link: Link): TransportEvent[] {
		const previousPeer = this.peersByLink.get(link);
		const isConnected = link.isEstablished && link.getState() === 'open';
		if (!previousPeer && !isConnected) return [];

		const peerId = previousPeer?.peerId ?? `peer-${this.nextPeerNumber++}`;
		const previousGroupIds = previousPeer?.groupIds ?? [];
		const groupIds = isConnected ? link.getGroupIds() : [];
		if (isConnected) {
			const isOutbound = link.role === 'central';
			this.peersByLink.set(link, { peerId, groupIds, rssi: link.rssi, isOutbound });
			this.linksByPeerId.set(peerId, link);
		} else {
			this.peersByLink.delete(link);
			this.linksByPeerId.delete(peerId);
		}
		this.peers = Array.from(this.peersByLink.values());

		const removedGroupIds = previousGroupIds.filter((groupId) => !groupIds.includes(groupId));
		const addedGroupIds = groupIds.filter((groupId) => !previousGroupIds.includes(groupId));
		return [
			...removedGroupIds.map((groupId) => ({ type: 'peerDisconnected' as const, peerId, groupId })),
			...addedGroupIds.map((groupId) => ({ type: 'peerConnected' as const, peerId, groupId })),
		];
	}
}
