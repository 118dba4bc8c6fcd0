import {
	AIR_LATENCY_MS,
	type MockLink,
	type MockRadio,
	NativeEvents,
	type PlatformName,
} from './MockRadio';

export const CONNECT_DURATION_MS = 300;
const SUBSCRIPTION_DURATION_MS = 3 * AIR_LATENCY_MS;
const SCAN_INTERVAL_MS = 250;
const DEFAULT_MTU_BYTES = 23;
const IOS_MTU_BYTES = 185;

// Not imported, because ble-plx must not load before this mock is installed.
export enum BleErrorCode {
	OperationCancelled = 2,
	DeviceDisconnected = 201,
	DeviceNotConnected = 205,
	CharacteristicWriteFailed = 401,
	CharacteristicNotFound = 404,
	LocationServicesDisabled = 601,
}

/** ble-plx passes an error to JavaScript as JSON. */
function encodeError(errorCode: BleErrorCode, details = {}) {
	return JSON.stringify({ errorCode, ...details });
}

/** The native module of ble-plx: BlePlxModule.java, and BlePlx.m over MultiplatformBleAdapter. */
export class MockBlePlxModule {
	readonly ScanEvent = 'ScanEvent';
	readonly ReadEvent = 'ReadEvent';
	readonly StateChangeEvent = 'StateChangeEvent';
	readonly RestoreStateEvent = 'RestoreStateEvent';
	readonly DisconnectionEvent = 'DisconnectionEvent';
	readonly events = new NativeEvents();
	readonly createClient = jest.fn();
	readonly addListener = jest.fn();
	readonly removeListeners = jest.fn();
	adapterState = 'PoweredOn';
	rssi = -60;
	scanErrorCode?: BleErrorCode;

	/** Like the library, it keeps only the latest scan's handle. */
	private scan?: { isStopped: boolean };
	private readonly connectAborters = new Map<string, () => void>();
	private readonly monitors = new Map<string, { link: MockLink; reject(error: Error): void }>();

	constructor(
		private readonly radio: MockRadio,
		private readonly platform: PlatformName,
		readonly bleId: string,
	) {}

	async state() {
		return this.adapterState;
	}

	async startDeviceScan(serviceUuids: string[]) {
		if (this.scanErrorCode) this.events.emit('ScanEvent', [encodeError(this.scanErrorCode), null]);
		else void this.runScan((this.scan = { isStopped: false }), serviceUuids);
	}

	async stopDeviceScan() {
		if (this.scan) this.scan.isStopped = true;
	}

	async isDeviceConnected(deviceID: string) {
		return this.findLink(deviceID) !== undefined;
	}

	async connectToDevice(deviceID: string, options?: { requestMTU?: number }) {
		await new Promise((resolve, reject) => {
			const error = new Error(encodeError(BleErrorCode.OperationCancelled));
			this.connectAborters.set(deviceID, () => reject(error));
			void this.radio.sleep(CONNECT_DURATION_MS).then(resolve);
		});
		const peripheral = this.radio.peripherals.get(deviceID);
		if (!peripheral?.isAdvertising) {
			const details = { deviceID, androidErrorCode: 133 };
			throw new Error(encodeError(BleErrorCode.DeviceDisconnected, details));
		}
		const mtu = (this.platform === 'android' && options?.requestMTU) || DEFAULT_MTU_BYTES;
		this.radio.links.add({ central: this, peripheral, mtu });
		return { id: deviceID, mtu };
	}

	async cancelDeviceConnection(deviceID: string) {
		this.connectAborters.get(deviceID)?.();
		this.radio.disconnect(this.requireLink(deviceID));
		return { id: deviceID };
	}

	async discoverAllServicesAndCharacteristicsForDevice(deviceID: string) {
		await this.radio.sleep();
		const link = this.requireLink(deviceID);
		// iOS exchanges the MTU by itself, after it reports the connection.
		if (this.platform === 'ios') link.mtu = IOS_MTU_BYTES;
		return { id: deviceID, mtu: link.mtu };
	}

	async servicesForDevice(deviceID: string) {
		const { profile } = this.requireLink(deviceID).peripheral;
		return profile ? [{ uuid: profile.serviceUuid }] : [];
	}

	/** Never resolves. It rejects when the subscription ends. */
	async monitorCharacteristicForDevice(deviceID, serviceUuid, uuid, transactionId) {
		const link = this.requireCharacteristic(deviceID, serviceUuid, 'notifyUuid', uuid);
		this.radio.clock.setTimer(SUBSCRIPTION_DURATION_MS, () => {
			if (this.radio.links.has(link)) link.peripheral.handleSubscription(link);
		});
		await new Promise((_, reject) => this.monitors.set(transactionId, { link, reject }));
	}

	async writeCharacteristicForDevice(deviceID, serviceUuid, uuid, valueBase64, hasResponse) {
		this.requireCharacteristic(deviceID, serviceUuid, 'writeUuid', uuid);
		// Only a write with a response waits for a subscription that is in progress.
		await this.radio.sleep(AIR_LATENCY_MS + (hasResponse ? SUBSCRIPTION_DURATION_MS : 0));
		const link = this.requireLink(deviceID);
		if (!link.peripheral.handleWrite(link, valueBase64) && hasResponse) {
			throw new Error(encodeError(BleErrorCode.CharacteristicWriteFailed, { deviceID }));
		}
		return { value: valueBase64 };
	}

	cancelTransaction(transactionId: string) {
		const error = new Error(encodeError(BleErrorCode.OperationCancelled));
		this.monitors.get(transactionId)?.reject(error);
		this.monitors.delete(transactionId);
	}

	handleNotification(link: MockLink, value: string) {
		for (const [transactionId, monitor] of this.monitors) {
			if (monitor.link === link) this.events.emit('ReadEvent', [null, { value }, transactionId]);
		}
	}

	handleDisconnection({ peripheral }: MockLink) {
		if (this.adapterState !== 'PoweredOn') return;
		this.events.emit('DisconnectionEvent', [null, { id: peripheral.bleId }]);
	}

	private async runScan(scan: { isStopped: boolean }, serviceUuids: string[]) {
		const reportedIds = new Set<string>();
		for (await this.radio.sleep(); !scan.isStopped; await this.radio.sleep(SCAN_INTERVAL_MS)) {
			for (const [id, { isAdvertising, profile }] of this.radio.peripherals) {
				const isVisible = isAdvertising && serviceUuids.includes(profile!.serviceUuid);
				if (!isVisible || id === this.bleId || reportedIds.has(id)) continue;
				// iOS reports an advertiser once per scan.
				if (this.platform === 'ios') reportedIds.add(id);
				this.events.emit('ScanEvent', [null, { id, rssi: this.rssi }]);
			}
		}
	}

	private findLink(deviceID: string) {
		return [...this.radio.links].find(
			({ central, peripheral }) => central === this && peripheral.bleId === deviceID,
		);
	}

	private requireLink(deviceID: string) {
		const link = this.findLink(deviceID);
		if (!link) throw new Error(encodeError(BleErrorCode.DeviceNotConnected, { deviceID }));
		return link;
	}

	private requireCharacteristic(deviceID, serviceUuid, key: 'writeUuid' | 'notifyUuid', uuid) {
		const link = this.requireLink(deviceID);
		const { profile } = link.peripheral;
		if (profile?.serviceUuid !== serviceUuid || profile?.[key] !== uuid) {
			throw new Error(encodeError(BleErrorCode.CharacteristicNotFound));
		}
		return link;
	}
}
