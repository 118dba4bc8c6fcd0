import {
	createEngine,
	type Engine,
	type EngineDependencies,
	type EngineUpdate,
	type PollView,
	type RelayNetwork,
	type TallyView,
} from '@hallvote/engine';
import { InMemorySecureStorage, InMemoryStorage } from '@hallvote/engine/test/InMemoryStorage';
import {
	createBleTransport,
	type Environment,
	type Mesh,
	type MeshGroup,
	type MeshTransport,
} from '@hallvote/mesh';
import type { VerifiedEvent } from '@hallvote/protocol';
import type { CreateMesh } from '../baselines/policies';
import type { SimulatedBleAdapter } from '../radio';
import type { PhoneOptions } from './Scenario';

export interface PhoneDependencies
	extends Environment, Pick<EngineDependencies, 'verifier' | 'createCodec'> {
	createMesh: CreateMesh;
}

interface App {
	transport: MeshTransport;
	mesh: Mesh;
	engine: Engine;
}

function rejectNetworkCall(): never {
	throw new Error('A group with the relay disabled must make no network call');
}

const UNREACHABLE_RELAY: RelayNetwork = {
	baseUrl: 'https://relay.invalid',
	fetch: rejectNetworkCall,
	createWebSocket: rejectNetworkCall,
	observeConnectivity: rejectNetworkCall,
};

/** The shipped engine, mesh and link layer on a simulated radio and in-memory storage. */
export class SimulatedPhone {
	/** The latest views, by poll id. */
	readonly polls = new Map<string, PollView>();
	readonly tallies = new Map<string, TallyView>();
	/** The group as the engine last presented it to the mesh. */
	meshGroup?: MeshGroup;
	latestVote?: VerifiedEvent<'vote'>;
	/** Set while the phone has left the hall through churn. */
	isAway = false;

	private readonly storage = new InMemoryStorage();
	private readonly secureStorage = new InMemorySecureStorage();
	private app?: App;

	constructor(
		readonly options: PhoneOptions,
		readonly adapter: SimulatedBleAdapter,
		private readonly dependencies: PhoneDependencies,
	) {}

	get transport(): MeshTransport {
		return this.requireApp().transport;
	}

	get mesh(): Mesh {
		return this.requireApp().mesh;
	}

	get engine(): Engine {
		return this.requireApp().engine;
	}

	isRunning(): boolean {
		return this.app !== undefined;
	}

	isPresent(): boolean {
		return this.isRunning() && this.adapter.state === 'on';
	}

	/** Starts a new process on the same storage and adapter. */
	async startApp(): Promise<void> {
		const { dependencies, storage, secureStorage } = this;
		const bleTransport = createBleTransport(this.adapter, dependencies);
		const transport = this.options.wrapTransport?.(bleTransport) ?? bleTransport;
		const mesh = dependencies.createMesh(transport, dependencies);
		this.observeMesh(mesh);
		const engine = await createEngine({
			...dependencies,
			storage,
			secureStorage,
			mesh,
			relayNetwork: UNREACHABLE_RELAY,
		});
		engine.subscribe((update) => this.recordUpdate(update));
		this.app = { transport, mesh, engine };
	}

	/** Kills the process, without telling its neighbours. */
	async stopApp(): Promise<void> {
		const { engine } = this;
		this.app = undefined;
		this.adapter.terminateProcess();
		await engine.stop();
	}

	private observeMesh(mesh: Mesh): void {
		const { addGroup, publishOwnVote } = mesh;
		mesh.addGroup = (group) => {
			this.meshGroup = group;
			addGroup.call(mesh, group);
		};
		mesh.publishOwnVote = (groupId, vote) => {
			this.latestVote = vote;
			publishOwnVote.call(mesh, groupId, vote);
		};
	}

	private recordUpdate(update: EngineUpdate): void {
		if (update.type === 'pollChanged') this.polls.set(update.poll.id, update.poll);
		if (update.type === 'tallyChanged') this.tallies.set(update.tally.pollId, update.tally);
	}

	private requireApp(): App {
		if (!this.app) throw new Error(`The app on ${this.adapter.bleId} is not running`);
		return this.app;
	}
}
