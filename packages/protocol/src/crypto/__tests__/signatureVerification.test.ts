import * as crypto from 'node:crypto';
import { ed25519, ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import {
	concatBytes,
	createKeyPair,
	createOpenSslVerifier,
	encodeUtf8,
	fromHex,
	toHex,
} from '../..';
import { verifyWithNoble } from '../../../test/nobleVerifier';
import { signMessage } from '../keyPair';
import { verifySignature } from '../signatureVerification';

const { Point } = ed25519;
const keyPair = createKeyPair(new Uint8Array(32).fill(7));
const message = encodeUtf8('message');
const signedMessage = {
	publicKey: keyPair.publicKey,
	message,
	signature: signMessage(keyPair, message),
};
const encodeScalar = (scalar) => toHex(numberToBytesLE(scalar, 32));

/** Satisfies the cofactored equation only, because R has a component of small order. */
function createMixedOrderSignature() {
	const { scalar } = ed25519.utils.getExtendedPublicKey(fromHex(keyPair.seed));
	const nonce = 12_345n;
	const encodedR = Point.BASE.multiply(nonce)
		.add(Point.fromHex(ED25519_TORSION_SUBGROUP[1]))
		.toBytes();
	const k = bytesToNumberLE(sha512(concatBytes(encodedR, fromHex(keyPair.publicKey), message)));
	return toHex(encodedR) + encodeScalar(Point.Fn.create(nonce + k * scalar));
}

describe.each([
	['OpenSSL', createOpenSslVerifier(crypto)],
	['noble', verifyWithNoble],
])('verification with %s', (_, verifier) => {
	const verifyWithChanges = (changes) =>
		verifySignature(verifier, { ...signedMessage, ...changes });

	it('accepts a valid signature', async () => {
		expect(await verifyWithChanges({})).toBe(true);
	});

	it('rejects another message', async () => {
		expect(await verifyWithChanges({ message: encodeUtf8('massage') })).toBe(false);
	});

	it('rejects S + L, which would give one vote a second id', async () => {
		const s = bytesToNumberLE(fromHex(signedMessage.signature.slice(64)));
		const signature = signedMessage.signature.slice(0, 64) + encodeScalar(s + Point.Fn.ORDER);

		expect(await verifyWithChanges({ signature })).toBe(false);
	});

	it('rejects a signature that only the cofactored equation accepts', async () => {
		const signature = createMixedOrderSignature();
		expect(ed25519.verify(fromHex(signature), message, fromHex(keyPair.publicKey))).toBe(true);

		expect(await verifyWithChanges({ signature })).toBe(false);
	});

	it('rejects a public key that is not on the curve', async () => {
		expect(await verifyWithChanges({ publicKey: encodeScalar(2n) })).toBe(false);
	});
});

describe.each([...ED25519_TORSION_SUBGROUP, encodeScalar(Point.Fp.ORDER + 3n)])(
	'the point %s',
	(point) => {
		const acceptEverySignature = async () => true;

		it('is rejected as a public key', async () => {
			expect(
				await verifySignature(acceptEverySignature, { ...signedMessage, publicKey: point }),
			).toBe(false);
		});

		it('is rejected as R', async () => {
			const signature = point + signedMessage.signature.slice(64);

			expect(await verifySignature(acceptEverySignature, { ...signedMessage, signature })).toBe(
				false,
			);
		});
	},
);
