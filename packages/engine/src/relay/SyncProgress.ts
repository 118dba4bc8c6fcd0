import { BoundedMap, type Clock } from '@hallvote/mesh';
import type { Hex } from '@hallvote/protocol';
import { MAX_UNROUTED_VOTE_COUNT } from '../events/UnroutedVoteQueue';
import type { RecordTable } from '../storage/RecordTable';

const RECORD_ID = 'current';
const BRIDGED_VOTE_BOUNDS = {
	maxEntryCount: 2 * MAX_UNROUTED_VOTE_COUNT,
	maxAgeMs: 24 * 60 * 60 * 1_000,
};

/** The pages from `since` to `until` held events whose poll or admin this phone did not know. */
export interface ReplayRange {
	since: number;
	until: number;
	/** The number of polls or admins that it knew then. */
	dependencyCount: number;
}

export interface FeedCursor {
	since: number;
	replayRange: ReplayRange | null;
}

interface ProgressRecord {
	epoch: string | null;
	cursors: Record<'control' | 'vote', FeedCursor>;
	/** By log id: the number of events at the start of the log that need no upload. */
	uploadPositions: Record<string, number>;
	/** The icon that the relay is known to hold. */
	iconHash: Hex | null;
}

function createEmptyRecord(): ProgressRecord {
	return {
		epoch: null,
		cursors: { control: { since: 0, replayRange: null }, vote: { since: 0, replayRange: null } },
		uploadPositions: {},
		iconHash: null,
	};
}

/**
 * What this phone has exchanged with the relay in one epoch. `record` changes only after the work
 * that it describes, so a crash before `saveRecord` repeats work and never skips any.
 */
export class SyncProgress {
	/** By log id: the events past the upload position that need no upload. */
	readonly settledIdsByLogId = new Map<string, Set<string>>();
	/** This phone's votes that the relay has stored or refused since the app started. */
	readonly settledOwnVoteIds = new Set<string>();
	/** Other people's votes that this phone uploaded or found on the relay. Each value equals its key. */
	readonly bridgedVoteIds: BoundedMap<string, string>;
	private isObsolete = false;

	constructor(
		private readonly table: RecordTable<ProgressRecord>,
		private readonly clock: Clock,
		readonly record: ProgressRecord = table.getRecord(RECORD_ID) ?? createEmptyRecord(),
	) {
		this.bridgedVoteIds = new BoundedMap(clock, BRIDGED_VOTE_BOUNDS);
	}

	async saveRecord(): Promise<void> {
		if (!this.isObsolete) await this.table.putRecord(RECORD_ID, this.record);
	}

	/** Returns empty progress. A task that still holds this instance can no longer save it. */
	startNewEpoch(): SyncProgress {
		this.isObsolete = true;
		return new SyncProgress(this.table, this.clock, createEmptyRecord());
	}
}
