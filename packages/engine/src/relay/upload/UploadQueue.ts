import type { WireEnvelope } from '../transport/wireFormat';

export const MAX_BATCH_EVENT_COUNT = 500;

export interface UploadBatch {
	events: WireEnvelope[];
	/** Removes `events` from their queue. Those that are not in `storedEventIds` were refused. */
	dequeueEvents(storedEventIds: ReadonlySet<string>): Promise<void>;
}

/** A queue whose contents follow from storage, so that a crash loses no upload. */
export interface UploadQueue {
	/** Returns undefined if no event is due. */
	peekBatch(): Promise<UploadBatch | undefined>;
}
