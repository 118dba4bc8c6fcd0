import {
	CONTROL_EVENT_TYPES,
	MAX_RECEIPT_VOTE_COUNT,
	NONCE_BYTES,
	type Schema,
	unsignedIntegerSchema,
} from '@hallvote/protocol';
import * as v from 'valibot';
import { FakeRelayError, type Schemas } from './FakeRelayError';

export const MAX_REQUEST_BYTES = 1_024 * 1_024;
export const MAX_ICON_BYTES = 512 * 1_024;
const MAX_CIPHERTEXT_BYTES = 64 * 1_024;
const MAX_BATCH_EVENT_COUNT = 500;
const MAX_REQUESTED_VOTE_COUNT = 1_024;

const FILTER_TYPES = [...CONTROL_EVENT_TYPES, 'vote'] as const;

function createBase64Schema(minByteLength: number, maxByteLength: number): Schema<string> {
	return v.config(
		v.pipe(
			v.string(),
			v.base64(),
			v.check((text) => {
				const byteLength = Buffer.byteLength(text, 'base64');
				return byteLength >= minByteLength && byteLength <= maxByteLength;
			}, `expected ${minByteLength} to ${maxByteLength} bytes`),
		),
		{ abortPipeEarly: true },
	);
}

const idSchema = v.pipe(v.string(), v.uuid());
const typesSchema = v.pipe(v.array(v.picklist(FILTER_TYPES)), v.nonEmpty());
const voteIdsSchema = v.pipe(v.array(idSchema), v.maxLength(MAX_REQUESTED_VOTE_COUNT));

const envelopeSchema = v.pipe(
	v.strictObject({
		v: v.literal(1),
		id: idSchema,
		type: v.picklist([...FILTER_TYPES, 'vote.receipt']),
		nonce: createBase64Schema(NONCE_BYTES, NONCE_BYTES),
		ciphertext: createBase64Schema(1, MAX_CIPHERTEXT_BYTES),
		voteIds: v.optional(
			v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(MAX_RECEIPT_VOTE_COUNT)),
		),
	}),
	v.check(
		({ type, voteIds }) => (type === 'vote.receipt') === (voteIds !== undefined),
		'voteIds must be present on vote.receipt and on no other type',
	),
);
const eventsSchema = v.pipe(
	v.array(envelopeSchema),
	v.nonEmpty(),
	v.maxLength(MAX_BATCH_EVENT_COUNT),
);

export const eventBatchSchema: Schema<Schemas['EventBatch']> = v.strictObject({
	events: eventsSchema,
});

export const eventQuerySchema = v.object({
	since: v.pipe(v.optional(v.string(), '0'), v.transform(Number), unsignedIntegerSchema),
	types: v.optional(typesSchema, [...FILTER_TYPES]),
});

export const receiptQuerySchema: Schema<Schemas['ReceiptQuery']> = v.strictObject({
	since: unsignedIntegerSchema,
	voteIds: voteIdsSchema,
});

export const clientMessageSchema: Schema<Schemas['ClientMessage']> = v.variant('type', [
	v.strictObject({
		type: v.literal('subscribe'),
		token: v.string(),
		since: unsignedIntegerSchema,
		types: typesSchema,
	}),
	v.strictObject({
		type: v.literal('event'),
		requestId: unsignedIntegerSchema,
		events: eventsSchema,
	}),
	v.strictObject({ type: v.literal('watchReceipts'), voteIds: voteIdsSchema }),
	v.strictObject({ type: v.literal('ping') }),
]);

/** Throws an `invalid_request` error that names the first invalid field and every invalid event. */
export function parseInput<Output>(schema: Schema<Output>, input: unknown): Output {
	const result = v.safeParse(schema, input);
	if (result.success) return result.output;
	const [firstIssue] = result.issues;
	const eventIndexes = result.issues.flatMap(
		(issue) => /^events\.(\d+)/.exec(v.getDotPath(issue) ?? '')?.[1] ?? [],
	);
	throw new FakeRelayError(
		'invalid_request',
		`${v.getDotPath(firstIssue) ?? 'body'}: ${firstIssue.message}`,
		[...new Set(eventIndexes)].map(Number),
	);
}

export function parseJson(text: string): unknown {
	return parseInput(v.pipe(v.string(), v.parseJson()), text);
}
