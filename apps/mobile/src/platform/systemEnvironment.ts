import type { Environment } from '@hallvote/mesh';

// React Native's type declarations omit these globals. `crypto` is one of the polyfills.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };
declare const performance: { now(): number };

/** The clock, timers, randomness and log of the JavaScript runtime. */
export const systemEnvironment: Environment = {
	clock: {
		getUnixTimeMs: () => Date.now(),
		getMonotonicTimeMs: () => performance.now(),
		setTimer(delayMs, callback) {
			const timerId = setTimeout(callback, delayMs);
			return () => clearTimeout(timerId);
		},
	},
	random: {
		getBytes: (byteLength) => crypto.getRandomValues(new Uint8Array(byteLength)),
		getFraction: () => Math.random(),
	},
	logger: {
		warn: (...args) => console.warn(...args),
	},
};
