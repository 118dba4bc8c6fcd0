import getPort from 'get-port';
import { parseArgs, styleText } from 'node:util';
import { type Service, StartupError } from './Service';
import { fakeRelay, metro, preview, relay, type ServiceDefinition } from './serviceDefinitions';
import { formatLoopbackUrl } from './settings';

const NAME_COLUMN_WIDTH = 9;
const URL_COLUMN_WIDTH = 38;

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
