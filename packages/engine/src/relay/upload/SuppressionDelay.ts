import type { CancelTimer } from '@hallvote/mesh';
import type { ConnectionContext } from '../ConnectionContext';

/** Lets the author's own upload arrive first. */
const MIN_SUPPRESSION_DELAY_MS = 1_000;
const MAX_SUPPRESSION_DELAY_MS = 10_000;
const MAX_EXPECTED_PHONE_COUNT = 20_000;
/** Events that fall due within this interval share a request. */
const MIN_TIMER_DELAY_MS = 250;

/**
 * Maps a uniform `fraction` to a delay such that the number of phones whose delay has ended grows
 * exponentially with time. In a group of any size, few end within a round trip of the first.
 */
export function computeSuppressionDelayMs(fraction: number): number {
	const share =
		Math.log1p(fraction * MAX_EXPECTED_PHONE_COUNT) / Math.log1p(MAX_EXPECTED_PHONE_COUNT);
	return MIN_SUPPRESSION_DELAY_MS + share * (MAX_SUPPRESSION_DELAY_MS - MIN_SUPPRESSION_DELAY_MS);
}

/** Delays the upload of events that many phones hold, so that the first upload cancels the rest. */
export class SuppressionDelay {
	private dueTimeMsByEventId = new Map<string, number>();
	private delayMs = 0;
	private cancelTimer?: CancelTimer;

	constructor(
		private readonly connection: ConnectionContext,
		private readonly onEventsDue: () => void,
	) {}

	/** Starts the delay of each new id in `queuedEventIds`, and returns those whose delay has ended. */
	selectDueIds(queuedEventIds: readonly string[]): string[] {
		const { clock, random } = this.connection.group.engine;
		const timeMs = clock.getMonotonicTimeMs();
		// Without a subscription, this phone would not learn of another phone's upload.
		const eventIds = this.connection.isSubscribed ? queuedEventIds : [];
		const previousDueTimes = this.dueTimeMsByEventId;
		if (previousDueTimes.size === 0) this.delayMs = computeSuppressionDelayMs(random.getFraction());
		this.dueTimeMsByEventId = new Map(
			eventIds.map((id) => [id, previousDueTimes.get(id) ?? timeMs + this.delayMs]),
		);

		const dueIds: string[] = [];
		let nextDueTimeMs = Infinity;
		for (const [id, dueTimeMs] of this.dueTimeMsByEventId) {
			if (dueTimeMs <= timeMs) dueIds.push(id);
			else nextDueTimeMs = Math.min(nextDueTimeMs, dueTimeMs);
		}
		this.cancelTimer?.();
		if (nextDueTimeMs < Infinity) {
			const timerDelayMs = Math.max(Math.ceil(nextDueTimeMs - timeMs), MIN_TIMER_DELAY_MS);
			this.cancelTimer = this.connection.setTimer(timerDelayMs, this.onEventsDue);
		}
		return dueIds;
	}
}
