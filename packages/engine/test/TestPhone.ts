import { type Clock, createMesh, type MeshGroup, type ReceiveResult } from '@hallvote/mesh';
import { FakeMeshTransport } from '@hallvote/mesh/test/FakeMeshTransport';
import type { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import type { Envelope } from '@hallvote/protocol';
import { createSeededRandom, type SeededRandom } from '@hallvote/protocol/test/seededRandom';
import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';
import { createEngine, type Engine, type RelayNetwork } from '../src';
import { InMemorySecureStorage, InMemoryStorage } from './InMemoryStorage';
import { offlineRelayNetwork } from './offlineRelayNetwork';
import { recordMeshGroups } from './recordMeshGroups';
import { ViewRecorder } from './ViewRecorder';

/** A real engine and mesh over in-memory storage and a fake transport. Call `start` first. */
export class TestPhone {
	readonly storage = new InMemoryStorage();
	readonly secureStorage = new InMemorySecureStorage();
	readonly transport: FakeMeshTransport;
	readonly logLines: string[] = [];
	/** How far this phone's wall clock is ahead of the virtual clock. */
	clockSkewMs = 0;
	relayNetwork: RelayNetwork = offlineRelayNetwork;
	engine!: Engine;
	views!: ViewRecorder;
	getMeshGroup!: (groupId: string) => MeshGroup;
	private readonly random: SeededRandom;

	constructor(
		private readonly virtualClock: VirtualClock,
		seed: number | string,
	) {
		this.transport = new FakeMeshTransport(virtualClock);
		this.random = createSeededRandom(`phone ${seed}`);
	}

	async start(): Promise<void> {
		const clock: Clock = {
			getUnixTimeMs: () => this.virtualClock.getUnixTimeMs() + this.clockSkewMs,
			getMonotonicTimeMs: () => this.virtualClock.getMonotonicTimeMs(),
			setTimer: (delayMs, callback) => this.virtualClock.setTimer(delayMs, callback),
		};
		const logger = {
			warn: (...parts: unknown[]): void => void this.logLines.push(parts.join(' ')),
		};
		const environment = { clock, random: this.random, logger };
		const mesh = createMesh(this.transport, environment);
		this.getMeshGroup = recordMeshGroups(mesh);
		const { storage, secureStorage, relayNetwork } = this;
		this.engine = await createEngine({
			...environment,
			storage,
			secureStorage,
			relayNetwork,
			mesh,
			verifier: verifySynchronously,
		});
		this.views = new ViewRecorder(this.engine);
	}

	async restart(): Promise<void> {
		await this.engine.stop();
		await this.start();
	}

	/** Passes an envelope to the engine as a neighbour would, without forwarding it. */
	receiveEvent(groupId: string, { envelope }: { envelope: Envelope }): Promise<ReceiveResult> {
		return this.getMeshGroup(groupId).eventStore.receiveEnvelope(envelope);
	}
}
