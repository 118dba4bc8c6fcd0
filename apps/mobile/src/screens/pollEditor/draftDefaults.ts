import type { DraftContent } from '@hallvote/engine';

/** `requiresCredential` has no effect until credentials exist, and from then on is the default. */
export const DEFAULT_DRAFT: DraftContent = {
	title: '',
	optionLabels: ['', ''],
	allowWriteIn: false,
	allowAbstain: true,
	majorityRule: 'plurality',
	quorum: null,
	isGeofenced: false,
	requiresCredential: true,
};
