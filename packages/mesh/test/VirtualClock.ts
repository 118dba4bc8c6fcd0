import TinyQueue from 'tinyqueue';
import type { CancelTimer, Clock } from '../src/environment';

interface Timer {
	dueTimeMs: number;
	sequenceNumber: number;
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
	private readonly timers = new TinyQueue<Timer>(
		[],
		(left, right) => left.dueTimeMs - right.dueTimeMs || left.sequenceNumber - right.sequenceNumber,
	);
	private elapsedMs = 0;
	private nextSequenceNumber = 0;

	constructor(private readonly startUnixTimeMs: number) {}

	getUnixTimeMs(): number {
		return Math.floor(this.startUnixTimeMs + this.elapsedMs);
	}

	getMonotonicTimeMs(): number {
		return this.elapsedMs;
	}

	setTimer(delayMs: number, callback: () => void): CancelTimer {
		const dueTimeMs = this.elapsedMs + Math.max(0, delayMs);
		const timer: Timer = { dueTimeMs, sequenceNumber: this.nextSequenceNumber++, callback };
		this.timers.push(timer);
		return () => {
			timer.callback = undefined;
		};
	}

	getActiveTimerCount(): number {
		return this.timers.data.filter((timer) => timer.callback).length;
	}

	/** Runs the timers that fall due, and lets promises settle before each step in time. */
	async advanceTime(durationMs: number): Promise<void> {
		const endTimeMs = this.elapsedMs + durationMs;
		await flushPromises();
		while (this.runNextTimers(endTimeMs)) await flushPromises();
		this.elapsedMs = endTimeMs;
	}

	/** Runs the active timers that share the earliest due time. Returns false if none was due. */
	private runNextTimers(endTimeMs: number): boolean {
		let limitMs = endTimeMs;
		let hasRunTimer = false;
		for (
			let timer = this.timers.peek();
			timer && timer.dueTimeMs <= limitMs;
			timer = this.timers.peek()
		) {
			this.timers.pop();
			if (!timer.callback) continue;
			this.elapsedMs = timer.dueTimeMs;
			limitMs = timer.dueTimeMs;
			hasRunTimer = true;
			timer.callback();
		}
		return hasRunTimer;
	}
}
