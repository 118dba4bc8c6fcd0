import {
	type Choice,
	type Hex,
	isVoteInTime,
	type Poll,
	type VerifiedEvent,
	type VoteStatus,
} from '@hallvote/protocol';
import type { DeliveryState, OwnVoteView } from '../api/views';

/** What is known to have happened to a vote. It survives a restart. */
export interface DeliveryEvidence {
	isStoredOnRelay: boolean;
	peerCount: number;
	statusByAdminKey: Record<Hex, VoteStatus>;
}

export interface OwnVote extends DeliveryEvidence {
	event: VerifiedEvent<'vote'>;
}

/** Beside a published result, only the publisher's receipt has authority. */
function listAuthoritativeStatuses(poll: Poll, { statusByAdminKey }: OwnVote): VoteStatus[] {
	if (!poll.result) return Object.values(statusByAdminKey);
	const status = statusByAdminKey[poll.result.publishedBy];
	return status ? [status] : [];
}

/** A vote that is in time by its timestamp is still late if it arrived after the result. */
function isLate(poll: Poll, vote: OwnVote): boolean {
	return (
		!isVoteInTime(vote.event.payload.ts, poll.closedAt) ||
		listAuthoritativeStatuses(poll, vote).includes('late')
	);
}

/**
 * Of `votes`, newest first, returns those that can affect the count: the newest and, if that one is
 * late, the newest that is not.
 */
export function selectEffectiveVotes(poll: Poll, votes: readonly OwnVote[]): OwnVote[] {
	const standingVote = votes.find((vote) => !isLate(poll, vote));
	return votes.filter((vote, index) => index === 0 || vote === standingVote);
}

/** Whether `vote` still needs a receipt from `adminKey`, or without one, from any admin. */
export function needsReceipt(poll: Poll, vote: OwnVote, adminKey?: Hex): boolean {
	if (adminKey === undefined) return listAuthoritativeStatuses(poll, vote).length === 0;
	const hasAuthority = !poll.result || poll.result.publishedBy === adminKey;
	return hasAuthority && vote.statusByAdminKey[adminKey] === undefined;
}

function getDeliveryState(poll: Poll, vote: OwnVote, isWrittenToLink: boolean): DeliveryState {
	if (isLate(poll, vote)) return 'notCounted';
	const statuses = listAuthoritativeStatuses(poll, vote);
	if (statuses.includes('superseded')) return 'superseded';
	if (statuses.includes('counted')) return 'counted';
	if (poll.result) return 'unconfirmed';
	if (vote.peerCount > 0) return 'seen';
	return isWrittenToLink || vote.isStoredOnRelay ? 'relayed' : 'queued';
}

function getChoice({ event }: OwnVote): Choice {
	return { kind: event.payload.kind, value: event.payload.value };
}

export function buildOwnVoteView(
	poll: Poll,
	votes: readonly OwnVote[],
	writtenVoteIds: ReadonlySet<string>,
): OwnVoteView | null {
	const [vote, earlierVote] = selectEffectiveVotes(poll, votes);
	if (!vote) return null;
	const isEarlierVoteCounted =
		earlierVote && getDeliveryState(poll, earlierVote, false) === 'counted';
	return {
		choice: getChoice(vote),
		delivery: getDeliveryState(poll, vote, writtenVoteIds.has(vote.event.id)),
		peerCount: vote.peerCount,
		countedEarlierChoice: isEarlierVoteCounted ? getChoice(earlierVote) : null,
	};
}
