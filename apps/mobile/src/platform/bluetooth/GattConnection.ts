import type { BleConnection, BleConnectionListener } from '@hallvote/mesh';
import { fromBase64, toBase64 } from '@hallvote/protocol';

/** The operations that differ between the central and the peripheral role. */
interface GattOperations {
	writeValue(valueBase64: string): Promise<unknown>;
	/** Called once, whichever side closes the connection. */
	releaseResources(): void;
}

export class GattConnection implements BleConnection {
	private listener?: BleConnectionListener;
	private readonly bufferedFrames: Uint8Array[] = [];
	private state: 'open' | 'closed' | 'disconnected' = 'open';

	constructor(
		readonly bleId: string,
		readonly maxFrameLength: number,
		private readonly operations: GattOperations,
	) {}

	setListener(listener: BleConnectionListener): void {
		this.listener = listener;
		for (const frame of this.bufferedFrames.splice(0)) {
			if (this.state !== 'closed') listener.onFrame(frame);
		}
		if (this.state === 'disconnected') listener.onClose();
	}

	async writeFrame(frame: Uint8Array): Promise<void> {
		if (this.state !== 'open') throw new Error(`The connection is ${this.state}`);
		// Both platforms would truncate the frame and report success.
		if (frame.length > this.maxFrameLength) {
			throw new Error(`frameLength ${frame.length} exceeds maxFrameLength ${this.maxFrameLength}`);
		}
		await this.operations.writeValue(toBase64(frame));
	}

	close(): void {
		const wasOpen = this.state === 'open';
		this.state = 'closed';
		if (wasOpen) this.operations.releaseResources();
	}

	handleValue(valueBase64: string): void {
		if (this.state !== 'open') return;
		const frame = fromBase64(valueBase64);
		if (this.listener) this.listener.onFrame(frame);
		else this.bufferedFrames.push(frame);
	}

	handleDisconnection(): void {
		if (this.state !== 'open') return;
		this.state = 'disconnected';
		this.operations.releaseResources();
		this.listener?.onClose();
	}
}
