import type { BoundedMap } from '@hallvote/mesh';
import { CONTROL_EVENT_TYPES } from '@hallvote/protocol';
import type { ConnectionContext } from './ConnectionContext';
import { EventFeed } from './download/EventFeed';
import { ReceiptWatcher } from './download/ReceiptWatcher';
import { startSubscription } from './download/startSubscription';
import { startIconSync } from './startIconSync';
import type { RelaySocket } from './transport/RelaySocket';
import type { ReceiptQueue } from './upload/ReceiptQueue';
import { Uploader } from './upload/Uploader';

/** Creates and connects the parts that run while the phone has a network. */
export class RelayConnection {
	private readonly uploader: Uploader;
	private readonly receiptWatcher: ReceiptWatcher;
	private hasVoteSubscription = false;

	constructor(
		private readonly context: ConnectionContext,
		private readonly receipts: ReceiptQueue,
		gossipedReceiptIds: BoundedMap<string, true>,
	) {
		this.uploader = new Uploader(context, receipts, () => this.publishState());
		this.receiptWatcher = new ReceiptWatcher(context, gossipedReceiptIds);
	}

	open(): void {
		this.subscribeToControlEvents();
		this.uploader.requestFlush();
		startIconSync(this.context);
		this.context.addListener('groupChanged', () => this.subscribeToVotesIfAdmin());
	}

	close(): void {
		this.context.close();
	}

	private subscribeToControlEvents(): void {
		const { group, progress } = this.context;
		const feed = new EventFeed(this.context, {
			types: [...CONTROL_EVENT_TYPES],
			cursor: progress.record.cursors.control,
			countDependencies: () => group.state.listCoAdmins().length,
			onEventsStored: (events) => this.uploader.positions.settleDownloadedEvents(events),
		});
		startSubscription(this.context, feed, {
			onDownloaded: () => this.subscribeToVotesIfAdmin(),
			onSubscribed: (socket) => this.setControlSocket(socket),
			onReceipts: (events) => this.receiptWatcher.receiveReceipts(events),
			onDisconnected: () => this.setControlSocket(undefined),
		});
	}

	/** Votes have their own subscription, so that no control event waits behind thousands of them. */
	private subscribeToVotesIfAdmin(): void {
		const { group, progress } = this.context;
		if (this.hasVoteSubscription || !group.hasAdminRole()) return;
		this.hasVoteSubscription = true;
		const feed = new EventFeed(this.context, {
			types: ['vote'],
			cursor: progress.record.cursors.vote,
			countDependencies: () => group.state.listPolls().length,
			onEventsStored: async (votes) => {
				await this.uploader.positions.settleDownloadedEvents(votes);
				await this.receipts.addReceipts(votes).finally(() => this.uploader.requestFlush());
			},
		});
		startSubscription(this.context, feed, {
			onDownloaded: () => this.uploader.enableVoteLogQueue(),
		});
	}

	private setControlSocket(socket: RelaySocket | undefined): void {
		this.context.isSubscribed = socket !== undefined;
		this.receiptWatcher.setSocket(socket);
		if (socket) this.uploader.skipRetryDelay();
		this.uploader.requestFlush();
		this.publishState();
	}

	private publishState(): void {
		const { closeSignal, isSubscribed, session } = this.context;
		if (closeSignal.aborted) return;
		const isConnected = isSubscribed && !this.uploader.isFailing;
		session.connectivity.setRelayState(isConnected ? 'connected' : 'offline');
	}
}
