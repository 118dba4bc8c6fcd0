import { createEngine, type Engine } from '@hallvote/engine';
import { createBleTransport, createMesh } from '@hallvote/mesh';
import type { PlatformServices } from './PlatformServices';

export async function startEngine(services: PlatformServices): Promise<Engine> {
	const { environment, storage, secureStorage, verifier, relayNetwork, bleAdapter } = services;
	const mesh = createMesh(createBleTransport(bleAdapter, environment), environment);
	return createEngine({ ...environment, storage, secureStorage, verifier, relayNetwork, mesh });
}
