import type { Scenario } from '../../harness/Scenario';
import type { Simulation } from '../../harness/Simulation';
import { REMOTE_POSITION } from '../support/phones';
import { createScriptedScenario, waitForDuration } from '../support/script';

const STEP_DURATION_MS = 5_000;
const OUT_OF_RANGE_DURATION_MS = 60_000;

function countUndeliveredVotes(simulation: Simulation): number {
	return simulation.castVotes.size - (simulation.getTally()?.voterCount ?? 0);
}

/** While votes are cast, the admin's app is dead for 5 s, and later it is out of range for 60 s. */
export function createAdminRestartScenario(): Scenario {
	return createScriptedScenario({
		async runDuringPoll(simulation) {
			const { admin } = simulation;
			await waitForDuration(simulation, STEP_DURATION_MS);
			await admin.stopApp();
			await waitForDuration(simulation, STEP_DURATION_MS);
			const undeliveredVoteCountAtRestart = countUndeliveredVotes(simulation);
			await admin.startApp();

			await waitForDuration(simulation, STEP_DURATION_MS);
			admin.adapter.moveTo(REMOTE_POSITION);
			await waitForDuration(simulation, OUT_OF_RANGE_DURATION_MS);
			const undeliveredVoteCountAtReturn = countUndeliveredVotes(simulation);
			admin.adapter.moveTo(admin.options.position);
			return { undeliveredVoteCountAtRestart, undeliveredVoteCountAtReturn };
		},
	});
}
