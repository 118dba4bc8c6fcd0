import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type SubscriptionEvent = {
	centralId: string;
	isSubscribed: boolean;
	/** The negotiated MTU less 3. */
	maxNotificationLength: number;
};

export type WriteEvent = {
	centralId: string;
	valueBase64: string;
};

/**
 * A GATT server with one service, which has a write and a notify characteristic. A server does not
 * survive Bluetooth being switched off: close it then, and open it again once Bluetooth is on.
 */
export interface Spec extends TurboModule {
	/** Replaces any open server. Resolves once the service is published. */
	openServer(serviceUuid: string, writeUuid: string, notifyUuid: string): Promise<void>;
	/** Also stops advertising, and drops every subscriber without an event. */
	closeServer(): Promise<void>;
	/** Advertises only the service UUID. Rejects on a phone that cannot advertise. */
	startAdvertising(): Promise<void>;
	/** Keeps the service and its subscribers. */
	stopAdvertising(): Promise<void>;
	/** Resolves when the stack has accepted the value. Keep one call outstanding per central. */
	sendNotification(centralId: string, valueBase64: string): Promise<void>;
	/** Ends the subscription. iOS cannot drop the connection, so its central is not notified. */
	disconnectCentral(centralId: string): void;

	/** A central whose app has restarted can subscribe again without unsubscribing. */
	readonly onSubscriptionChanged: CodegenTypes.EventEmitter<SubscriptionEvent>;
	/** Reports only the writes of subscribed centrals. */
	readonly onWriteReceived: CodegenTypes.EventEmitter<WriteEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BlePeripheral');
