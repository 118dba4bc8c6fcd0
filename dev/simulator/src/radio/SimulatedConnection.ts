import type { BleConnection, BleConnectionListener } from '@hallvote/mesh';
import { createGattError } from './AdapterFaults';
import type { RadioLink } from './RadioLink';
import type { SimulatedBleAdapter } from './SimulatedBleAdapter';

/** One app's handle to a `RadioLink`. */
export class SimulatedConnection implements BleConnection {
	readonly maxFrameLength: number;
	isOpen = true;
	writeCount = 0;
	receivedFrameCount = 0;

	private listener?: BleConnectionListener;
	private undeliveredEvents: (Uint8Array | 'close')[] = [];

	constructor(
		readonly link: RadioLink,
		readonly adapter: SimulatedBleAdapter,
		readonly bleId: string,
	) {
		this.maxFrameLength = link.maxFrameLength;
		adapter.connections.add(this);
	}

	setListener(listener: BleConnectionListener): void {
		this.listener = listener;
		for (const event of this.undeliveredEvents.splice(0)) this.notifyListener(event);
	}

	writeFrame(frame: Uint8Array): Promise<void> {
		return new Promise((resolve, reject) => {
			if (!this.isOpen) throw new Error('writeFrame was called on a closed connection');
			if (frame.length > this.maxFrameLength) {
				throw new RangeError(
					`frameLength ${frame.length} exceeds maxFrameLength ${this.maxFrameLength}`,
				);
			}
			const fault = this.adapter.faults.getWriteFault?.(this);
			this.writeCount += 1;
			if (fault === 'disconnect') this.link.disconnect();
			if (fault === 'disconnect' || fault === 'reject') reject(createGattError());
			else if (fault === 'discard') resolve();
			else if (!fault) this.link.transmitFrame(this, frame, resolve);
		});
	}

	close(): void {
		if (!this.isOpen) return;
		this.release();
		this.link.closeFrom(this);
	}

	/** Invalidates this handle without notifying its app or the peer. */
	release(): void {
		this.isOpen = false;
		this.adapter.connections.delete(this);
	}

	deliverEvent(event: Uint8Array | 'close'): void {
		this.adapter.dispatchCallback(() => this.notifyListener(event));
	}

	private notifyListener(event: Uint8Array | 'close'): void {
		if (!this.isOpen) return;
		if (!this.listener) {
			this.undeliveredEvents.push(event);
		} else if (event === 'close') {
			this.release();
			this.listener.onClose();
		} else {
			this.receivedFrameCount += 1;
			this.listener.onFrame(event);
		}
	}
}
