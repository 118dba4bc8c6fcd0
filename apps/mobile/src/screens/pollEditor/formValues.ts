import type { DraftContent } from '@hallvote/engine';
import { type PollContentError, sanitizeText } from '@hallvote/protocol';
import { parseWholeNumber } from '../../i18n/parseWholeNumber';

export type FieldName = 'title' | `option-${number}` | 'quorum';

export interface OptionField {
	/** Stays with the field when an earlier one is removed, so that focus does too. */
	key: number;
	label: string;
}

/** A draft as it is typed. */
export interface PollFormValues extends Omit<DraftContent, 'optionLabels' | 'quorum'> {
	options: OptionField[];
	quorumText: string;
}

export function toFormValues(content: DraftContent): PollFormValues {
	return {
		title: content.title,
		options: content.optionLabels.map((label, key) => ({ key, label })),
		allowWriteIn: content.allowWriteIn,
		allowAbstain: content.allowAbstain,
		isGeofenced: content.isGeofenced,
		requiresCredential: content.requiresCredential,
		majorityRule: content.majorityRule,
		quorumText: content.quorum?.toString() ?? '',
	};
}

export function toDraftContent({ options, quorumText, ...settings }: PollFormValues): DraftContent {
	return {
		...settings,
		optionLabels: options.map(({ label }) => label),
		quorum: quorumText.trim() === '' ? null : parseWholeNumber(quorumText),
	};
}

export function appendEmptyOption(options: OptionField[]): OptionField[] {
	const key = Math.max(...options.map((option) => option.key)) + 1;
	return [...options, { key, label: '' }];
}

/** Returns the field that shows `error`. A missing option is reported at the first blank one. */
export function getErrorField(error: PollContentError, { options }: PollFormValues): FieldName {
	switch (error.code) {
		case 'titleEmpty':
		case 'titleTooLong':
			return 'title';
		case 'tooFewOptions':
			return `option-${options.findIndex(({ label }) => sanitizeText(label) === '')}`;
		case 'tooManyOptions':
			return `option-${options.length - 1}`;
		case 'optionTooLong':
		case 'optionDuplicate':
			return `option-${error.optionIndex}`;
		case 'quorumInvalid':
			return 'quorum';
	}
}
