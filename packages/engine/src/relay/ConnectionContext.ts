import type { CancelTimer, Unsubscribe } from '@hallvote/mesh';
import type { GroupContext, GroupNotifications } from '../group/GroupContext';
import type { GroupSession } from '../group/GroupSession';
import type { SyncProgress } from './SyncProgress';
import { RelayApi } from './transport/RelayApi';

/** What the parts of one connection share. Its requests, timers and listeners end with `close`. */
export class ConnectionContext {
	readonly group: GroupContext;
	readonly api: RelayApi;
	readonly closeSignal: AbortSignal;
	/** True while control events and receipts arrive as soon as the relay stores them. */
	isSubscribed = false;
	private readonly closeController = new AbortController();
	private readonly unsubscribeFunctions: Unsubscribe[] = [];

	constructor(
		readonly session: GroupSession,
		readonly progress: SyncProgress,
		private readonly onDataLoss: () => void,
	) {
		this.group = session.context;
		this.closeSignal = this.closeController.signal;
		this.api = new RelayApi(this.group, this.closeSignal);
	}

	close(): void {
		this.closeController.abort();
		for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
	}

	throwIfClosed(): void {
		if (this.closeSignal.aborted) throw new Error('The relay connection is closed');
	}

	/** Adopts the first epoch, and aborts on any other. */
	checkEpoch(epoch: string | null): void {
		this.progress.record.epoch ??= epoch;
		if (epoch !== this.progress.record.epoch) this.abortOnDataLoss();
	}

	abortOnDataLoss(): never {
		this.throwIfClosed();
		this.onDataLoss();
		throw new Error('The relay has lost the data of the group');
	}

	setTimer(delayMs: number, callback: () => void): CancelTimer {
		return this.group.scheduler.setTimer(delayMs, () => {
			if (!this.closeSignal.aborted) callback();
		});
	}

	/** Returns a function that runs `callback` after `delayMs`, once for all calls until then. */
	batchCalls(delayMs: number, callback: () => void): () => void {
		let isScheduled = false;
		return () => {
			if (isScheduled) return;
			isScheduled = true;
			this.setTimer(delayMs, () => {
				isScheduled = false;
				callback();
			});
		};
	}

	addListener<Name extends keyof GroupNotifications>(
		name: Name,
		listener: GroupNotifications[Name],
	): void {
		this.unsubscribeFunctions.push(this.group.notifications.on(name, listener));
	}
}
