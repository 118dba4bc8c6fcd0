import { DOMAIN_PREFIX } from '../crypto/hashing';
import { type KeyPair, signMessage } from '../crypto/keyPair';
import { type SignatureVerifier, verifySignature } from '../crypto/signatureVerification';
import { concatBytes, encodeUtf8 } from '../encoding/bytes';
import type { Vote, VotePayload } from '../polls/vote';
import type { EventPayloads, EventType, SignedEvent, SignedEventOf } from './event';
import { decodePayload, encodePayload } from './payloadEncoding';

/** A vote signs text, so that an export can be checked from its columns alone. */
export function encodeVoteMessage(
	groupId: string,
	{ pollId, seq, ts, kind, value }: VotePayload,
): Uint8Array {
	return encodeUtf8(
		`${DOMAIN_PREFIX}vote\n${groupId}\n${pollId}\n${seq}\n${ts}\n${kind}\n${value}`,
	);
}

function encodeSignedMessage(
	groupId: string,
	{ type, payload, payloadBytes }: Omit<SignedEventOf<EventType>, 'authorKey' | 'signature'>,
): Uint8Array {
	if (type === 'vote') return encodeVoteMessage(groupId, payload as VotePayload);
	return concatBytes(encodeUtf8(`${DOMAIN_PREFIX}${type}\n${groupId}\n`), payloadBytes);
}

/** @throws RangeError if `payload` breaks a limit, because every receiver would reject it. */
export function signEvent<Type extends EventType>(
	groupId: string,
	author: KeyPair,
	type: Type,
	payload: EventPayloads[Type],
): SignedEventOf<Type> {
	const payloadBytes = encodePayload(type, payload);
	if (decodePayload(type, payloadBytes) === undefined) {
		throw new RangeError(`payload does not match the schema of event type ${type}`);
	}
	const signature = signMessage(
		author,
		encodeSignedMessage(groupId, { type, payload, payloadBytes }),
	);
	return { type, authorKey: author.publicKey, signature, payload, payloadBytes };
}

export function verifyEventSignature(
	verifier: SignatureVerifier,
	groupId: string,
	event: SignedEvent,
): Promise<boolean> {
	const message = encodeSignedMessage(groupId, event);
	return verifySignature(verifier, {
		publicKey: event.authorKey,
		message,
		signature: event.signature,
	});
}

/** Verifies a vote that has no encoded payload, such as a row of an export. */
export function verifyVoteSignature(
	verifier: SignatureVerifier,
	groupId: string,
	{ authorKey, payload, signature }: Vote,
): Promise<boolean> {
	const message = encodeVoteMessage(groupId, payload);
	return verifySignature(verifier, { publicKey: authorKey, message, signature });
}
