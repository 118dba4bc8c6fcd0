import type { ConnectionContext } from '../ConnectionContext';
import { RetryingTask } from '../RetryingTask';
import { flushQueues } from './flushQueues';
import { createControlLogQueue, createVoteLogQueue } from './logQueues';
import type { ReceiptQueue } from './ReceiptQueue';
import { SuppressionDelay } from './SuppressionDelay';
import { UploadPositions } from './UploadPositions';
import type { UploadQueue } from './UploadQueue';
import { createBridgedVoteQueue, createOwnVoteQueue } from './voteQueues';

const MESH_VOTE_BATCH_DELAY_MS = 500;

/** Flushes the upload queues whenever one may have changed. */
export class Uploader {
	readonly positions: UploadPositions;
	/** True from a failed flush until one succeeds. */
	isFailing = false;
	private readonly flushTask: RetryingTask;
	private readonly queues: UploadQueue[];
	private readonly voteLogQueue: UploadQueue;

	constructor(
		private readonly connection: ConnectionContext,
		receipts: ReceiptQueue,
		private readonly onFlushEnded: () => void,
	) {
		const { group } = connection;
		const requestFlush = (): void => this.requestFlush();
		this.flushTask = new RetryingTask(connection, () => this.runFlush());
		this.positions = new UploadPositions(connection);
		this.voteLogQueue = createVoteLogQueue(group, this.positions);
		this.queues = [
			createControlLogQueue(group, this.positions, new SuppressionDelay(connection, requestFlush)),
			createOwnVoteQueue(connection),
			receipts,
			createBridgedVoteQueue(connection, new SuppressionDelay(connection, requestFlush)),
		];

		const requestBatchedFlush = connection.batchCalls(MESH_VOTE_BATCH_DELAY_MS, requestFlush);
		connection.addListener('ownVoteChanged', requestFlush);
		connection.addListener('unroutedVoteAdded', requestBatchedFlush);
		connection.addListener('eventStored', ({ type }) => {
			if (type !== 'vote') requestFlush();
			else if (group.hasAdminRole()) requestBatchedFlush();
		});
	}

	requestFlush(): void {
		this.flushTask.requestRun();
	}

	skipRetryDelay(): void {
		this.flushTask.skipRetryDelay();
	}

	/** Call it once the relay's votes are downloaded, since that shows which votes the relay lacks. */
	enableVoteLogQueue(): void {
		if (!this.queues.includes(this.voteLogQueue)) this.queues.push(this.voteLogQueue);
		this.requestFlush();
	}

	private async runFlush(): Promise<void> {
		try {
			await flushQueues(this.connection, this.queues);
			this.isFailing = false;
		} catch (error) {
			this.isFailing = true;
			throw error;
		} finally {
			this.onFlushEnded();
		}
	}
}
