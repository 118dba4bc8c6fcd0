import type { BleManager, Device } from 'react-native-ble-plx';
import { GattConnection } from './GattConnection';
import { NOTIFY_CHARACTERISTIC_UUID, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID } from './gattProfile';
import { redactBleError } from './redactBleError';

const ATT_HEADER_BYTES = 3;

/** `device` must be connected, with its services discovered. */
export function subscribeToPeripheral(
	manager: BleManager,
	device: Device,
	onRelease: () => void,
): GattConnection {
	let isSubscriptionConfirmed = false;

	async function writeValue(valueBase64: string): Promise<void> {
		const args = [device.id, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID, valueBase64] as const;
		if (isSubscriptionConfirmed) {
			await manager.writeCharacteristicWithoutResponseForDevice(...args);
			return;
		}
		// ble-plx does not report when a subscription completes. A write with a response queues
		// behind it; one without could overtake it, and the peripheral would discard the frame.
		await manager.writeCharacteristicWithResponseForDevice(...args);
		isSubscriptionConfirmed = true;
	}

	const connection = new GattConnection(device.id, device.mtu - ATT_HEADER_BYTES, {
		writeValue: (valueBase64) =>
			writeValue(valueBase64).catch((error) => Promise.reject(redactBleError(error))),
		releaseResources(): void {
			subscriptions.forEach((subscription) => subscription.remove());
			onRelease();
		},
	});
	const subscriptions = [
		manager.onDeviceDisconnected(device.id, () => connection.handleDisconnection()),
		manager.monitorCharacteristicForDevice(
			device.id,
			SERVICE_UUID,
			NOTIFY_CHARACTERISTIC_UUID,
			(error, characteristic) => {
				if (error) connection.handleDisconnection();
				else if (characteristic?.value) connection.handleValue(characteristic.value);
			},
		),
	];
	return connection;
}
