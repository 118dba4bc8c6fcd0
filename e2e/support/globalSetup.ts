import { startBundledPreviewServer } from '@hallvote/launcher/previewServer';
import { startTemporaryRelayServer } from '@hallvote/launcher/relayServer';
import type { Service } from '@hallvote/launcher/Service';
import { formatLoopbackUrl } from '@hallvote/launcher/settings';
import getPort from 'get-port';

/**
 * Starts a preview and the real relay on a temporary database. With PREVIEW_URL set, it starts
 * nothing, and the tests use that preview, its relay and DATABASE_URL.
 */
export default async function startServers() {
	if (process.env.PREVIEW_URL) return undefined;
	const previewPort = Number(process.env.PREVIEW_PORT) || (await getPort());
	const relayPort = Number(process.env.RELAY_PORT) || (await getPort());
	const services: Service[] = [];

	async function stopServers() {
		await Promise.all(services.map((service) => service.stop()));
	}

	try {
		services.push(await startBundledPreviewServer({ port: previewPort, relayPort }));
		const relay = await startTemporaryRelayServer({ port: relayPort, previewPort });
		services.push(relay);
		// The test workers inherit these.
		process.env.PREVIEW_URL = formatLoopbackUrl(previewPort);
		process.env.DATABASE_URL = relay.databaseUrl;
	} catch (error) {
		await stopServers();
		throw error;
	}
	return stopServers;
}
