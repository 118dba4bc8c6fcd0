import type { VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { MeshMessage } from '../group/meshMessage';
import type { BeaconSender } from './BeaconSender';
import type { LinkBalancer } from './LinkBalancer';
import { ReceiptBatcher } from './ReceiptBatcher';
import { RetryScheduler } from './RetryScheduler';
import { getRouteId, MAX_ROUTED_HOP_COUNT, type Route } from './Route';
import type { RouteTable } from './RouteTable';
import type { UnroutedVoteTracker } from './UnroutedVoteTracker';
import { UpstreamQueue } from './UpstreamQueue';
import { UpstreamSelector } from './UpstreamSelector';

interface RouteSender {
	selector: UpstreamSelector;
	queue: UpstreamQueue;
	retryScheduler: RetryScheduler;
}

/** Moves votes toward each admin, and receipts back along the same links. */
export class VoteRouter {
	private readonly sendersByRouteId = new Map<number, RouteSender>();
	private readonly receiptBatcher: ReceiptBatcher;

	constructor(
		private readonly context: GroupContext,
		private readonly routes: RouteTable,
		private readonly linkBalancer: LinkBalancer,
		private readonly beaconSender: BeaconSender,
		private readonly unroutedVotes: UnroutedVoteTracker,
	) {
		this.receiptBatcher = new ReceiptBatcher(context);
	}

	/** Sends what was waiting for a beacon from this route's admin. */
	resumeRoute(route: Route): void {
		const sender = this.sendersByRouteId.get(route.id) ?? this.addSender(route);
		sender.queue.resumeSending();
		sender.retryScheduler.sendDueVotes();
	}

	sendDueVotes(): void {
		for (const { retryScheduler } of this.sendersByRouteId.values()) retryScheduler.sendDueVotes();
	}

	async routeVote(
		vote: VerifiedEvent<'vote'>,
		{ routeId, hopCount, backlog }: MeshMessage<'routedVote'>,
		inboundPeerId: string,
	): Promise<void> {
		if (this.routes.getRoute(routeId)?.isLocal()) {
			this.receiptBatcher.addVote(vote, inboundPeerId);
			this.beaconSender.recordVoteArrival();
			this.linkBalancer.recordBacklog(inboundPeerId, backlog);
			await this.linkBalancer.delayAcknowledgement(inboundPeerId);
		} else if (hopCount < MAX_ROUTED_HOP_COUNT) {
			this.sendersByRouteId.get(routeId)?.queue.addVote(vote, hopCount, inboundPeerId);
			await this.unroutedVotes.recordVote(vote);
		}
	}

	returnReceipt(receipt: VerifiedEvent<'vote.receipt'>, sourcePeerId: string): void {
		const { peers } = this.context;
		const queue = this.sendersByRouteId.get(getRouteId(receipt.authorKey))?.queue;
		const idPrefixes = Object.values(receipt.payload).flat();
		const inboundPeerIds = queue?.applyReceipt(idPrefixes, sourcePeerId) ?? [];
		const message = { kind: 'receipt', body: receipt.envelope.body } as const;
		// The neighbours hold an unrouted vote too, and each would otherwise route its own copy.
		if (this.unroutedVotes.removeConfirmedVotes(receipt)) {
			peers.broadcastMessage(message, { priority: 'receipt' }, sourcePeerId);
		} else {
			peers.multicastMessage(inboundPeerIds, message, { priority: 'receipt' });
		}
	}

	recordQueueState(peerId: string, { routeId, hasBacklog }: MeshMessage<'queueState'>): void {
		this.sendersByRouteId.get(routeId)?.selector.recordQueueState(peerId, hasBacklog);
	}

	private addSender(route: Route): RouteSender {
		const selector = new UpstreamSelector(this.context.clock);
		const queue = new UpstreamQueue(this.context, route, selector);
		const sender = {
			selector,
			queue,
			retryScheduler: new RetryScheduler(this.context, route, queue),
		};
		this.sendersByRouteId.set(route.id, sender);
		return sender;
	}
}
