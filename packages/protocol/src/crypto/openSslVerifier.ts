import { toBase64url } from '../encoding/bytes';
import type { SignatureVerifier } from './signatureVerification';

/** The part of the API that `node:crypto` and `react-native-quick-crypto` have in common. */
interface OpenSslCrypto<KeyObject> {
	createPublicKey(input: {
		format: 'jwk';
		key: { kty: 'OKP'; crv: 'Ed25519'; x: string };
	}): KeyObject;
	verify(
		algorithm: null,
		data: Uint8Array,
		key: NoInfer<KeyObject>,
		signature: Uint8Array,
		callback: (error: Error | null, isValid?: boolean) => void,
	): void;
}

/** Uses the callback form of `verify`, which runs off the JavaScript thread. */
export function createOpenSslVerifier<KeyObject>(
	crypto: OpenSslCrypto<KeyObject>,
): SignatureVerifier {
	return (publicKey, message, signature) =>
		new Promise((resolve, reject) => {
			const key = crypto.createPublicKey({
				format: 'jwk',
				key: { kty: 'OKP', crv: 'Ed25519', x: toBase64url(publicKey) },
			});
			crypto.verify(null, message, key, signature, (error, isValid) => {
				if (error) reject(error);
				else resolve(isValid === true);
			});
		});
}
