import { configureStore, type Store } from '@reduxjs/toolkit';
import { chatSlice, type ChatState } from './chatSlice';
import { deepLinkSlice, type DeepLinkState } from './deepLinkSlice';
import { promptsSlice, type PromptsState } from './promptsSlice';
import { viewsSlice, type ViewsState } from './viewsSlice';

export interface RootState {
	views: ViewsState;
	chat: ChatState;
	prompts: PromptsState;
	deepLink: DeepLinkState;
}

export function createStore(): Store<RootState> {
	return configureStore({
		reducer: {
			views: viewsSlice.reducer,
			chat: chatSlice.reducer,
			prompts: promptsSlice.reducer,
			deepLink: deepLinkSlice.reducer,
		},
		// These development checks walk the whole state on every action, which a live tally outpaces.
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
	});
}
