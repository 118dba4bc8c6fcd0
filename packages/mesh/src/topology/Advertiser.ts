import type { Environment } from '../environment';
import type { BleAdapter, BleConnection } from '../transport/BleAdapter';

const INITIAL_RETRY_DELAY_MS = 2_000;
// Some phones can never advertise.
const MAX_RETRY_DELAY_MS = 60_000;

/** One period between `requestAdvertising` and `stop`. */
interface AdvertisingSession {
	isServerOpen: boolean;
	/** Infinity while the advertisement is starting or running. */
	retryTimeMs: number;
	retryDelayMs: number;
}

/** Keeps the GATT server open and advertised, on a full phone too, so that a newcomer finds it. */
export class Advertiser {
	private session?: AdvertisingSession;

	constructor(
		private readonly adapter: BleAdapter,
		private readonly environment: Environment,
		private readonly onConnection: (connection: BleConnection) => void,
	) {}

	/**
	 * Call it periodically. It never restarts a running advertisement: Android would take a new
	 * address, which breaks pending connections.
	 */
	requestAdvertising(): void {
		const { clock, logger } = this.environment;
		this.session ??= { isServerOpen: false, retryTimeMs: 0, retryDelayMs: INITIAL_RETRY_DELAY_MS };
		const { session } = this;
		if (clock.getMonotonicTimeMs() < session.retryTimeMs) return;

		session.retryTimeMs = Infinity;
		this.startAdvertising(session).catch((error: unknown) => {
			logger.warn('Advertising failed to start', error);
			session.retryTimeMs = clock.getMonotonicTimeMs() + session.retryDelayMs;
			session.retryDelayMs = Math.min(session.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
		});
	}

	stop(): void {
		if (!this.session) return;
		this.session = undefined;
		Promise.all([this.adapter.stopAdvertising(), this.adapter.closeServer()]).catch(
			(error: unknown) => this.environment.logger.warn('Advertising failed to stop', error),
		);
	}

	private async startAdvertising(session: AdvertisingSession): Promise<void> {
		if (!session.isServerOpen) {
			await this.adapter.openServer((connection) => {
				if (this.session) this.onConnection(connection);
				else connection.close();
			});
			session.isServerOpen = true;
		}
		if (session === this.session) await this.adapter.startAdvertising();
	}
}
