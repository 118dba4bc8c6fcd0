import {
	type ConnectivityView,
	createEngine,
	type Engine,
	type EngineUpdate,
	type GroupView,
	type PollView,
	type TallyView,
} from '@hallvote/engine';
import { createBleTransport, createMesh, type MeshGroup } from '@hallvote/mesh';
import { systemEnvironment } from '@hallvote/mobile/src/platform/systemEnvironment';
import { createCachingVerifier } from '@hallvote/protocol/test/cachingVerifier';
import { verifyWithNoble } from '@hallvote/protocol/test/nobleVerifier';
import { FakeBleAdapter } from '../radio/FakeBleAdapter';
import { createRelayNetwork } from '../services/relayNetwork';
import type { PhoneStorage } from '../services/storage';
import type { SettingsStore } from '../settings/SettingsStore';

const verifyWithCache = createCachingVerifier(verifyWithNoble);

/** The engine's latest views, by group id or poll id. */
export interface EngineState {
	groups: Record<string, GroupView>;
	connectivity: Record<string, ConnectivityView>;
	polls: Record<string, PollView>;
	tallies: Record<string, TallyView>;
}

/** The real engine and mesh on the fake radio, with no screens. */
export interface HeadlessPhone {
	engine: Engine;
	state: EngineState;
	settingsStore: SettingsStore;
	/** By group id. Tests store large numbers of votes through these, without a phone per voter. */
	meshGroups: Map<string, MeshGroup>;
	stop(): Promise<void>;
}

function applyUpdate(state: EngineState, update: EngineUpdate): void {
	if (update.type === 'groupChanged') state.groups[update.group.id] = update.group;
	if (update.type === 'pollChanged') state.polls[update.poll.id] = update.poll;
	if (update.type === 'tallyChanged') state.tallies[update.tally.pollId] = update.tally;
	if (update.type === 'connectivityChanged') {
		state.connectivity[update.connectivity.groupId] = update.connectivity;
	}
}

export async function startHeadlessPhone(
	phoneId: string,
	settingsStore: SettingsStore,
	phoneStorage: PhoneStorage,
): Promise<HeadlessPhone> {
	const adapter = new FakeBleAdapter(phoneId, settingsStore);
	const transport = createBleTransport(adapter, systemEnvironment);
	const mesh = createMesh(transport, systemEnvironment);
	const meshGroups = new Map<string, MeshGroup>();
	const addGroup = mesh.addGroup.bind(mesh);
	mesh.addGroup = (group) => {
		meshGroups.set(group.groupId, group);
		addGroup(group);
	};

	const engine = await createEngine({
		...systemEnvironment,
		...phoneStorage,
		mesh,
		verifier: verifyWithCache,
		relayNetwork: createRelayNetwork(settingsStore),
	});
	const state: EngineState = { groups: {}, connectivity: {}, polls: {}, tallies: {} };
	engine.subscribe((update) => applyUpdate(state, update));

	async function stopPhone(): Promise<void> {
		await engine.stop();
		adapter.dispose();
	}

	return { engine, state, settingsStore, meshGroups, stop: stopPhone };
}
