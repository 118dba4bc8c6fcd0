import type { VerifiedEvent } from '@hallvote/protocol';
import type { CancelTimer } from '../environment';
import type { GroupContext } from '../group/GroupContext';

export const RECEIPT_BATCH_VOTE_COUNT = 64;
export const RECEIPT_BATCH_DELAY_MS = 1_000;

interface Batch {
	votes: VerifiedEvent<'vote'>[];
	cancelTimer: CancelTimer;
}

/** On an admin's phone, answers the votes of each inbound link with one receipt per batch. */
export class ReceiptBatcher {
	private readonly batchesByPeerId = new Map<string, Batch>();

	constructor(private readonly context: GroupContext) {}

	addVote(vote: VerifiedEvent<'vote'>, peerId: string): void {
		const { scheduler } = this.context;
		const sendReceipt = (): Promise<void> => this.sendReceipt(peerId, batch);
		const batch = this.batchesByPeerId.get(peerId) ?? {
			votes: [],
			cancelTimer: scheduler.setTimer(RECEIPT_BATCH_DELAY_MS, sendReceipt),
		};
		this.batchesByPeerId.set(peerId, batch);
		batch.votes.push(vote);
		if (batch.votes.length === RECEIPT_BATCH_VOTE_COUNT) scheduler.runTask(sendReceipt);
	}

	private async sendReceipt(peerId: string, batch: Batch): Promise<void> {
		const { group, peers } = this.context;
		batch.cancelTimer();
		this.batchesByPeerId.delete(peerId);
		const receipt = await group.getAdmin()?.createReceipt(batch.votes);
		if (!receipt) return;
		const { body } = receipt.envelope;
		peers.sendMessage(peerId, { kind: 'receipt', body }, { priority: 'receipt' });
	}
}
