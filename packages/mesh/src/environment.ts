import type { GetRandomBytes } from '@hallvote/protocol';

export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
	/** The wall clock. It can be wrong, and it can jump. */
	getUnixTimeMs(): number;
	/** For measuring durations within one run of the app. It never decreases. */
	getMonotonicTimeMs(): number;
	setTimer(delayMs: number, callback: () => void): CancelTimer;
}

export interface RandomSource {
	getBytes: GetRandomBytes;
	/** Uniform in [0, 1). For jitter and peer selection, never for secrets. */
	getFraction: () => number;
}

/** Messages must not contain keys, signatures, voter hashes, event contents or peer ids. */
export interface Logger {
	warn(message: string, error?: unknown): void;
}

/** What platform-free code needs from its host: a phone, a test or the simulator. */
export interface Environment {
	clock: Clock;
	random: RandomSource;
	logger: Logger;
}
