import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { createTemporaryDatabase } from './database';
import { resolveRepositoryPath } from './paths';
import { startServerProcess } from './serverProcess';
import { type Service, StartupError } from './Service';
import { formatLoopbackUrl, RELAY_HOST } from './settings';

const RELAY_EXECUTABLE = resolveRepositoryPath('server/.venv/bin/hallvote-relay');
const ALEMBIC_EXECUTABLE = resolveRepositoryPath('server/.venv/bin/alembic');
const INSTALL_COMMAND =
	'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.lock';

export const DEVELOPMENT_OPERATOR = { email: 'dev@example.org', password: 'development-only' };
const DEVELOPMENT_JWT_SECRET = 'development-only-secret-never-deploy-this';

interface RelayServerOptions {
	databaseUrl: string;
	port: number;
	previewPort: number;
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
	const configPath = resolveRepositoryPath('server/pyproject.toml');
	const { failed, stderr } = await execa(
		ALEMBIC_EXECUTABLE,
		['-c', configPath, 'upgrade', 'head'],
		{
			env: { DATABASE_URL: databaseUrl },
			lines: true,
			reject: false,
		},
	);
	if (!failed) return;
	// SQLAlchemy appends a link to its documentation after the line that names the exception.
	const cause = stderr.filter((line) => !line.startsWith('(Background')).at(-1);
	throw new StartupError(
		`Its database could not be migrated: ${cause}\n` +
			'Start PostgreSQL, and set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE.',
	);
}

/** Migrates the database and starts the Python server. */
export async function startRelayServer(options: RelayServerOptions): Promise<Service> {
	const { databaseUrl, port, previewPort } = options;
	if (!existsSync(RELAY_EXECUTABLE)) {
		throw new StartupError(`Its Python packages are not installed. Run:\n${INSTALL_COMMAND}`);
	}
	await migrateDatabase(databaseUrl);
	return startServerProcess({
		name: 'relay',
		command: [RELAY_EXECUTABLE, 'serve', '--host', RELAY_HOST, '--port', String(port)],
		environment: {
			DATABASE_URL: databaseUrl,
			CORS_ORIGINS: `${formatLoopbackUrl(previewPort)},http://localhost:${previewPort}`,
			OPERATOR_JWT_SECRET: DEVELOPMENT_JWT_SECRET,
			LOG_LEVEL: process.env.LOG_LEVEL || 'WARNING',
		},
		port,
		readinessPath: '/health',
	});
}

/** Starts the Python server on a new database, which `stop` drops. */
export async function startTemporaryRelayServer(
	options: Omit<RelayServerOptions, 'databaseUrl'>,
): Promise<Service & { databaseUrl: string }> {
	const database = await createTemporaryDatabase();
	try {
		const server = await startRelayServer({ ...options, databaseUrl: database.url });
		return {
			databaseUrl: database.url,
			async stop() {
				await server.stop();
				await database.drop();
			},
		};
	} catch (error) {
		await database.drop();
		throw error;
	}
}

export async function createDevelopmentOperator(databaseUrl: string): Promise<void> {
	const { email, password } = DEVELOPMENT_OPERATOR;
	// The command fails from the second run on, because the operator exists.
	await execa(RELAY_EXECUTABLE, ['create-operator', email, '--password-stdin'], {
		env: { DATABASE_URL: databaseUrl },
		input: password,
		reject: false,
	});
}
