import type { OutboundMessage } from '../transport/MeshTransport';
import { LinkProtocolError } from './frame';

/** Leaves room for the largest envelope and the fields around it. */
export const MAX_MESSAGE_BYTES = 80_000;

/** A big-endian integer: 7 bits of channel, then 17 bits of payload length. */
export const MESSAGE_HEADER_BYTES = 3;
const LENGTH_BITS = 17;

/** Channel n, from 1, is the group at index n - 1 in the sender's latest list of proofs. */
export const LINK_CONTROL_CHANNEL = 0;
export const MAX_GROUP_COUNT = 127;

interface LinkControlMessage extends Pick<OutboundMessage, 'payload' | 'onStatus'> {
	priority: 'linkControl';
}

export type LinkMessage = OutboundMessage | LinkControlMessage;

export interface InboundMessage {
	channel: number;
	payload: Uint8Array;
}

export function encodeMessage(channel: number, payload: Uint8Array): Uint8Array {
	const header = (channel << LENGTH_BITS) | payload.length;
	const bytes = new Uint8Array(MESSAGE_HEADER_BYTES + payload.length);
	bytes[0] = header >> 16;
	bytes[1] = header >> 8;
	bytes[2] = header;
	bytes.set(payload, MESSAGE_HEADER_BYTES);
	return bytes;
}

/** Returns a message with a zero-filled payload of the length that `header` declares. */
export function allocateMessage(header: number): InboundMessage {
	const messageLength = header & ((1 << LENGTH_BITS) - 1);
	if (messageLength > MAX_MESSAGE_BYTES) {
		throw new LinkProtocolError(
			`messageLength ${messageLength} exceeds MAX_MESSAGE_BYTES ${MAX_MESSAGE_BYTES}`,
		);
	}
	return { channel: header >> LENGTH_BITS, payload: new Uint8Array(messageLength) };
}
