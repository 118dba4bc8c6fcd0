import type { Clock } from '@hallvote/mesh';
import type { YieldControl } from '@hallvote/protocol';

const TIME_SLICE_MS = 20;

/** The returned function waits for a timer whenever a time slice has passed since it last did. */
export function createYieldControl(clock: Clock): YieldControl {
	let sliceStartMs = clock.getMonotonicTimeMs();
	return async () => {
		if (clock.getMonotonicTimeMs() - sliceStartMs < TIME_SLICE_MS) return;
		await new Promise<void>((resolve) => clock.setTimer(0, resolve));
		sliceStartMs = clock.getMonotonicTimeMs();
	};
}
