import { concatBytes, encodeUtf8 } from '@hallvote/protocol';
import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

export type LinkRole = 'central' | 'peripheral';

export const NODE_ID_BYTES = 8;
export const CHALLENGE_BYTES = 16;

const SELECTOR_BYTES = 8;
const TAG_BYTES = 8;
const TAG_OFFSET = SELECTOR_BYTES + NODE_ID_BYTES;

/** A selector, the masked `nodeId`, and a tag over the `nodeId`. To outsiders, all are random. */
export const PROOF_BYTES: number = TAG_OFFSET + TAG_BYTES;

export interface VerifiedProof {
	proofIndex: number;
	nodeId: Uint8Array;
}

/**
 * Returns the selector, the mask and the tag key of one side's proof for one group. The challenges
 * bind it to one connection, and the role prevents a proof from being reflected to its author.
 */
export function deriveProofSecret(
	linkKey: Uint8Array,
	proverRole: LinkRole,
	proverChallenge: Uint8Array,
	verifierChallenge: Uint8Array,
): Uint8Array {
	const label = encodeUtf8(`link-proof/${proverRole}`);
	return hmac(sha256, linkKey, concatBytes(label, proverChallenge, verifierChallenge));
}

function applyMask(secret: Uint8Array, nodeId: Uint8Array): Uint8Array {
	return nodeId.map((byte, index) => byte ^ (secret[SELECTOR_BYTES + index] ?? 0));
}

export function createProof(secret: Uint8Array, nodeId: Uint8Array): Uint8Array {
	const tag = hmac(sha256, secret.slice(TAG_OFFSET), nodeId).slice(0, TAG_BYTES);
	return concatBytes(secret.slice(0, SELECTOR_BYTES), applyMask(secret, nodeId), tag);
}

/** The selector finds the group's proof, so the work does not grow with the peer's group count. */
export function findValidProof(
	secret: Uint8Array,
	proofs: readonly Uint8Array[],
): VerifiedProof | undefined {
	const selector = secret.slice(0, SELECTOR_BYTES);
	const proof = proofs.find((candidate) =>
		equalBytes(candidate.slice(0, SELECTOR_BYTES), selector),
	);
	if (!proof) return undefined;
	const nodeId = applyMask(secret, proof.slice(SELECTOR_BYTES, TAG_OFFSET));
	if (!equalBytes(proof, createProof(secret, nodeId))) return undefined;
	return { proofIndex: proofs.indexOf(proof), nodeId };
}
