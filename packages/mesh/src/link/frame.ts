/** The payload of the smallest ATT MTU. A link uses it until the handshake has agreed on more. */
export const MIN_FRAME_BYTES = 20;
/** Android 13 and later reject longer characteristic values. */
export const MAX_FRAME_BYTES = 512;
export const FRAME_HEADER_BYTES = 1;
export const WINDOW_FRAME_COUNT = 8;

/** Both header fields have 4 bits. The value 15 is reserved for `CLOSE_FRAME`. */
const FRAME_NUMBER_MODULUS = 15;
const CLOSE_HEADER = 0xff;

/** Tells the peer to disconnect. It is outside the window, so it can be sent at any time. */
export const CLOSE_FRAME: Uint8Array = Uint8Array.of(CLOSE_HEADER);

/** A frame with no bytes after its header is not counted: it is an acknowledgement or heartbeat. */
export interface FrameHeader {
	/** The number of data frames that the sender wrote before this frame, modulo 15. */
	sequenceNumber: number;
	/** The number of data frames that the sender has processed, modulo 15. */
	acknowledgementNumber: number;
}

/** The peer sent bytes that a correct implementation on a lossless connection would not. */
export class LinkProtocolError extends Error {
	override readonly name = 'LinkProtocolError';
}

export function encodeFrameHeader(sentFrameCount: number, processedFrameCount: number): number {
	return (
		((sentFrameCount % FRAME_NUMBER_MODULUS) << 4) | (processedFrameCount % FRAME_NUMBER_MODULUS)
	);
}

export function decodeFrameHeader(frame: Uint8Array): FrameHeader | 'close' {
	const header = frame[0];
	if (header === undefined || frame.length > MAX_FRAME_BYTES) {
		throw new LinkProtocolError(`frameLength ${frame.length} is outside 1 to ${MAX_FRAME_BYTES}`);
	}
	if (header === CLOSE_HEADER) return 'close';
	const sequenceNumber = header >> 4;
	const acknowledgementNumber = header & 0x0f;
	if (Math.max(sequenceNumber, acknowledgementNumber) >= FRAME_NUMBER_MODULUS) {
		throw new LinkProtocolError(`frame header ${header} is reserved`);
	}
	return { sequenceNumber, acknowledgementNumber };
}

/** Returns how many frames a header field is ahead of the local `frameCount`, modulo 15. */
export function getFrameDistance(frameCount: number, frameNumber: number): number {
	const distance = frameNumber - (frameCount % FRAME_NUMBER_MODULUS);
	return distance < 0 ? distance + FRAME_NUMBER_MODULUS : distance;
}
