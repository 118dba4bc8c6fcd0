import { concatBytes, type SignatureVerifier, toBase64 } from '../src';

/**
 * Shares each verdict between the phones of one process. The key is the whole input, so a forgery
 * is still rejected.
 */
export function createCachingVerifier(verifier: SignatureVerifier): SignatureVerifier {
	const verdicts = new Map<string, Promise<boolean>>();
	return (publicKey, message, signature) => {
		const cacheKey = toBase64(concatBytes(publicKey, signature, message));
		const verdict = verdicts.get(cacheKey) ?? verifier(publicKey, message, signature);
		verdicts.set(cacheKey, verdict);
		return verdict;
	};
}
