import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, equalBytes } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, KEY_BYTES, type SignatureVerifier } from '../src';

const { Point } = ed25519;

/**
 * For runtimes without OpenSSL: the browser preview and the standalone Hermes VM. It evaluates the
 * cofactorless equation R = [S]B - [k]A, as OpenSSL does; noble's own `verify` is cofactored.
 */
export const verifyWithNoble: SignatureVerifier = async (publicKey, message, signature) => {
	const encodedR = signature.subarray(0, KEY_BYTES);
	const s = bytesToNumberLE(signature.subarray(KEY_BYTES));
	if (s >= Point.Fn.ORDER || !ed25519.utils.isValidPublicKey(publicKey)) return false;
	const k = Point.Fn.create(bytesToNumberLE(sha512(concatBytes(encodedR, publicKey, message))));
	const expectedR = Point.BASE.multiplyUnsafe(s).subtract(
		Point.fromBytes(publicKey).multiplyUnsafe(k),
	);
	return equalBytes(expectedR.toBytes(), encodedR);
};
