import type {
	ChatMessageView,
	ConnectivityView,
	DraftView,
	GroupView,
	PollView,
	TallyView,
} from '@hallvote/engine';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './createStore';

// A new array on each call would re-render the subscriber after every action.
const EMPTY_LIST: never[] = [];

export function selectGroup(state: RootState, groupId: string): GroupView | undefined {
	return state.views.groupsById[groupId];
}

/** Most recently joined first. */
export const selectGroups: (state: RootState) => GroupView[] = createSelector(
	[(state: RootState) => state.views.groupsById],
	(groupsById) => Object.values(groupsById).sort((left, right) => right.joinedAt - left.joinedAt),
);

export function selectPoll(state: RootState, pollId: string): PollView | undefined {
	return state.views.pollsById[pollId];
}

/** Most recently opened first. */
export const selectPolls: (state: RootState, groupId: string) => PollView[] = createSelector(
	[(state: RootState) => state.views.pollsById, (_state: RootState, groupId: string) => groupId],
	(pollsById, groupId) =>
		Object.values(pollsById)
			.filter((poll) => poll.groupId === groupId)
			.sort((left, right) => right.openedAt - left.openedAt),
);

export function selectOpenPollCount(state: RootState, groupId: string): number {
	return selectPolls(state, groupId).filter((poll) => poll.status === 'open').length;
}

/** The number of this phone's votes that could still count, and that no admin has confirmed. */
export function selectUndeliveredVoteCount(state: RootState, groupId: string): number {
	return selectPolls(state, groupId).filter(
		({ ownVote }) => ownVote && ['queued', 'relayed', 'seen'].includes(ownVote.delivery),
	).length;
}

export function selectDrafts(state: RootState, groupId: string): DraftView[] {
	return state.views.draftsByGroupId[groupId] ?? EMPTY_LIST;
}

export function selectDraft(
	state: RootState,
	groupId: string,
	draftId: string,
): DraftView | undefined {
	return selectDrafts(state, groupId).find((draft) => draft.id === draftId);
}

export function selectTally(state: RootState, pollId: string): TallyView | undefined {
	return state.views.talliesByPollId[pollId];
}

export function selectVoterCount(state: RootState, pollId: string): number {
	return selectTally(state, pollId)?.tally.voterCount ?? 0;
}

export function selectConnectivity(
	state: RootState,
	groupId: string,
): ConnectivityView | undefined {
	return state.views.connectivityByGroupId[groupId];
}

export function selectPeerCount(state: RootState, groupId: string): number {
	return selectConnectivity(state, groupId)?.peers.length ?? 0;
}

/** Whether the phone has neither a neighbour nor the relay. */
export function selectIsDisconnected(state: RootState, groupId: string): boolean {
	const isRelayConnected = selectConnectivity(state, groupId)?.relay === 'connected';
	return !isRelayConnected && selectPeerCount(state, groupId) === 0;
}

/** Newest first. */
export function selectChatMessages(state: RootState, groupId: string): ChatMessageView[] {
	return state.chat[groupId]?.messages ?? EMPTY_LIST;
}

export function selectUnreadCount(state: RootState, groupId: string): number {
	return state.chat[groupId]?.unreadCount ?? 0;
}

export function selectUnsentText(state: RootState, groupId: string): string {
	return state.chat[groupId]?.unsentText ?? '';
}
