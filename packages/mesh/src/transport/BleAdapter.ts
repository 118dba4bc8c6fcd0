import type { Unsubscribe } from '../environment';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

export interface ScanResult {
	/** The platform's address of the advertiser. It can change, and can differ between roles. */
	bleId: string;
	rssi: number;
}

export interface BleConnectionListener {
	onFrame(frame: Uint8Array): void;
	/** Called at most once, and not after `close()`. A peer can also vanish without this call. */
	onClose(): void;
}

/** One GATT connection, ready to carry frames in both directions. */
export interface BleConnection {
	readonly bleId: string;
	/** The negotiated MTU less 3, as this side knows it. At least 20. */
	readonly maxFrameLength: number;
	/** Frames and a closure that precede this call are delivered to `listener` in order. */
	setListener(listener: BleConnectionListener): void;
	/**
	 * Resolves when the Bluetooth stack has accepted `frame`, which does not prove delivery. The
	 * caller keeps at most one write outstanding per connection.
	 */
	writeFrame(frame: Uint8Array): Promise<void>;
	/** Idempotent. An iOS peripheral cannot drop its central, so the peer may not be notified. */
	close(): void;
}

/**
 * Both Bluetooth LE roles. It only moves bytes. When the state leaves `on`, the scan, the server,
 * the advertisement and all connections end, and the caller starts them again once it is `on`.
 */
export interface BleAdapter {
	/** Reports the current state, possibly asynchronously, and then every change. */
	observeState(listener: (state: BluetoothState) => void): Unsubscribe;
	/** Scans for the Hallvote service. An advertiser is reported once or more per scan. */
	startScan(onResult: (result: ScanResult) => void): Promise<void>;
	stopScan(): Promise<void>;
	/** Connects as central, negotiates the MTU and subscribes. It has no timeout of its own. */
	connect(bleId: string): Promise<BleConnection>;
	/** Aborts a pending `connect(bleId)` and releases its resources. */
	cancelConnect(bleId: string): void;
	/** Opens the GATT server. `onConnection` is called for each central that subscribes. */
	openServer(onConnection: (connection: BleConnection) => void): Promise<void>;
	closeServer(): Promise<void>;
	/** Requires an open server. Rejects on a phone that cannot advertise. */
	startAdvertising(): Promise<void>;
	stopAdvertising(): Promise<void>;
}
