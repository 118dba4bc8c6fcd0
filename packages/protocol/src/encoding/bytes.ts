export { fromBase64, fromBase64url, toBase64, toBase64url } from '@exodus/bytes/base64.js';
export { fromHex, toHex } from '@exodus/bytes/hex.js';
export { utf8fromString as encodeUtf8 } from '@exodus/bytes/utf8.js';
export { concatBytes } from '@noble/hashes/utils.js';

/** Bytes in lower-case hexadecimal. Values of equal length compare in the order of their bytes. */
export type Hex = string;

/** Returns `byteLength` cryptographically secure random bytes. */
export type GetRandomBytes = (byteLength: number) => Uint8Array;
