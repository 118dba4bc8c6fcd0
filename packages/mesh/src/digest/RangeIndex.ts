import type { Envelope } from '@hallvote/protocol';
import type { EventStore } from '../MeshGroup';
import { computeFingerprint, filterByPrefix, type Range } from './ranges';

/** Reads the event store by range. */
export class RangeIndex {
	/** One running fingerprint per stored log, so that a digest costs nothing per old event. */
	private readonly logs = new Map<string, { eventCount: number; fingerprint: number }>();

	constructor(private readonly eventStore: EventStore) {}

	async listEventIds({ logId, prefix }: Range): Promise<string[]> {
		return filterByPrefix(await this.eventStore.listEventIds(logId), prefix);
	}

	getEnvelopes({ logId }: Range, eventIds: readonly string[]): Promise<Envelope[]> {
		return this.eventStore.getEnvelopes(logId, eventIds);
	}

	async getFingerprint(range: Range): Promise<number> {
		if (range.prefix !== '') return computeFingerprint(await this.listEventIds(range));
		const eventIds = await this.eventStore.listEventIds(range.logId);
		const eventCount = eventIds.length;
		const log = this.logs.get(range.logId);
		const fingerprint = computeFingerprint(eventIds.slice(log?.eventCount), log?.fingerprint);
		// A peer can name any log, so only those that exist get an entry.
		if (eventCount > 0) this.logs.set(range.logId, { eventCount, fingerprint });
		return fingerprint;
	}
}
