import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { KEY_BYTES, type KeyPair, SIGNATURE_BYTES } from '../crypto/keyPair';
import { decryptBytes, encryptBytes } from '../crypto/secretbox';
import type { SignatureVerifier } from '../crypto/signatureVerification';
import { concatBytes, fromHex, type GetRandomBytes, type Hex, toHex } from '../encoding/bytes';
import { formatUuidV8 } from '../encoding/uuid';
import type { GroupKeys } from '../identity/groupKeys';
import { MAX_ENVELOPE_BODY_BYTES } from '../limits';
import type {
	Envelope,
	EventPayloads,
	EventType,
	SignedEvent,
	VerifiedEvent,
	VerifiedEventOf,
} from './event';
import { signEvent, verifyEventSignature } from './eventSignature';
import { decodePayload } from './payloadEncoding';

const PAYLOAD_OFFSET = KEY_BYTES + SIGNATURE_BYTES;

export type EnvelopeError = 'malformedEnvelope' | 'invalidSignature';

/**
 * Converts one group's events to and from envelopes. The plaintext is the author's public key, the
 * signature and the payload. A signature in clear would link a sender to a row of the export.
 */
export class EnvelopeCodec {
	/** Cloned for each id, which saves half of the hash compressions. */
	private readonly eventIdHmac: ReturnType<typeof hmac.create>;

	constructor(
		private readonly groupKeys: GroupKeys,
		private readonly getRandomBytes: GetRandomBytes,
	) {
		this.eventIdHmac = hmac.create(sha256, groupKeys.inviteKey);
	}

	/** Depends on the signature alone, so a re-encrypted copy of an event has the same id. */
	computeEventId(signature: Hex): string {
		return formatUuidV8(this.eventIdHmac.clone().update(fromHex(signature)).digest());
	}

	/** Signs and encrypts a new event. */
	createEvent<Type extends EventType>(
		author: KeyPair,
		type: Type,
		payload: EventPayloads[Type],
	): VerifiedEventOf<Type> {
		const event = signEvent(this.groupKeys.groupId, author, type, payload);
		const envelope = this.encryptEvent(event as SignedEvent);
		return { ...event, id: this.computeEventId(event.signature), envelope };
	}

	encryptEvent({ type, authorKey, signature, payloadBytes }: SignedEvent): Envelope {
		const plaintext = concatBytes(fromHex(authorKey), fromHex(signature), payloadBytes);
		const body = encryptBytes(this.groupKeys.inviteKey, plaintext, this.getRandomBytes);
		if (body.length > MAX_ENVELOPE_BODY_BYTES) {
			throw new RangeError(
				`body length ${body.length} exceeds MAX_ENVELOPE_BODY_BYTES ${MAX_ENVELOPE_BODY_BYTES}`,
			);
		}
		return { type, body };
	}

	/** Decrypts `envelope` and verifies the signature in it. */
	async verifyEnvelope(
		verifier: SignatureVerifier,
		envelope: Envelope,
	): Promise<VerifiedEvent | EnvelopeError> {
		const event = this.decryptEnvelope(envelope);
		if (!event) return 'malformedEnvelope';
		const isValid = await verifyEventSignature(verifier, this.groupKeys.groupId, event);
		return isValid
			? { ...event, id: this.computeEventId(event.signature), envelope }
			: 'invalidSignature';
	}

	/** Does not verify the signature. Returns undefined if `body` does not decrypt and decode. */
	decryptEnvelope({ type, body }: Envelope): SignedEvent | undefined {
		if (body.length > MAX_ENVELOPE_BODY_BYTES) return undefined;
		const plaintext = decryptBytes(this.groupKeys.inviteKey, body);
		if (plaintext === undefined) return undefined;
		const payloadBytes = plaintext.subarray(PAYLOAD_OFFSET);
		const payload = decodePayload(type, payloadBytes);
		if (payload === undefined) return undefined;
		const authorKey = toHex(plaintext.subarray(0, KEY_BYTES));
		const signature = toHex(plaintext.subarray(KEY_BYTES, PAYLOAD_OFFSET));
		return { type, authorKey, signature, payload, payloadBytes } as SignedEvent;
	}
}
