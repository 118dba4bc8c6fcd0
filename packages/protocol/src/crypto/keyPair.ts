import { ed25519 } from '@noble/curves/ed25519.js';
import { fromHex, type Hex, toHex } from '../encoding/bytes';

export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;

// On Hermes, this table takes a third as long to build as the default one, and signs nearly as fast.
const DEFAULT_WINDOW_BITS = 4;
let tableWindowBits = 0;

export interface KeyPair {
	/** The Ed25519 private key of RFC 8032. */
	seed: Hex;
	publicKey: Hex;
}

export function createKeyPair(seed: Uint8Array): KeyPair {
	return { seed: toHex(seed), publicKey: toHex(ed25519.getPublicKey(seed)) };
}

/**
 * Builds the multiplication table, which would otherwise delay the first signature. A larger
 * `windowBits` takes longer and then signs faster. Does nothing if such a table exists.
 */
export function prepareSigning(windowBits = DEFAULT_WINDOW_BITS): void {
	if (windowBits <= tableWindowBits) return;
	tableWindowBits = windowBits;
	ed25519.Point.BASE.precompute(windowBits, false);
}

export function signMessage(keyPair: KeyPair, message: Uint8Array): Hex {
	return toHex(ed25519.sign(message, fromHex(keyPair.seed)));
}
