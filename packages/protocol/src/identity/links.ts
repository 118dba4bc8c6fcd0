import * as v from 'valibot';
import { KEY_BYTES, SIGNATURE_BYTES } from '../crypto/keyPair';
import { fromBase64url, fromHex, type Hex, toBase64url } from '../encoding/bytes';
import {
	createHexSchema,
	createTextSchema,
	decodeMessagePack,
	encodeMessagePack,
	type Schema,
	uuidSchema,
} from '../encoding/schemas';
import { parseUuid } from '../encoding/uuid';
import { MAX_GROUP_NAME_LENGTH } from '../limits';
import { deriveGroupKeys, type GroupParameters } from './groupKeys';
import type { VoterCredential } from './voterCredential';

const LINK_FORMAT_VERSION = 1;
const LINK_PATTERN = /hallvote:\/\/(join|member)\/?\?d=([\w-]{1,1024})/i;

type LinkAction = 'join' | 'member';

export interface Invite extends GroupParameters {
	groupId: string;
	/** Unsigned. It is displayed until the signed `group.update` arrives. */
	name: string;
	credential: VoterCredential | null;
}

/** Shown by a member so that an admin can make them a co-admin. */
export interface MemberCode {
	groupId: string;
	adminKey: Hex;
}

const keySchema = createHexSchema(KEY_BYTES);

const credentialSchema: Schema<VoterCredential> = v.pipe(
	v.strictTuple([keySchema, keySchema, createHexSchema(SIGNATURE_BYTES)]),
	v.transform(([seed, issuerKey, signature]) => ({ seed, issuerKey, signature })),
);

const inviteSchema: Schema<Invite> = v.pipe(
	v.strictTuple([
		v.literal(LINK_FORMAT_VERSION),
		uuidSchema,
		keySchema,
		keySchema,
		v.boolean(),
		createTextSchema(MAX_GROUP_NAME_LENGTH),
		v.nullable(credentialSchema),
	]),
	v.transform(([, groupId, inviteKey, creatorKey, isRelayEnabled, name, credential]) => ({
		groupId,
		inviteKey,
		creatorKey,
		isRelayEnabled,
		name,
		credential,
	})),
	v.check((invite) => deriveGroupKeys(invite).groupId === invite.groupId),
);

const memberCodeSchema: Schema<MemberCode> = v.pipe(
	v.strictTuple([v.literal(LINK_FORMAT_VERSION), uuidSchema, keySchema]),
	v.transform(([, groupId, adminKey]) => ({ groupId, adminKey })),
);

function formatLink(action: LinkAction, fields: unknown[]): string {
	return `hallvote://${action}?d=${toBase64url(encodeMessagePack([LINK_FORMAT_VERSION, ...fields]))}`;
}

/** Finds the link anywhere in `text`, because people paste whole messages. */
function parseLink<Output>(
	expectedAction: LinkAction,
	schema: Schema<Output>,
	text: string,
): Output | undefined {
	const [, action, data] = LINK_PATTERN.exec(text) ?? [];
	if (action?.toLowerCase() !== expectedAction || data === undefined) return undefined;
	try {
		return decodeMessagePack(schema, fromBase64url(data));
	} catch {
		// A truncated link is not valid base64url.
		return undefined;
	}
}

export function formatInviteLink(invite: Invite): string {
	const { credential } = invite;
	return formatLink('join', [
		parseUuid(invite.groupId),
		fromHex(invite.inviteKey),
		fromHex(invite.creatorKey),
		invite.isRelayEnabled,
		invite.name,
		credential && [
			fromHex(credential.seed),
			fromHex(credential.issuerKey),
			fromHex(credential.signature),
		],
	]);
}

export function parseInviteLink(text: string): Invite | undefined {
	return parseLink('join', inviteSchema, text);
}

export function formatMemberCode({ groupId, adminKey }: MemberCode): string {
	return formatLink('member', [parseUuid(groupId), fromHex(adminKey)]);
}

export function parseMemberCode(text: string): MemberCode | undefined {
	return parseLink('member', memberCodeSchema, text);
}
