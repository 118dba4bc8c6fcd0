import type { RangeIndex } from '../digest/RangeIndex';
import { Reconciler } from '../digest/Reconciler';
import type { GroupContext } from '../group/GroupContext';
import { decodeMeshMessage, encodeMeshMessage, type MeshMessage } from '../group/meshMessage';
import { MAX_ROUTED_HOP_COUNT, type Route } from './Route';
import type { RouteTable } from './RouteTable';

/** Older polls rarely change, and listing their votes reads them from storage. */
const FULL_DIGEST_INTERVAL_MS = 300_000;

interface RemoteAdmin {
	reconciler: Reconciler;
	fullDigestDueTimeMs: number;
}

/**
 * Reconciles votes between admins, along each other's routes. In a large group this is how a
 * co-admin obtains the votes of people who left before it was added or came into range.
 */
export class AdminTunnel {
	private readonly adminsByRouteId = new Map<number, RemoteAdmin>();

	constructor(
		private readonly context: GroupContext,
		private readonly routes: RouteTable,
		private readonly rangeIndex: RangeIndex,
	) {}

	/** Call this after each beacon. While either admin is congested, votes are still on their way. */
	sendDigest(route: Route): void {
		const { clock, group, scheduler } = this.context;
		const localRoute = this.routes.listRoutes().find((candidate) => candidate.isLocal());
		if (!localRoute || localRoute.isCongested() || route.isCongested()) return;

		const admin = this.getRemoteAdmin(route, localRoute);
		const timeMs = clock.getMonotonicTimeMs();
		const isFullDigest = timeMs >= admin.fullDigestDueTimeMs;
		if (isFullDigest) admin.fullDigestDueTimeMs = timeMs + FULL_DIGEST_INTERVAL_MS;
		const pollIds = group.eventStore.listPollIds(isFullDigest ? 'all' : 'recent');
		scheduler.runTask(() => admin.reconciler.sendDigest(pollIds));
	}

	async handleMessage(message: MeshMessage<'tunnel'>): Promise<void> {
		const route = this.routes.getRoute(message.routeId);
		if (!route?.isLocal()) return this.forwardMessage(message);

		const returnRoute = this.routes.getRoute(message.returnRouteId);
		const content = decodeMeshMessage(message.payload);
		if (content?.kind === 'event' && content.envelope.type === 'vote') {
			await this.context.group.eventStore.receiveEnvelope(content.envelope);
		} else if (returnRoute && (content?.kind === 'digest' || content?.kind === 'request')) {
			await this.getRemoteAdmin(returnRoute, route).reconciler.handleMessage(content);
		}
	}

	private forwardMessage(message: MeshMessage<'tunnel'>): void {
		// Always the same upstream, so that a reply cannot overtake the events before it.
		const peerId = this.routes.getRoute(message.routeId)?.listUpstreamPeerIds()[0];
		if (peerId === undefined || message.hopCount >= MAX_ROUTED_HOP_COUNT) return;
		const hopCount = message.hopCount + 1;
		this.context.peers.sendMessage(peerId, { ...message, hopCount }, { priority: 'gossipedVote' });
	}

	private getRemoteAdmin(route: Route, localRoute: Route): RemoteAdmin {
		const header = { routeId: route.id, returnRouteId: localRoute.id, hopCount: 0 };
		const admin = this.adminsByRouteId.get(route.id) ?? {
			reconciler: new Reconciler(this.rangeIndex, this.context.clock, {
				sendMessage: (content) =>
					this.forwardMessage({ kind: 'tunnel', ...header, payload: encodeMeshMessage(content) }),
				isLogShared: () => true,
			}),
			fullDigestDueTimeMs: -Infinity,
		};
		this.adminsByRouteId.set(route.id, admin);
		return admin;
	}
}
