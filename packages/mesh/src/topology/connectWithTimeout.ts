import type { Clock } from '../environment';
import type { BleAdapter, BleConnection } from '../transport/BleAdapter';

export const CONNECT_TIMEOUT_MS = 8_000;

/**
 * Calls `onResult` once, with undefined after a failure or a timeout. Returns a function that
 * aborts a pending attempt without calling `onResult`.
 */
export function connectWithTimeout(
	adapter: BleAdapter,
	clock: Clock,
	bleId: string,
	onResult: (connection: BleConnection | undefined) => void,
): () => void {
	let isPending = true;
	const cancelTimer = clock.setTimer(CONNECT_TIMEOUT_MS, () => {
		abortAttempt();
		onResult(undefined);
	});

	function abortAttempt(): void {
		if (!isPending) return;
		isPending = false;
		cancelTimer();
		adapter.cancelConnect(bleId);
	}

	function settleAttempt(connection?: BleConnection): void {
		if (!isPending) {
			connection?.close();
			return;
		}
		isPending = false;
		cancelTimer();
		onResult(connection);
	}

	adapter.connect(bleId).then(settleAttempt, () => settleAttempt());
	return abortAttempt;
}
