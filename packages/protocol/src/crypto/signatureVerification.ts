import { fromHex, type Hex, toHex } from '../encoding/bytes';
import { KEY_BYTES, SIGNATURE_BYTES } from './keyPair';

/** Evaluates the cofactorless Ed25519 equation and rejects S ≥ L. Call it via `verifySignature`. */
export type SignatureVerifier = (
	publicKey: Uint8Array,
	message: Uint8Array,
	signature: Uint8Array,
) => Promise<boolean>;

interface SignedMessage {
	publicKey: Hex;
	message: Uint8Array;
	signature: Hex;
}

// Big-endian, so that string comparison is numeric comparison.
const FIELD_PRIME = '7fffffffffffffffffffffffffffffffffffffffffffffffffffffffffffffed';
const SMALL_ORDER_Y_COORDINATES = new Set([
	'0000000000000000000000000000000000000000000000000000000000000000',
	'0000000000000000000000000000000000000000000000000000000000000001',
	'05fc536d880238b13933c6d305acdfd5f098eff289f4c345b027b2c28f95e826',
	'7a03ac9277fdc74ec6cc392cfa53202a0f67100d760b3cba4fd84d3d706a17c7',
	'7fffffffffffffffffffffffffffffffffffffffffffffffffffffffffffffec',
]);

/** Compares bytes because decoding a point takes milliseconds on Hermes. */
function isAcceptablePoint(encodedPoint: Uint8Array): boolean {
	const bigEndianBytes = encodedPoint.slice().reverse();
	// The top bit is the sign of x.
	bigEndianBytes[0] = (bigEndianBytes[0] ?? 0) & 0x7f;
	const y = toHex(bigEndianBytes);
	return y < FIELD_PRIME && !SMALL_ORDER_Y_COORDINATES.has(y);
}

/**
 * Ed25519 implementations disagree on non-canonical and small-order points. Rejecting both before
 * calling `verifier` makes every phone reach the same verdict.
 */
export async function verifySignature(
	verifier: SignatureVerifier,
	signedMessage: SignedMessage,
): Promise<boolean> {
	const publicKey = fromHex(signedMessage.publicKey);
	const signature = fromHex(signedMessage.signature);
	return (
		publicKey.length === KEY_BYTES &&
		signature.length === SIGNATURE_BYTES &&
		isAcceptablePoint(publicKey) &&
		isAcceptablePoint(signature.subarray(0, KEY_BYTES)) &&
		verifier(publicKey, signedMessage.message, signature)
	);
}
