import * as v from 'valibot';
import { SIGNATURE_BYTES } from '../../crypto/keyPair';
import { fromHex } from '../../encoding/bytes';
import {
	createHexListSchema,
	createHexSchema,
	timestampSchema,
	unsignedIntegerSchema,
	uuidSchema,
} from '../../encoding/schemas';
import { parseUuid } from '../../encoding/uuid';
import { MAX_OPTION_COUNT, MAX_RECEIPT_VOTE_COUNT } from '../../limits';
import { getOptionId, getOptionIndex } from '../../polls/poll';
import { type Choice, isValidWriteIn } from '../../polls/vote';
import { VOTE_STATUSES } from '../../polls/VoteCounter';
import { VOTE_ID_PREFIX_BYTES } from '../receipt';
import type { PayloadCodec } from './PayloadCodec';

/** An option index and nil both take one byte, so a ciphertext's length reveals no abstention. */
type ChoiceField = number | string | null;

function toChoiceField({ kind, value }: Choice): ChoiceField {
	if (kind === 'abstain') return null;
	return kind === 'option' ? getOptionIndex(value) : value;
}

function fromChoiceField(field: ChoiceField): Choice {
	if (field === null) return { kind: 'abstain', value: '' };
	return typeof field === 'number'
		? { kind: 'option', value: getOptionId(field) }
		: { kind: 'writein', value: field };
}

const choiceSchema = v.pipe(
	v.union([
		v.pipe(unsignedIntegerSchema, v.ltValue(MAX_OPTION_COUNT)),
		v.pipe(v.string(), v.check(isValidWriteIn)),
		v.null(),
	]),
	v.transform(fromChoiceField),
);

export const voteCodec: PayloadCodec<'vote'> = {
	toFields: (vote) => [
		parseUuid(vote.pollId),
		vote.seq,
		vote.ts,
		toChoiceField(vote),
		vote.credentialSignature && fromHex(vote.credentialSignature),
	],
	schema: v.pipe(
		v.strictTuple([
			uuidSchema,
			unsignedIntegerSchema,
			timestampSchema,
			choiceSchema,
			v.nullable(createHexSchema(SIGNATURE_BYTES)),
		]),
		v.transform(([pollId, seq, ts, { kind, value }, credentialSignature]) => ({
			pollId,
			seq,
			ts,
			kind,
			value,
			credentialSignature,
		})),
	),
};

const voteIdPrefixesSchema = createHexListSchema(VOTE_ID_PREFIX_BYTES, MAX_RECEIPT_VOTE_COUNT);

export const voteReceiptCodec: PayloadCodec<'vote.receipt'> = {
	toFields: (receipt) => VOTE_STATUSES.map((status) => fromHex(receipt[status].join(''))),
	schema: v.pipe(
		v.strictTuple([voteIdPrefixesSchema, voteIdPrefixesSchema, voteIdPrefixesSchema]),
		v.transform(([counted, late, superseded]) => ({ counted, late, superseded })),
	),
};
