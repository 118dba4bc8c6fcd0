import type { DraftContent } from '@hallvote/engine';

export const SAMPLE_GROUP_NAME = 'Riverside Co-op';

export const SAMPLE_WRITE_INS = ['Bike shelter', 'Save it for repairs', 'New laundry room'];

/** A Yes or No poll with abstention, unless `overrides` says otherwise. */
export function createDraftContent(
	title: string,
	overrides: Partial<DraftContent> = {},
): DraftContent {
	return {
		title,
		optionLabels: ['Yes', 'No'],
		allowWriteIn: false,
		allowAbstain: true,
		majorityRule: 'plurality',
		quorum: null,
		isGeofenced: false,
		requiresCredential: false,
		...overrides,
	};
}

export const SAMPLE_POLLS = {
	agenda: createDraftContent('Adopt the agenda'),
	accounts: createDraftContent('Approve the accounts', { majorityRule: 'simpleMajority' }),
	pets: createDraftContent('Allow pets in Block C', { majorityRule: 'twoThirds' }),
	surplus: createDraftContent('How should we spend this year’s surplus?', {
		optionLabels: ['Solar panels on the roof', 'Lower the monthly fee', 'Rebuild the playground'],
		allowWriteIn: true,
		majorityRule: 'simpleMajority',
		quorum: 20,
	}),
	stairwells: createDraftContent('Repaint the stairwells', {
		optionLabels: ['This spring', 'Next year', 'Not at all'],
	}),
	quietHours: createDraftContent('Quiet hours from 10 pm'),
	treasurer: createDraftContent('Elect a treasurer', {
		optionLabels: ['Marta Ruiz', 'Daniel Okafor'],
	}),
} satisfies Record<string, DraftContent>;
