import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, createServer, type InlineConfig, preview } from 'vite';
import { resolveRepositoryPath } from './paths';
import type { Service } from './Service';
import { formatLoopbackUrl, LOOPBACK_HOST } from './settings';

interface PreviewOptions {
	port: number;
	relayPort: number;
}

function createViteConfig({ port, relayPort }: PreviewOptions): InlineConfig {
	const address = { host: LOOPBACK_HOST, port, strictPort: true };
	return {
		root: resolveRepositoryPath('dev/preview'),
		define: { 'import.meta.env.VITE_RELAY_URL': JSON.stringify(formatLoopbackUrl(relayPort)) },
		server: address,
		preview: address,
		logLevel: 'warn',
		clearScreen: false,
	};
}

/** Serves the sources, with Fast Refresh. */
export async function startPreviewServer(options: PreviewOptions): Promise<Service> {
	const server = await createServer(createViteConfig(options));
	await server.listen();
	return { stop: () => server.close() };
}

/** Serves a bundle, which loads faster and does not change when a source file does. */
export async function startBundledPreviewServer(options: PreviewOptions): Promise<Service> {
	const outDir = await mkdtemp(join(tmpdir(), 'hallvote-preview-'));
	const config = { ...createViteConfig(options), build: { outDir, emptyOutDir: true } };
	await build(config);
	const server = await preview(config);
	return {
		async stop() {
			await server.close();
			await rm(outDir, { recursive: true });
		},
	};
}
