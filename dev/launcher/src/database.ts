import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DATABASE_URL } from './settings';

export async function queryDatabase<Row extends pg.QueryResultRow>(
	databaseUrl: string,
	sql: string,
	values: unknown[] = [],
): Promise<Row[]> {
	const client = new pg.Client(databaseUrl);
	await client.connect();
	try {
		return (await client.query<Row>(sql, values)).rows;
	} finally {
		await client.end();
	}
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<{
	url: string;
	drop(): Promise<unknown>;
}> {
	const name = `hallvote_temporary_${randomBytes(6).toString('hex')}`;
	await queryDatabase(DATABASE_URL, `CREATE DATABASE ${name}`);
	return {
		url: Object.assign(new URL(DATABASE_URL), { pathname: name }).href,
		drop: () => queryDatabase(DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
	};
}
