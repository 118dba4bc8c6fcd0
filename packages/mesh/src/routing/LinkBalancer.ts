import { BoundedMap } from '../BoundedMap';
import type { GroupContext } from '../group/GroupContext';

/** About the time that a link takes to send one window of frames. */
export const PACING_STEP_MS = 300;
/** Limits the harm that a neighbour can do by overstating its backlog. */
export const MAX_PACING_DELAY_MS = 1_000;
/** The beacon delay for a backlog of twice the mean. A beacon crosses about four links in it. */
export const BEACON_DELAY_STEP_MS = 200;

const BACKLOG_BOUNDS = { maxEntryCount: 16, maxAgeMs: 2 * MAX_PACING_DELAY_MS };

/**
 * Makes the queues of an admin's neighbours empty at the same time. Otherwise the short queues empty
 * first, and the longest then drains alone, at the speed of a single link.
 */
export class LinkBalancer {
	private readonly backlogsByPeerId: BoundedMap<string, number>;

	constructor(private readonly context: GroupContext) {
		this.backlogsByPeerId = new BoundedMap(context.clock, BACKLOG_BOUNDS);
	}

	recordBacklog(peerId: string, backlog: number): void {
		this.backlogsByPeerId.set(peerId, backlog);
	}

	/** Resolves when a vote may be acknowledged. A later acknowledgement slows a short queue. */
	async delayAcknowledgement(peerId: string): Promise<void> {
		const { clock } = this.context;
		const backlog = this.getBacklog(peerId);
		const stepCount = (Math.max(...this.listBacklogs()) - backlog) / (backlog + 1);
		const delayMs = Math.min(Math.round(stepCount * PACING_STEP_MS), MAX_PACING_DELAY_MS);
		if (delayMs > 0) await new Promise<void>((resolve) => clock.setTimer(delayMs, resolve));
	}

	/** Routes follow a beacon's first copy, so a late copy diverts new votes from a long queue. */
	getBeaconDelayMs(peerId: string): number {
		const backlogs = this.listBacklogs();
		const meanBacklog = backlogs.reduce((sum, backlog) => sum + backlog, 0) / backlogs.length;
		const excessRatio = this.getBacklog(peerId) / (meanBacklog + 1) - 1;
		return Math.max(0, Math.round(excessRatio * BEACON_DELAY_STEP_MS));
	}

	private getBacklog(peerId: string): number {
		return this.backlogsByPeerId.get(peerId) ?? 0;
	}

	private listBacklogs(): number[] {
		return Array.from(this.context.peers.peerIds, (peerId) => this.getBacklog(peerId));
	}
}
