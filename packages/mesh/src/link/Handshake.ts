import { type Hex, toHex } from '@hallvote/protocol';
import type { TransportGroup } from '../transport/MeshTransport';
import { LinkProtocolError } from './frame';
import { createProof, deriveProofSecret, findValidProof, type LinkRole } from './membershipProof';

/** This phone, as all of its links see it. */
export interface LocalNode {
	/** Random per app start. Only the members of a shared group learn it. */
	readonly nodeId: Uint8Array;
	groups: readonly TransportGroup[];
}

export interface SharedGroup {
	groupId: string;
	outboundChannel: number;
	inboundChannel: number;
}

/** The mutual proof of group membership on one connection, after the challenges are exchanged. */
export class Handshake {
	/** Set by the peer's first valid proof. */
	peerNodeId?: Hex;
	peerProofs?: readonly Uint8Array[];

	constructor(
		private readonly localNode: LocalNode,
		private readonly role: LinkRole,
		private readonly challenge: Uint8Array,
		private readonly peerChallenge: Uint8Array,
	) {}

	createProofs(): Uint8Array[] {
		return this.localNode.groups.map(({ linkKey }) => {
			const secret = deriveProofSecret(linkKey, this.role, this.challenge, this.peerChallenge);
			return createProof(secret, this.localNode.nodeId);
		});
	}

	findSharedGroups(): SharedGroup[] {
		const peerRole = this.role === 'central' ? 'peripheral' : 'central';
		return this.localNode.groups.flatMap(({ groupId, linkKey }, groupIndex) => {
			const secret = deriveProofSecret(linkKey, peerRole, this.peerChallenge, this.challenge);
			const proof = findValidProof(secret, this.peerProofs ?? []);
			if (!proof) return [];
			this.recordPeerNodeId(toHex(proof.nodeId));
			return { groupId, outboundChannel: groupIndex + 1, inboundChannel: proof.proofIndex + 1 };
		});
	}

	private recordPeerNodeId(nodeId: Hex): void {
		// An outsider can obtain a valid proof by joining two connections to the same phone.
		if (nodeId === toHex(this.localNode.nodeId)) {
			throw new LinkProtocolError('proof carries the local nodeId');
		}
		this.peerNodeId ??= nodeId;
	}
}
