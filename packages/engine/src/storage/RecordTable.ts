import type { GroupStorage } from './GroupStorage';

const RECORD_KEY_PREFIX = 'record/';

/** JSON records under one storage key each. Memory changes only after the write has succeeded. */
export class RecordTable<Value> {
	private readonly records = new Map<string, Value>();

	constructor(
		private readonly storage: GroupStorage,
		private readonly keyPrefix: string,
		storedValues: ReadonlyMap<string, string>,
	) {
		for (const [key, json] of storedValues) {
			if (key.startsWith(keyPrefix))
				this.records.set(key.slice(keyPrefix.length), JSON.parse(json));
		}
	}

	getRecord(id: string): Value | undefined {
		return this.records.get(id);
	}

	getRecordCount(): number {
		return this.records.size;
	}

	listEntries(): [id: string, value: Value][] {
		return Array.from(this.records);
	}

	putRecord(id: string, value: Value): Promise<void> {
		return this.putRecords([[id, value]]);
	}

	/** Writes `entries` and `otherValues`, which are raw storage entries, in one transaction. */
	async putRecords(
		entries: readonly [id: string, value: Value][],
		otherValues: Iterable<[key: string, value: string]> = [],
	): Promise<void> {
		const values = entries.map(([id, value]): [string, string] => [
			this.keyPrefix + id,
			JSON.stringify(value),
		]);
		await this.storage.writeValues([...values, ...otherValues]);
		for (const [id, value] of entries) this.records.set(id, value);
	}

	async deleteRecords(ids: readonly string[]): Promise<void> {
		await this.storage.removeValues(ids.map((id) => this.keyPrefix + id));
		for (const id of ids) this.records.delete(id);
	}
}

/** Call it once per table name: each call starts from the records as they were when loaded. */
export type OpenTable = <Value>(tableName: string) => RecordTable<Value>;

/** Reads every record of a group. Event logs and the encrypted icon are read on demand instead. */
export async function loadRecordTables(storage: GroupStorage): Promise<OpenTable> {
	const keys = await storage.listKeys();
	const storedValues = await storage.readValues(
		keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX)),
	);
	return (tableName) => new RecordTable(storage, `${RECORD_KEY_PREFIX}${tableName}/`, storedValues);
}
