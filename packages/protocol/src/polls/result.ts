import { sha256 } from '@noble/hashes/sha2.js';
import { fromHex, type Hex, toHex } from '../encoding/bytes';
import { MAX_RESULT_WRITE_IN_COUNT } from '../limits';
import type { Tally } from './poll';
import type { Vote } from './vote';

const SIGNATURES_PER_YIELD = 100;

/** Awaited between slices of a long computation, so that the caller can let the UI run. */
export type YieldControl = () => Promise<void>;

/** SHA-256 of the signatures of `countedVotes`, sorted and concatenated. */
export async function computeVotesHash(
	countedVotes: readonly Vote[],
	yieldControl?: YieldControl,
): Promise<Hex> {
	const signatures = countedVotes.map((vote) => vote.signature).sort();
	const hash = sha256.create();
	for (let index = 0; index < signatures.length; index += SIGNATURES_PER_YIELD) {
		await yieldControl?.();
		hash.update(fromHex(signatures.slice(index, index + SIGNATURES_PER_YIELD).join('')));
	}
	return toHex(hash.digest());
}

/** Returns `tally` as a published result states it. */
export function truncateWriteIns(tally: Tally): Tally {
	return { ...tally, writeIns: tally.writeIns.slice(0, MAX_RESULT_WRITE_IN_COUNT) };
}
