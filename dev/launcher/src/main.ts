import { startFakeRelay } from '@hallvote/fake-relay';
import getPort from 'get-port';
import { parseArgs, styleText } from 'node:util';
import { resolveRepositoryPath } from './paths';
import { startPreviewServer } from './previewServer';
import { createDevelopmentOperator, DEVELOPMENT_OPERATOR, startRelayServer } from './relayServer';
import { startServerProcess } from './serverProcess';
import { type Service, StartupError } from './Service';
import { DATABASE_URL, formatLoopbackUrl, METRO_PORT, PREVIEW_PORT, RELAY_PORT } from './settings';

interface ServiceDefinition {
	/** In upper case, it also prefixes the `_PORT` environment variable. */
	name: string;
	port: number;
	start(): Promise<Service>;
	/** What to find at each URL path. */
	descriptions: Record<string, string>;
	failureEffect: string;
}

const NAME_COLUMN_WIDTH = 9;
const URL_COLUMN_WIDTH = 38;

const preview: ServiceDefinition = {
	name: 'Preview',
	port: PREVIEW_PORT,
	start: () => startPreviewServer({ port: PREVIEW_PORT, relayPort: RELAY_PORT }),
	descriptions: { '/devices': 'three phones: start here', '/': 'one phone per tab' },
	failureEffect: 'The app cannot run in a browser.',
};

const relay: ServiceDefinition = {
	name: 'Relay',
	port: RELAY_PORT,
	async start() {
		const databaseUrl = DATABASE_URL;
		const server = await startRelayServer({
			databaseUrl,
			port: RELAY_PORT,
			previewPort: PREVIEW_PORT,
		});
		await createDevelopmentOperator(databaseUrl);
		return server;
	},
	descriptions: {
		'/health': `operator ${DEVELOPMENT_OPERATOR.email}, password ${DEVELOPMENT_OPERATOR.password}`,
	},
	failureEffect: 'The app runs with the relay Offline.',
};

const fakeRelay: ServiceDefinition = {
	...relay,
	start: () => startFakeRelay({ port: RELAY_PORT }),
	descriptions: { '': 'the in-memory fake' },
};

const metro: ServiceDefinition = {
	name: 'Metro',
	port: METRO_PORT,
	start: () =>
		startServerProcess({
			name: 'metro',
			command: ['react-native', 'start', '--no-interactive', '--port', String(METRO_PORT)],
			workingDirectory: resolveRepositoryPath('apps/mobile'),
			port: METRO_PORT,
			readinessPath: '/status',
		}),
	descriptions: { '': 'for npm run android and npm run ios' },
	failureEffect: 'Debug builds on phones cannot load the app.',
};

const runningServices: Service[] = [];

/** Returns the lines that tell where the service is, or why it did not start. */
async function startService(definition: ServiceDefinition): Promise<string[]> {
	const { name, port, descriptions, failureEffect } = definition;
	try {
		if ((await getPort({ port })) !== port) {
			throw new StartupError(`Port ${port} is in use. Free it, or set ${name.toUpperCase()}_PORT.`);
		}
		runningServices.push(await definition.start());
	} catch (error) {
		if (!(error instanceof StartupError)) throw error;
		return [styleText('yellow', `Not started. ${failureEffect}`), ...error.message.split('\n')];
	}
	return Object.entries(descriptions).map(
		([path, description]) =>
			styleText('cyan', (formatLoopbackUrl(port) + path).padEnd(URL_COLUMN_WIDTH)) + description,
	);
}

async function stopServices(): Promise<void> {
	await Promise.allSettled(runningServices.map((service) => service.stop()));
	process.exit();
}

process.on('SIGINT', stopServices).on('SIGTERM', stopServices);

const { values } = parseArgs({ options: { 'fake-relay': { type: 'boolean' } } });
console.log('Starting the preview, the relay and Metro…');
const summaries = await Promise.all(
	[preview, values['fake-relay'] ? fakeRelay : relay, metro].map(async (definition) => {
		const lines = await startService(definition);
		const title = styleText('bold', definition.name.padEnd(NAME_COLUMN_WIDTH));
		return title + lines.join(`\n${' '.repeat(NAME_COLUMN_WIDTH)}`);
	}),
);
console.log(['', ...summaries, '', 'Press Ctrl-C to stop.'].join('\n'));
