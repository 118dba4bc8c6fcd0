import { computeSha256, type VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';
import { restoreEvent, type StoredEnvelope, toStoredEnvelope } from '../storage/storedEnvelope';

export const MAX_PENDING_EVENT_COUNT = 256;
const MAX_PENDING_BYTES = 256_000;

/** A vote's signature does not cover its credential, so two copies with one id can differ. */
function getPendingKey(event: VerifiedEvent): string {
	return `${event.id}-${computeSha256(event.payloadBytes)}`;
}

/**
 * Correctly signed events whose dependency has not arrived. They are stored because the sender is
 * acknowledged. Past the bounds the oldest is evicted, and a digest or a retry delivers it again.
 */
export class PendingEvents {
	private readonly table: RecordTable<StoredEnvelope>;
	private readonly events: Map<string, VerifiedEvent>;

	constructor(private readonly context: GroupContext) {
		this.table = context.openTable('pendingEvent');
		this.events = new Map(
			this.table.listEntries().map(([key, stored]) => [key, restoreEvent(context.codec, stored)]),
		);
	}

	async addEvent(event: VerifiedEvent): Promise<void> {
		const key = getPendingKey(event);
		if (this.events.has(key)) return;
		await this.table.putRecord(key, toStoredEnvelope(event));
		this.events.set(key, event);
		for (const oldestEvent of this.events.values()) {
			if (this.isWithinBounds()) break;
			await this.removeEvent(oldestEvent);
		}
	}

	async removeEvent(event: VerifiedEvent): Promise<void> {
		const key = getPendingKey(event);
		await this.table.deleteRecords([key]);
		this.events.delete(key);
	}

	listResolvedEvents(): VerifiedEvent[] {
		return [...this.events.values()].filter(
			(event) => !this.context.state.findMissingDependency(event),
		);
	}

	private isWithinBounds(): boolean {
		let byteCount = 0;
		for (const { envelope } of this.events.values()) byteCount += envelope.body.length;
		return this.events.size <= MAX_PENDING_EVENT_COUNT && byteCount <= MAX_PENDING_BYTES;
	}
}
