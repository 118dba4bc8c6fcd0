import type { Hex, VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';

export const ROUTE_LIFETIME_MS = 35_000;

/** Ends a routing loop. A hall of 20,000 phones at 10 m range is about 30 hops deep. */
export const MAX_ROUTED_HOP_COUNT = 100;

const ROUTE_ID_DIGIT_COUNT = 8;

/** Names an admin in a routed message by the first four bytes of its key. */
export function getRouteId(adminKey: Hex): number {
	return parseInt(adminKey.slice(0, ROUTE_ID_DIGIT_COUNT), 16);
}

/** The paths to one admin, as its newest beacon set them. */
export class Route {
	readonly id: number;
	/** The number of links that the first copy of `beacon` crossed. 0 on the admin's phone. */
	distance = 0;
	private beaconTimeMs = -Infinity;
	private congestionEndTimeMs = -Infinity;
	private upstreamPeerIds: string[] = [];

	constructor(
		private readonly context: GroupContext,
		public beacon: VerifiedEvent<'beacon'>,
	) {
		this.id = getRouteId(beacon.authorKey);
	}

	setBeacon(beacon: VerifiedEvent<'beacon'>, distance: number): void {
		const timeMs = this.context.clock.getMonotonicTimeMs();
		if (this.isCongested()) this.congestionEndTimeMs = timeMs;
		this.beacon = beacon;
		this.distance = distance;
		this.upstreamPeerIds = [];
		this.beaconTimeMs = timeMs;
	}

	/** Only a neighbour with a lower distance becomes an upstream, so no path has a loop. */
	recordPeerDistance(peerId: string, peerDistance: number): void {
		const peerIds = this.listUpstreamPeerIds();
		if (peerDistance < this.distance && !peerIds.includes(peerId)) {
			this.upstreamPeerIds = [...peerIds, peerId];
		}
	}

	getTimeSinceBeaconMs(): number {
		return this.context.clock.getMonotonicTimeMs() - this.beaconTimeMs;
	}

	isActive(): boolean {
		return this.getTimeSinceBeaconMs() < ROUTE_LIFETIME_MS;
	}

	/** Whether this phone is the admin. */
	isLocal(): boolean {
		return this.distance === 0;
	}

	isCongested(): boolean {
		return this.beacon.payload.isCongested;
	}

	/** Infinity while the admin is congested, and -Infinity if it never was. */
	getCongestionEndTimeMs(): number {
		return this.isCongested() ? Infinity : this.congestionEndTimeMs;
	}

	/** Omits the links that have closed, and is empty once the beacon has expired. */
	listUpstreamPeerIds(): string[] {
		const { peerIds } = this.context.peers;
		return this.isActive() ? this.upstreamPeerIds.filter((peerId) => peerIds.has(peerId)) : [];
	}

	reachesAdmin(): boolean {
		return this.isLocal() || this.listUpstreamPeerIds().length > 0;
	}
}
