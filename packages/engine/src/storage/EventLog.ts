import type { Envelope, EventType, VerifiedEvent, YieldControl } from '@hallvote/protocol';
import { Mutex } from 'async-mutex';
import { EngineError } from '../api/EngineError';
import type { GroupStorage } from './GroupStorage';
import type { RecordTable } from './RecordTable';
import { type StoredEnvelope, toEnvelope, toStoredEnvelope } from './storedEnvelope';

/** An append rewrites the last chunk, so a chunk takes no more events once it has this length. */
const FULL_CHUNK_LENGTH = 48_000;

export interface LogHeader {
	eventCount: number;
	chunkCount: number;
}

export interface EventLogOptions<Type extends EventType> {
	logId: string;
	storage: GroupStorage;
	headers: RecordTable<LogHeader>;
	yieldControl: YieldControl;
	/** Called with each batch of new events once it is stored, before the log changes again. */
	onAppended: (events: VerifiedEvent<Type>[]) => void;
}

interface Batch<Type extends EventType> {
	events: VerifiedEvent<Type>[];
	newEvents: Promise<Set<VerifiedEvent<Type>>>;
}

/**
 * An append-only sequence of encrypted events, in chunks of lines `<id> <type> <base64 body>`.
 * Memory holds only the ids and the last chunk, and only once the log has been used.
 */
export class EventLog<Type extends EventType> {
	private readonly mutex = new Mutex();
	private readonly eventIds: string[] = [];
	private readonly chunkIndexByEventId = new Map<string, number>();
	private indexedChunkCount = 0;
	private lastChunk = '';
	private openBatch?: Batch<Type>;

	constructor(private readonly options: EventLogOptions<Type>) {}

	getEventCount(): number {
		return this.getHeader().eventCount;
	}

	/**
	 * Stores `events` atomically, and returns those that were new. Calls made while a write is in
	 * progress share the next write.
	 */
	async appendEvents(events: readonly VerifiedEvent<Type>[]): Promise<VerifiedEvent<Type>[]> {
		this.openBatch ??= this.createBatch();
		this.openBatch.events.push(...events);
		const newEvents = await this.openBatch.newEvents;
		return events.filter((event) => newEvents.has(event));
	}

	async listEventIds(): Promise<readonly string[]> {
		if (this.eventIds.length < this.getEventCount())
			await this.runExclusive(() => this.loadIndex());
		return this.eventIds;
	}

	async getEnvelopes(eventIds: readonly string[]): Promise<Envelope[]> {
		await this.listEventIds();
		const requestedIds = new Set(eventIds);
		const chunkIndexes = new Set(eventIds.flatMap((id) => this.chunkIndexByEventId.get(id) ?? []));
		const envelopes: Envelope[] = [];
		// The order of storage puts each event after its dependencies.
		for (const chunkIndex of [...chunkIndexes].sort((left, right) => left - right)) {
			const storedEnvelopes = this.parseChunk(await this.readChunk(chunkIndex));
			envelopes.push(...storedEnvelopes.filter(({ id }) => requestedIds.has(id)).map(toEnvelope));
		}
		return envelopes;
	}

	/** Visits every event in the order of storage, yielding to the UI as it goes. */
	async visitEnvelopes(visit: (storedEnvelope: StoredEnvelope<Type>) => void): Promise<void> {
		for (let chunkIndex = 0; chunkIndex < this.getHeader().chunkCount; chunkIndex++) {
			for (const storedEnvelope of this.parseChunk(await this.readChunk(chunkIndex))) {
				visit(storedEnvelope);
				await this.options.yieldControl();
			}
		}
	}

	/** No event is appended while `operation` runs. */
	runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
		return this.mutex.runExclusive(operation);
	}

	private createBatch(): Batch<Type> {
		const events: VerifiedEvent<Type>[] = [];
		const newEvents = this.runExclusive(async () => {
			this.openBatch = undefined;
			await this.loadIndex();
			const newEventsById = new Map<string, VerifiedEvent<Type>>();
			for (const event of events) {
				const isKnown = this.chunkIndexByEventId.has(event.id) || newEventsById.has(event.id);
				if (!isKnown) newEventsById.set(event.id, event);
			}
			if (newEventsById.size > 0) await this.writeEvents([...newEventsById.values()]);
			return new Set(newEventsById.values());
		});
		return { events, newEvents };
	}

	private async writeEvents(events: VerifiedEvent<Type>[]): Promise<void> {
		const { logId, headers, onAppended } = this.options;
		const changedChunks = new Map<string, string>();
		const indexEntries: [eventId: string, chunkIndex: number][] = [];
		let chunkIndex = Math.max(0, this.indexedChunkCount - 1);
		let chunk = this.lastChunk;
		for (const event of events) {
			if (chunk.length >= FULL_CHUNK_LENGTH) {
				chunkIndex++;
				chunk = '';
			}
			const { id, type, body } = toStoredEnvelope(event);
			chunk += `${id} ${type} ${body}\n`;
			changedChunks.set(this.getChunkKey(chunkIndex), chunk);
			indexEntries.push([id, chunkIndex]);
		}
		const header = { eventCount: this.getEventCount() + events.length, chunkCount: chunkIndex + 1 };
		await headers.putRecords([[logId, header]], changedChunks);

		for (const indexEntry of indexEntries) this.indexEvent(...indexEntry);
		this.indexedChunkCount = header.chunkCount;
		this.lastChunk = chunk;
		onAppended(events);
	}

	private async loadIndex(): Promise<void> {
		while (this.indexedChunkCount < this.getHeader().chunkCount) {
			this.lastChunk = await this.readChunk(this.indexedChunkCount);
			for (const { id } of this.parseChunk(this.lastChunk))
				this.indexEvent(id, this.indexedChunkCount);
			this.indexedChunkCount++;
		}
	}

	private indexEvent(eventId: string, chunkIndex: number): void {
		this.eventIds.push(eventId);
		this.chunkIndexByEventId.set(eventId, chunkIndex);
	}

	private async readChunk(chunkIndex: number): Promise<string> {
		await this.options.yieldControl();
		const chunk = await this.options.storage.readValue(this.getChunkKey(chunkIndex));
		if (chunk === undefined) {
			throw new EngineError(
				'storageFailed',
				`The event log has no chunk at chunkIndex ${chunkIndex}`,
			);
		}
		return chunk;
	}

	private parseChunk(chunk: string): StoredEnvelope<Type>[] {
		return chunk
			.trimEnd()
			.split('\n')
			.map((line) => {
				const [id, type, body] = line.split(' ');
				return { id, type, body } as StoredEnvelope<Type>;
			});
	}

	private getChunkKey(chunkIndex: number): string {
		return `log/${this.options.logId}/${chunkIndex}`;
	}

	private getHeader(): LogHeader {
		return this.options.headers.getRecord(this.options.logId) ?? { eventCount: 0, chunkCount: 0 };
	}
}
