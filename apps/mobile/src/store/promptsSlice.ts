import { createSlice } from '@reduxjs/toolkit';

export interface PromptsState {
	hasAnsweredBluetoothRationale: boolean;
}

const initialState: PromptsState = { hasAnsweredBluetoothRationale: false };

/** Prompts that are shown at most once per run of the app. */
export const promptsSlice = createSlice({
	name: 'prompts',
	initialState,
	reducers: {
		bluetoothRationaleAnswered(state) {
			state.hasAnsweredBluetoothRationale = true;
		},
	},
});

export const { bluetoothRationaleAnswered } = promptsSlice.actions;
