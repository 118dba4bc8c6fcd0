import { MAX_RECEIPT_VOTE_COUNT, type VerifiedEvent } from '@hallvote/protocol';
import type { GroupSession } from '../../group/GroupSession';
import type { RecordTable } from '../../storage/RecordTable';
import { encodeEnvelope, type WireEnvelope } from '../transport/wireFormat';
import type { UploadBatch, UploadQueue } from './UploadQueue';

/** Full receipts for 32,768 votes, in about 1.7 MB. */
export const MAX_QUEUED_RECEIPT_COUNT = 128;

/** An admin's receipts for downloaded votes. Each is stored until the relay has it. */
export class ReceiptQueue implements UploadQueue {
	private readonly table: RecordTable<WireEnvelope>;

	constructor(private readonly session: GroupSession) {
		this.table = session.context.openTable('relayReceipt');
	}

	/** Rejects while the queue is full, which keeps the cursor before `votes`. */
	async addReceipts(votes: readonly VerifiedEvent<'vote'>[]): Promise<void> {
		for (let index = 0; index < votes.length; index += MAX_RECEIPT_VOTE_COUNT) {
			if (this.table.getRecordCount() >= MAX_QUEUED_RECEIPT_COUNT) {
				throw new RangeError(`The receipt queue is full at ${MAX_QUEUED_RECEIPT_COUNT} receipts`);
			}
			const listedVotes = votes.slice(index, index + MAX_RECEIPT_VOTE_COUNT);
			const receipt = await this.session.votes.createReceipt(listedVotes);
			const voteIds = listedVotes.map(({ id }) => id);
			await this.table.putRecord(receipt.id, { ...encodeEnvelope(receipt), voteIds });
			await this.session.context.engine.yieldControl();
		}
	}

	async peekBatch(): Promise<UploadBatch | undefined> {
		const events = this.table.listEntries().map(([, receipt]) => receipt);
		if (events.length === 0) return undefined;
		return { events, dequeueEvents: () => this.table.deleteRecords(events.map(({ id }) => id)) };
	}
}
