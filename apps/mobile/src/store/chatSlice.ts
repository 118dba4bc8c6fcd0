import type { ChatMessageView } from '@hallvote/engine';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { engineUpdated } from './engineUpdated';

export const MAX_CHAT_MESSAGE_COUNT = 1_000;

interface GroupChat {
	/** Newest first. */
	messages: ChatMessageView[];
	unreadCount: number;
	/** Kept here so that it survives leaving the group's screens. */
	unsentText: string;
}

/** By group id. Chat is held in memory only. */
export type ChatState = Record<string, GroupChat>;

const initialState: ChatState = {};

function getOrCreateChat(state: ChatState, groupId: string): GroupChat {
	return (state[groupId] ??= { messages: [], unreadCount: 0, unsentText: '' });
}

function addMessage(state: ChatState, message: ChatMessageView): void {
	const chat = getOrCreateChat(state, message.groupId);
	// Slicing the draft would create a proxy for every message.
	const olderMessages = original(state)?.[message.groupId]?.messages ?? [];
	chat.messages = [message, ...olderMessages.slice(0, MAX_CHAT_MESSAGE_COUNT - 1)];
	if (!message.isOwn) chat.unreadCount = Math.min(chat.unreadCount + 1, MAX_CHAT_MESSAGE_COUNT);
}

export const chatSlice = createSlice({
	name: 'chat',
	initialState,
	reducers: {
		chatRead(state, { payload }: PayloadAction<{ groupId: string }>) {
			getOrCreateChat(state, payload.groupId).unreadCount = 0;
		},
		unsentTextChanged(state, { payload }: PayloadAction<{ groupId: string; text: string }>) {
			getOrCreateChat(state, payload.groupId).unsentText = payload.text;
		},
	},
	extraReducers: (builder) => {
		builder.addCase(engineUpdated, (state, { payload: update }) => {
			if (update.type === 'chatMessageAdded') addMessage(state, update.message);
			if (update.type === 'groupRemoved') delete state[update.groupId];
		});
	},
});

export const { chatRead, unsentTextChanged } = chatSlice.actions;
