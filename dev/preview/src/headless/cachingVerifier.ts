import { concatBytes, type SignatureVerifier, toBase64 } from '@hallvote/protocol';
import { verifyWithNoble } from '@hallvote/protocol/test/nobleVerifier';

const results = new Map<string, Promise<boolean>>();

/** Phones that share a thread would otherwise each verify every event. */
export const verifyWithCache: SignatureVerifier = (publicKey, message, signature) => {
	const cacheKey = toBase64(concatBytes(publicKey, signature, message));
	const result = results.get(cacheKey) ?? verifyWithNoble(publicKey, message, signature);
	results.set(cacheKey, result);
	return result;
};
