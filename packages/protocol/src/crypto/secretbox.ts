import nacl from 'tweetnacl';
import { concatBytes, type GetRandomBytes } from '../encoding/bytes';

export const NONCE_BYTES: number = nacl.secretbox.nonceLength;
export const ENCRYPTION_OVERHEAD_BYTES: number = NONCE_BYTES + nacl.secretbox.overheadLength;

/** Returns a random nonce followed by the XSalsa20-Poly1305 ciphertext. */
export function encryptBytes(
	key: Uint8Array,
	plaintext: Uint8Array,
	getRandomBytes: GetRandomBytes,
): Uint8Array {
	const nonce = getRandomBytes(NONCE_BYTES);
	return concatBytes(nonce, nacl.secretbox(plaintext, nonce, key));
}

/** Returns undefined if `body` was altered or was encrypted with another key. */
export function decryptBytes(key: Uint8Array, body: Uint8Array): Uint8Array | undefined {
	if (body.length < ENCRYPTION_OVERHEAD_BYTES) return undefined;
	const nonce = body.subarray(0, NONCE_BYTES);
	return nacl.secretbox.open(body.subarray(NONCE_BYTES), nonce, key) ?? undefined;
}
