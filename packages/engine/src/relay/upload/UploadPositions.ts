import { CONTROL_LOG_ID } from '@hallvote/mesh';
import type { ControlEventType, VerifiedEvent } from '@hallvote/protocol';
import type { ControlLog } from '../../events/ControlLog';
import type { EventLog } from '../../storage/EventLog';
import type { ConnectionContext } from '../ConnectionContext';
import { encodeEnvelope } from '../transport/wireFormat';
import { MAX_BATCH_EVENT_COUNT, type UploadBatch } from './UploadQueue';

type LoggedEvent = VerifiedEvent<ControlEventType | 'vote'>;

function getLogId(event: LoggedEvent): string {
	return event.type === 'vote' ? event.payload.pollId : CONTROL_LOG_ID;
}

/**
 * Makes each append-only event log its own upload queue, at the cost of one stored number. An event
 * is settled once the relay is known to hold it, or has refused it.
 */
export class UploadPositions {
	constructor(private readonly connection: ConnectionContext) {
		// A flush can run while the rest of this event's page is still being stored.
		connection.addListener('eventStored', (event, source) => {
			if (source === 'relay') this.getSettledIds(getLogId(event)).add(event.id);
		});
	}

	/** The caller saves the progress record. */
	async settleDownloadedEvents(events: readonly LoggedEvent[]): Promise<void> {
		for (const event of events) this.getSettledIds(getLogId(event)).add(event.id);
		for (const logId of new Set(events.map(getLogId))) await this.advancePosition(logId);
	}

	/** Returns the oldest, at most one batch. It reads no storage if the whole log is settled. */
	async listUnsettledIds(logId: string): Promise<string[]> {
		const log = this.getLog(logId);
		if (this.getPosition(logId) >= log.getEventCount()) return [];
		await this.advancePosition(logId);
		const eventIds = await log.listEventIds();
		const position = this.getPosition(logId);
		const settledIds = this.getSettledIds(logId);
		return eventIds
			.slice(position, position + MAX_BATCH_EVENT_COUNT)
			.filter((id) => !settledIds.has(id));
	}

	/** `eventIds` must be in the order of the log. */
	async createBatch(logId: string, eventIds: readonly string[]): Promise<UploadBatch> {
		const envelopes = await this.getLog(logId).getEnvelopes(eventIds);
		return {
			events: envelopes.map((envelope, index) =>
				encodeEnvelope({ id: eventIds[index] as string, envelope }),
			),
			dequeueEvents: async () => {
				for (const id of eventIds) this.getSettledIds(logId).add(id);
				await this.advancePosition(logId);
				await this.connection.progress.saveRecord();
			},
		};
	}

	private async advancePosition(logId: string): Promise<void> {
		const eventIds = await this.getLog(logId).listEventIds();
		const settledIds = this.getSettledIds(logId);
		let position = this.getPosition(logId);
		while (position < eventIds.length && settledIds.has(eventIds[position] as string)) position++;
		this.connection.progress.record.uploadPositions[logId] = position;
		if (position === eventIds.length) settledIds.clear();
	}

	private getPosition(logId: string): number {
		return this.connection.progress.record.uploadPositions[logId] ?? 0;
	}

	private getSettledIds(logId: string): Set<string> {
		const { settledIdsByLogId } = this.connection.progress;
		const settledIds = settledIdsByLogId.get(logId) ?? new Set();
		settledIdsByLogId.set(logId, settledIds);
		return settledIds;
	}

	private getLog(logId: string): ControlLog | EventLog<'vote'> {
		const { controlLog, votes } = this.connection.session;
		return logId === CONTROL_LOG_ID ? controlLog : votes.getPollVotes(logId).log;
	}
}
