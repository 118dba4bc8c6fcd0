import type {
	BleAdapter,
	BleConnection,
	BluetoothState,
	CancelTimer,
	ScanResult,
	Unsubscribe,
} from '@hallvote/mesh';
import { type AdapterFaults, createGattError } from './AdapterFaults';
import { RadioLink } from './RadioLink';
import {
	CONNECT_DURATION_MS,
	CONNECT_FAILURE_PROBABILITY,
	type Point,
	SCAN_REPORT_INTERVAL_MS,
} from './radioModel';
import type { RadioNetwork } from './RadioNetwork';
import type { SimulatedConnection } from './SimulatedConnection';
import { ThroughputLimit } from './ThroughputLimit';

/** One phone's Bluetooth stack. Create it with `RadioNetwork.createAdapter`. */
export class SimulatedBleAdapter implements BleAdapter {
	readonly faults: AdapterFaults = {};
	/** The handles that the app holds. */
	readonly connections = new Set<SimulatedConnection>();
	readonly throughput: ThroughputLimit;
	state: BluetoothState = 'on';
	isAdvertising = false;
	bytesSent = 0;
	bytesReceived = 0;

	private readonly stateListeners = new Set<(state: BluetoothState) => void>();
	private readonly abortFunctionsByBleId = new Map<string, () => void>();
	private onConnection?: (connection: BleConnection) => void;
	private cancelScanTimer?: CancelTimer;

	constructor(
		private readonly network: RadioNetwork,
		readonly bleId: string,
		readonly mtu: number,
		public position: Point,
	) {
		this.throughput = new ThroughputLimit(network.profile.phoneBytesPerSecond);
	}

	observeState(listener: (state: BluetoothState) => void): Unsubscribe {
		this.stateListeners.add(listener);
		listener(this.state);
		return () => this.stateListeners.delete(listener);
	}

	async startScan(onResult: (result: ScanResult) => void): Promise<void> {
		this.assertPoweredOn();
		this.cancelScanTimer?.();
		if (!this.faults.isScanSuppressed?.()) this.scheduleScanReport(onResult);
	}

	async stopScan(): Promise<void> {
		this.cancelScanTimer?.();
	}

	connect(bleId: string): Promise<BleConnection> {
		return new Promise((resolve, reject) => {
			this.assertPoweredOn();
			const fault = this.faults.getConnectFault?.();
			if (fault === 'hang') return;
			const cancelTimer = this.network.clock.setTimer(CONNECT_DURATION_MS, () => {
				this.abortFunctionsByBleId.delete(bleId);
				const connection = fault ? undefined : this.openLink(bleId);
				this.dispatchCallback(() => (connection ? resolve(connection) : reject(createGattError())));
			});
			this.abortFunctionsByBleId.set(bleId, () => {
				cancelTimer();
				reject(new Error('connect was cancelled'));
			});
		});
	}

	cancelConnect(bleId: string): void {
		this.abortFunctionsByBleId.get(bleId)?.();
		this.abortFunctionsByBleId.delete(bleId);
	}

	async openServer(onConnection: (connection: BleConnection) => void): Promise<void> {
		this.assertPoweredOn();
		this.onConnection = onConnection;
	}

	async closeServer(): Promise<void> {
		this.onConnection = undefined;
		this.isAdvertising = false;
		for (const connection of this.connections) {
			if (connection === connection.link.peripheralConnection) connection.link.disconnect();
		}
	}

	async startAdvertising(): Promise<void> {
		if (!this.onConnection) throw new Error('startAdvertising requires an open server');
		if (this.faults.isAdvertisingUnsupported) throw new Error('The adapter has no advertiser');
		this.isAdvertising = true;
	}

	async stopAdvertising(): Promise<void> {
		this.isAdvertising = false;
	}

	setState(state: BluetoothState): void {
		if (state === this.state) return;
		this.state = state;
		if (state !== 'on') {
			this.stopOperations();
			for (const { link } of this.connections) link.disconnect();
		}
		for (const listener of this.stateListeners) this.dispatchCallback(() => listener(state));
	}

	/** Breaks the links whose peer is then out of range. */
	moveTo(position: Point): void {
		const previousPosition = this.position;
		this.position = position;
		this.network.reindexAdapter(this, previousPosition);
		for (const connection of this.connections) {
			const peerAdapter = connection.link.getPeerConnection(connection).adapter;
			if (!this.network.isInRange(this, peerAdapter)) connection.link.disconnect();
		}
	}

	/** The app's process dies. Its radio links survive, so its peers are not notified. */
	terminateProcess(): void {
		this.stateListeners.clear();
		this.stopOperations();
		for (const connection of this.connections) connection.release();
	}

	dispatchCallback(callback: () => void): void {
		if (this.faults.interceptCallback) this.faults.interceptCallback(callback);
		else callback();
	}

	private assertPoweredOn(): void {
		if (this.state !== 'on') throw new Error(`Adapter state is ${this.state}, expected on`);
	}

	private stopOperations(): void {
		this.cancelScanTimer?.();
		this.onConnection = undefined;
		this.isAdvertising = false;
		for (const bleId of this.abortFunctionsByBleId.keys()) this.cancelConnect(bleId);
	}

	private scheduleScanReport(onResult: (result: ScanResult) => void): void {
		this.cancelScanTimer = this.network.clock.setTimer(SCAN_REPORT_INTERVAL_MS, () => {
			this.scheduleScanReport(onResult);
			const results = this.network.sampleAdvertisers(this);
			this.dispatchCallback(() => results.forEach((result) => onResult(result)));
		});
	}

	private openLink(bleId: string): BleConnection | undefined {
		const peripheral = this.network.getAdapter(bleId);
		const onConnection = peripheral?.isAdvertising && peripheral.onConnection;
		if (!onConnection || !this.network.isInRange(this, peripheral)) return undefined;
		if (this.network.random.getFraction() < CONNECT_FAILURE_PROBABILITY) return undefined;
		const link = new RadioLink(this.network, this, peripheral);
		peripheral.dispatchCallback(() => onConnection(link.peripheralConnection));
		return link.centralConnection;
	}
}
