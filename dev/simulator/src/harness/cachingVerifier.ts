import type { SignatureVerifier } from '@hallvote/protocol';
import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';

/** Shares each verdict between phones. The key is the whole input, so a forgery is still caught. */
export function createCachingVerifier(): SignatureVerifier {
	const verdicts = new Map<string, Promise<boolean>>();
	return (publicKey, message, signature) => {
		const key = Buffer.concat([publicKey, signature, message]).toString('latin1');
		const verdict = verdicts.get(key) ?? verifySynchronously(publicKey, message, signature);
		verdicts.set(key, verdict);
		return verdict;
	};
}
