import { BleManager } from 'react-native-ble-plx';

/** On iOS this shows the permission prompt, so call it only once the permission is granted. */
export function createBleManager(): BleManager {
	return new BleManager({
		// ble-plx is reported to crash iOS release builds when this identifier is null.
		restoreStateIdentifier: 'org.hallvote.central',
		// A restored connection has lost its link state, and would only occupy one of the peer's links.
		restoreStateFunction(restoredState): void {
			for (const device of restoredState?.connectedPeripherals ?? []) {
				device.cancelConnection().catch(() => undefined);
			}
		},
	});
}
