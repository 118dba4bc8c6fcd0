import { sha256 } from '@noble/hashes/sha2.js';
import { encodeUtf8 } from '../src';

export interface SeededRandom {
	getBytes(byteLength: number): Uint8Array;
	/** Uniform in [0, 1). */
	getFraction(): number;
}

/** A deterministic generator for tests and simulations. It is not cryptographically secure. */
export function createSeededRandom(seed: number | string): SeededRandom {
	const state = new DataView(sha256(encodeUtf8(String(seed))).buffer);
	let [x, y, z, w] = [state.getInt32(0), state.getInt32(4), state.getInt32(8), state.getInt32(12)];

	// Marsaglia's xorshift128.
	function generateUint32(): number {
		const mixed = x ^ (x << 11);
		x = y;
		y = z;
		z = w;
		w ^= (w >>> 19) ^ mixed ^ (mixed >>> 8);
		return w >>> 0;
	}

	return {
		getBytes: (byteLength) => new Uint8Array(byteLength).map(() => generateUint32() >>> 24),
		getFraction: () => generateUint32() / 2 ** 32,
	};
}
