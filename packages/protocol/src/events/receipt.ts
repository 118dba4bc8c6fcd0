import type { Hex } from '../encoding/bytes';
import { VOTE_STATUSES, type VoteStatus } from '../polls/VoteCounter';
import type { EventPayloads } from './event';

/** Receipts share the admin's radio with the votes, so they list half of each vote id. */
export const VOTE_ID_PREFIX_BYTES = 8;

export function getVoteIdPrefix(voteId: string): Hex {
	return voteId.replace(/-/g, '').slice(0, 2 * VOTE_ID_PREFIX_BYTES);
}

/** Returns undefined if `receipt` does not list the vote. */
export function findReceiptStatus(
	receipt: EventPayloads['vote.receipt'],
	voteId: string,
): VoteStatus | undefined {
	const prefix = getVoteIdPrefix(voteId);
	return VOTE_STATUSES.find((status) => receipt[status].includes(prefix));
}
