import { computeSha256 } from '@hallvote/protocol';
import { randomUUID } from 'node:crypto';
import { FakeRelayError, type Schemas } from './FakeRelayError';

const MAX_PAGE_EVENT_COUNT = 500;

type Envelope = Schemas['Envelope'];

export type EventFilter = (event: Envelope) => boolean;

export function createTypeFilter(types: readonly Schemas['EventType'][]): EventFilter {
	return ({ type }) => types.includes(type);
}

export function createReceiptFilter(voteIds: readonly string[]): EventFilter {
	const requestedIds = new Set(voteIds);
	return (event) => event.voteIds?.some((voteId) => requestedIds.has(voteId)) ?? false;
}

/** One group's ciphertext. */
export class FakeGroup {
	/** An event's sequence number is its index plus 1 plus `deletedEventCount`. */
	readonly events: Envelope[] = [];
	/** Called after each upload with its new events, and with none when the epoch changes. */
	readonly listeners = new Set<(page: Schemas['EventPage']) => void>();
	private readonly eventKeys = new Set<string>();
	private readonly iconsByHash = new Map<string, ArrayBuffer>();
	private deletedEventCount = 0;
	private epoch: string | null = null;

	/** Skips each envelope that equals a stored one. */
	appendEvents(events: readonly Envelope[]): Schemas['BatchAck'] {
		this.epoch ??= randomUUID();
		const previousCount = this.events.length;
		for (const event of events) {
			const key = JSON.stringify(event);
			if (!this.eventKeys.has(key)) this.events.push(event);
			this.eventKeys.add(key);
		}
		this.notifyListeners(this.events.slice(previousCount));
		return { epoch: this.epoch };
	}

	readPage(filter: EventFilter, since: number): Schemas['EventPage'] {
		const rows = this.events
			.map((event, index) => ({ event, sequence: this.deletedEventCount + index + 1 }))
			.filter(({ event, sequence }) => sequence > since && filter(event));
		const page = this.createLastPage(rows.slice(0, MAX_PAGE_EVENT_COUNT).map(({ event }) => event));
		const nextRow = rows[MAX_PAGE_EVENT_COUNT];
		return nextRow ? { ...page, nextSince: nextRow.sequence - 1, hasMore: true } : page;
	}

	writeIcon(hash: string, icon: ArrayBuffer): void {
		if (computeSha256(new Uint8Array(icon)) !== hash) {
			throw new FakeRelayError('invalid_request', 'hash: is not the SHA-256 of the body');
		}
		this.epoch ??= randomUUID();
		this.iconsByHash.set(hash, icon);
	}

	readIcon(hash: string): ArrayBuffer {
		const icon = this.iconsByHash.get(hash);
		if (!icon) throw new FakeRelayError('not_found', `hash: no icon ${hash}`);
		return icon;
	}

	/** Does what a purge does: it starts a new epoch and keeps the sequence counter. */
	deleteData(): void {
		this.deletedEventCount += this.events.splice(0).length;
		this.eventKeys.clear();
		this.iconsByHash.clear();
		this.epoch = randomUUID();
		this.notifyListeners([]);
	}

	private notifyListeners(events: Envelope[]): void {
		for (const listener of this.listeners) listener(this.createLastPage(events));
	}

	private createLastPage(events: Envelope[]): Schemas['EventPage'] {
		const nextSince = this.deletedEventCount + this.events.length;
		return { events, nextSince, hasMore: false, epoch: this.epoch };
	}
}
