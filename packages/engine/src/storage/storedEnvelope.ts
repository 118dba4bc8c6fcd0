import {
	type Envelope,
	type EnvelopeCodec,
	type EventType,
	fromBase64,
	toBase64,
	type VerifiedEvent,
} from '@hallvote/protocol';
import { EngineError } from '../api/EngineError';

/** A verified event at rest: still encrypted, with `body` in base64. */
export interface StoredEnvelope<Type extends EventType = EventType> {
	id: string;
	type: Type;
	body: string;
}

export function toStoredEnvelope<Type extends EventType>(event: {
	id: string;
	type: Type;
	envelope: Envelope;
}): StoredEnvelope<Type> {
	return { id: event.id, type: event.type, body: toBase64(event.envelope.body) };
}

export function toEnvelope({ type, body }: StoredEnvelope): Envelope {
	return { type, body: fromBase64(body) };
}

/** The signature was verified before the event was stored, so it is not verified again. */
export function restoreEvent<Type extends EventType>(
	codec: EnvelopeCodec,
	storedEnvelope: StoredEnvelope<Type>,
): VerifiedEvent<Type> {
	const envelope = toEnvelope(storedEnvelope);
	const event = codec.decryptEnvelope(envelope);
	if (event === undefined) {
		throw new EngineError('storageFailed', `A stored event of type ${envelope.type} is corrupt`);
	}
	return { ...event, id: storedEnvelope.id, envelope } as VerifiedEvent<Type>;
}
