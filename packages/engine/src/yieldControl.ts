import type { Clock } from '@hallvote/mesh';
import type { YieldControl } from '@hallvote/protocol';

const TIME_SLICE_MS = 20;

/**
 * A time slice starts with a call of the returned function, and ends when a timer next gets to run.
 * A call waits for that end only if the slice has already lasted `TIME_SLICE_MS`.
 */
export function createYieldControl(clock: Clock): YieldControl {
	let slice: { startTimeMs: number; end: Promise<void> } | undefined;
	return async () => {
		slice ??= {
			startTimeMs: clock.getMonotonicTimeMs(),
			end: new Promise((resolve) =>
				clock.setTimer(0, () => {
					slice = undefined;
					resolve();
				}),
			),
		};
		if (clock.getMonotonicTimeMs() - slice.startTimeMs >= TIME_SLICE_MS) await slice.end;
	};
}
