import type { Clock } from '../environment';

export const STALL_TIMEOUT_MS = 30_000;

/** Detects that the radio has been in use for 30 s with no peer, although it had peers before. */
export class StallDetector {
	private hasSeenPeer = false;
	private stallTimeMs = Infinity;

	constructor(private readonly clock: Clock) {}

	/** Records the current conditions, and returns whether the radio is stalled. */
	detectStall(isRadioActive: boolean, peerCount: number): boolean {
		const nowMs = this.clock.getMonotonicTimeMs();
		this.hasSeenPeer ||= peerCount > 0;
		const isIsolated = isRadioActive && this.hasSeenPeer && peerCount === 0;
		this.stallTimeMs = isIsolated ? Math.min(this.stallTimeMs, nowMs + STALL_TIMEOUT_MS) : Infinity;
		return nowMs >= this.stallTimeMs;
	}

	/** Forgets the earlier peers, whose absence from the next meeting is no sign of a fault. */
	reset(): void {
		this.hasSeenPeer = false;
	}
}
