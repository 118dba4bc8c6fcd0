import { createHmac } from 'node:crypto';
import { toHex } from '@hallvote/protocol';
import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { createProof, deriveProofSecret, findValidProof, PROOF_BYTES } from '../membershipProof';

const random = createSeededRandom(1);
const [linkKey, proverChallenge, verifierChallenge, nodeId] = [32, 16, 16, 8].map(random.getBytes);
const secret = deriveProofSecret(linkKey, 'central', proverChallenge, verifierChallenge);
const proof = createProof(secret, nodeId);

it('matches the same construction on OpenSSL', () => {
	const expectedSecret = createHmac('sha256', linkKey)
		.update('link-proof/central')
		.update(proverChallenge)
		.update(verifierChallenge)
		.digest();
	const selector = expectedSecret.subarray(0, 8);
	const maskedNodeId = nodeId.map((byte, index) => byte ^ expectedSecret[8 + index]);
	const tag = createHmac('sha256', expectedSecret.subarray(16)).update(nodeId).digest();

	expect(toHex(proof)).toBe(
		Buffer.concat([selector, maskedNodeId, tag], PROOF_BYTES).toString('hex'),
	);
});

it('is found among the proofs of other groups', () => {
	const proofs = [random.getBytes(PROOF_BYTES), proof];

	expect(findValidProof(secret, proofs)).toEqual({ proofIndex: 1, nodeId });
});

it('is invalid for the other role', () => {
	const otherSecret = deriveProofSecret(linkKey, 'peripheral', proverChallenge, verifierChallenge);

	expect(findValidProof(otherSecret, [proof])).toBeUndefined();
});

it('is invalid after a change to any byte', () => {
	const alteredProofs = Array.from(proof, (_, alteredIndex) =>
		proof.map((byte, index) => (index === alteredIndex ? byte ^ 1 : byte)),
	);

	expect(alteredProofs.filter((altered) => findValidProof(secret, [altered]))).toEqual([]);
});
