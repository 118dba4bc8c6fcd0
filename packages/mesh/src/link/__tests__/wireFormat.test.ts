import { concatBytes, encodeMessagePack, MAX_ENVELOPE_BODY_BYTES } from '@hallvote/protocol';
import fc from 'fast-check';
import { encodeMeshMessage } from '../../group/meshMessage';
import {
	CLOSE_FRAME,
	decodeFrameHeader,
	encodeFrameHeader,
	getFrameDistance,
	LinkProtocolError,
	MAX_FRAME_BYTES,
	MIN_FRAME_BYTES,
	WINDOW_FRAME_COUNT,
} from '../frame';
import { decodeHandshakeMessage, LINK_PROTOCOL_VERSION } from '../handshakeMessage';
import { CHALLENGE_BYTES, PROOF_BYTES } from '../membershipProof';
import {
	encodeMessage,
	MAX_GROUP_COUNT,
	MAX_MESSAGE_BYTES,
	MESSAGE_HEADER_BYTES,
} from '../message';
import { MessageDecoder } from '../MessageDecoder';

fc.configureGlobal({ seed: 1, numRuns: 500 });

function decodeStream(bytes: Uint8Array, chunkLength = MAX_FRAME_BYTES - 1) {
	const decoder = new MessageDecoder();
	const messages = [];
	for (let offset = 0; offset < bytes.length; offset += chunkLength) {
		const frame = Uint8Array.of(0, ...bytes.subarray(offset, offset + chunkLength));
		messages.push(...decoder.decodeFrame(frame));
	}
	return messages;
}

describe('frame header', () => {
	it('holds the sequence number in the high bits and the acknowledgement in the low bits', () => {
		expect(encodeFrameHeader(17, 14)).toBe(0x2e);
	});

	it('preserves every distance within the window, across the wrap-around', () => {
		fc.assert(
			fc.property(fc.nat(), fc.nat(WINDOW_FRAME_COUNT), (frameCount, distance) => {
				const header = decodeFrameHeader(
					Uint8Array.of(encodeFrameHeader(frameCount + distance, 0)),
				);

				expect(getFrameDistance(frameCount, header.sequenceNumber)).toBe(distance);
			}),
		);
	});

	it('identifies the close frame', () => {
		expect(decodeFrameHeader(CLOSE_FRAME)).toBe('close');
	});

	it.each([1, MAX_FRAME_BYTES])('is accepted in a frame of %i bytes', (frameLength) => {
		expect(decodeFrameHeader(new Uint8Array(frameLength))).toHaveProperty('sequenceNumber', 0);
	});

	it.each([0, MAX_FRAME_BYTES + 1])('is rejected in a frame of %i bytes', (frameLength) => {
		expect(() => decodeFrameHeader(new Uint8Array(frameLength))).toThrow(
			`frameLength ${frameLength}`,
		);
	});

	it.each([0xf0, 0x0f])('is rejected with the reserved value %i', (header) => {
		expect(() => decodeFrameHeader(Uint8Array.of(header))).toThrow('reserved');
	});
});

describe('message stream', () => {
	it('is reassembled wherever the frames cut it', () => {
		const message = fc.record({
			channel: fc.nat(MAX_GROUP_COUNT),
			payload: fc.uint8Array({ maxLength: 60, size: 'max' }),
		});
		fc.assert(
			fc.property(fc.array(message), fc.integer({ min: 1, max: 80 }), (messages, chunkLength) => {
				const encoded = messages.map(({ channel, payload }) => encodeMessage(channel, payload));

				expect(decodeStream(concatBytes(...encoded), chunkLength)).toEqual(messages);
			}),
		);
	});

	it('carries a message of MAX_MESSAGE_BYTES on the last channel', () => {
		const [message] = decodeStream(
			encodeMessage(MAX_GROUP_COUNT, new Uint8Array(MAX_MESSAGE_BYTES)),
		);

		expect([message.channel, message.payload.length]).toEqual([MAX_GROUP_COUNT, MAX_MESSAGE_BYTES]);
	});

	it('rejects a longer message as soon as its header arrives', () => {
		const bytes = encodeMessage(1, new Uint8Array(MAX_MESSAGE_BYTES + 1));

		expect(() => decodeStream(bytes.subarray(0, MESSAGE_HEADER_BYTES))).toThrow(
			'messageLength 80001 exceeds MAX_MESSAGE_BYTES 80000',
		);
	});

	it('has room for the largest envelope', () => {
		const envelope = {
			type: 'poll.upsert',
			body: new Uint8Array(MAX_ENVELOPE_BODY_BYTES),
		} as const;

		const payload = encodeMeshMessage({ kind: 'event', hopCount: 12, envelope });

		expect(payload.length).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
	});
});

describe('handshake message', () => {
	const createHello = ({
		version = LINK_PROTOCOL_VERSION,
		maxFrameLength = MIN_FRAME_BYTES,
		challengeLength = CHALLENGE_BYTES,
	}) => ['hello', version, maxFrameLength, new Uint8Array(challengeLength)];
	const createProofs = (proofCount: number, proofLength = PROOF_BYTES) => [
		'proofs',
		Array(proofCount).fill(new Uint8Array(proofLength)),
	];

	it.each([
		['the smallest frame length', createHello({ maxFrameLength: MIN_FRAME_BYTES })],
		['the largest frame length', createHello({ maxFrameLength: MAX_FRAME_BYTES })],
		['MAX_GROUP_COUNT proofs', createProofs(MAX_GROUP_COUNT)],
	])('is accepted with %s', (_description, message) => {
		expect(decodeHandshakeMessage(encodeMessagePack(message))).toEqual(message);
	});

	it.each([
		['too small a frame length', createHello({ maxFrameLength: MIN_FRAME_BYTES - 1 })],
		['too large a frame length', createHello({ maxFrameLength: MAX_FRAME_BYTES + 1 })],
		['another version', createHello({ version: LINK_PROTOCOL_VERSION + 1 })],
		['a short challenge', createHello({ challengeLength: CHALLENGE_BYTES - 1 })],
		['too many proofs', createProofs(MAX_GROUP_COUNT + 1)],
		['a short proof', createProofs(1, PROOF_BYTES - 1)],
		['an infinite RSSI', ['admission', 'accepted', Infinity]],
	])('is rejected with %s', (_description, message) => {
		expect(() => decodeHandshakeMessage(encodeMessagePack(message))).toThrow(LinkProtocolError);
	});
});

it.each([
	['frame header', decodeFrameHeader],
	['message stream', decodeStream],
	['handshake message', decodeHandshakeMessage],
])('throws nothing but LinkProtocolError for arbitrary bytes as a %s', (_name, decodeBytes) => {
	fc.assert(
		fc.property(fc.uint8Array({ maxLength: 600, size: 'max' }), (bytes) => {
			try {
				decodeBytes(bytes);
				return true;
			} catch (error) {
				return error instanceof LinkProtocolError;
			}
		}),
	);
});
