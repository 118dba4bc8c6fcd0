import type { Scenario } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';
import { overrideOptions, REMOTE_POSITION, selectMembers } from '../support/phones';
import { createScriptedScenario, waitForDuration, waitUntil } from '../support/script';

const LEAVING_VOTER_RATIO = 0.3;
const VOTER_EXIT_DELAY_MS = 5_000;
const FORWARDER_EXIT_DELAY_MS = 10_000;

async function leaveHall(phone: SimulatedPhone): Promise<void> {
	phone.adapter.moveTo(REMOTE_POSITION);
	if (phone.isRunning()) await phone.stopApp();
}

async function leaveAfterVoting(simulation: Simulation, phone: SimulatedPhone): Promise<void> {
	await waitUntil(simulation, () => simulation.castVotes.has(phone) || !phone.isRunning());
	await waitForDuration(simulation, VOTER_EXIT_DELAY_MS);
	await leaveHall(phone);
}

/** Returns the bytes that the forwarder had sent. */
async function removeBusiestForwarder(simulation: Simulation): Promise<number | null> {
	await waitForDuration(simulation, FORWARDER_EXIT_DELAY_MS);
	const [forwarder] = simulation.phones
		.filter((phone) => phone !== simulation.admin && phone.isPresent())
		.sort((left, right) => right.adapter.bytesSent - left.adapter.bytesSent);
	if (!forwarder) return null;
	await leaveHall(forwarder);
	return forwarder.adapter.bytesSent;
}

/** The member that has sent the most leaves after 10 s, and 30% of voters 5 s after voting. */
export function createForwarderExitScenario(): Scenario {
	return createScriptedScenario({
		configurePhones: (phones) => overrideOptions(selectMembers(phones, LEAVING_VOTER_RATIO)),
		async runDuringPoll(simulation) {
			const { phones } = simulation;
			const [forwarderBytesSent] = await Promise.all([
				removeBusiestForwarder(simulation),
				...selectMembers(phones, LEAVING_VOTER_RATIO).map((phone) =>
					leaveAfterVoting(simulation, phone),
				),
			]);
			const departedPhoneCount = phones.filter((phone) => !phone.isRunning()).length;
			return { forwarderBytesSent, departedPhoneCount };
		},
	});
}
