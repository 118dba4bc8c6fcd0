import {
	createHexListSchema,
	decodeMessagePack,
	encodeMessagePack,
	type Envelope,
	EVENT_TYPES,
	fromHex,
	parseUuid,
	type Schema,
	unsignedIntegerSchema,
	uuidSchema,
	VOTE_ID_PREFIX_BYTES,
} from '@hallvote/protocol';
import * as v from 'valibot';
import {
	MAX_DIGEST_RANGE_COUNT,
	MAX_QUERY_COUNT,
	MAX_QUERY_EVENT_COUNT,
	RANGE_PREFIX_PATTERN,
	type RangeFingerprint,
	type RangeQuery,
} from '../digest/ranges';
import { CONTROL_LOG_ID } from '../MeshGroup';

const MAX_BEACON_DISTANCE = 1_000;

interface MessageContents {
	/** `hopCount` includes the link that carries the message. It is 0 for a requested event. */
	event: { hopCount: number; envelope: Envelope };
	/** A reply follows the events that answer a request, and ends it. */
	digest: { isReply: boolean; ranges: RangeFingerprint[] };
	request: { queries: RangeQuery[] };
	/** `distance` is the number of links between the admin and the sender. */
	beacon: { distance: number; body: Uint8Array };
	/** `backlog` is the length of the sender's queue, in units of `BACKLOG_UNIT_VOTE_COUNT`. */
	routedVote: { routeId: number; hopCount: number; backlog: number; body: Uint8Array };
	receipt: { body: Uint8Array };
	/** Carries an encoded `event`, `digest` or `request` from one admin to another. */
	tunnel: { routeId: number; returnRouteId: number; hopCount: number; payload: Uint8Array };
	/** Whether votes for one admin are waiting in the sender's queue. */
	queueState: { routeId: number; hasBacklog: boolean };
}

type MessageKind = keyof MessageContents;

export type MeshMessage<Kinds extends MessageKind = MessageKind> = {
	[Kind in Kinds]: { kind: Kind } & MessageContents[Kind];
}[Kinds];

/** The index of a kind in this list is its code, so the order is part of the format. */
const MESSAGE_KINDS: readonly MessageKind[] = [
	'event',
	'digest',
	'request',
	'beacon',
	'routedVote',
	'receipt',
	'tunnel',
	'queueState',
];

function toLogIdField(logId: string): Uint8Array | null {
	return logId === CONTROL_LOG_ID ? null : parseUuid(logId);
}

function toFields(message: MeshMessage): unknown[] {
	switch (message.kind) {
		case 'event':
			return [message.hopCount, EVENT_TYPES.indexOf(message.envelope.type), message.envelope.body];
		case 'digest':
			return [
				message.isReply,
				message.ranges.map((range) => [toLogIdField(range.logId), range.prefix, range.fingerprint]),
			];
		case 'request':
			return [
				message.queries.map(({ logId, prefix, heldIdPrefixes }) => [
					toLogIdField(logId),
					prefix,
					heldIdPrefixes && fromHex(heldIdPrefixes.join('')),
				]),
			];
		case 'beacon':
			return [message.distance, message.body];
		case 'receipt':
			return [message.body];
		case 'routedVote':
			return [message.routeId, message.hopCount, message.backlog, message.body];
		case 'tunnel':
			return [message.routeId, message.returnRouteId, message.hopCount, message.payload];
		case 'queueState':
			return [message.routeId, message.hasBacklog];
	}
}

function createTupleSchema<const Items extends v.TupleItems, const Output>(
	items: Items,
	fromFields: (fields: v.InferOutput<v.StrictTupleSchema<Items, undefined>>) => Output,
): Schema<Output> {
	return v.pipe(v.strictTuple(items), v.transform(fromFields));
}

const integer = unsignedIntegerSchema;
/** Clamped and not rejected, or a neighbour could make this phone's own copies invalid. */
const distance = v.pipe(integer, v.toMaxValue(MAX_BEACON_DISTANCE));
const bytes = v.instance(Uint8Array);
const logId = v.pipe(
	v.nullable(uuidSchema),
	v.transform((pollId) => pollId ?? CONTROL_LOG_ID),
);
const prefix = v.pipe(v.string(), v.regex(RANGE_PREFIX_PATTERN));
const eventType = v.pipe(
	integer,
	v.transform((code) => EVENT_TYPES[code]),
	v.picklist(EVENT_TYPES),
);
const range = createTupleSchema([logId, prefix, integer], ([logId, prefix, fingerprint]) => ({
	logId,
	prefix,
	fingerprint,
}));
const query = createTupleSchema(
	[logId, prefix, v.nullable(createHexListSchema(VOTE_ID_PREFIX_BYTES, MAX_QUERY_EVENT_COUNT))],
	([logId, prefix, heldIdPrefixes]) => ({ logId, prefix, heldIdPrefixes }),
);

const SCHEMAS: { [Kind in MessageKind]: Schema<MessageContents[Kind]> } = {
	event: createTupleSchema([integer, eventType, bytes], ([hopCount, type, body]) => ({
		hopCount,
		envelope: { type, body },
	})),
	digest: createTupleSchema(
		[v.boolean(), v.pipe(v.array(range), v.maxLength(MAX_DIGEST_RANGE_COUNT))],
		([isReply, ranges]) => ({ isReply, ranges }),
	),
	request: createTupleSchema(
		[v.pipe(v.array(query), v.maxLength(MAX_QUERY_COUNT))],
		([queries]) => ({ queries }),
	),
	beacon: createTupleSchema([distance, bytes], ([distance, body]) => ({ distance, body })),
	routedVote: createTupleSchema(
		[integer, integer, integer, bytes],
		([routeId, hopCount, backlog, body]) => ({ routeId, hopCount, backlog, body }),
	),
	receipt: createTupleSchema([bytes], ([body]) => ({ body })),
	tunnel: createTupleSchema(
		[integer, integer, integer, bytes],
		([routeId, returnRouteId, hopCount, payload]) => ({
			routeId,
			returnRouteId,
			hopCount,
			payload,
		}),
	),
	queueState: createTupleSchema([integer, v.boolean()], ([routeId, hasBacklog]) => ({
		routeId,
		hasBacklog,
	})),
};

const fieldListSchema = v.instance(Array);

/** Encodes a MessagePack array: the code of the kind, then the fields. */
export function encodeMeshMessage(message: MeshMessage): Uint8Array {
	return encodeMessagePack([MESSAGE_KINDS.indexOf(message.kind), ...toFields(message)]);
}

/** Returns undefined if `payload` is malformed. Never throws. */
export function decodeMeshMessage(payload: Uint8Array): MeshMessage | undefined {
	const [code, ...fields] = decodeMessagePack(fieldListSchema, payload) ?? [];
	const kind = typeof code === 'number' ? MESSAGE_KINDS[code] : undefined;
	if (kind === undefined) return undefined;
	const result = v.safeParse(SCHEMAS[kind], fields, { abortEarly: true });
	return result.success ? ({ kind, ...result.output } as MeshMessage) : undefined;
}
