import { CASTING_PERIOD_MS } from '../../harness/hall';
import type { Scenario } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';
import { countStoredVotes, overrideOptions, REMOTE_POSITION, waitForPoll } from '../support/phones';
import { createScriptedScenario, waitForDuration, waitUntil } from '../support/script';

/** Resolves with the seconds from the last vote until each of `phones` holds all of their votes. */
async function castAndReplicateVotes(
	simulation: Simulation,
	phones: readonly SimulatedPhone[],
): Promise<number> {
	await Promise.all(
		phones.map(async (phone) => {
			await waitForDuration(
				simulation,
				Math.floor(CASTING_PERIOD_MS * simulation.random.getFraction()),
			);
			await simulation.castVote(phone);
		}),
	);
	return waitUntil(simulation, async () => {
		for (const phone of phones) {
			if ((await countStoredVotes(simulation, phone, phones)) < phones.length) return false;
		}
		return true;
	});
}

/** Runs until every phone holds every vote, which a large group does not attempt. */
export function createSmallRoomScenario(): Scenario {
	return createScriptedScenario({
		configurePhones: (phones) => overrideOptions(phones, { voteDelayMs: null }),
		async runDuringPoll(simulation) {
			await waitForPoll(simulation, simulation.phones);
			return { replicationSeconds: await castAndReplicateVotes(simulation, simulation.phones) };
		},
	});
}

/** The admin leaves before the first vote, and returns once every member holds every vote. */
export function createSmallRoomWithoutAdminScenario(): Scenario {
	return createScriptedScenario({
		configurePhones: (phones) => overrideOptions(phones, { voteDelayMs: null }),
		async runDuringPoll(simulation) {
			const { admin } = simulation;
			const members = simulation.phones.slice(1);
			await waitForPoll(simulation, members);
			admin.adapter.moveTo(REMOTE_POSITION);
			const replicationSeconds = await castAndReplicateVotes(simulation, members);
			const adminVoteCountAtReturn = await countStoredVotes(simulation, admin, members);
			admin.adapter.moveTo(admin.options.position);
			return { replicationSeconds, adminVoteCountAtReturn };
		},
	});
}
