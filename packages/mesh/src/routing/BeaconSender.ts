import type { BeaconFlags, VerifiedEvent } from '@hallvote/protocol';
import type { CancelTimer } from '../environment';
import type { GroupContext } from '../group/GroupContext';
import type { RouteTable } from './RouteTable';

export const BEACON_INTERVAL_MS = 10_000;
export const MAX_SMALL_GROUP_VOTER_COUNT = 100;

export const VOTE_RATE_WINDOW_MS = 1_000;
export const CONGESTION_START_VOTE_COUNT = 25;
/** Lower than the start, because every change of the flag floods a beacon. */
const CONGESTION_END_VOTE_COUNT = 10;

/** Signs beacons while this phone is an admin: periodically, and whenever a flag changes. */
export class BeaconSender {
	private flags: BeaconFlags = { isCongested: false, isLargeGroup: false };
	/** Undefined while no window is being measured. */
	private windowVoteCount?: number;
	private cancelBeacon?: CancelTimer;

	constructor(
		private readonly context: GroupContext,
		private readonly routes: RouteTable,
	) {
		this.scheduleBeacon(0);
	}

	handleEvent(event: VerifiedEvent): void {
		// After `admin.add`, this phone may be the new admin, or has one to reconcile with.
		if (event.type === 'admin.add') this.scheduleBeacon(0);
	}

	/** Votes that were queued while this phone had no link wait for a new beacon. */
	handlePeerConnected(): void {
		if (this.context.peers.peerIds.size === 1) this.scheduleBeacon(0);
	}

	recordVoteArrival(): void {
		this.windowVoteCount = (this.windowVoteCount ?? this.openWindow()) + 1;
	}

	private openWindow(): number {
		this.context.scheduler.setTimer(VOTE_RATE_WINDOW_MS, () => this.closeWindow());
		return 0;
	}

	private closeWindow(): void {
		const { flags, windowVoteCount = 0 } = this;
		const threshold = flags.isCongested ? CONGESTION_END_VOTE_COUNT : CONGESTION_START_VOTE_COUNT;
		const isCongested = windowVoteCount > threshold;
		this.windowVoteCount = isCongested ? this.openWindow() : undefined;
		if (isCongested === flags.isCongested && this.isLargeGroup() === flags.isLargeGroup) return;
		this.flags = { ...flags, isCongested };
		this.scheduleBeacon(0);
	}

	private isLargeGroup(): boolean {
		const voterCount = this.context.group.getAdmin()?.getLargestVoterCount() ?? 0;
		return voterCount > MAX_SMALL_GROUP_VOTER_COUNT;
	}

	private scheduleBeacon(delayMs: number): void {
		this.cancelBeacon?.();
		this.cancelBeacon = this.context.scheduler.setTimer(delayMs, async () => {
			this.scheduleBeacon(BEACON_INTERVAL_MS);
			const admin = this.context.group.getAdmin();
			if (!admin) return;
			this.flags = { ...this.flags, isLargeGroup: this.isLargeGroup() };
			this.routes.publishBeacon(await admin.createBeacon(this.flags));
		});
	}
}
