import type { Envelope, VerifiedEvent } from '@hallvote/protocol';
import { PeerDigests } from '../digest/PeerDigests';
import { RangeIndex } from '../digest/RangeIndex';
import { Gossip } from '../gossip/Gossip';
import { OwnVoteGossip } from '../gossip/OwnVoteGossip';
import { SeenEvents } from '../gossip/SeenEvents';
import { AdminTunnel } from '../routing/AdminTunnel';
import { BeaconSender } from '../routing/BeaconSender';
import { LinkBalancer } from '../routing/LinkBalancer';
import { RouteTable } from '../routing/RouteTable';
import { UnroutedVoteTracker } from '../routing/UnroutedVoteTracker';
import { VoteRouter } from '../routing/VoteRouter';
import type { ForwardingPolicy } from './ForwardingPolicy';
import type { GroupContext } from './GroupContext';
import type { MeshMessage } from './meshMessage';

/** Validates what arrives, and passes it to the gossip, digest and routing modules. */
export class HallvotePolicy implements ForwardingPolicy {
	private readonly seenEvents: SeenEvents;
	private readonly routes: RouteTable;
	private readonly digests: PeerDigests;
	private readonly gossip: Gossip;
	private readonly ownVoteGossip: OwnVoteGossip;
	private readonly beaconSender: BeaconSender;
	private readonly unroutedVotes: UnroutedVoteTracker;
	private readonly voteRouter: VoteRouter;
	private readonly adminTunnel: AdminTunnel;

	constructor(private readonly context: GroupContext) {
		const rangeIndex = new RangeIndex(context.group.eventStore);
		const linkBalancer = new LinkBalancer(context);
		this.seenEvents = new SeenEvents(context.clock);
		this.routes = new RouteTable(context, linkBalancer);
		this.digests = new PeerDigests(context, rangeIndex);
		this.gossip = new Gossip(context, this.routes, this.digests);
		this.ownVoteGossip = new OwnVoteGossip(context);
		this.beaconSender = new BeaconSender(context, this.routes);
		this.unroutedVotes = new UnroutedVoteTracker(context, this.routes);
		this.voteRouter = new VoteRouter(
			context,
			this.routes,
			linkBalancer,
			this.beaconSender,
			this.unroutedVotes,
		);
		this.adminTunnel = new AdminTunnel(context, this.routes, rangeIndex);
	}

	handlePeerConnected(peerId: string): void {
		this.digests.addPeer(peerId);
		this.routes.sendLatestBeacons(peerId);
		this.ownVoteGossip.sendUnconfirmedVotes(peerId);
		this.beaconSender.handlePeerConnected();
	}

	handlePeerDisconnected(peerId: string): void {
		this.digests.removePeer(peerId);
	}

	async handleMessage(peerId: string, message: MeshMessage): Promise<void> {
		switch (message.kind) {
			case 'event':
				return this.handleEvent(peerId, message);
			case 'digest':
			case 'request':
				return this.digests.handleMessage(peerId, message);
			case 'beacon':
				return this.handleBeacon(peerId, message);
			case 'routedVote':
				return this.handleRoutedVote(peerId, message);
			case 'receipt':
				return this.handleReceipt(peerId, message);
			case 'tunnel':
				return this.adminTunnel.handleMessage(message);
			case 'queueState':
				return this.voteRouter.recordQueueState(peerId, message);
		}
	}

	async publishEvent(event: VerifiedEvent): Promise<void> {
		this.seenEvents.addEvent(event);
		await this.spreadEvent(event, 0);
	}

	publishOwnVote(vote: VerifiedEvent<'vote'>): void {
		this.seenEvents.addEvent(vote);
		this.ownVoteGossip.broadcastVote(vote);
		this.unroutedVotes.recordOwnVote(vote);
		this.voteRouter.sendDueVotes();
	}

	resynchronize(): void {
		this.digests.resynchronize();
	}

	getTimeSinceBeaconMs(): number {
		return this.routes.getTimeSinceBeaconMs();
	}

	private async handleEvent(peerId: string, message: MeshMessage<'event'>): Promise<void> {
		const event = await this.receiveUnseenEvent(message.envelope);
		if (event) await this.spreadEvent(event, message.hopCount, peerId);
	}

	private async handleBeacon(
		peerId: string,
		{ distance, body }: MeshMessage<'beacon'>,
	): Promise<void> {
		const beacon =
			this.routes.findBeacon(body) ?? (await this.receiveEvent({ type: 'beacon', body }));
		if (beacon?.type !== 'beacon') return;
		const route = this.routes.receiveBeacon(beacon, peerId, distance);
		if (!route) return;
		this.unroutedVotes.clearVotesSinceBeacon();
		this.voteRouter.resumeRoute(route);
		this.adminTunnel.sendDigest(route);
	}

	/** Bypasses the seen set, which would discard a retry or a vote that gossip delivered first. */
	private async handleRoutedVote(
		peerId: string,
		message: MeshMessage<'routedVote'>,
	): Promise<void> {
		const { eventStore } = this.context.group;
		const result = await eventStore.receiveEnvelope({ type: 'vote', body: message.body });
		if (!('event' in result) || result.event.type !== 'vote') return;
		await this.voteRouter.routeVote(result.event, message, peerId);
		if (result.status === 'accepted') this.gossip.forwardEvent(result.event, 0, peerId);
	}

	/** Bypasses the seen set, because the answer to a retry can equal the earlier receipt. */
	private async handleReceipt(peerId: string, { body }: MeshMessage<'receipt'>): Promise<void> {
		const receipt = await this.receiveEvent({ type: 'vote.receipt', body });
		if (receipt?.type === 'vote.receipt') this.voteRouter.returnReceipt(receipt, peerId);
	}

	/** Returns undefined unless the event is valid. */
	private async receiveEvent(envelope: Envelope): Promise<VerifiedEvent | undefined> {
		const result = await this.context.group.eventStore.receiveEnvelope(envelope);
		return 'event' in result ? result.event : undefined;
	}

	/** Returns undefined unless the event is valid and new to this phone. */
	private async receiveUnseenEvent(envelope: Envelope): Promise<VerifiedEvent | undefined> {
		if (this.seenEvents.hasEnvelope(envelope)) return undefined;
		const result = await this.context.group.eventStore.receiveEnvelope(envelope);
		if (!('event' in result)) return undefined;
		const isUnseen = this.seenEvents.addEvent(result.event);
		return isUnseen && result.status === 'accepted' ? result.event : undefined;
	}

	private async spreadEvent(
		event: VerifiedEvent,
		hopCount: number,
		sourcePeerId?: string,
	): Promise<void> {
		this.gossip.forwardEvent(event, hopCount, sourcePeerId);
		this.beaconSender.handleEvent(event);
		if (event.type === 'vote.receipt') this.unroutedVotes.removeConfirmedVotes(event);
		if (event.type === 'vote') await this.unroutedVotes.recordVote(event);
	}
}
