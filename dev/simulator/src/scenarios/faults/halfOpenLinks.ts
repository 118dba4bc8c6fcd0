import type { PhoneOptions, Scenario } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { SimulatedConnection } from '../../radio';
import { overrideOptions, restartApp, selectMembers } from '../support/phones';
import { createScriptedScenario, waitForDuration, waitUntil } from '../support/script';

const AFFECTED_RATIO = 0.1;
const FAULT_DELAY_MS = 5_000;
/** A peer that is notified of a disconnection has closed its connection within this time. */
const NOTIFICATION_DELAY_MS = 1_000;

function listPeerConnections({ adapter }: SimulatedPhone): SimulatedConnection[] {
	return Array.from(adapter.connections, (connection) =>
		connection.link.getPeerConnection(connection),
	);
}

/** `injectFault` ends a phone's side of its links without any callback on its peers. */
function createHalfOpenLinkScenario(
	overrides: Partial<PhoneOptions>,
	injectFault: (phone: SimulatedPhone) => void | Promise<void>,
): Scenario {
	return createScriptedScenario({
		configurePhones: (phones) => overrideOptions(selectMembers(phones, AFFECTED_RATIO), overrides),
		async runDuringPoll(simulation) {
			const phones = selectMembers(simulation.phones, AFFECTED_RATIO);
			await waitForDuration(simulation, FAULT_DELAY_MS);
			const peerConnections = phones.flatMap(listPeerConnections);
			const countOpenConnections = (): number =>
				peerConnections.filter(({ isOpen }) => isOpen).length;

			await Promise.all(phones.map(injectFault));
			const detection = waitUntil(simulation, () => countOpenConnections() === 0);
			await waitForDuration(simulation, NOTIFICATION_DELAY_MS);
			return { halfOpenLinkCount: countOpenConnections(), detectionSeconds: await detection };
		},
	});
}

export function createMissingDisconnectEventScenario(): Scenario {
	return createHalfOpenLinkScenario({ voteDelayMs: null }, ({ adapter }) => {
		for (const { link } of adapter.connections) link.disconnectSilently();
		adapter.setState('off');
	});
}

export function createPeerProcessRestartScenario(): Scenario {
	return createHalfOpenLinkScenario({}, restartApp);
}
