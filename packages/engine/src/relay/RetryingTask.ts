import { Mutex } from 'async-mutex';
import type { ConnectionContext } from './ConnectionContext';
import { RelayError } from './transport/RelayError';

const INITIAL_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 20_000;
/** An operator can unblock a group, so even that refusal is retried. */
export const ACCESS_DENIED_RETRY_DELAY_MS = 10 * 60 * 1_000;
/** An attempt that lasted this long was working, so its failure starts a new backoff. */
const STABLE_ATTEMPT_DURATION_MS = 60_000;

/** Runs `operation`, one run at a time, and repeats a failed run with jittered backoff. */
export class RetryingTask {
	private readonly mutex = new Mutex();
	private isRunQueued = false;
	private endRetryDelay?: () => void;

	constructor(
		private readonly connection: ConnectionContext,
		private readonly operation: () => Promise<void>,
		private readonly maxRetryDelayMs: number = MAX_RETRY_DELAY_MS,
	) {}

	/** A run starts after this call. Calls made before it starts share it. */
	requestRun(): void {
		if (this.isRunQueued) return;
		this.isRunQueued = true;
		void this.mutex.runExclusive(() => {
			this.isRunQueued = false;
			return this.runUntilSuccess();
		});
	}

	skipRetryDelay(): void {
		this.endRetryDelay?.();
	}

	private async runUntilSuccess(): Promise<void> {
		const { closeSignal, group } = this.connection;
		const { clock } = group.engine;
		for (let failureCount = 0; !closeSignal.aborted; failureCount++) {
			const startTimeMs = clock.getMonotonicTimeMs();
			try {
				return await this.operation();
			} catch (error) {
				if (closeSignal.aborted) return;
				const durationMs = clock.getMonotonicTimeMs() - startTimeMs;
				if (durationMs >= STABLE_ATTEMPT_DURATION_MS) failureCount = 0;
				if (failureCount === 0) group.reportError(error);
				await this.waitBeforeRetry(error, failureCount);
			}
		}
	}

	private waitBeforeRetry(error: unknown, failureCount: number): Promise<void> {
		const maxDelayMs =
			error instanceof RelayError && error.isAccessDenied()
				? ACCESS_DENIED_RETRY_DELAY_MS
				: Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, this.maxRetryDelayMs);
		const jitterFactor = (1 + this.connection.group.engine.random.getFraction()) / 2;
		return new Promise((resolve) => {
			this.endRetryDelay = resolve;
			this.connection.setTimer(Math.round(maxDelayMs * jitterFactor), resolve);
		});
	}
}
