import type { Spec } from '@hallvote/ble-peripheral/src/NativeBlePeripheral';
import { type MockLink, type MockRadio, NativeEvents, type PlatformName } from './MockRadio';

/** Behaves as the Kotlin and Objective-C++ of @hallvote/ble-peripheral do. */
export class MockPeripheralModule implements Spec {
	profile?: { serviceUuid: string; writeUuid: string; notifyUuid: string };
	isAdvertising = false;
	canAdvertise = true;
	private readonly events = new NativeEvents();
	private readonly subscribers = new Map<string, MockLink>();

	constructor(
		private readonly radio: MockRadio,
		private readonly platform: PlatformName,
		readonly bleId: string,
	) {
		radio.peripherals.set(bleId, this);
	}

	onSubscriptionChanged = (listener) => this.events.addListener('subscription', listener);
	onWriteReceived = (listener) => this.events.addListener('write', listener);

	async openServer(serviceUuid: string, writeUuid: string, notifyUuid: string) {
		void this.closeServer();
		this.profile = { serviceUuid, writeUuid, notifyUuid };
	}

	async closeServer() {
		this.profile = undefined;
		this.isAdvertising = false;
		const links = [...this.subscribers.values()];
		this.subscribers.clear();
		if (this.platform === 'android') links.forEach((link) => this.radio.disconnect(link));
	}

	async startAdvertising() {
		if (!this.profile) throw new Error('The GATT server is not open');
		if (!this.canAdvertise) throw new Error('Bluetooth is off, or this device cannot advertise');
		this.isAdvertising = true;
	}

	async stopAdvertising() {
		this.isAdvertising = false;
	}

	async sendNotification(centralId: string, valueBase64: string) {
		const link = this.subscribers.get(centralId);
		if (!link) throw new Error('The central is not subscribed');
		await this.radio.sleep();
		if (this.subscribers.get(centralId) !== link) throw new Error('The subscription has ended');
		link.central.handleNotification(link, valueBase64);
	}

	disconnectCentral(centralId: string) {
		const link = this.subscribers.get(centralId);
		if (!link) return;
		this.handleUnsubscription(link);
		if (this.platform === 'android') this.radio.disconnect(link);
	}

	handleSubscription(link: MockLink) {
		this.subscribers.set(link.central.bleId, link);
		this.reportSubscription(link, true);
	}

	handleUnsubscription(link: MockLink) {
		if (this.subscribers.delete(link.central.bleId)) this.reportSubscription(link, false);
	}

	/** Returns whether the write was accepted. */
	handleWrite({ central }: MockLink, valueBase64: string) {
		const isAccepted = this.subscribers.has(central.bleId);
		if (isAccepted) this.events.emit('write', { centralId: central.bleId, valueBase64 });
		return isAccepted;
	}

	/** The stack drops its subscribers without a callback when Bluetooth is switched off. */
	handlePowerOff() {
		this.isAdvertising = false;
		this.subscribers.clear();
	}

	private reportSubscription({ central, mtu }: MockLink, isSubscribed: boolean) {
		const event = { centralId: central.bleId, isSubscribed, maxNotificationLength: mtu - 3 };
		this.events.emit('subscription', event);
	}
}
