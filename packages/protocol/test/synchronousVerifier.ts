/// <reference types="node" />
import { createPublicKey, type KeyObject, verify } from 'node:crypto';
import { createOpenSslVerifier, type SignatureVerifier } from '../src';

/** OpenSSL on the calling thread, so that a verification takes no time on a virtual clock. */
export const verifySynchronously: SignatureVerifier = createOpenSslVerifier<KeyObject>({
	createPublicKey,
	verify: (algorithm, data, key, signature, callback) =>
		callback(null, verify(algorithm, data, key, signature)),
});
