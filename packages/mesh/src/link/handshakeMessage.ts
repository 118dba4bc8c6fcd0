import { createBytesSchema, decodeMessagePack, type Schema } from '@hallvote/protocol';
import * as v from 'valibot';
import { LinkProtocolError, MAX_FRAME_BYTES, MIN_FRAME_BYTES } from './frame';
import { CHALLENGE_BYTES, PROOF_BYTES } from './membershipProof';
import { MAX_GROUP_COUNT } from './message';

export const LINK_PROTOCOL_VERSION = 1;

/**
 * One side's decision on a new link, which is established if either side requires it or both
 * accept it. A side that refused then closes another link to stay within its limits.
 */
const ADMISSIONS = ['required', 'accepted', 'refused'] as const;

export type Admission = (typeof ADMISSIONS)[number];

export type HandshakeMessage =
	| [type: 'hello', version: number, maxFrameLength: number, challenge: Uint8Array]
	| [type: 'proofs', proofs: Uint8Array[]]
	| [type: 'admission', admission: Admission, rssi: number];

const frameLengthSchema = v.pipe(
	v.number(),
	v.integer(),
	v.minValue(MIN_FRAME_BYTES),
	v.maxValue(MAX_FRAME_BYTES),
);

const handshakeMessageSchema: Schema<HandshakeMessage> = v.union([
	v.strictTuple([
		v.literal('hello'),
		v.literal(LINK_PROTOCOL_VERSION),
		frameLengthSchema,
		createBytesSchema(CHALLENGE_BYTES),
	]),
	v.strictTuple([
		v.literal('proofs'),
		v.pipe(v.array(createBytesSchema(PROOF_BYTES)), v.maxLength(MAX_GROUP_COUNT)),
	]),
	v.strictTuple([v.literal('admission'), v.picklist(ADMISSIONS), v.pipe(v.number(), v.finite())]),
]);

export function decodeHandshakeMessage(payload: Uint8Array): HandshakeMessage {
	const message = decodeMessagePack(handshakeMessageSchema, payload);
	if (!message) {
		throw new LinkProtocolError(
			`payload of ${payload.length} bytes is not a version ${LINK_PROTOCOL_VERSION} handshake message`,
		);
	}
	return message;
}

export function isLinkAdmitted(localAdmission: Admission, peerAdmission: Admission): boolean {
	const admissions = [localAdmission, peerAdmission];
	return admissions.includes('required') || !admissions.includes('refused');
}
