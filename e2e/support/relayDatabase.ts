import { queryDatabase } from '@hallvote/launcher/database';
import { DATABASE_URL } from '@hallvote/launcher/settings';
import { expect } from '@playwright/test';

interface StoredEvent {
	type: string;
	nonce: Buffer;
	ciphertext: Buffer;
}

export function listStoredEvents(groupId: string): Promise<StoredEvent[]> {
	const sql = 'SELECT type, nonce, ciphertext FROM events WHERE group_id = $1';
	return queryDatabase(DATABASE_URL, sql, [groupId]);
}

export async function waitForStoredEvents(groupId: string, type: string, expectedCount: number) {
	await expect
		.poll(async () => (await listStoredEvents(groupId)).filter((event) => event.type === type))
		.toHaveLength(expectedCount);
}

/** Returns every value of every table: binary columns as they are, and the others as JSON. */
export async function dumpRelayDatabase() {
	const sql = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'";
	const values: unknown[] = [];
	for (const { tablename } of await queryDatabase(DATABASE_URL, sql)) {
		const rows = await queryDatabase(DATABASE_URL, `SELECT * FROM "${tablename}"`);
		values.push(...rows.flatMap(Object.values));
	}
	return Buffer.concat(
		values.map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value)))),
	);
}
