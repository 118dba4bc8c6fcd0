import { type Hex, toHex } from '@hallvote/protocol';
import type { Environment } from '../environment';
import type { LocalNode } from '../link/Handshake';
import type { Admission } from '../link/handshakeMessage';
import { Link, type LinkListener } from '../link/Link';
import type { LinkRole } from '../link/membershipProof';
import type { BleConnection } from '../transport/BleAdapter';
import {
	ADMIN_LINK_LIMITS,
	decideAdmission,
	hasFreeSlot,
	type LinkLimits,
	listEvictionCandidates,
	MEMBER_LINK_LIMITS,
	selectDuplicateLink,
} from './linkPolicy';
import { selectRandomItem } from './random';

/** Bounds the memory and the connections that phones outside every group can occupy. */
export const MAX_INBOUND_HANDSHAKE_COUNT = 4;

export interface LinkTableListener extends Pick<LinkListener, 'onMessage'> {
	/** The link was established, its groups changed, or it closed. */
	onLinkChange(link: Link): void;
}

/** Owns every link of this phone, and keeps them within the limits of `linkPolicy`. */
export class LinkTable {
	private links: readonly Link[] = [];
	private isReplacementRequested = false;
	private readonly linkListener: LinkListener;

	constructor(
		private readonly localNode: LocalNode,
		private readonly environment: Environment,
		private readonly listener: LinkTableListener,
	) {
		this.linkListener = {
			decideAdmission: (link) => this.decideAdmission(link),
			onEstablished: (link) => this.admitLink(link),
			onGroupsChanged: listener.onLinkChange,
			onMessage: listener.onMessage,
			onClose: listener.onLinkChange,
		};
	}

	createLink(connection: BleConnection, role: LinkRole, rssi: number): Link {
		const { localNode, environment, linkListener: listener } = this;
		const link = new Link({ connection, role, rssi, localNode, environment, listener });
		this.links = [...this.links, link];
		return link;
	}

	acceptConnection(connection: BleConnection): void {
		const handshakeCount = this.listOpenLinks().filter(
			(link) => link.role === 'peripheral' && !link.isEstablished,
		).length;
		const link = this.createLink(connection, 'peripheral', 0);
		if (handshakeCount < MAX_INBOUND_HANDSHAKE_COUNT) link.start();
		else link.close();
	}

	isOutboundLinkNeeded(): boolean {
		return (
			this.isReplacementRequested ||
			hasFreeSlot('central', this.listEstablishedLinks(), this.getLimits())
		);
	}

	/** A peer's address can differ between its roles, so its `nodeId`, if known, is compared too. */
	isLinked(bleId: string, nodeId: Hex | undefined): boolean {
		return this.links.some(
			(link) =>
				link.getState() !== 'closed' &&
				(link.bleId === bleId || (nodeId && link.getPeerNodeId() === nodeId)),
		);
	}

	/** Makes the next outbound link a required one. An old link closes only after it is up. */
	requestReplacement(): void {
		this.isReplacementRequested = true;
	}

	announceGroups(): void {
		for (const link of this.links) link.announceGroups();
	}

	checkTimeouts(): void {
		for (const link of this.links) link.checkTimeouts();
		this.links = this.links.filter((link) => link.getState() !== 'closed');
	}

	destroyLinks(): void {
		const { links } = this;
		this.links = [];
		for (const link of links) link.destroy();
	}

	private getLimits(): LinkLimits {
		const isAdmin = this.localNode.groups.some((group) => group.isAdmin?.());
		return isAdmin ? ADMIN_LINK_LIMITS : MEMBER_LINK_LIMITS;
	}

	private listOpenLinks(): Link[] {
		return this.links.filter((link) => link.getState() === 'open');
	}

	private listEstablishedLinks(): Link[] {
		return this.listOpenLinks().filter((link) => link.isEstablished);
	}

	private decideAdmission(link: Link): Admission {
		if (link.role === 'central' && this.isReplacementRequested) return 'required';
		return decideAdmission(link, this.listOpenLinks(), this.getLimits());
	}

	private admitLink(link: Link): void {
		const localNodeId = toHex(this.localNode.nodeId);
		const duplicateLink = selectDuplicateLink(link, this.listEstablishedLinks(), localNodeId);
		duplicateLink?.close();
		if (duplicateLink === link) return;

		if (link.role === 'central' && !duplicateLink) this.isReplacementRequested = false;
		const evictionCandidates = listEvictionCandidates(
			link,
			this.listEstablishedLinks(),
			this.getLimits(),
		);
		selectRandomItem(evictionCandidates, this.environment.random)?.close();
		this.listener.onLinkChange(link);
	}
}
