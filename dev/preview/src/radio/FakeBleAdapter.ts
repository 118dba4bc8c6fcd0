import type {
	BleAdapter,
	BleConnection,
	BluetoothState,
	ScanResult,
	Unsubscribe,
} from '@hallvote/mesh';
import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import type { PhoneSettings } from '../settings/PhoneSettings';
import type { SettingsStore } from '../settings/SettingsStore';
import { FakeBleConnection } from './FakeBleConnection';
import { type ConnectionPacket, type Packet, registerReceiver, sendPacket } from './radio';

const ADVERTISING_INTERVAL_MS = 500;
const MAX_RSSI_DBM = -48;
const MIN_RSSI_DBM = -84;

function getBluetoothState(settings: PhoneSettings): BluetoothState {
	if (settings.bluetoothPermission === 'unavailable') return 'unsupported';
	if (settings.bluetoothPermission !== 'granted') return 'unauthorized';
	return settings.isBluetoothOn ? 'on' : 'off';
}

/** An arbitrary signal strength that is constant for each pair of phones. */
function computeRssi(bleIds: string[]): number {
	const fraction = createSeededRandom(bleIds.sort().join()).getFraction();
	return Math.round(MIN_RSSI_DBM + fraction * (MAX_RSSI_DBM - MIN_RSSI_DBM));
}

/** A lossless radio with no bandwidth limit. dev/simulator models a realistic one. */
export class FakeBleAdapter implements BleAdapter {
	private readonly connections = new Map<string, FakeBleConnection>();
	private readonly subscriptions: Unsubscribe[];
	private onScanResult?: (result: ScanResult) => void;
	private onConnection?: (connection: BleConnection) => void;
	private advertisingTimer?: ReturnType<typeof setInterval>;

	constructor(
		private readonly bleId: string,
		private readonly settingsStore: SettingsStore,
	) {
		this.subscriptions = [
			registerReceiver(bleId, (packet) => this.receivePacket(packet)),
			settingsStore.subscribe(() => this.applySettings()),
		];
	}

	observeState(listener: (state: BluetoothState) => void): Unsubscribe {
		return this.settingsStore.observeValue(getBluetoothState, listener);
	}

	async startScan(onResult: (result: ScanResult) => void): Promise<void> {
		this.onScanResult = onResult;
	}

	async stopScan(): Promise<void> {
		this.onScanResult = undefined;
	}

	async connect(bleId: string): Promise<BleConnection> {
		if (!this.isReachable(bleId)) throw new Error(`bleId ${bleId} is unreachable`);
		const connection = this.createConnection(bleId, crypto.randomUUID());
		await connection.requestConnection();
		return connection;
	}

	cancelConnect(bleId: string): void {
		for (const connection of this.connections.values()) {
			if (connection.bleId === bleId && connection.isPending()) connection.close();
		}
	}

	async openServer(onConnection: (connection: BleConnection) => void): Promise<void> {
		this.onConnection = onConnection;
	}

	async closeServer(): Promise<void> {
		this.onConnection = undefined;
	}

	async startAdvertising(): Promise<void> {
		this.advertisingTimer ??= setInterval(
			() => sendPacket({ type: 'advertisement', sourceId: this.bleId }),
			ADVERTISING_INTERVAL_MS,
		);
	}

	async stopAdvertising(): Promise<void> {
		clearInterval(this.advertisingTimer);
		this.advertisingTimer = undefined;
	}

	/** Does what the operating system does when the app's process ends. */
	dispose(): void {
		this.subscriptions.forEach((unsubscribe) => unsubscribe());
		this.stopRoles();
		this.connections.forEach((connection) => connection.close());
	}

	private isOn(): boolean {
		return getBluetoothState(this.settingsStore.getSettings()) === 'on';
	}

	private isReachable(bleId: string): boolean {
		const [rangeId = bleId] = bleId.split('/');
		return this.isOn() && !this.settingsStore.getSettings().outOfRangeIds.includes(rangeId);
	}

	private stopRoles(): void {
		void this.stopScan();
		void this.stopAdvertising();
		void this.closeServer();
	}

	private applySettings(): void {
		if (!this.isOn()) this.stopRoles();
		for (const connection of this.connections.values()) {
			if (!this.isReachable(connection.bleId)) connection.disconnect();
		}
	}

	private createConnection(destinationId: string, connectionId: string): FakeBleConnection {
		const connection = new FakeBleConnection(
			destinationId,
			(message) => sendPacket({ ...message, sourceId: this.bleId, destinationId, connectionId }),
			() => this.connections.delete(connectionId),
		);
		this.connections.set(connectionId, connection);
		return connection;
	}

	private receivePacket(packet: Packet): void {
		if (packet.type === 'advertisement') this.receiveAdvertisement(packet.sourceId);
		else if (packet.type === 'connect') this.receiveConnectionRequest(packet);
		else this.connections.get(packet.connectionId)?.receiveMessage(packet);
	}

	private receiveAdvertisement(bleId: string): void {
		if (bleId === this.bleId || !this.isReachable(bleId)) return;
		this.onScanResult?.({ bleId, rssi: computeRssi([this.bleId, bleId]) });
	}

	private receiveConnectionRequest({ sourceId, connectionId }: ConnectionPacket): void {
		const connection = this.createConnection(sourceId, connectionId);
		if (!this.onConnection || !this.isReachable(sourceId)) return connection.close();
		connection.sendMessage({ type: 'accept' });
		this.onConnection(connection);
	}
}
