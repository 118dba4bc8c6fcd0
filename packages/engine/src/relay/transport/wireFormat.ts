import {
	concatBytes,
	CONTROL_EVENT_TYPES,
	type Envelope,
	fromBase64,
	NONCE_BYTES,
	type Schema,
	toBase64,
	unsignedIntegerSchema,
} from '@hallvote/protocol';
import * as v from 'valibot';
import type { components } from '../api.generated';

type Schemas = components['schemas'];
export type WireEnvelope = Schemas['Envelope'];
export type WireEventType = Schemas['EventType'];
export type ClientMessage = Schemas['ClientMessage'];

/** Events are validated one by one, so that a malformed event does not hide the rest. */
type WithUnvalidatedEvents<Body> = Omit<Body, 'events'> & { events: unknown[] };

export type EventPage = WithUnvalidatedEvents<Schemas['EventPage']>;
export type ErrorBody = Pick<Schemas['ErrorBody'], 'status' | 'refusedEventIndexes'>;
export type DataMessage =
	WithUnvalidatedEvents<Schemas['EventMessage']> | WithUnvalidatedEvents<Schemas['ReceiptMessage']>;
/** Uploads use HTTP, so the socket never carries an `ack`. */
type ServerMessage =
	| DataMessage
	| Schemas['PongMessage']
	| (Pick<Schemas['ErrorMessage'], 'type'> & { error: ErrorBody });

const epochSchema = v.pipe(v.string(), v.uuid());
const eventsSchema = v.array(v.unknown());
const pageEntries = {
	events: eventsSchema,
	nextSince: unsignedIntegerSchema,
	hasMore: v.boolean(),
	epoch: v.nullable(epochSchema),
};

export const eventPageSchema: Schema<EventPage> = v.object(pageEntries);
export const batchAckSchema: Schema<Schemas['BatchAck']> = v.object({ epoch: epochSchema });
export const errorBodySchema: Schema<ErrorBody> = v.object({
	status: unsignedIntegerSchema,
	refusedEventIndexes: v.array(unsignedIntegerSchema),
});
export const serverMessageSchema: Schema<ServerMessage> = v.variant('type', [
	v.object({ type: v.literal('event'), ...pageEntries }),
	v.object({ type: v.literal('receipt'), events: eventsSchema }),
	v.object({ type: v.literal('error'), error: errorBodySchema }),
	v.object({ type: v.literal('pong') }),
]);

/** `id` and `voteIds` are unsigned, so they are never read. */
const envelopeSchema: Schema<Omit<WireEnvelope, 'id' | 'voteIds'>> = v.object({
	v: v.literal(1),
	type: v.picklist([...CONTROL_EVENT_TYPES, 'vote', 'vote.receipt']),
	nonce: v.string(),
	ciphertext: v.string(),
});

/** `envelope` must not be a chat message or a beacon. */
export function encodeEnvelope({ id, envelope }: { id: string; envelope: Envelope }): WireEnvelope {
	return {
		v: 1,
		id,
		type: envelope.type as WireEventType,
		nonce: toBase64(envelope.body.subarray(0, NONCE_BYTES)),
		ciphertext: toBase64(envelope.body.subarray(NONCE_BYTES)),
	};
}

/** Returns undefined if `event` is malformed or its type is not in `expectedTypes`. */
export function decodeEnvelope(
	event: unknown,
	expectedTypes: readonly WireEventType[],
): Envelope | undefined {
	try {
		const { type, nonce, ciphertext } = v.parse(envelopeSchema, event);
		if (!expectedTypes.includes(type)) return undefined;
		return { type, body: concatBytes(fromBase64(nonce), fromBase64(ciphertext)) };
	} catch {
		return undefined;
	}
}
