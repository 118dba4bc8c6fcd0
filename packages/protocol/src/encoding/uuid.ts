import { stringify } from 'uuid';

export { parse as parseUuid } from 'uuid';

const UUID_BYTES = 16;

const VERSION_BYTE_INDEX = 6;
const VARIANT_BYTE_INDEX = 8;

function setVersion8Bits(byte: number, index: number): number {
	if (index === VERSION_BYTE_INDEX) return (byte & 0x0f) | 0x80;
	if (index === VARIANT_BYTE_INDEX) return (byte & 0x3f) | 0x80;
	return byte;
}

/** Formats the first 16 bytes of `bytes` as a version 8 UUID (RFC 9562). */
export function formatUuidV8(bytes: Uint8Array): string {
	return stringify(bytes.subarray(0, UUID_BYTES).map(setVersion8Bits));
}

export function isUuidV8(bytes: Uint8Array): boolean {
	return (
		bytes.length === UUID_BYTES &&
		bytes.every((byte, index) => byte === setVersion8Bits(byte, index))
	);
}
