import type { ConnectionContext } from '../ConnectionContext';
import { RelayError } from '../transport/RelayError';
import type { WireEnvelope } from '../transport/wireFormat';
import { MAX_BATCH_EVENT_COUNT, type UploadBatch, type UploadQueue } from './UploadQueue';

/** A quarter of the relay's limit, so that a request finishes in time on a slow uplink. */
const MAX_BATCH_BYTES = 256 * 1_024;

/** Uploads every due event. `queues` are in descending order of priority. */
export async function flushQueues(
	connection: ConnectionContext,
	queues: readonly UploadQueue[],
): Promise<void> {
	for (let batch = await peekFirstBatch(queues); batch; batch = await peekFirstBatch(queues)) {
		const storedEvents = await uploadEvents(connection, batch.events);
		await batch.dequeueEvents(new Set(storedEvents.map(({ id }) => id)));
	}
}

async function peekFirstBatch(queues: readonly UploadQueue[]): Promise<UploadBatch | undefined> {
	for (const queue of queues) {
		const batch = await queue.peekBatch();
		if (batch) return batch;
	}
	return undefined;
}

/** Returns the events that the relay stored. It refused the others. */
async function uploadEvents(
	connection: ConnectionContext,
	events: WireEnvelope[],
): Promise<WireEnvelope[]> {
	if (events.length === 0) return [];
	if (events.length > MAX_BATCH_EVENT_COUNT || JSON.stringify(events).length > MAX_BATCH_BYTES) {
		return uploadHalves(connection, events);
	}
	try {
		connection.checkEpoch(await connection.api.postEvents(events));
		return events;
	} catch (error) {
		if (!(error instanceof RelayError && error.isContentRefused())) throw error;
		return uploadAfterRefusal(connection, events, error);
	}
}

/** A refused batch stores nothing. If the relay names no event, bisection finds the cause. */
function uploadAfterRefusal(
	connection: ConnectionContext,
	events: WireEnvelope[],
	error: RelayError,
): Promise<WireEnvelope[]> {
	const refusedIndexes = new Set(events.length === 1 ? [0] : error.body?.refusedEventIndexes);
	const otherEvents = events.filter((_, index) => !refusedIndexes.has(index));
	const refusedCount = events.length - otherEvents.length;
	if (refusedCount === 0) return uploadHalves(connection, events);
	connection.group.engine.logger.warn(
		`The relay refused ${refusedCount} of ${events.length} events`,
		error,
	);
	return uploadEvents(connection, otherEvents);
}

async function uploadHalves(
	connection: ConnectionContext,
	events: WireEnvelope[],
): Promise<WireEnvelope[]> {
	const middleIndex = Math.ceil(events.length / 2);
	return [
		...(await uploadEvents(connection, events.slice(0, middleIndex))),
		...(await uploadEvents(connection, events.slice(middleIndex))),
	];
}
