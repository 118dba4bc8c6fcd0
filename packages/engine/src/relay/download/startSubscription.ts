import type { ConnectionContext } from '../ConnectionContext';
import { RetryingTask } from '../RetryingTask';
import type { RelaySocket } from '../transport/RelaySocket';
import type { WireEventType } from '../transport/wireFormat';
import type { EventFeed } from './EventFeed';

/** Events that arrive within this interval share one write and, on an admin's phone, one receipt. */
const MIN_READ_INTERVAL_MS = 200;

interface SubscriptionListener {
	/** Every event that the relay held is stored. Called again after each reconnection. */
	onDownloaded?(): void;
	onSubscribed?(socket: RelaySocket): void;
	onReceipts?(events: unknown[]): Promise<void>;
	onDisconnected?(): void;
}

/** Keeps `feed` current until `connection` closes: over HTTP at first, and then over a socket. */
export function startSubscription<Type extends WireEventType>(
	connection: ConnectionContext,
	feed: EventFeed<Type>,
	listener: SubscriptionListener,
): void {
	async function receiveMessages(socket: RelaySocket): Promise<void> {
		const messages = await socket.readMessages();
		await feed.appendLivePages(messages.filter((message) => message.type === 'event'));
		for (const { type, events } of messages) {
			if (type === 'receipt') await listener.onReceipts?.(events);
		}
		connection.throwIfClosed();
		connection.session.connectivity.recordSync();
	}

	async function runUntilDisconnected(): Promise<never> {
		let socket: RelaySocket | undefined;
		try {
			await feed.downloadStoredEvents();
			listener.onDownloaded?.();
			socket = feed.openSocket();
			await receiveMessages(socket);
			listener.onSubscribed?.(socket);
			for (;;) {
				await receiveMessages(socket);
				await new Promise<void>((resolve) => connection.setTimer(MIN_READ_INTERVAL_MS, resolve));
			}
		} finally {
			socket?.close();
			listener.onDisconnected?.();
		}
	}

	new RetryingTask(connection, runUntilDisconnected).requestRun();
}
