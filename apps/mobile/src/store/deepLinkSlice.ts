import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DeepLinkState {
	/** A link that was opened and has not been handled yet. */
	pendingUrl: string | null;
}

const initialState: DeepLinkState = { pendingUrl: null };

export const deepLinkSlice = createSlice({
	name: 'deepLink',
	initialState,
	reducers: {
		deepLinkOpened(state, { payload }: PayloadAction<string>) {
			state.pendingUrl = payload;
		},
		deepLinkHandled(state) {
			state.pendingUrl = null;
		},
	},
});

export const { deepLinkOpened, deepLinkHandled } = deepLinkSlice.actions;
