import { createPublicKey, type KeyObject, verify } from 'node:crypto';
import { createOpenSslVerifier, type SignatureVerifier } from '@hallvote/protocol';

export const verifier: SignatureVerifier = createOpenSslVerifier<KeyObject>({
	createPublicKey,
	verify,
});
