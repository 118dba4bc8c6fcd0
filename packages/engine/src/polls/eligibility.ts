import { type Hex, isCredentialVoided, type KeyPair, type Poll } from '@hallvote/protocol';
import type { PollView } from '../api/views';
import type { GroupContext } from '../group/GroupContext';

interface VoterIdentity {
	keyPair: KeyPair;
	credentialSignature: Hex | null;
}

/** Returns undefined if `poll` requires a voter credential and this phone holds none. */
export function getVoterIdentity({ secrets }: GroupContext, poll: Poll): VoterIdentity | undefined {
	if (poll.definition.credentialPolicy === null) {
		return { keyPair: secrets.voterKeyPair, credentialSignature: null };
	}
	const { credential } = secrets;
	return credential
		? { keyPair: credential.keyPair, credentialSignature: credential.signature }
		: undefined;
}

export function getEligibility(
	{ secrets, state }: GroupContext,
	poll: Poll,
): PollView['eligibility'] {
	const { credential } = secrets;
	const policy = poll.definition.credentialPolicy;
	if (policy === null) return 'eligible';
	if (credential === null || !state.isAdmin(credential.issuerKey)) return 'credentialMissing';
	if (isCredentialVoided(policy, credential.keyPair.publicKey)) return 'credentialVoided';
	return policy.issuerKeys.includes(credential.issuerKey) ? 'eligible' : 'credentialTooNew';
}
