import type { CancelTimer, Clock } from '@hallvote/mesh';

/** Longer than a debate between two polls, and short enough to spare the battery afterwards. */
export const MEETING_IDLE_TIMEOUT_MS = 60 * 60 * 1_000;
const IDLE_CHECK_INTERVAL_MS = 60_000;

/** A meeting is active from any activity until `MEETING_IDLE_TIMEOUT_MS` pass without one. */
export class MeetingMonitor {
	private lastActivityMs = 0;
	private cancelTimer?: CancelTimer;

	constructor(
		private readonly clock: Clock,
		private readonly onChange: () => void,
	) {}

	isActive(): boolean {
		return this.cancelTimer !== undefined;
	}

	recordActivity(): void {
		// The wall clock, because the monotonic clock stops while a phone sleeps.
		this.lastActivityMs = this.clock.getUnixTimeMs();
		if (this.isActive()) return;
		this.scheduleCheck();
		this.onChange();
	}

	endMeeting(): void {
		if (!this.cancelTimer) return;
		this.cancelTimer();
		this.cancelTimer = undefined;
		this.onChange();
	}

	private scheduleCheck(): void {
		this.cancelTimer = this.clock.setTimer(IDLE_CHECK_INTERVAL_MS, () => {
			const idleMs = Math.abs(this.clock.getUnixTimeMs() - this.lastActivityMs);
			if (idleMs < MEETING_IDLE_TIMEOUT_MS) this.scheduleCheck();
			else this.endMeeting();
		});
	}
}
