import type { VerifiedEvent } from '@hallvote/protocol';
import { equalBytes } from '@noble/curves/utils.js';
import type { GroupContext } from '../group/GroupContext';
import type { MeshMessage } from '../group/meshMessage';
import type { LinkBalancer } from './LinkBalancer';
import { getRouteId, Route } from './Route';

function toMessage({ beacon, distance }: Route): MeshMessage {
	return { kind: 'beacon', distance, body: beacon.envelope.body };
}

/** Floods beacons and holds one route per admin. Only an admin's signature adds an entry. */
export class RouteTable {
	private readonly routes = new Map<number, Route>();

	constructor(
		private readonly context: GroupContext,
		private readonly linkBalancer: LinkBalancer,
	) {}

	/** Sends a beacon that this phone signed. */
	publishBeacon(beacon: VerifiedEvent<'beacon'>): void {
		const { peers, scheduler } = this.context;
		const route = this.updateRoute(beacon, 0);
		for (const peerId of peers.peerIds) {
			scheduler.setTimer(this.linkBalancer.getBeaconDelayMs(peerId), () =>
				peers.sendMessage(peerId, toMessage(route), { priority: 'control' }),
			);
		}
	}

	/**
	 * Forwards the first copy of a new beacon and returns its route. It does so at once, because any
	 * delay would let a faster phone attract the routes. A later copy can only add an upstream.
	 */
	receiveBeacon(
		beacon: VerifiedEvent<'beacon'>,
		peerId: string,
		peerDistance: number,
	): Route | undefined {
		const { group, peers } = this.context;
		const { sequenceNumber } = beacon.payload;
		const isEcho = beacon.authorKey === group.getAdmin()?.adminKey;
		const knownRoute = this.routes.get(getRouteId(beacon.authorKey));
		const knownSequenceNumber = knownRoute?.beacon.payload.sequenceNumber ?? -1;
		if (isEcho || sequenceNumber < knownSequenceNumber) return undefined;
		if (sequenceNumber === knownSequenceNumber) {
			knownRoute?.recordPeerDistance(peerId, peerDistance);
			return undefined;
		}

		const route = this.updateRoute(beacon, peerDistance + 1);
		route.recordPeerDistance(peerId, peerDistance);
		peers.broadcastMessage(toMessage(route), { priority: 'control' }, peerId);
		return route;
	}

	/** Recognises a copy of a route's newest beacon without decrypting it. */
	findBeacon(body: Uint8Array): VerifiedEvent<'beacon'> | undefined {
		return this.listRoutes().find(({ beacon }) => equalBytes(beacon.envelope.body, body))?.beacon;
	}

	sendLatestBeacons(peerId: string): void {
		for (const route of this.listRoutes().filter((route) => route.reachesAdmin())) {
			this.context.peers.sendMessage(peerId, toMessage(route), { priority: 'control' });
		}
	}

	getRoute(routeId: number): Route | undefined {
		return this.routes.get(routeId);
	}

	listRoutes(): Route[] {
		return Array.from(this.routes.values());
	}

	hasActiveRoute(): boolean {
		return this.listRoutes().some((route) => route.isActive());
	}

	getTimeSinceBeaconMs(): number {
		return Math.min(...this.listRoutes().map((route) => route.getTimeSinceBeaconMs()));
	}

	private updateRoute(beacon: VerifiedEvent<'beacon'>, distance: number): Route {
		const route = this.routes.get(getRouteId(beacon.authorKey)) ?? new Route(this.context, beacon);
		route.setBeacon(beacon, distance);
		this.routes.set(route.id, route);
		this.updateLargeGroupFlag();
		return route;
	}

	/** One admin's word is enough, because a new co-admin has not counted the voters yet. */
	private updateLargeGroupFlag(): void {
		const { group } = this.context;
		const isLargeGroup = this.listRoutes().some(
			(route) => route.isActive() && route.beacon.payload.isLargeGroup,
		);
		if (isLargeGroup !== group.isLargeGroup()) group.setLargeGroup(isLargeGroup);
	}
}
