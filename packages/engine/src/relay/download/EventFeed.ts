import type { VerifiedEvent } from '@hallvote/protocol';
import { Mutex } from 'async-mutex';
import type { ConnectionContext } from '../ConnectionContext';
import { RetryingTask } from '../RetryingTask';
import type { FeedCursor, ReplayRange } from '../SyncProgress';
import { RelaySocket } from '../transport/RelaySocket';
import type { EventPage, WireEventType } from '../transport/wireFormat';
import { receiveEvents } from './receiveEvents';

interface FeedOptions<Type extends WireEventType> {
	types: Type[];
	cursor: FeedCursor;
	/** Counts what these events can wait for: polls or admins. The count never decreases. */
	countDependencies(): number;
	/** Takes the valid events of a page. The cursor passes the page only after this resolves. */
	onEventsStored(events: VerifiedEvent<Type>[]): Promise<void>;
}

/** Stores the relay's events of one filter, and keeps that filter's cursor. */
export class EventFeed<Type extends WireEventType> {
	private readonly cursorMutex = new Mutex();
	private readonly replayTask: RetryingTask;
	private expectedEpoch: string | null = null;

	constructor(
		private readonly connection: ConnectionContext,
		private readonly options: FeedOptions<Type>,
	) {
		this.replayTask = new RetryingTask(connection, () =>
			this.cursorMutex.runExclusive(() => this.replayPages()),
		);
		connection.addListener('eventStored', ({ type }) => {
			if (type !== 'vote') this.replayTask.requestRun();
		});
	}

	/** Downloads one page at a time, so that a long history is never held in memory. */
	async downloadStoredEvents(): Promise<void> {
		let page: EventPage;
		do {
			page = await this.fetchPage(this.options.cursor.since);
			await this.appendPage(page);
		} while (page.hasMore);
	}

	openSocket(): RelaySocket {
		const { closeSignal, group, progress } = this.connection;
		const { cursor, types } = this.options;
		this.connection.throwIfClosed();
		this.expectedEpoch = progress.record.epoch;
		return new RelaySocket(group, closeSignal, { types, since: cursor.since });
	}

	/** Stores consecutive pages from the socket as one. */
	async appendLivePages(pages: readonly EventPage[]): Promise<void> {
		let nextSince = 0;
		for (const page of pages) {
			this.checkEpoch(page, this.expectedEpoch);
			this.expectedEpoch = page.epoch;
			nextSince = Math.max(nextSince, page.nextSince);
		}
		await this.appendPage({ events: pages.flatMap(({ events }) => events), nextSince });
	}

	/** A page that was read before the group's first upload can arrive after that upload's epoch. */
	private checkEpoch({ epoch }: EventPage, epochAtRequest: string | null): void {
		if (epoch !== epochAtRequest) this.connection.checkEpoch(epoch);
	}

	private async fetchPage(since: number): Promise<EventPage> {
		const { api, progress } = this.connection;
		const epochAtRequest = progress.record.epoch;
		const page = await api.getEvents(this.options.types, since);
		this.checkEpoch(page, epochAtRequest);
		// A cursor past the relay's last event would skip every event stored up to it.
		if (page.nextSince < since) this.connection.abortOnDataLoss();
		if (page.hasMore && page.nextSince === since) {
			throw new Error(`hasMore is true, but nextSince equals since ${since}`);
		}
		return page;
	}

	private appendPage(page: Pick<EventPage, 'events' | 'nextSince'>): Promise<void> {
		const { cursor } = this.options;
		return this.cursorMutex.runExclusive(async () => {
			this.replayTask.requestRun();
			if (page.events.length === 0 && page.nextSince <= cursor.since) return;
			cursor.replayRange = await this.storePage(page, cursor.since, cursor.replayRange);
			cursor.since = Math.max(cursor.since, page.nextSince);
			await this.connection.progress.saveRecord();
		});
	}

	/** The pending set evicts events, so their pages are downloaded again after a new dependency. */
	private async replayPages(): Promise<void> {
		const { cursor, countDependencies } = this.options;
		const range = cursor.replayRange;
		if (!range || range.dependencyCount === countDependencies()) return;
		let remainingRange: ReplayRange | null = null;
		let { since } = range;
		let page: EventPage;
		do {
			page = await this.fetchPage(since);
			remainingRange = await this.storePage(page, since, remainingRange);
			since = page.nextSince;
		} while (page.hasMore && since < range.until);
		cursor.replayRange = remainingRange;
		await this.connection.progress.saveRecord();
	}

	/** Returns `replayRange`, extended over the page if any of its events is pending. */
	private async storePage(
		{ events, nextSince }: Pick<EventPage, 'events' | 'nextSince'>,
		since: number,
		replayRange: ReplayRange | null,
	): Promise<ReplayRange | null> {
		const { session } = this.connection;
		const { types, countDependencies, onEventsStored } = this.options;
		const dependencyCount = countDependencies();
		const { validEvents, hasPendingEvents } = await receiveEvents(session, events, types);
		await onEventsStored(validEvents);
		// The next connection owns the cursor once this one is closed.
		this.connection.throwIfClosed();
		if (!hasPendingEvents) return replayRange;
		return { ...(replayRange ?? { since, dependencyCount }), until: Math.max(since, nextSince) };
	}
}
