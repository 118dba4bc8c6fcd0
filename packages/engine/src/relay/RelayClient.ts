import { BoundedMap, type CancelTimer, type Unsubscribe } from '@hallvote/mesh';
import type { GroupSession } from '../group/GroupSession';
import { ConnectionContext } from './ConnectionContext';
import { RelayConnection } from './RelayConnection';
import { SyncProgress } from './SyncProgress';
import { ReceiptQueue } from './upload/ReceiptQueue';

const GOSSIPED_RECEIPT_BOUNDS = { maxEntryCount: 1_000, maxAgeMs: Infinity };
/** Every phone learns of a new epoch at once, so each waits for one to two times this long. */
const NEW_EPOCH_DELAY_MS = 2_000;

/** Keeps one group connected to the relay while it is started and the phone has a network. */
export class RelayClient {
	private readonly receipts: ReceiptQueue;
	private readonly gossipedReceiptIds: BoundedMap<string, true>;
	private progress: SyncProgress;
	private hasNetwork = false;
	private connection?: RelayConnection;
	private cancelReconnection?: CancelTimer;
	/** Set exactly while the client is started. */
	private unsubscribeFromNetwork?: Unsubscribe;

	constructor(private readonly session: GroupSession) {
		const { engine, openTable } = session.context;
		this.receipts = new ReceiptQueue(session);
		this.gossipedReceiptIds = new BoundedMap(engine.clock, GOSSIPED_RECEIPT_BOUNDS);
		this.progress = new SyncProgress(openTable('relayProgress'), engine.clock);
	}

	/** Does nothing if the client is started. */
	start(): void {
		const { relayNetwork } = this.session.context.engine;
		this.unsubscribeFromNetwork ??= relayNetwork.observeConnectivity((hasNetwork) =>
			this.setHasNetwork(hasNetwork),
		);
	}

	stop(): void {
		this.unsubscribeFromNetwork?.();
		this.unsubscribeFromNetwork = undefined;
		this.setHasNetwork(false);
	}

	/** Replaces the connection, whose sockets can die unnoticed while the app is suspended. */
	reconnect(): void {
		this.closeConnection();
		if (!this.hasNetwork) return;
		const context = new ConnectionContext(this.session, this.progress, () => this.startNewEpoch());
		this.connection = new RelayConnection(context, this.receipts, this.gossipedReceiptIds);
		this.connection.open();
	}

	private setHasNetwork(hasNetwork: boolean): void {
		if (hasNetwork === this.hasNetwork) return;
		this.hasNetwork = hasNetwork;
		this.reconnect();
	}

	private closeConnection(): void {
		this.cancelReconnection?.();
		this.connection?.close();
		this.connection = undefined;
		this.session.connectivity.setRelayState('offline');
	}

	private startNewEpoch(): void {
		const { context } = this.session;
		this.closeConnection();
		this.progress = this.progress.startNewEpoch();
		context.runInBackground(this.progress.saveRecord());
		const delayMs = Math.round(NEW_EPOCH_DELAY_MS * (1 + context.engine.random.getFraction()));
		this.cancelReconnection = context.scheduler.setTimer(delayMs, () => this.reconnect());
	}
}
