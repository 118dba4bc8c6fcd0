import type { BleConnection, BleConnectionListener } from '../../transport/BleAdapter';

/** Records what is written, and passes it at once to `peer`, if there is one. */
export class FakeConnection implements BleConnection {
	readonly bleId = 'peer';
	readonly writtenFrames: Uint8Array[] = [];
	isClosed = false;
	listener?: BleConnectionListener;
	peer?: FakeConnection;

	constructor(readonly maxFrameLength = 512) {}

	setListener(listener: BleConnectionListener) {
		this.listener = listener;
	}

	async writeFrame(frame: Uint8Array) {
		this.writtenFrames.push(frame);
		this.peer?.receiveFrame(frame);
	}

	close() {
		this.isClosed = true;
	}

	receiveFrame(frame: Uint8Array) {
		this.listener?.onFrame(frame);
	}

	connectTo(peer: FakeConnection) {
		this.peer = peer;
		peer.peer = this;
	}
}
