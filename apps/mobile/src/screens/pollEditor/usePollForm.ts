import type { DraftContent } from '@hallvote/engine';
import { findPollContentErrors } from '@hallvote/protocol';
import { type RefCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { CONTENT_LIMITS } from './contentLimits';
import {
	type FieldName,
	getErrorField,
	type PollFormValues,
	toDraftContent,
	toFormValues,
} from './formValues';

export interface PollForm {
	values: PollFormValues;
	isDirty: boolean;
	updateValues(changes: Partial<PollFormValues>): void;
	/** Errors appear from the first `validateContent`, and then follow every edit. */
	getFieldProps(name: FieldName): { ref: RefCallback<TextInput>; error: string | undefined };
	focusField(name: FieldName): void;
	/** Returns the content if it is valid. Otherwise focuses the first invalid field. */
	validateContent(): DraftContent | undefined;
}

export function usePollForm(initialDraft: DraftContent): PollForm {
	const { t } = useTranslation('pollEditor');
	const initialValues = toFormValues(initialDraft);
	const [values, setValues] = useState(initialValues);
	const [isValidated, setIsValidated] = useState(false);
	const inputsRef = useRef(new Map<FieldName, TextInput | null>());
	const content = toDraftContent(values);
	const errors = findPollContentErrors(content);

	function focusField(name: FieldName): void {
		inputsRef.current.get(name)?.focus();
	}

	return {
		values,
		isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
		updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
		getFieldProps: (name) => {
			const error = errors.find((candidate) => getErrorField(candidate, values) === name);
			return {
				ref: (input) => {
					inputsRef.current.set(name, input);
				},
				error: isValidated && error ? t(`errors.${error.code}`, CONTENT_LIMITS) : undefined,
			};
		},
		focusField,
		validateContent: () => {
			const [firstError] = errors;
			if (!firstError) return content;
			setIsValidated(true);
			focusField(getErrorField(firstError, values));
			return undefined;
		},
	};
}
