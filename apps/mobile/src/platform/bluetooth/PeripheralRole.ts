import { BlePeripheral, type SubscriptionEvent } from '@hallvote/ble-peripheral';
import type { BleConnection } from '@hallvote/mesh';
import type { EventSubscription } from 'react-native';
import { GattConnection } from './GattConnection';
import { NOTIFY_CHARACTERISTIC_UUID, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID } from './gattProfile';

/** The GATT server and its inbound connections, on @hallvote/ble-peripheral. */
export class PeripheralRole {
	private readonly connections = new Map<string, GattConnection>();
	private readonly subscriptions: EventSubscription[] = [];

	openServer(onConnection: (connection: BleConnection) => void): Promise<void> {
		this.detachFromServer();
		this.subscriptions.push(
			BlePeripheral.onSubscriptionChanged((event) => {
				this.removeConnection(event.centralId);
				if (event.isSubscribed) onConnection(this.addConnection(event));
			}),
			BlePeripheral.onWriteReceived(({ centralId, valueBase64 }) => {
				this.connections.get(centralId)?.handleValue(valueBase64);
			}),
		);
		return BlePeripheral.openServer(
			SERVICE_UUID,
			WRITE_CHARACTERISTIC_UUID,
			NOTIFY_CHARACTERISTIC_UUID,
		);
	}

	closeServer(): Promise<void> {
		this.detachFromServer();
		return BlePeripheral.closeServer();
	}

	private detachFromServer(): void {
		this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
		[...this.connections.keys()].forEach((centralId) => this.removeConnection(centralId));
	}

	private addConnection({ centralId, maxNotificationLength }: SubscriptionEvent): GattConnection {
		const connection = new GattConnection(centralId, maxNotificationLength, {
			writeValue: (valueBase64) => BlePeripheral.sendNotification(centralId, valueBase64),
			releaseResources: () => {
				if (this.connections.delete(centralId)) BlePeripheral.disconnectCentral(centralId);
			},
		});
		this.connections.set(centralId, connection);
		return connection;
	}

	/** Does not disconnect the central, which may have subscribed again. */
	private removeConnection(centralId: string): void {
		const connection = this.connections.get(centralId);
		this.connections.delete(centralId);
		connection?.handleDisconnection();
	}
}
