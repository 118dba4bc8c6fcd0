import { BoundedMap } from '../BoundedMap';
import type { Clock } from '../environment';

/** About the time that a link takes to send one window of frames. */
export const PACING_STEP_MS = 300;
/** Limits the harm that a neighbour can do by overstating its backlog. */
export const MAX_PACING_DELAY_MS = 1_000;

const BACKLOG_BOUNDS = { maxEntryCount: 16, maxAgeMs: 2 * MAX_PACING_DELAY_MS };

/**
 * Shares an admin's radio between its links in proportion to their backlogs. With equal shares the
 * short queues empty first, and the longest then drains alone, at the speed of a single link.
 */
export class LinkPacer {
	private readonly backlogsByPeerId: BoundedMap<string, number>;

	constructor(private readonly clock: Clock) {
		this.backlogsByPeerId = new BoundedMap(clock, BACKLOG_BOUNDS);
	}

	/** Resolves when a vote may be acknowledged. A later acknowledgement slows its link. */
	async delayAcknowledgement(peerId: string, backlog: number): Promise<void> {
		this.backlogsByPeerId.set(peerId, backlog);
		const largestBacklog = Math.max(...this.backlogsByPeerId.listValues());
		const stepCount = (largestBacklog - backlog) / (backlog + 1);
		const delayMs = Math.min(Math.round(stepCount * PACING_STEP_MS), MAX_PACING_DELAY_MS);
		if (delayMs > 0) await new Promise<void>((resolve) => this.clock.setTimer(delayMs, resolve));
	}
}
