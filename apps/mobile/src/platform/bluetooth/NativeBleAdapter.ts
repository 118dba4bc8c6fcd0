import { BlePeripheral } from '@hallvote/ble-peripheral';
import type {
	BleAdapter,
	BleConnection,
	BluetoothState,
	Logger,
	ScanResult,
	Unsubscribe,
} from '@hallvote/mesh';
import type { State } from 'react-native-ble-plx';
import type { PermissionObserver } from '../NativePermissionService';
import { CentralRole } from './CentralRole';
import { createBleManager } from './createBleManager';
import { PeripheralRole } from './PeripheralRole';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
	PoweredOn: 'on',
	PoweredOff: 'off',
	// Android also reports this while the adapter is turning on or off.
	Resetting: 'off',
	Unauthorized: 'unauthorized',
	Unsupported: 'unsupported',
	Unknown: 'unknown',
};

/** The phone's radio. It touches the Bluetooth stack only after the permission is granted. */
export class NativeBleAdapter implements BleAdapter {
	private readonly stateListeners = new Set<(state: BluetoothState) => void>();
	private readonly scanBlockedListeners = new Set<(isScanBlocked: boolean) => void>();
	private readonly peripheral = new PeripheralRole();
	private central?: CentralRole;
	private state: BluetoothState = 'unknown';
	private isScanBlocked = false;

	constructor(
		permissions: PermissionObserver,
		private readonly logger: Logger,
	) {
		permissions.observePermission('bluetooth', (status) => {
			// Both platforms end the process when a permission is revoked, so a grant is final.
			if (this.central) return;
			if (status === 'granted') this.startCentral();
			else this.setState(status === 'unavailable' ? 'unsupported' : 'unauthorized');
		});
	}

	observeState(listener: (state: BluetoothState) => void): Unsubscribe {
		this.stateListeners.add(listener);
		listener(this.state);
		return () => this.stateListeners.delete(listener);
	}

	observeScanBlocked(listener: (isScanBlocked: boolean) => void): Unsubscribe {
		this.scanBlockedListeners.add(listener);
		listener(this.isScanBlocked);
		return () => this.scanBlockedListeners.delete(listener);
	}

	async startScan(onResult: (result: ScanResult) => void): Promise<void> {
		await this.requireCentral().startScan(onResult);
	}

	async stopScan(): Promise<void> {
		await this.central?.stopScan();
	}

	async connect(bleId: string): Promise<BleConnection> {
		return this.requireCentral().connect(bleId);
	}

	cancelConnect(bleId: string): void {
		this.central?.cancelConnect(bleId);
	}

	async openServer(onConnection: (connection: BleConnection) => void): Promise<void> {
		if (this.state !== 'on') throw this.createStateError();
		await this.peripheral.openServer(onConnection);
	}

	closeServer(): Promise<void> {
		return this.peripheral.closeServer();
	}

	startAdvertising(): Promise<void> {
		return BlePeripheral.startAdvertising();
	}

	stopAdvertising(): Promise<void> {
		return BlePeripheral.stopAdvertising();
	}

	private startCentral(): void {
		const manager = createBleManager();
		this.central = new CentralRole(manager, this.logger, (isScanBlocked) =>
			this.setScanBlocked(isScanBlocked),
		);
		manager.onStateChange((state) => this.setState(BLUETOOTH_STATES[state]), true);
	}

	private requireCentral(): CentralRole {
		if (!this.central || this.state !== 'on') throw this.createStateError();
		return this.central;
	}

	private createStateError(): Error {
		return new Error(`Bluetooth state is ${this.state}, expected on`);
	}

	private setState(state: BluetoothState): void {
		if (state === this.state) return;
		const wasOn = this.state === 'on';
		this.state = state;
		if (wasOn) this.stopBothRoles();
		this.stateListeners.forEach((listener) => listener(state));
	}

	private setScanBlocked(isScanBlocked: boolean): void {
		if (isScanBlocked === this.isScanBlocked) return;
		this.isScanBlocked = isScanBlocked;
		this.scanBlockedListeners.forEach((listener) => listener(isScanBlocked));
	}

	/** Neither platform reliably reports the connections that end when Bluetooth is switched off. */
	private stopBothRoles(): void {
		this.central?.disconnectAll();
		Promise.all([this.stopScan(), this.closeServer()]).catch((error) =>
			this.logger.warn('Releasing the Bluetooth resources failed', error),
		);
	}
}
