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

/** The path to one admin, as its newest beacon set it. */
export class Route {
	readonly id: number;
	private beaconTimeMs = -Infinity;
	private congestionEndTimeMs = -Infinity;
	private sourcePeerId?: string;

	constructor(
		private readonly context: GroupContext,
		public beacon: VerifiedEvent<'beacon'>,
	) {
		this.id = getRouteId(beacon.authorKey);
	}

	/** `sourcePeerId` is undefined on the phone of the admin itself. */
	setBeacon(beacon: VerifiedEvent<'beacon'>, sourcePeerId?: string): void {
		const timeMs = this.context.clock.getMonotonicTimeMs();
		if (this.isCongested()) this.congestionEndTimeMs = timeMs;
		this.beacon = beacon;
		this.sourcePeerId = sourcePeerId;
		this.beaconTimeMs = timeMs;
	}

	getTimeSinceBeaconMs(): number {
		return this.context.clock.getMonotonicTimeMs() - this.beaconTimeMs;
	}

	isActive(): boolean {
		return this.getTimeSinceBeaconMs() < ROUTE_LIFETIME_MS;
	}

	/** Whether this phone is the admin. */
	isLocal(): boolean {
		return this.sourcePeerId === undefined;
	}

	isCongested(): boolean {
		return this.beacon.payload.isCongested;
	}

	/** Infinity while the admin is congested, and -Infinity if it never was. */
	getCongestionEndTimeMs(): number {
		return this.isCongested() ? Infinity : this.congestionEndTimeMs;
	}

	/** Returns undefined once the beacon has expired or the link that delivered it has closed. */
	getUpstreamPeerId(): string | undefined {
		const peerId = this.sourcePeerId;
		const isLinked = peerId !== undefined && this.context.peers.peerIds.has(peerId);
		return isLinked && this.isActive() ? peerId : undefined;
	}

	reachesAdmin(): boolean {
		return this.isLocal() || this.getUpstreamPeerId() !== undefined;
	}
}
