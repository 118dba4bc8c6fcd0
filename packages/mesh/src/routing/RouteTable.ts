import type { VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { MeshMessage } from '../group/meshMessage';
import { getRouteId, Route } from './Route';

function toMessage(beacon: VerifiedEvent<'beacon'>): MeshMessage {
	return { kind: 'beacon', body: beacon.envelope.body };
}

/** Floods beacons and holds one route per admin. Only an admin's signature adds an entry. */
export class RouteTable {
	private readonly routes = new Map<number, Route>();

	constructor(private readonly context: GroupContext) {}

	/**
	 * Makes `sourcePeerId` the upstream and forwards the beacon, at once, because any delay would
	 * let a faster phone attract the routes. Returns undefined if the beacon is not the newest.
	 */
	applyBeacon(beacon: VerifiedEvent<'beacon'>, sourcePeerId?: string): Route | undefined {
		const { group, peers } = this.context;
		const isEcho = sourcePeerId !== undefined && beacon.authorKey === group.getAdmin()?.adminKey;
		const knownRoute = this.routes.get(getRouteId(beacon.authorKey));
		const knownSequenceNumber = knownRoute?.beacon.payload.sequenceNumber ?? -1;
		if (isEcho || beacon.payload.sequenceNumber <= knownSequenceNumber) return undefined;

		const route = knownRoute ?? new Route(this.context, beacon);
		route.setBeacon(beacon, sourcePeerId);
		this.routes.set(route.id, route);
		peers.broadcastMessage(toMessage(beacon), { priority: 'control' }, sourcePeerId);
		this.updateLargeGroupFlag();
		return route;
	}

	sendLatestBeacons(peerId: string): void {
		for (const route of this.listRoutes().filter((route) => route.reachesAdmin())) {
			this.context.peers.sendMessage(peerId, toMessage(route.beacon), { priority: 'control' });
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

	/** One admin's word is enough, because a new co-admin has not counted the voters yet. */
	private updateLargeGroupFlag(): void {
		const { group } = this.context;
		const isLargeGroup = this.listRoutes().some(
			(route) => route.isActive() && route.beacon.payload.isLargeGroup,
		);
		if (isLargeGroup !== group.isLargeGroup()) group.setLargeGroup(isLargeGroup);
	}
}
