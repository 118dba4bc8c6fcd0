import { createPublicKey, type KeyObject, verify } from 'node:crypto';

const PUBLIC_KEY_TYPE = 1;

/** The C++ objects of react-native-quick-crypto that verification uses, on Node's OpenSSL. */
const HYBRID_OBJECT_CLASSES = {
	KeyObjectHandle: class {
		key?: KeyObject;

		initJwk(jwk) {
			this.key = createPublicKey({ format: 'jwk', key: jwk });
			return PUBLIC_KEY_TYPE;
		}
	},

	VerifyHandle: class {
		async verifyOneShot(algorithm: string, data: ArrayBuffer, { key }, signature: ArrayBuffer) {
			return verify(algorithm || null, Buffer.from(data), key, Buffer.from(signature));
		}
	},
};

export const NitroModules = {
	// The library creates other objects while it loads, and verification never calls them.
	createHybridObject: (name: string) => new (HYBRID_OBJECT_CLASSES[name] ?? Object)(),
};
