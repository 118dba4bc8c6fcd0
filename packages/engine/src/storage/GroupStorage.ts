import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../api/dependencies';
import { EngineError } from '../api/EngineError';
import { runStorageOperation } from './storageError';

/** SQLite on older Android versions binds at most 999 variables in one statement. */
const MAX_KEYS_PER_CALL = 999;

/** The prefix of a group's keys, in storage and in the keychain. */
export function getGroupKeyPrefix(groupId: string): string {
	return `group/${groupId}/`;
}

export function listGroupIds(keys: readonly string[]): string[] {
	return [...new Set(keys.flatMap((key) => /^group\/([^/]+)\//.exec(key)?.[1] ?? []))];
}

/** One group's keys. Writes reach the underlying storage in the order in which they were made. */
export class GroupStorage {
	private readonly writeMutex = new Mutex();
	private readonly prefix: string;
	private isClosed = false;

	constructor(
		private readonly storage: KeyValueStorage,
		groupId: string,
	) {
		this.prefix = getGroupKeyPrefix(groupId);
	}

	async listKeys(): Promise<string[]> {
		const keys = await runStorageOperation('getAllKeys', () => this.storage.getAllKeys());
		return keys
			.filter((key) => key.startsWith(this.prefix))
			.map((key) => key.slice(this.prefix.length));
	}

	/** Omits the keys that have no value. */
	async readValues(keys: readonly string[]): Promise<Map<string, string>> {
		const values = new Map<string, string>();
		for (const batch of this.splitIntoBatches(keys)) {
			const entries = await runStorageOperation('getMany', () => this.storage.getMany(batch));
			for (const [key, value] of Object.entries(entries)) {
				if (value !== null) values.set(key.slice(this.prefix.length), value);
			}
		}
		return values;
	}

	async readValue(key: string): Promise<string | undefined> {
		return (await this.readValues([key])).get(key);
	}

	/** Writes all of `entries` or none. */
	writeValues(entries: Iterable<[key: string, value: string]>): Promise<void> {
		const prefixedEntries: Record<string, string> = {};
		for (const [key, value] of entries) prefixedEntries[this.prefix + key] = value;
		return this.runWrite(() =>
			runStorageOperation('setMany', () => this.storage.setMany(prefixedEntries)),
		);
	}

	removeValues(keys: readonly string[]): Promise<void> {
		return this.runWrite(async () => {
			for (const batch of this.splitIntoBatches(keys)) {
				await runStorageOperation('removeMany', () => this.storage.removeMany(batch));
			}
		});
	}

	/** Waits for the writes already made, and makes every later write fail. */
	async close(): Promise<void> {
		this.isClosed = true;
		await this.writeMutex.waitForUnlock();
	}

	private async runWrite(write: () => Promise<void>): Promise<void> {
		if (this.isClosed) throw new EngineError('groupNotFound', 'Group storage is closed');
		await this.writeMutex.runExclusive(write);
	}

	private splitIntoBatches(keys: readonly string[]): string[][] {
		const batches: string[][] = [];
		for (let index = 0; index < keys.length; index += MAX_KEYS_PER_CALL) {
			batches.push(keys.slice(index, index + MAX_KEYS_PER_CALL).map((key) => this.prefix + key));
		}
		return batches;
	}
}
