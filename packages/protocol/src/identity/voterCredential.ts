import { DOMAIN_PREFIX } from '../crypto/hashing';
import { createKeyPair, KEY_BYTES, type KeyPair, signMessage } from '../crypto/keyPair';
import { type SignatureVerifier, verifySignature } from '../crypto/signatureVerification';
import { encodeUtf8, type GetRandomBytes, type Hex } from '../encoding/bytes';

export const VOIDED_KEY_PREFIX_BYTES = 6;
export const CREDENTIAL_UPDATE_SALT_BYTES = 8;

export interface VoterCredential {
	/** The seed of the voter key that signs votes in polls that require a credential. */
	seed: Hex;
	issuerKey: Hex;
	/** The issuer's signature over the group id and the voter's public key. */
	signature: Hex;
}

/** Which credentials are valid in a poll. It is fixed when the poll opens. */
export interface CredentialPolicy {
	/** Issued credentials less voided ones: the base for turnout. */
	credentialCount: number;
	issuerKeys: Hex[];
	voidedKeyPrefixes: Hex[];
}

/** The public part of a credential, as a vote carries it. */
interface CredentialProof {
	groupId: string;
	voterKey: Hex;
	signature: Hex;
}

function encodeCredentialMessage(groupId: string, voterKey: Hex): Uint8Array {
	return encodeUtf8(`${DOMAIN_PREFIX}credential\n${groupId}\n${voterKey}`);
}

export function getVoidedKeyPrefix(voterKey: Hex): Hex {
	return voterKey.slice(0, 2 * VOIDED_KEY_PREFIX_BYTES);
}

export function isCredentialVoided(policy: CredentialPolicy, voterKey: Hex): boolean {
	return policy.voidedKeyPrefixes.includes(getVoidedKeyPrefix(voterKey));
}

export function issueVoterCredential(
	groupId: string,
	issuer: KeyPair,
	getRandomBytes: GetRandomBytes,
): VoterCredential {
	const { seed, publicKey } = createKeyPair(getRandomBytes(KEY_BYTES));
	const signature = signMessage(issuer, encodeCredentialMessage(groupId, publicKey));
	return { seed, issuerKey: issuer.publicKey, signature };
}

/** Whether one of `issuerKeys` made the signature in `proof`. */
export async function verifyCredentialProof(
	verifier: SignatureVerifier,
	issuerKeys: readonly Hex[],
	{ groupId, voterKey, signature }: CredentialProof,
): Promise<boolean> {
	const message = encodeCredentialMessage(groupId, voterKey);
	for (const publicKey of issuerKeys) {
		if (await verifySignature(verifier, { publicKey, message, signature })) return true;
	}
	return false;
}
