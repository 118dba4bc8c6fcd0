import { countCodePoints, getComparisonKey, sanitizeText } from '../encoding/text';
import {
	MAX_OPTION_COUNT,
	MAX_OPTION_LABEL_LENGTH,
	MAX_POLL_TITLE_LENGTH,
	MAX_QUORUM,
	MIN_OPTION_COUNT,
} from '../limits';
import type { PollContent } from './poll';

export type PollContentError =
	| { code: 'titleEmpty' | 'titleTooLong' | 'tooFewOptions' | 'tooManyOptions' | 'quorumInvalid' }
	| { code: 'optionTooLong' | 'optionDuplicate'; optionIndex: number };

/** Returns only the `PollContent` fields of a draft, a definition or a view. */
export function selectPollContent(source: PollContent): PollContent {
	const { title, optionLabels, allowWriteIn, allowAbstain, majorityRule, quorum } = source;
	return { title, optionLabels, allowWriteIn, allowAbstain, majorityRule, quorum };
}

/** Trims the texts of `content`, removes their control characters and drops blank options. */
export function normalizePollContent<Content extends PollContent>(content: Content): Content {
	return {
		...content,
		title: sanitizeText(content.title),
		optionLabels: content.optionLabels.map(sanitizeText).filter((label) => label !== ''),
	};
}

function findTitleErrors(title: string): PollContentError[] {
	if (title === '') return [{ code: 'titleEmpty' }];
	return countCodePoints(title) > MAX_POLL_TITLE_LENGTH ? [{ code: 'titleTooLong' }] : [];
}

function findOptionErrors(labels: string[]): PollContentError[] {
	const optionCount = labels.filter((label) => label !== '').length;
	if (optionCount < MIN_OPTION_COUNT) return [{ code: 'tooFewOptions' }];
	if (optionCount > MAX_OPTION_COUNT) return [{ code: 'tooManyOptions' }];

	const errors: PollContentError[] = [];
	const comparisonKeys = new Set<string>();
	labels.forEach((label, optionIndex) => {
		if (label === '') return;
		const comparisonKey = getComparisonKey(label);
		if (countCodePoints(label) > MAX_OPTION_LABEL_LENGTH) {
			errors.push({ code: 'optionTooLong', optionIndex });
		} else if (comparisonKeys.has(comparisonKey)) {
			errors.push({ code: 'optionDuplicate', optionIndex });
		}
		comparisonKeys.add(comparisonKey);
	});
	return errors;
}

function findQuorumErrors(quorum: number | null): PollContentError[] {
	const isValid =
		quorum === null || (Number.isInteger(quorum) && quorum >= 1 && quorum <= MAX_QUORUM);
	return isValid ? [] : [{ code: 'quorumInvalid' }];
}

/**
 * The rules for the editor, the importer and the engine. `content` is judged as
 * `normalizePollContent` would leave it; `optionIndex` refers to the labels as they were passed.
 */
export function findPollContentErrors(content: PollContent): PollContentError[] {
	return [
		...findTitleErrors(sanitizeText(content.title)),
		...findOptionErrors(content.optionLabels.map(sanitizeText)),
		...findQuorumErrors(content.quorum),
	];
}
