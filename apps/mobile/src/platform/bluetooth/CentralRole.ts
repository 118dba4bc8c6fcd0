import type { BleConnection, Logger, ScanResult } from '@hallvote/mesh';
import { type BleError, BleErrorCode, type BleManager, ScanMode } from 'react-native-ble-plx';
import type { GattConnection } from './GattConnection';
import { SERVICE_UUID } from './gattProfile';
import { redactBleError } from './redactBleError';
import { subscribeToPeripheral } from './subscribeToPeripheral';

/** Android 14 and later request this MTU whatever is asked. iOS negotiates its own. */
const REQUESTED_MTU_BYTES = 517;
/** The value that a controller reports when it could not measure the signal. */
const UNAVAILABLE_RSSI_DBM = 127;

interface Session {
	/** Undefined while connecting. */
	connection?: GattConnection;
}

/** Scanning and outbound connections, on react-native-ble-plx. */
export class CentralRole {
	private readonly sessions = new Map<string, Session>();

	constructor(
		private readonly manager: BleManager,
		private readonly logger: Logger,
		private readonly setScanBlocked: (isScanBlocked: boolean) => void,
	) {}

	async startScan(onResult: (result: ScanResult) => void): Promise<void> {
		let scanError: BleError | undefined;
		// ble-plx would leave the previous scan running, with no way to stop it.
		const stopPromise = this.stopScan();
		const options = { scanMode: ScanMode.Balanced };
		const startPromise = this.manager.startDeviceScan([SERVICE_UUID], options, (error, device) => {
			if (error) {
				scanError = error;
				this.logger.warn('The Bluetooth scan failed', redactBleError(error));
			} else if (device && device.rssi !== null && device.rssi !== UNAVAILABLE_RSSI_DBM) {
				onResult({ bleId: device.id, rssi: device.rssi });
			}
		});
		await Promise.all([stopPromise, startPromise]);
		// ble-plx resolves even if the scan cannot start, and passes the error to the listener.
		this.setScanBlocked(scanError?.errorCode === BleErrorCode.LocationServicesDisabled);
		if (scanError) throw redactBleError(scanError);
	}

	stopScan(): Promise<void> {
		return this.manager.stopDeviceScan();
	}

	async connect(bleId: string): Promise<BleConnection> {
		// On Android, ble-plx would drop the existing connection.
		if (this.sessions.has(bleId)) throw new Error('bleId is already connected or connecting');
		const session: Session = {};
		this.sessions.set(bleId, session);
		try {
			await this.manager.connectToDevice(bleId, { requestMTU: REQUESTED_MTU_BYTES });
			this.throwIfCancelled(bleId, session);
			// iOS reports the negotiated MTU only on the device that discovery returns.
			const device = await this.manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
			this.throwIfCancelled(bleId, session);
			const onRelease = (): void => this.endSession(bleId, session);
			session.connection = subscribeToPeripheral(this.manager, device, onRelease);
			return session.connection;
		} catch (error) {
			this.endSession(bleId, session);
			throw redactBleError(error);
		}
	}

	cancelConnect(bleId: string): void {
		const session = this.sessions.get(bleId);
		if (session && !session.connection) this.endSession(bleId, session);
	}

	disconnectAll(): void {
		for (const [bleId, session] of [...this.sessions]) {
			if (session.connection) session.connection.handleDisconnection();
			else this.endSession(bleId, session);
		}
	}

	private throwIfCancelled(bleId: string, session: Session): void {
		if (this.sessions.get(bleId) !== session) throw new Error('connect was cancelled');
	}

	/** Runs again after a cancelled connect settles, since the cancellation can arrive too early. */
	private endSession(bleId: string, session: Session): void {
		const currentSession = this.sessions.get(bleId);
		if (currentSession && currentSession !== session) return;
		this.sessions.delete(bleId);
		// This rejects whenever the device is not connected, which is the intended result.
		this.manager.cancelDeviceConnection(bleId).catch(() => undefined);
	}
}
