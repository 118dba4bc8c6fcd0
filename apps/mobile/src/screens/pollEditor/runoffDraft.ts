import type { DraftContent, PollView } from '@hallvote/engine';
import {
	countCodePoints,
	decideOutcome,
	MAX_OPTION_COUNT,
	MAX_POLL_TITLE_LENGTH,
	type Tally,
} from '@hallvote/protocol';
import { DEFAULT_DRAFT } from './draftDefaults';

/**
 * Returns a draft with the rules of `poll` and its leading answers as the only options. If more
 * answers tie than a ballot holds, the options are left empty: any selection would be arbitrary.
 */
export function createRunoffDraft(poll: PollView, tally: Tally, title: string): DraftContent {
	const outcome = decideOutcome(poll, tally);
	const leadingLabels =
		'runoffCandidates' in outcome
			? outcome.runoffCandidates.map(({ label }) => label)
			: poll.optionLabels;

	return {
		title: countCodePoints(title) <= MAX_POLL_TITLE_LENGTH ? title : poll.title,
		optionLabels:
			leadingLabels.length <= MAX_OPTION_COUNT ? leadingLabels : DEFAULT_DRAFT.optionLabels,
		allowWriteIn: false,
		allowAbstain: poll.allowAbstain,
		majorityRule: poll.majorityRule,
		quorum: poll.quorum,
		isGeofenced: poll.isGeofenced,
		requiresCredential: poll.credentialCount !== null,
	};
}
