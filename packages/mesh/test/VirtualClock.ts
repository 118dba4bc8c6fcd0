import TinyQueue from 'tinyqueue';
import type { CancelTimer, Clock } from '../src/environment';

interface Timer {
	/** Cleared when the timer is cancelled. */
	callback?: () => void;
}

declare function setImmediate(callback: (value?: unknown) => void): void;

/** Resolves after every promise chain that is not waiting for a timer or for I/O has settled. */
export async function flushPromises(): Promise<void> {
	await new Promise((resolve) => setImmediate(resolve));
}

/** A discrete-event clock for tests and simulations. Time passes only in `advanceTime`. */
export class VirtualClock implements Clock {
	/** Thousands of timers share each due time in a large simulation, so only the times are sorted. */
	private readonly dueTimesMs = new TinyQueue<number>();
	private readonly timersByDueTimeMs = new Map<number, Timer[]>();
	private elapsedMs = 0;

	constructor(private readonly startUnixTimeMs: number) {}

	getUnixTimeMs(): number {
		return Math.floor(this.startUnixTimeMs + this.elapsedMs);
	}

	getMonotonicTimeMs(): number {
		return this.elapsedMs;
	}

	setTimer(delayMs: number, callback: () => void): CancelTimer {
		const dueTimeMs = this.elapsedMs + Math.max(0, delayMs);
		const timer: Timer = { callback };
		const timers = this.timersByDueTimeMs.get(dueTimeMs);
		if (timers) {
			timers.push(timer);
		} else {
			this.timersByDueTimeMs.set(dueTimeMs, [timer]);
			this.dueTimesMs.push(dueTimeMs);
		}
		return () => {
			timer.callback = undefined;
		};
	}

	getActiveTimerCount(): number {
		return [...this.timersByDueTimeMs.values()].flat().filter((timer) => timer.callback).length;
	}

	/** Runs the timers that fall due, and lets promises settle before each step in time. */
	async advanceTime(durationMs: number): Promise<void> {
		const endTimeMs = this.elapsedMs + durationMs;
		await flushPromises();
		while (this.runNextTimers(endTimeMs)) await flushPromises();
		this.elapsedMs = endTimeMs;
	}

	/** Runs the timers that share the earliest due time. Returns false if none was due. */
	private runNextTimers(endTimeMs: number): boolean {
		const dueTimeMs = this.dueTimesMs.peek();
		if (dueTimeMs === undefined || dueTimeMs > endTimeMs) return false;
		const timers = this.timersByDueTimeMs.get(dueTimeMs) ?? [];
		this.dueTimesMs.pop();
		this.timersByDueTimeMs.delete(dueTimeMs);
		this.elapsedMs = dueTimeMs;
		for (const timer of timers) timer.callback?.();
		return true;
	}
}
