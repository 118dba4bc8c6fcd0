import type { SimulatedConnection } from './SimulatedConnection';

/** `hang`: the promise never settles. `reject`: it rejects with GATT status 133. */
export type ConnectFault = 'hang' | 'reject';

/** `discard`: the write resolves and the frame is lost. `disconnect`: the radio link breaks. */
export type WriteFault = ConnectFault | 'discard' | 'disconnect';

/** Faults of one phone beyond the radio model. All are absent by default, and can change at any time. */
export interface AdapterFaults {
	isAdvertisingUnsupported?: boolean;
	/** As on iOS: closing a connection as the peripheral does not notify the central. */
	isPeripheralCloseIgnored?: boolean;
	/** Called at each scan start. If it returns true, that scan reports nothing. */
	isScanSuppressed?(): boolean;
	isAdvertiserHidden?(bleId: string): boolean;
	getConnectFault?(): ConnectFault | undefined;
	getWriteFault?(connection: SimulatedConnection): WriteFault | undefined;
	/** Takes over every call from the Bluetooth stack into the app, for example to delay it. */
	interceptCallback?(callback: () => void): void;
}

export function createGattError(): Error {
	return new Error('GATT operation failed with status 133');
}
