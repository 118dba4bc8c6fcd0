/* global HermesInternal, print */

// The globals that the app gets from React Native, its newer Hermes or a native module, and that
// the standalone VM lacks. A global that a phone does not have must not be added here.

const enqueueTask = globalThis.setTimeout;
const activeTimerIds = new Set();
let lastTimerId = 0;

// The VM's own setTimeout ignores the delay.
globalThis.setTimeout = (callback, delayMs = 0) => {
	const timerId = ++lastTimerId;
	const dueTimeMs = Date.now() + delayMs;
	activeTimerIds.add(timerId);
	enqueueTask(function pollTimer() {
		if (!activeTimerIds.has(timerId)) return;
		if (Date.now() < dueTimeMs) {
			enqueueTask(pollTimer);
			return;
		}
		activeTimerIds.delete(timerId);
		callback();
	});
	return timerId;
};
globalThis.clearTimeout = (timerId) => activeTimerIds.delete(timerId);
globalThis.queueMicrotask = HermesInternal.enqueueJob;
globalThis.performance = { now: Date.now };
globalThis.console = { log: print, warn: print, error: print };

globalThis.crypto = {
	getRandomValues(array) {
		array.set(array.map(() => Math.random() * 2 ** (8 * array.BYTES_PER_ELEMENT)));
		return array;
	},
};

globalThis.TextEncoder = class {
	encode(text) {
		return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
	}

	encodeInto(text, destination) {
		const bytes = this.encode(text);
		destination.set(bytes);
		return { read: text.length, written: bytes.length };
	}
};

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
	Object.defineProperty(prototype, 'at', {
		value(index) {
			return this[index < 0 ? this.length + index : index];
		},
	});
}
