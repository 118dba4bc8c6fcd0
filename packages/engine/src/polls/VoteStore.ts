import { type EventPayloads, getVoteIdPrefix, type VerifiedEvent } from '@hallvote/protocol';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';
import { PollVotes } from './PollVotes';

/** The votes of every poll in one group. */
export class VoteStore {
	private readonly pollVotesById = new Map<string, PollVotes>();
	private readonly publishedLogLengths: RecordTable<number>;

	constructor(private readonly context: GroupContext) {
		this.publishedLogLengths = context.openTable('publishedLogLength');
	}

	getPollVotes(pollId: string): PollVotes {
		let pollVotes = this.pollVotesById.get(pollId);
		if (!pollVotes) {
			pollVotes = new PollVotes(this.context, pollId, this.publishedLogLengths);
			this.pollVotesById.set(pollId, pollVotes);
		}
		return pollVotes;
	}

	/** Returns the status of each of `votes`, which must be stored, in the form of a receipt. */
	async getVoteStatuses(
		votes: readonly VerifiedEvent<'vote'>[],
	): Promise<EventPayloads['vote.receipt']> {
		const statuses: EventPayloads['vote.receipt'] = { counted: [], late: [], superseded: [] };
		for (const pollId of new Set(votes.map((vote) => vote.payload.pollId))) {
			await this.getPollVotes(pollId).readCount(({ counter }) => {
				for (const vote of votes.filter(({ payload }) => payload.pollId === pollId)) {
					statuses[counter.getVoteStatus(vote)].push(getVoteIdPrefix(vote.id));
				}
			});
		}
		return statuses;
	}

	async createReceipt(
		votes: readonly VerifiedEvent<'vote'>[],
	): Promise<VerifiedEvent<'vote.receipt'>> {
		return this.context.createAdminEvent('vote.receipt', await this.getVoteStatuses(votes));
	}
}
