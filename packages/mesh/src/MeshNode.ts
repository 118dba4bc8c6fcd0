import type { VerifiedEvent } from '@hallvote/protocol';
import type { CancelTimer, Environment, Unsubscribe } from './environment';
import type { ForwardingPolicy } from './group/ForwardingPolicy';
import type { GroupContext } from './group/GroupContext';
import { GroupPeers } from './group/GroupPeers';
import { decodeMeshMessage } from './group/meshMessage';
import type { Mesh, MeshStatus } from './Mesh';
import type { MeshGroup } from './MeshGroup';
import { Scheduler } from './Scheduler';
import type { MeshTransport, TransportEvent } from './transport/MeshTransport';

/** A phone that hears no admin for between one and two times this long replaces a link. */
export const BEACON_TIMEOUT_MS = 15_000;

interface GroupSession {
	context: GroupContext;
	policy: ForwardingPolicy;
}

/** Runs one forwarding policy per group over a shared transport. */
export class MeshNode implements Mesh {
	private readonly groups = new Map<string, MeshGroup>();
	/** Empty while the mesh is stopped. */
	private readonly sessions = new Map<string, GroupSession>();
	private readonly statusListeners = new Set<() => void>();
	private isStarted = false;
	private cancelBeaconCheck?: CancelTimer;

	constructor(
		private readonly transport: MeshTransport,
		private readonly environment: Environment,
		private readonly createPolicy: (context: GroupContext) => ForwardingPolicy,
	) {
		transport.onEvent((event) => this.handleTransportEvent(event));
	}

	start(): void {
		if (this.isStarted) return;
		this.isStarted = true;
		for (const group of this.groups.values()) this.openSession(group);
		this.scheduleBeaconCheck();
		this.transport.start();
	}

	stop(): void {
		if (!this.isStarted) return;
		this.isStarted = false;
		this.cancelBeaconCheck?.();
		for (const groupId of this.groups.keys()) this.closeSession(groupId);
		this.transport.stop();
	}

	addGroup(group: MeshGroup): void {
		if (this.groups.has(group.groupId)) this.removeGroup(group.groupId);
		this.groups.set(group.groupId, group);
		if (this.isStarted) this.openSession(group);
		this.updateTransportGroups();
	}

	removeGroup(groupId: string): void {
		this.groups.delete(groupId);
		this.closeSession(groupId);
		this.updateTransportGroups();
	}

	publishEvent(groupId: string, event: VerifiedEvent): void {
		const session = this.sessions.get(groupId);
		session?.context.scheduler.runTask(() => session.policy.publishEvent(event));
	}

	publishOwnVote(groupId: string, vote: VerifiedEvent<'vote'>): void {
		this.sessions.get(groupId)?.policy.publishOwnVote(vote);
	}

	resynchronize(): void {
		for (const { policy } of this.sessions.values()) policy.resynchronize();
	}

	getStatus(): MeshStatus {
		return { ...this.transport.state(), peers: this.transport.peers() };
	}

	onStatusChange(listener: () => void): Unsubscribe {
		this.statusListeners.add(listener);
		return () => this.statusListeners.delete(listener);
	}

	private updateTransportGroups(): void {
		this.transport.setGroups(
			Array.from(this.groups.values(), (group) => ({
				groupId: group.groupId,
				linkKey: group.linkKey,
				isAdmin: () => group.getAdmin() !== undefined,
			})),
		);
	}

	private openSession(group: MeshGroup): void {
		const { clock, random, logger } = this.environment;
		const peers = new GroupPeers(this.transport, group.groupId);
		const scheduler = new Scheduler(this.environment);
		const context = { clock, random, logger, group, peers, scheduler };
		this.sessions.set(group.groupId, { context, policy: this.createPolicy(context) });
	}

	private closeSession(groupId: string): void {
		const context = this.sessions.get(groupId)?.context;
		context?.scheduler.stop();
		context?.peers.peerIds.clear();
		this.sessions.delete(groupId);
	}

	private handleTransportEvent(event: TransportEvent): void | Promise<void> {
		const session = event.type === 'stateChanged' ? undefined : this.sessions.get(event.groupId);
		switch (event.type) {
			case 'message': {
				const message = decodeMeshMessage(event.payload);
				return message && session?.policy.handleMessage(event.peerId, message);
			}
			case 'peerConnected':
				session?.context.peers.peerIds.add(event.peerId);
				session?.policy.handlePeerConnected(event.peerId);
				break;
			case 'peerDisconnected':
				session?.context.peers.peerIds.delete(event.peerId);
				session?.policy.handlePeerDisconnected(event.peerId);
				break;
		}
		for (const listener of this.statusListeners) listener();
	}

	/** A cluster whose links are all internal hears no beacon until one of them is replaced. */
	private scheduleBeaconCheck(): void {
		const { clock, random } = this.environment;
		this.cancelBeaconCheck = clock.setTimer(BEACON_TIMEOUT_MS * (1 + random.getFraction()), () => {
			this.scheduleBeaconCheck();
			const hasRecentBeacon = Array.from(this.sessions.values()).some(
				({ context, policy }) =>
					context.peers.peerIds.size > 0 && policy.getTimeSinceBeaconMs() < BEACON_TIMEOUT_MS,
			);
			if (!hasRecentBeacon) this.transport.replaceOutboundLink();
		});
	}
}
