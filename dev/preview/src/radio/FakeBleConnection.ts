import type { BleConnection, BleConnectionListener } from '@hallvote/mesh';
import type { ConnectionMessage } from './radio';

/** An MTU of 185, which is typical of iPhones, less the ATT header. */
const MAX_FRAME_LENGTH_BYTES = 182;

export class FakeBleConnection implements BleConnection {
	readonly maxFrameLength = MAX_FRAME_LENGTH_BYTES;
	private isOpen = true;
	private listener?: BleConnectionListener;
	private readonly bufferedFrames: Uint8Array[] = [];
	private pendingRequest?: { resolve(): void; reject(error: Error): void };

	constructor(
		readonly bleId: string,
		readonly sendMessage: (message: ConnectionMessage) => void,
		private readonly onClosed: () => void,
	) {}

	/** Resolves when the peripheral accepts, and rejects if the connection closes first. */
	requestConnection(): Promise<void> {
		this.sendMessage({ type: 'connect' });
		return new Promise((resolve, reject) => {
			this.pendingRequest = { resolve, reject };
		});
	}

	isPending(): boolean {
		return this.pendingRequest !== undefined;
	}

	receiveMessage(message: ConnectionMessage): void {
		if (message.type === 'accept') {
			this.pendingRequest?.resolve();
			this.pendingRequest = undefined;
		} else if (message.type === 'frame') {
			if (this.listener) this.listener.onFrame(message.frame);
			else this.bufferedFrames.push(message.frame);
		} else {
			this.disconnect();
		}
	}

	setListener(listener: BleConnectionListener): void {
		this.listener = listener;
		this.bufferedFrames.splice(0).forEach((frame) => listener.onFrame(frame));
		if (!this.isOpen) listener.onClose();
	}

	async writeFrame(frame: Uint8Array): Promise<void> {
		if (!this.isOpen) throw new Error(`connection to bleId ${this.bleId} is closed`);
		if (frame.length > this.maxFrameLength) {
			throw new Error(`frameLength ${frame.length} exceeds maxFrameLength ${this.maxFrameLength}`);
		}
		// Structured cloning would copy the whole buffer behind a subarray.
		this.sendMessage({ type: 'frame', frame: frame.slice() });
	}

	close(): void {
		if (!this.isOpen) return;
		this.isOpen = false;
		this.sendMessage({ type: 'close' });
		this.pendingRequest?.reject(new Error(`connection to bleId ${this.bleId} failed`));
		this.onClosed();
	}

	/** Closes the connection for a reason outside the app, and notifies the listener. */
	disconnect(): void {
		this.close();
		this.listener?.onClose();
	}
}
