import type { PollView } from '@hallvote/engine';
import {
	type Choice,
	findChoiceError,
	MAX_WRITE_IN_LENGTH,
	normalizeChoice,
} from '@hallvote/protocol';
import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';

export interface BallotForm {
	choice: Choice | undefined;
	/** Kept while another option is selected. */
	writeInText: string;
	writeInError: string | undefined;
	writeInInputRef: RefObject<TextInput | null>;
	hasUnsentChanges: boolean;
	selectChoice(choice: Choice): void;
	/** Returns the choice to cast, or else shows what is wrong with it. */
	validateChoice(): Choice | undefined;
}

/** Starts from this phone's current vote, if it has one. */
export function useBallotForm(poll: PollView): BallotForm {
	const { t } = useTranslation(['ballot', 'common']);
	const castChoice = poll.ownVote?.choice;
	const castWriteInText = castChoice?.kind === 'writein' ? castChoice.value : '';
	const [choice, setChoice] = useState(castChoice);
	const [writeInText, setWriteInText] = useState(castWriteInText);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const writeInInputRef = useRef<TextInput>(null);
	const normalizedChoice = choice && normalizeChoice(poll, choice);
	const isWriteInInvalid =
		normalizedChoice && findChoiceError(poll, normalizedChoice) === 'writeInInvalid';

	function getWriteInError(): string | undefined {
		if (!isWriteInInvalid) return undefined;
		if (normalizedChoice.value !== '')
			return t('common:textTooLong', { limit: MAX_WRITE_IN_LENGTH });
		return hasSubmitted ? t('writeIn.empty') : undefined;
	}

	function selectChoice(nextChoice: Choice): void {
		setChoice(nextChoice);
		if (nextChoice.kind === 'writein') setWriteInText(nextChoice.value);
		else Keyboard.dismiss();
	}

	function validateChoice(): Choice | undefined {
		if (!isWriteInInvalid) return normalizedChoice;
		setHasSubmitted(true);
		writeInInputRef.current?.focus();
		return undefined;
	}

	return {
		choice,
		writeInText,
		writeInError: getWriteInError(),
		writeInInputRef,
		hasUnsentChanges: !shallowEqual(choice, castChoice) || writeInText !== castWriteInText,
		selectChoice,
		validateChoice,
	};
}
