import type { CancelTimer, Environment } from './environment';

/** Timers and background tasks that end together. */
export class Scheduler {
	private readonly activeTimers = new Set<CancelTimer>();
	private isStopped = false;

	constructor(private readonly environment: Environment) {}

	/** Does nothing after `stop`, so that a task that was in progress leaves no timer behind. */
	setTimer(delayMs: number, task: () => void | Promise<void>): CancelTimer {
		const cancelClockTimer = this.environment.clock.setTimer(delayMs, () => {
			this.activeTimers.delete(cancelTimer);
			this.runTask(task);
		});
		const cancelTimer = (): void => {
			this.activeTimers.delete(cancelTimer);
			cancelClockTimer();
		};
		this.activeTimers.add(cancelTimer);
		if (this.isStopped) cancelTimer();
		return cancelTimer;
	}

	/** Starts a task that no caller waits for, and logs its rejection. */
	runTask(task: () => void | Promise<void>): void {
		task()?.catch((error) => this.environment.logger.warn('A mesh task failed', error));
	}

	stop(): void {
		this.isStopped = true;
		for (const cancelTimer of this.activeTimers) cancelTimer();
	}
}
