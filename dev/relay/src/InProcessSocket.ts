import type { Clock } from '@hallvote/mesh';
import type { FakeRelay } from './FakeRelay';
import { SocketSession } from './SocketSession';

export const ONE_WAY_LATENCY_MS = 40;

/** The part of a client's WebSocket that the engine uses. */
export class InProcessSocket {
	onopen?: () => void;
	onmessage?: (event: { data: unknown }) => void;
	onclose?: () => void;
	isClosed = false;
	/** While true, the client receives nothing, as on a connection that died without closing. */
	shouldLoseMessages = false;
	private session?: SocketSession;

	constructor(
		relay: FakeRelay,
		private readonly clock: Clock,
		url: string,
	) {
		this.runAfterLatency(() => {
			if (relay.faults.isOffline) return this.close();
			this.session = new SocketSession(relay, new URL(url).pathname, {
				send: (text) => this.runAfterLatency(() => this.deliverFrame(text)),
				close: () => this.runAfterLatency(() => this.close()),
			});
			this.onopen?.();
		});
	}

	send(text: string): void {
		const { session } = this;
		if (!session) throw new Error('send was called before the socket opened');
		this.runAfterLatency(() => session.handleFrame(text));
	}

	close(): void {
		if (this.isClosed) return;
		this.isClosed = true;
		this.session?.handleClose();
		this.onclose?.();
	}

	deliverFrame(data: unknown): void {
		if (!this.shouldLoseMessages) this.onmessage?.({ data });
	}

	private runAfterLatency(callback: () => void): void {
		this.clock.setTimer(ONE_WAY_LATENCY_MS, () => {
			if (!this.isClosed) callback();
		});
	}
}
