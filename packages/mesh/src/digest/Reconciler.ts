import { getVoteIdPrefix } from '@hallvote/protocol';
import type { Clock } from '../environment';
import type { MeshMessage } from '../group/meshMessage';
import type { RangeIndex } from './RangeIndex';
import {
	EMPTY_FINGERPRINT,
	MAX_DIGEST_RANGE_COUNT,
	MAX_QUERY_COUNT,
	MAX_QUERY_EVENT_COUNT,
	type Range,
	type RangeFingerprint,
	type RangeQuery,
	splitRange,
} from './ranges';

export const REQUEST_TIMEOUT_MS = 10_000;
const MAX_PENDING_RANGE_COUNT = 4_096;
const UNKNOWN_FINGERPRINT = -1;

export type ReconcilerMessage = MeshMessage<'event' | 'digest' | 'request'>;

/** The path to one other phone. */
export interface ReconcilerChannel {
	sendMessage(message: ReconcilerMessage): void;
	isLogShared(logId: string): boolean;
}

function getRangeKey({ logId, prefix }: Range): string {
	return `${logId}/${prefix}`;
}

/**
 * Pulls the events that one other phone holds and this one lacks, and answers that phone's pulls.
 * One request is outstanding at a time, so a large log never fills a send queue.
 */
export class Reconciler {
	/** The other phone's fingerprints that are still to be compared. */
	private pendingRanges: RangeFingerprint[] = [];
	private requestDeadlineMs = -Infinity;

	constructor(
		private readonly rangeIndex: RangeIndex,
		private readonly clock: Clock,
		private readonly channel: ReconcilerChannel,
	) {}

	async sendDigest(logIds: readonly string[]): Promise<void> {
		const ranges: RangeFingerprint[] = [];
		for (const logId of logIds.filter((id) => this.channel.isLogShared(id))) {
			const fingerprint = await this.rangeIndex.getFingerprint({ logId, prefix: '' });
			if (fingerprint !== EMPTY_FINGERPRINT) ranges.push({ logId, prefix: '', fingerprint });
		}
		do {
			const batch = ranges.splice(0, MAX_DIGEST_RANGE_COUNT);
			this.channel.sendMessage({ kind: 'digest', isReply: false, ranges: batch });
		} while (ranges.length > 0);
	}

	/** Pulls without waiting for the other phone's digest. */
	pullLogs(logIds: readonly string[]): Promise<void> {
		const ranges = logIds.map((logId) => ({ logId, prefix: '', fingerprint: UNKNOWN_FINGERPRINT }));
		return this.handleDigest({ kind: 'digest', isReply: false, ranges });
	}

	handleMessage(message: MeshMessage<'digest' | 'request'>): Promise<void> {
		return message.kind === 'digest' ? this.handleDigest(message) : this.handleRequest(message);
	}

	private async handleDigest({ ranges, isReply }: MeshMessage<'digest'>): Promise<void> {
		const newKeys = new Set(ranges.map(getRangeKey));
		const olderRanges = this.pendingRanges.filter((range) => !newKeys.has(getRangeKey(range)));
		// New ranges go first: a depth-first walk keeps the list short.
		this.pendingRanges = [...ranges, ...olderRanges].slice(0, MAX_PENDING_RANGE_COUNT);

		const timeMs = this.clock.getMonotonicTimeMs();
		if (!isReply && timeMs < this.requestDeadlineMs) return;
		this.requestDeadlineMs = timeMs + REQUEST_TIMEOUT_MS;
		await this.sendNextRequest();
	}

	private async sendNextRequest(): Promise<void> {
		const queries: RangeQuery[] = [];
		while (queries.length < MAX_QUERY_COUNT) {
			const range = this.pendingRanges.shift();
			if (!range) break;
			if (!this.channel.isLogShared(range.logId)) continue;
			if ((await this.rangeIndex.getFingerprint(range)) === range.fingerprint) continue;
			const heldIds = await this.rangeIndex.listEventIds(range);
			const isListable = heldIds.length <= MAX_QUERY_EVENT_COUNT;
			queries.push({ ...range, heldIdPrefixes: isListable ? heldIds.map(getVoteIdPrefix) : null });
		}
		if (queries.length > 0) this.channel.sendMessage({ kind: 'request', queries });
		else this.requestDeadlineMs = -Infinity;
	}

	private async handleRequest({ queries }: MeshMessage<'request'>): Promise<void> {
		const ranges: RangeFingerprint[] = [];
		for (const query of queries.filter(({ logId }) => this.channel.isLogShared(logId))) {
			const eventIds = await this.rangeIndex.listEventIds(query);
			const heldIdPrefixes = new Set(query.heldIdPrefixes);
			const missingIds = eventIds.filter((id) => !heldIdPrefixes.has(getVoteIdPrefix(id)));
			if (query.heldIdPrefixes === null || missingIds.length > MAX_QUERY_EVENT_COUNT) {
				ranges.push(...splitRange(query, eventIds));
				continue;
			}
			for (const envelope of await this.rangeIndex.getEnvelopes(query, missingIds)) {
				this.channel.sendMessage({ kind: 'event', hopCount: 0, envelope });
			}
		}
		this.channel.sendMessage({ kind: 'digest', isReply: true, ranges });
	}
}
