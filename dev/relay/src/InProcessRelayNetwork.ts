import type { RelayNetwork } from '@hallvote/engine';
import type { Clock, Unsubscribe } from '@hallvote/mesh';
import { createHttpApp } from './createHttpApp';
import type { FakeRelay } from './FakeRelay';
import type { Schemas } from './FakeRelayError';
import { InProcessSocket, ONE_WAY_LATENCY_MS } from './InProcessSocket';

/** Connects one phone to a `FakeRelay` with no I/O, so that it runs on a virtual clock. */
export class InProcessRelayNetwork implements RelayNetwork {
	readonly baseUrl = 'https://relay.invalid';
	readonly requests: { request: Request; timeMs: number }[] = [];
	/** The events of every upload attempt, with repetitions. */
	readonly uploadedEvents: Schemas['Envelope'][] = [];
	readonly sockets: InProcessSocket[] = [];
	readonly connectivityListeners = new Set<(isConnected: boolean) => void>();
	/** A response that this returns is used in place of the relay's. */
	interceptRequest?: (
		request: Request,
		uploadedEvents: Schemas['Envelope'][],
	) => Promise<Response> | Response | undefined;
	private readonly app: ReturnType<typeof createHttpApp>;
	private isConnected = true;

	constructor(
		private readonly relay: FakeRelay,
		private readonly clock: Clock,
	) {
		this.app = createHttpApp(relay);
	}

	setConnected(isConnected: boolean): void {
		this.isConnected = isConnected;
		for (const listener of this.connectivityListeners) listener(isConnected);
	}

	observeConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
		this.connectivityListeners.add(listener);
		listener(this.isConnected);
		return () => this.connectivityListeners.delete(listener);
	}

	fetch(request: Request): Promise<Response> {
		return new Promise((resolve, reject) => {
			request.signal.addEventListener('abort', () => reject(request.signal.reason));
			this.sendRequest(request).then(resolve, reject);
		});
	}

	createWebSocket(url: string): WebSocket {
		const socket = new InProcessSocket(this.relay, this.clock, url);
		this.sockets.push(socket);
		return socket as unknown as WebSocket;
	}

	private async sendRequest(request: Request): Promise<Response> {
		this.requests.push({ request, timeMs: this.clock.getMonotonicTimeMs() });
		const events = request.method === 'POST' ? JSON.parse(await request.clone().text()).events : [];
		this.uploadedEvents.push(...events);
		await this.waitForLatency();
		if (this.relay.faults.isOffline) throw new TypeError('fetch failed: isOffline is true');
		const response = await (this.interceptRequest?.(request, events) ?? this.app.fetch(request));
		await this.waitForLatency();
		return response;
	}

	private waitForLatency(): Promise<void> {
		return new Promise((resolve) => this.clock.setTimer(ONE_WAY_LATENCY_MS, resolve));
	}
}
