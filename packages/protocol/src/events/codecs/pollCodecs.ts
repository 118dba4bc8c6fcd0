import * as v from 'valibot';
import { SHA256_BYTES } from '../../crypto/hashing';
import { KEY_BYTES } from '../../crypto/keyPair';
import { fromHex } from '../../encoding/bytes';
import {
	createHexSchema,
	createTextSchema,
	type Schema,
	timestampSchema,
	unsignedIntegerSchema,
	uuidSchema,
} from '../../encoding/schemas';
import { parseUuid } from '../../encoding/uuid';
import type { CredentialPolicy } from '../../identity/voterCredential';
import {
	MAX_OPTION_COUNT,
	MAX_OPTION_LABEL_LENGTH,
	MAX_POLL_TITLE_LENGTH,
	MAX_RESULT_WRITE_IN_COUNT,
	MAX_WRITE_IN_LENGTH,
	MIN_OPTION_COUNT,
} from '../../limits';
import { MAJORITY_RULES, POLL_SALT_BYTES, type Tally } from '../../polls/poll';
import { voidedKeyPrefixesSchema } from './groupCodecs';
import type { PayloadCodec } from './PayloadCodec';

const optionLabelsSchema = v.pipe(
	v.array(createTextSchema(MAX_OPTION_LABEL_LENGTH)),
	v.minLength(MIN_OPTION_COUNT),
	v.maxLength(MAX_OPTION_COUNT),
);

const majorityRuleSchema = v.pipe(
	unsignedIntegerSchema,
	v.transform((index) => MAJORITY_RULES[index]),
	v.picklist(MAJORITY_RULES),
);

const credentialPolicySchema: Schema<CredentialPolicy> = v.pipe(
	v.strictTuple([
		unsignedIntegerSchema,
		v.array(createHexSchema(KEY_BYTES)),
		voidedKeyPrefixesSchema,
	]),
	v.transform(([credentialCount, issuerKeys, voidedKeyPrefixes]) => ({
		credentialCount,
		issuerKeys,
		voidedKeyPrefixes,
	})),
);

function toCredentialPolicyFields(policy: CredentialPolicy): unknown[] {
	return [
		policy.credentialCount,
		policy.issuerKeys.map((issuerKey) => fromHex(issuerKey)),
		fromHex(policy.voidedKeyPrefixes.join('')),
	];
}

export const pollUpsertCodec: PayloadCodec<'poll.upsert'> = {
	toFields: (definition) => [
		fromHex(definition.salt),
		definition.title,
		definition.optionLabels,
		definition.allowWriteIn,
		definition.allowAbstain,
		MAJORITY_RULES.indexOf(definition.majorityRule),
		definition.quorum,
		definition.geofenceVersion,
		definition.credentialPolicy && toCredentialPolicyFields(definition.credentialPolicy),
	],
	schema: v.pipe(
		v.strictTuple([
			createHexSchema(POLL_SALT_BYTES),
			createTextSchema(MAX_POLL_TITLE_LENGTH),
			optionLabelsSchema,
			v.boolean(),
			v.boolean(),
			majorityRuleSchema,
			v.nullable(unsignedIntegerSchema),
			v.nullable(unsignedIntegerSchema),
			v.nullable(credentialPolicySchema),
		]),
		v.transform((fields) => ({
			salt: fields[0],
			title: fields[1],
			optionLabels: fields[2],
			allowWriteIn: fields[3],
			allowAbstain: fields[4],
			majorityRule: fields[5],
			quorum: fields[6],
			geofenceVersion: fields[7],
			credentialPolicy: fields[8],
		})),
	),
};

export const pollStateCodec: PayloadCodec<'poll.state'> = {
	toFields: ({ pollId, status, timestamp }) => [parseUuid(pollId), status, timestamp],
	schema: v.pipe(
		v.strictTuple([uuidSchema, v.picklist(['open', 'closed']), timestampSchema]),
		v.transform(([pollId, status, timestamp]) => ({ pollId, status, timestamp })),
	),
};

const writeInSchema = v.pipe(
	v.strictTuple([createTextSchema(MAX_WRITE_IN_LENGTH), unsignedIntegerSchema]),
	v.transform(([text, count]) => ({ text, count })),
);

const tallySchema: Schema<Tally> = v.pipe(
	v.strictTuple([
		v.pipe(v.array(unsignedIntegerSchema), v.maxLength(MAX_OPTION_COUNT)),
		v.pipe(v.array(writeInSchema), v.maxLength(MAX_RESULT_WRITE_IN_COUNT)),
		unsignedIntegerSchema,
		unsignedIntegerSchema,
	]),
	v.transform(([optionCounts, writeIns, writeInCount, abstainCount]) => ({
		optionCounts,
		writeIns,
		writeInCount,
		abstainCount,
		voterCount: optionCounts.reduce((sum, count) => sum + count, writeInCount + abstainCount),
	})),
);

function toTallyFields({ optionCounts, writeIns, writeInCount, abstainCount }: Tally): unknown[] {
	return [
		optionCounts,
		writeIns.map(({ text, count }) => [text, count]),
		writeInCount,
		abstainCount,
	];
}

export const pollResultCodec: PayloadCodec<'poll.result'> = {
	toFields: ({ pollId, closedAt, publishedAt, tally, votesHash }) => [
		parseUuid(pollId),
		closedAt,
		publishedAt,
		toTallyFields(tally),
		fromHex(votesHash),
	],
	schema: v.pipe(
		v.strictTuple([
			uuidSchema,
			timestampSchema,
			timestampSchema,
			tallySchema,
			createHexSchema(SHA256_BYTES),
		]),
		v.transform(([pollId, closedAt, publishedAt, tally, votesHash]) => ({
			pollId,
			closedAt,
			publishedAt,
			tally,
			votesHash,
		})),
	),
};
