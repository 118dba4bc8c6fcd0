import { EngineError } from '../api/EngineError';
import { loadControlLog } from '../events/ControlLog';
import { checkFormatVersion, writeFormatVersion } from '../storage/formatVersion';
import { GroupStorage, listGroupIds } from '../storage/GroupStorage';
import { type GroupSecrets, Keychain } from '../storage/Keychain';
import { loadRecordTables } from '../storage/RecordTable';
import { runStorageOperation } from '../storage/storageError';
import { type EngineContext, GroupContext, type Membership } from './GroupContext';
import { GroupSession } from './GroupSession';

/**
 * A group exists exactly while this key does. It is written last and removed first, and whatever
 * is stored without it is deleted when the app starts.
 */
const MEMBERSHIP_KEY = 'membership';

/** The groups on this phone. */
export class GroupRegistry {
	readonly keychain: Keychain;
	private readonly sessions = new Map<string, GroupSession>();

	constructor(readonly engine: EngineContext) {
		this.keychain = new Keychain(engine.secureStorage);
	}

	async loadGroups(): Promise<void> {
		const { storage } = this.engine;
		await checkFormatVersion(storage);
		const keys = await runStorageOperation('getAllKeys', () => storage.getAllKeys());
		const groupIds = new Set([...listGroupIds(keys), ...(await this.keychain.listGroupIds())]);
		const sessions = await Promise.all([...groupIds].map((groupId) => this.loadGroup(groupId)));
		for (const session of sessions) if (session) this.startSession(session);
	}

	listSessions(): GroupSession[] {
		return [...this.sessions.values()];
	}

	findSession(groupId: string): GroupSession | undefined {
		return this.sessions.get(groupId);
	}

	requireSession(groupId: string): GroupSession {
		const session = this.findSession(groupId);
		if (!session) throw new EngineError('groupNotFound', `groupId ${groupId} is unknown`);
		return session;
	}

	requireAdminSession(groupId: string): GroupSession {
		const session = this.requireSession(groupId);
		if (!session.context.hasAdminRole()) {
			throw new EngineError('adminRequired', `This phone is not an admin of groupId ${groupId}`);
		}
		return session;
	}

	/** The group is added only if `initializeGroup` succeeds. */
	async addGroup(
		groupId: string,
		membership: Membership,
		secrets: GroupSecrets,
		initializeGroup?: (session: GroupSession) => Promise<void>,
	): Promise<void> {
		const storage = new GroupStorage(this.engine.storage, groupId);
		await writeFormatVersion(this.engine.storage);
		const session = await this.openSession(storage, membership, secrets);
		await initializeGroup?.(session);
		await this.keychain.writeGroupSecrets(groupId, secrets);
		await storage.writeValues([[MEMBERSHIP_KEY, JSON.stringify(membership)]]);
		this.startSession(session);
		this.engine.recordMeetingActivity();
	}

	async removeGroup(groupId: string): Promise<void> {
		const session = this.findSession(groupId);
		if (!session) return;
		await session.context.storage.removeValues([MEMBERSHIP_KEY]);
		this.sessions.delete(groupId);
		const stopPromise = session.stop();
		// Calls for this group fail from here on, so subscribers must not wait for the deletion.
		this.engine.emitUpdate({ type: 'groupRemoved', groupId });
		await stopPromise;
		await this.deleteGroupData(groupId);
	}

	private async loadGroup(groupId: string): Promise<GroupSession | undefined> {
		const storage = new GroupStorage(this.engine.storage, groupId);
		const membershipJson = await storage.readValue(MEMBERSHIP_KEY);
		if (membershipJson === undefined) {
			await this.deleteGroupData(groupId);
			return undefined;
		}
		const secrets = await this.keychain.readGroupSecrets(groupId);
		if (secrets) return this.openSession(storage, JSON.parse(membershipJson), secrets);
		// A backup restores storage but not the keychain. Scanning the invite reopens the events.
		this.engine.logger.warn('A stored group has no keychain entry and was not opened');
		return undefined;
	}

	private async openSession(
		storage: GroupStorage,
		membership: Membership,
		secrets: GroupSecrets,
	): Promise<GroupSession> {
		const openTable = await loadRecordTables(storage);
		const context = new GroupContext(this.engine, membership, secrets, storage, openTable);
		return new GroupSession(context, await loadControlLog(context));
	}

	private startSession(session: GroupSession): void {
		this.sessions.set(session.context.groupId, session);
		session.start();
	}

	private async deleteGroupData(groupId: string): Promise<void> {
		const storage = new GroupStorage(this.engine.storage, groupId);
		try {
			await this.keychain.removeGroupSecrets(groupId);
			await storage.removeValues(await storage.listKeys());
		} catch (error) {
			this.engine.logger.warn('Deleting group data failed and is retried at the next start', error);
			this.engine.emitUpdate({ type: 'storageFailed' });
		}
	}
}
