import { DATABASE_URL } from '@hallvote/launcher/settings';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

export async function queryDatabase(databaseUrl: string, sql: string, values: unknown[] = []) {
	const client = new pg.Client(databaseUrl);
	await client.connect();
	try {
		return (await client.query(sql, values)).rows;
	} finally {
		await client.end();
	}
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase() {
	const name = `hallvote_e2e_${randomBytes(6).toString('hex')}`;
	await queryDatabase(DATABASE_URL, `CREATE DATABASE ${name}`);
	return {
		url: Object.assign(new URL(DATABASE_URL), { pathname: name }).href,
		drop: () => queryDatabase(DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
	};
}
