import type { UnroutedVotes } from '@hallvote/mesh';
import type { VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';
import { restoreEvent, type StoredEnvelope, toStoredEnvelope } from '../storage/storedEnvelope';

/** Past this bound a vote is still in its poll's log, where a digest finds it. */
export const MAX_UNROUTED_VOTE_COUNT = 500;

export class UnroutedVoteQueue implements UnroutedVotes {
	private readonly table: RecordTable<StoredEnvelope<'vote'>>;
	/** Decrypted on first use, which keeps that work out of the app's start. */
	private votesById?: Map<string, VerifiedEvent<'vote'>>;

	constructor(private readonly context: GroupContext) {
		this.table = context.openTable('unroutedVote');
	}

	async addVote(vote: VerifiedEvent<'vote'>): Promise<void> {
		const votesById = this.getVotesById();
		if (votesById.has(vote.id) || votesById.size >= MAX_UNROUTED_VOTE_COUNT) return;
		votesById.set(vote.id, vote);
		this.context.notifications.emit('unroutedVoteAdded');
		await this.table.putRecord(vote.id, toStoredEnvelope(vote));
	}

	listVotes(): VerifiedEvent<'vote'>[] {
		return [...this.getVotesById().values()];
	}

	removeVotes(voteIds: readonly string[]): void {
		const votesById = this.getVotesById();
		const queuedIds = voteIds.filter((voteId) => votesById.has(voteId));
		if (queuedIds.length === 0) return;
		for (const voteId of queuedIds) votesById.delete(voteId);
		this.context.runInBackground(this.table.deleteRecords(queuedIds));
	}

	private getVotesById(): Map<string, VerifiedEvent<'vote'>> {
		this.votesById ??= new Map(
			this.table
				.listEntries()
				.map(([id, stored]) => [id, restoreEvent(this.context.codec, stored)]),
		);
		return this.votesById;
	}
}
