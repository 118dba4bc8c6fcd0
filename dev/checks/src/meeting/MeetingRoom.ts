import { createEngine, type Engine } from '@hallvote/engine';
import { InMemorySecureStorage, InMemoryStorage } from '@hallvote/engine/test/InMemoryStorage';
import { offlineRelayNetwork } from '@hallvote/engine/test/offlineRelayNetwork';
import { ViewRecorder } from '@hallvote/engine/test/ViewRecorder';
import { createBleTransport, createMesh, type Environment } from '@hallvote/mesh';
import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { verifyWithNoble } from '@hallvote/protocol/test/nobleVerifier';
import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { RADIO_PROFILES, RadioNetwork } from '@hallvote/simulator/src/radio';

export interface RunningApp {
	engine: Engine;
	views: ViewRecorder;
}

/** Phones that run the shipped engine, mesh and BLE transport over the simulated radio. */
export class MeetingRoom {
	readonly clock = new VirtualClock(Date.UTC(2027, 2, 3));
	/** A missing global or method surfaces as one of these if the code catches and logs it. */
	readonly programmingErrors: string[] = [];

	private readonly radio = new RadioNetwork({
		clock: this.clock,
		profile: RADIO_PROFILES.nominal,
		seed: 1,
	});
	private readonly environment: Environment = {
		clock: this.clock,
		random: createSeededRandom(1),
		logger: {
			warn: (message, error) => {
				if (error instanceof ReferenceError || error instanceof TypeError) {
					this.programmingErrors.push(`${message}: ${error.stack}`);
				}
			},
		},
	};

	/** Returns a function that starts the app on the new phone, with what it has stored. */
	addPhone(): () => Promise<RunningApp> {
		const { environment } = this;
		const adapter = this.radio.createAdapter({ position: { x: 0, y: 0 } });
		const storage = new InMemoryStorage();
		const secureStorage = new InMemorySecureStorage();
		return async () => {
			const engine = await createEngine({
				...environment,
				storage,
				secureStorage,
				verifier: verifyWithNoble,
				mesh: createMesh(createBleTransport(adapter, environment), environment),
				relayNetwork: offlineRelayNetwork,
			});
			return { engine, views: new ViewRecorder(engine) };
		};
	}
}
