import type { SignatureVerifier } from '../crypto/signatureVerification';
import type { Hex } from '../encoding/bytes';
import {
	collapseWhitespace,
	countCodePoints,
	getComparisonKey,
	isPrintableText,
	sanitizeText,
} from '../encoding/text';
import { isCredentialVoided, verifyCredentialProof } from '../identity/voterCredential';
import { MAX_WRITE_IN_LENGTH } from '../limits';
import { getOptionId, getOptionIndex, type PollContent, type PollDefinition } from './poll';

const CLOSING_GRACE_PERIOD_MS = 5_000;

export interface Choice {
	kind: 'option' | 'writein' | 'abstain';
	/** The option id, the write-in text, or the empty string. */
	value: string;
}

export interface VotePayload extends Choice {
	pollId: string;
	/** Rises with each recast. */
	seq: number;
	/** Unix milliseconds on the opening admin's clock. */
	ts: number;
	/** The issuer's signature, in a poll that requires a voter credential. */
	credentialSignature: Hex | null;
}

export interface Vote {
	authorKey: Hex;
	signature: Hex;
	payload: VotePayload;
}

type ChoiceError = 'unknownOption' | 'writeInNotAllowed' | 'writeInInvalid' | 'abstainNotAllowed';

export type VoteError =
	| ChoiceError
	| 'credentialMissing'
	| 'credentialUnexpected'
	| 'credentialVoided'
	| 'credentialInvalid';

export function isValidWriteIn(text: string): boolean {
	return (
		text.trim() !== '' &&
		countCodePoints(text) <= MAX_WRITE_IN_LENGTH &&
		isPrintableText(text) &&
		!text.includes('\n')
	);
}

export function isVoteInTime(ts: number, closedAt: number | null): boolean {
	return closedAt === null || ts <= closedAt + CLOSING_GRACE_PERIOD_MS;
}

/** Cleans the text of a write-in, and replaces one that equals a listed option with that option. */
export function normalizeChoice({ optionLabels }: PollContent, choice: Choice): Choice {
	if (choice.kind !== 'writein') return choice;
	const text = collapseWhitespace(sanitizeText(choice.value));
	const optionIndex = optionLabels.map(getComparisonKey).indexOf(getComparisonKey(text));
	return optionIndex === -1
		? { kind: 'writein', value: text }
		: { kind: 'option', value: getOptionId(optionIndex) };
}

export function findChoiceError(
	content: PollContent,
	{ kind, value }: Choice,
): ChoiceError | undefined {
	switch (kind) {
		case 'option':
			return content.optionLabels[getOptionIndex(value)] === undefined
				? 'unknownOption'
				: undefined;
		case 'writein':
			if (!content.allowWriteIn) return 'writeInNotAllowed';
			return isValidWriteIn(value) ? undefined : 'writeInInvalid';
		case 'abstain':
			return content.allowAbstain && value === '' ? undefined : 'abstainNotAllowed';
	}
}

/** Checks a correctly signed vote against the rules of its poll. */
export async function findVoteError(
	verifier: SignatureVerifier,
	groupId: string,
	definition: PollDefinition,
	{ authorKey, payload }: Vote,
): Promise<VoteError | undefined> {
	const choiceError = findChoiceError(definition, payload);
	if (choiceError) return choiceError;

	const policy = definition.credentialPolicy;
	const signature = payload.credentialSignature;
	if (policy === null) return signature === null ? undefined : 'credentialUnexpected';
	if (signature === null) return 'credentialMissing';
	if (isCredentialVoided(policy, authorKey)) return 'credentialVoided';
	const proof = { groupId, voterKey: authorKey, signature };
	const isIssued = await verifyCredentialProof(verifier, policy.issuerKeys, proof);
	return isIssued ? undefined : 'credentialInvalid';
}
