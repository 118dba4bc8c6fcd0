import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { encodeUtf8, type Hex, toHex } from '../encoding/bytes';
import { KEY_BYTES } from './keyPair';

export const DOMAIN_PREFIX = 'hallvote/v1/';
export const SHA256_BYTES = 32;

export function computeSha256(bytes: Uint8Array): Hex {
	return toHex(sha256(bytes));
}

/** HKDF-SHA-256 with `hallvote/v1/<purpose>` as its info parameter. */
export function deriveKey(inputKey: Uint8Array, salt: Uint8Array, purpose: string): Uint8Array {
	return hkdf(sha256, inputKey, salt, encodeUtf8(DOMAIN_PREFIX + purpose), KEY_BYTES);
}
