import { getVoteIdPrefix, type VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { MeshMessage } from '../group/meshMessage';
import type { BeaconSender } from './BeaconSender';
import { ReceiptBatcher } from './ReceiptBatcher';
import { RetryScheduler } from './RetryScheduler';
import { getRouteId, MAX_ROUTED_HOP_COUNT, type Route } from './Route';
import type { RouteTable } from './RouteTable';
import { UpstreamQueue } from './UpstreamQueue';

interface RouteSender {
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
		private readonly beaconSender: BeaconSender,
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
		{ routeId, hopCount }: MeshMessage<'routedVote'>,
		inboundPeerId: string,
	): Promise<void> {
		if (this.routes.getRoute(routeId)?.isLocal()) {
			this.receiptBatcher.addVote(vote, inboundPeerId);
			this.beaconSender.recordVoteArrival();
		} else if (hopCount < MAX_ROUTED_HOP_COUNT) {
			this.sendersByRouteId.get(routeId)?.queue.addVote(vote, hopCount, inboundPeerId);
			await this.persistIfUnroutable(vote);
		}
	}

	/** With no admin in reach, this phone takes over the vote, because its author may leave. */
	async persistIfUnroutable(vote: VerifiedEvent<'vote'>): Promise<void> {
		if (this.routes.listRoutes().some((route) => route.reachesAdmin())) return;
		await this.context.group.unroutedVotes.addVote(vote);
	}

	returnReceipt({ authorKey, envelope, payload }: VerifiedEvent<'vote.receipt'>): void {
		const { group, peers } = this.context;
		const idPrefixes = Object.values(payload).flat();
		const queue = this.sendersByRouteId.get(getRouteId(authorKey))?.queue;
		const message = { kind: 'receipt', body: envelope.body } as const;
		peers.multicastMessage(queue?.removeVotes(idPrefixes) ?? [], message, { priority: 'receipt' });

		const confirmedIds = group.unroutedVotes
			.listVotes()
			.map(({ id }) => id)
			.filter((id) => idPrefixes.includes(getVoteIdPrefix(id)));
		if (confirmedIds.length > 0) group.unroutedVotes.removeVotes(confirmedIds);
	}

	private addSender(route: Route): RouteSender {
		const queue = new UpstreamQueue(this.context, route);
		const sender = { queue, retryScheduler: new RetryScheduler(this.context, route, queue) };
		this.sendersByRouteId.set(route.id, sender);
		return sender;
	}
}
