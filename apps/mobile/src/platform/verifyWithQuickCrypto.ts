import { createOpenSslVerifier, type SignatureVerifier } from '@hallvote/protocol';
import { createPublicKey, verify } from 'react-native-quick-crypto';

export const verifyWithQuickCrypto: SignatureVerifier = createOpenSslVerifier({
	createPublicKey,
	verify,
});
