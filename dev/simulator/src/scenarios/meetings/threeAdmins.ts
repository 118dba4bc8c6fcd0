import type { Scenario } from '../../harness/Scenario';
import { overrideOptions } from '../support/phones';

const ADMIN_COUNT = 3;

/** Two co-admins stand at random positions. */
export function createThreeAdminsScenario(): Scenario {
	return {
		configurePhones: (phones) => overrideOptions(phones.slice(0, ADMIN_COUNT), { isAdmin: true }),
		getMetrics(simulation) {
			const tallies = simulation.phones.flatMap((phone) => simulation.getTally(phone) ?? []);
			return {
				tallyCount: tallies.length,
				distinctTallyCount: new Set(tallies.map((tally) => JSON.stringify(tally))).size,
			};
		},
	};
}
