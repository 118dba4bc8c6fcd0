import { startFakeRelay } from '@hallvote/fake-relay';
import { resolveRepositoryPath } from './paths';
import { startPreviewServer } from './previewServer';
import { createDevelopmentOperator, DEVELOPMENT_OPERATOR, startRelayServer } from './relayServer';
import { startServerProcess } from './serverProcess';
import type { Service } from './Service';
import {
	DATABASE_URL,
	DEFAULT_DATABASE_URL,
	METRO_PORT,
	PREVIEW_PORT,
	RELAY_PORT,
} from './settings';

export interface ServiceDefinition {
	/** In upper case, it also prefixes the `_PORT` environment variable. */
	name: string;
	port: number;
	start(): Promise<Service>;
	/** What to find at each URL path. */
	descriptions: Record<string, string>;
	failureEffect: string;
}

export const preview: ServiceDefinition = {
	name: 'Preview',
	port: PREVIEW_PORT,
	start: () => startPreviewServer({ port: PREVIEW_PORT, relayPort: RELAY_PORT }),
	descriptions: { '/devices': 'three phones: start here', '/': 'one phone per tab' },
	failureEffect: 'The app cannot run in a browser.',
};

// The operator's password is public, and an exported DATABASE_URL could be a production one.
const hasDevelopmentOperator = DATABASE_URL === DEFAULT_DATABASE_URL;

export const relay: ServiceDefinition = {
	name: 'Relay',
	port: RELAY_PORT,
	async start() {
		const databaseUrl = DATABASE_URL;
		const server = await startRelayServer({
			databaseUrl,
			port: RELAY_PORT,
			previewPort: PREVIEW_PORT,
		});
		if (hasDevelopmentOperator) await createDevelopmentOperator(databaseUrl);
		return server;
	},
	descriptions: {
		'/health': hasDevelopmentOperator
			? `operator ${DEVELOPMENT_OPERATOR.email}, password ${DEVELOPMENT_OPERATOR.password}`
			: 'on the database at DATABASE_URL',
	},
	failureEffect: 'The app runs with the relay Offline.',
};

export const fakeRelay: ServiceDefinition = {
	...relay,
	start: () => startFakeRelay({ port: RELAY_PORT }),
	descriptions: { '': 'the in-memory fake' },
};

export const metro: ServiceDefinition = {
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
