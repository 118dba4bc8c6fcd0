import {
	type EditableSetting,
	findGeofenceError,
	type Geofence,
	type GroupSettings,
	type Hex,
	parseMemberCode,
} from '@hallvote/protocol';
import { EngineError } from '../api/EngineError';
import type { GroupContext } from '../group/GroupContext';
import type { GroupSession } from '../group/GroupSession';

function createInitialSettings(context: GroupContext): GroupSettings {
	return {
		version: 1,
		name: context.getName(),
		createdAt: context.membership.joinedAt,
		geofence: null,
		iconHash: null,
	};
}

export function storeInitialSettings(
	{ context, receiver }: GroupSession,
	iconHash: Hex | null,
): Promise<void> {
	return receiver.storeOwnControlEvents([
		context.createAdminEvent('group.update', { ...createInitialSettings(context), iconHash }),
	]);
}

function changeSetting<Setting extends EditableSetting>(
	{ context, receiver }: GroupSession,
	setting: Setting,
	value: GroupSettings[Setting],
): Promise<void> {
	const settings = context.state.getSettings() ?? createInitialSettings(context);
	return receiver.storeOwnControlEvents([
		context.createAdminEvent('group.update', {
			...settings,
			[setting]: value,
			version: settings.version + 1,
			changedSetting: setting,
		}),
	]);
}

export async function setGroupIcon(session: GroupSession, icon: Uint8Array | null): Promise<void> {
	await changeSetting(session, 'iconHash', icon && (await session.icon.storeImage(icon)));
}

export async function setGeofence(session: GroupSession, geofence: Geofence | null): Promise<void> {
	const error = geofence && findGeofenceError(geofence);
	if (error) throw new EngineError('geofenceInvalid', `geofence is invalid: ${error}`);
	await changeSetting(session, 'geofence', geofence);
}

/** Returns the key in `memberCode`, if it belongs to a member who can be made an admin. */
export function parseNewAdminKey({ context }: GroupSession, memberCode: string): Hex {
	const member = parseMemberCode(memberCode);
	if (!member)
		throw new EngineError('memberCodeInvalid', 'memberCode is not a hallvote://member link');
	if (member.groupId !== context.groupId) {
		throw new EngineError(
			'memberCodeForOtherGroup',
			`memberCode has groupId ${member.groupId}, expected ${context.groupId}`,
		);
	}
	if (context.state.isAdmin(member.adminKey)) {
		throw new EngineError('alreadyAdmin', 'The key in memberCode is already an admin key');
	}
	return member.adminKey;
}

export async function addAdmin(session: GroupSession, memberCode: string): Promise<void> {
	const { context, receiver } = session;
	const adminKey = parseNewAdminKey(session, memberCode);
	const timestamp = context.engine.clock.getUnixTimeMs();
	await receiver.storeOwnControlEvents([
		context.createAdminEvent('admin.add', { adminKey, timestamp }),
	]);
}
