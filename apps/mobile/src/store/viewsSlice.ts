import type { ConnectivityView, DraftView, GroupView, PollView, TallyView } from '@hallvote/engine';
import { createSlice } from '@reduxjs/toolkit';
import { engineUpdated } from './engineUpdated';

export interface ViewsState {
	groupsById: Record<string, GroupView>;
	pollsById: Record<string, PollView>;
	talliesByPollId: Record<string, TallyView>;
	draftsByGroupId: Record<string, DraftView[]>;
	connectivityByGroupId: Record<string, ConnectivityView>;
}

const initialState: ViewsState = {
	groupsById: {},
	pollsById: {},
	talliesByPollId: {},
	draftsByGroupId: {},
	connectivityByGroupId: {},
};

function removeGroup(state: ViewsState, groupId: string): void {
	delete state.groupsById[groupId];
	delete state.draftsByGroupId[groupId];
	delete state.connectivityByGroupId[groupId];
	for (const poll of Object.values(state.pollsById)) {
		if (poll.groupId !== groupId) continue;
		delete state.pollsById[poll.id];
		delete state.talliesByPollId[poll.id];
	}
}

/** The latest view of everything that the engine has emitted. */
export const viewsSlice = createSlice({
	name: 'views',
	initialState,
	reducers: {},
	extraReducers: (builder) => {
		builder.addCase(engineUpdated, (state, { payload: update }) => {
			switch (update.type) {
				case 'groupChanged':
					state.groupsById[update.group.id] = update.group;
					break;
				case 'groupRemoved':
					removeGroup(state, update.groupId);
					break;
				case 'pollChanged':
					state.pollsById[update.poll.id] = update.poll;
					break;
				case 'tallyChanged':
					state.talliesByPollId[update.tally.pollId] = update.tally;
					break;
				case 'draftsChanged':
					state.draftsByGroupId[update.groupId] = update.drafts;
					break;
				case 'connectivityChanged':
					state.connectivityByGroupId[update.connectivity.groupId] = update.connectivity;
					break;
			}
		});
	},
});
