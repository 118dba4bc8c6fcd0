import {
	CREDENTIAL_UPDATE_SALT_BYTES,
	createKeyPair,
	type EventPayloads,
	formatInviteLink,
	fromHex,
	getVoidedKeyPrefix,
	isCredentialVoided,
	issueVoterCredential,
	MAX_CREDENTIAL_BATCH_SIZE,
	MAX_VOIDED_CREDENTIAL_COUNT,
	parseInviteLink,
	type SignatureVerifier,
	toHex,
	verifyCredentialProof,
	type VoterCredential,
} from '@hallvote/protocol';
import type { CredentialBatch, ProgressListener } from '../api/Engine';
import { EngineError } from '../api/EngineError';
import type { ControlEvent } from '../events/ControlLog';
import type { GroupContext } from '../group/GroupContext';
import type { GroupSession } from '../group/GroupSession';
import type { OwnCredential } from '../storage/Keychain';

/** Checks the signature only. Whether the issuer is an admin may not be known yet. */
export async function verifyCredential(
	verifier: SignatureVerifier,
	groupId: string,
	{ seed, issuerKey, signature }: VoterCredential,
): Promise<OwnCredential> {
	const keyPair = createKeyPair(fromHex(seed));
	const proof = { groupId, voterKey: keyPair.publicKey, signature };
	if (!(await verifyCredentialProof(verifier, [issuerKey], proof))) {
		throw new EngineError(
			'credentialInvalid',
			`The credential is not signed for groupId ${groupId}`,
		);
	}
	return { keyPair, issuerKey, signature };
}

function createCredentialEvent(
	context: GroupContext,
	change: Omit<EventPayloads['credential.update'], 'salt'>,
): ControlEvent {
	const salt = toHex(context.engine.random.getBytes(CREDENTIAL_UPDATE_SALT_BYTES));
	return context.createAdminEvent('credential.update', { ...change, salt });
}

export async function createCredentialBatch(
	{ context, receiver }: GroupSession,
	credentialCount: number,
	onProgress?: ProgressListener,
): Promise<CredentialBatch> {
	if (
		!Number.isInteger(credentialCount) ||
		credentialCount < 1 ||
		credentialCount > MAX_CREDENTIAL_BATCH_SIZE
	) {
		throw new EngineError(
			'credentialCountInvalid',
			`credentialCount is ${credentialCount}, expected 1 to ${MAX_CREDENTIAL_BATCH_SIZE}`,
		);
	}
	const { engine, groupId, secrets } = context;
	const links: string[] = [];
	while (links.length < credentialCount) {
		const credential = issueVoterCredential(groupId, secrets.adminKeyPair, engine.random.getBytes);
		links.push(formatInviteLink({ ...context.getInvite(), credential }));
		onProgress?.(links.length / credentialCount);
		await engine.yieldControl();
	}
	const event = createCredentialEvent(context, {
		issuedCount: credentialCount,
		voidedKeyPrefixes: [],
	});
	return { links, recordIssuance: () => receiver.storeOwnControlEvents([event]) };
}

export async function voidCredential(
	{ context, receiver }: GroupSession,
	link: string,
): Promise<void> {
	const credential = parseInviteLink(link)?.credential;
	const policy = context.state.getCredentialPolicy();
	if (!credential || !policy?.issuerKeys.includes(credential.issuerKey)) {
		throw new EngineError(
			'credentialInvalid',
			`link is not a credential of groupId ${context.groupId}`,
		);
	}
	const { keyPair } = await verifyCredential(context.engine.verifier, context.groupId, credential);
	if (isCredentialVoided(policy, keyPair.publicKey)) {
		throw new EngineError('credentialAlreadyVoided', 'The credential in link is already voided');
	}
	if (policy.voidedKeyPrefixes.length >= MAX_VOIDED_CREDENTIAL_COUNT) {
		throw new EngineError(
			'voidedCredentialLimitReached',
			`The group has MAX_VOIDED_CREDENTIAL_COUNT ${MAX_VOIDED_CREDENTIAL_COUNT} voided credentials`,
		);
	}
	const voidedKeyPrefixes = [getVoidedKeyPrefix(keyPair.publicKey)];
	await receiver.storeOwnControlEvents([
		createCredentialEvent(context, { issuedCount: 0, voidedKeyPrefixes }),
	]);
}
