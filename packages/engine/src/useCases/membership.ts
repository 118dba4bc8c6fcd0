import {
	collapseWhitespace,
	countCodePoints,
	createKeyPair,
	deriveGroupKeys,
	deriveVoterKeyPair,
	type Invite,
	KEY_BYTES,
	type KeyPair,
	MAX_GROUP_NAME_LENGTH,
	parseInviteLink,
	sanitizeText,
	toHex,
} from '@hallvote/protocol';
import type { CreateGroupOptions, JoinResult } from '../api/Engine';
import { EngineError } from '../api/EngineError';
import type { GroupContext } from '../group/GroupContext';
import type { GroupRegistry } from '../group/GroupRegistry';
import type { GroupSession } from '../group/GroupSession';
import type { OwnCredential } from '../storage/Keychain';
import { verifyCredential } from './credentials';
import { storeInitialSettings } from './groupSettings';

interface NewMembership {
	invite: Invite;
	adminKeyPair: KeyPair;
	credential: OwnCredential | null;
}

async function addMembership(
	groups: GroupRegistry,
	{ invite, adminKeyPair, credential }: NewMembership,
	initializeGroup?: (session: GroupSession) => Promise<void>,
): Promise<void> {
	const { clock, random } = groups.engine;
	const { groupId, inviteKey, creatorKey, isRelayEnabled, name } = invite;
	const deviceSeed = await groups.keychain.getOrCreateDeviceSeed(random.getBytes);
	const membership = {
		creatorKey,
		isRelayEnabled,
		inviteName: name,
		joinedAt: clock.getUnixTimeMs(),
	};
	const secrets = {
		inviteKey,
		voterKeyPair: deriveVoterKeyPair(deviceSeed, deriveGroupKeys(invite)),
		adminKeyPair,
		chatKeyPair: createKeyPair(random.getBytes(KEY_BYTES)),
		credential,
	};
	await groups.addGroup(groupId, membership, secrets, initializeGroup);
}

function validateGroupName(text: string): string {
	const name = collapseWhitespace(sanitizeText(text));
	const length = countCodePoints(name);
	if (length < 1 || length > MAX_GROUP_NAME_LENGTH) {
		throw new EngineError(
			'groupNameInvalid',
			`name length is ${length}, expected 1 to ${MAX_GROUP_NAME_LENGTH}`,
		);
	}
	return name;
}

export async function createGroup(
	groups: GroupRegistry,
	options: CreateGroupOptions,
): Promise<string> {
	const { random } = groups.engine;
	const name = validateGroupName(options.name);
	const adminKeyPair = createKeyPair(random.getBytes(KEY_BYTES));
	const parameters = {
		inviteKey: toHex(random.getBytes(KEY_BYTES)),
		creatorKey: adminKeyPair.publicKey,
		isRelayEnabled: options.isRelayEnabled,
	};
	const { groupId } = deriveGroupKeys(parameters);
	const invite = { ...parameters, groupId, name, credential: null };
	await addMembership(groups, { invite, adminKeyPair, credential: null }, async (session) => {
		const iconHash = options.icon ? await session.icon.storeImage(options.icon) : null;
		await storeInitialSettings(session, iconHash);
	});
	return groupId;
}

async function addCredential(
	groups: GroupRegistry,
	context: GroupContext,
	credential: OwnCredential,
): Promise<void> {
	const secrets = { ...context.secrets, credential };
	await groups.keychain.writeGroupSecrets(context.groupId, secrets);
	context.secrets = secrets;
	context.notifications.emit('groupChanged');
	for (const { id, definition } of context.state.listPolls()) {
		if (definition.credentialPolicy) context.notifications.emit('ownVoteChanged', id);
	}
}

export async function joinGroup(
	groups: GroupRegistry,
	link: string,
	replaceCredential: boolean,
): Promise<JoinResult> {
	const { random, verifier } = groups.engine;
	const invite = parseInviteLink(link);
	if (!invite) throw new EngineError('inviteInvalid', 'link is not a valid hallvote://join link');
	const { groupId } = invite;
	const credential =
		invite.credential && (await verifyCredential(verifier, groupId, invite.credential));

	const context = groups.findSession(groupId)?.context;
	if (!context) {
		const adminKeyPair = createKeyPair(random.getBytes(KEY_BYTES));
		await addMembership(groups, { invite, adminKeyPair, credential });
		return { groupId, outcome: 'joined' };
	}

	const heldCredential = context.secrets.credential;
	if (credential && context.state.isCredentialVoided(credential.keyPair.publicKey)) {
		// It is still valid in the polls that opened before it was voided.
		if (!heldCredential) await addCredential(groups, context, credential);
		return { groupId, outcome: 'credentialVoided' };
	}
	if (!credential || credential.signature === heldCredential?.signature) {
		return { groupId, outcome: 'alreadyJoined' };
	}
	if (heldCredential && !replaceCredential) {
		throw new EngineError(
			'credentialAlreadyHeld',
			'A different credential is held and replaceCredential is false',
		);
	}
	await addCredential(groups, context, credential);
	return { groupId, outcome: 'credentialAdded' };
}
