import type { PhoneOptions, Scenario } from '../../harness/Scenario';
import { countPhonesWithPoll, waitForPoll } from '../support/phones';
import { createScriptedScenario, waitForDuration } from '../support/script';

const SEPARATION_METERS = 1_000;
const MERGE_DELAY_MS = 5_000;

/** The half of the hall that is farther from the admin settles out of range, and then moves back. */
export function createClusterMergeScenario(): Scenario {
	const remoteOptions = new Set<PhoneOptions>();
	return createScriptedScenario({
		configurePhones(phones) {
			const sortedPhones = [...phones].sort((left, right) => left.position.y - right.position.y);
			for (const phone of sortedPhones.slice(Math.ceil(phones.length / 2))) {
				phone.position = { x: phone.position.x, y: phone.position.y + SEPARATION_METERS };
				remoteOptions.add(phone);
			}
		},
		async runDuringPoll(simulation) {
			const phones = simulation.phones.filter(({ options }) => remoteOptions.has(options));
			await waitForDuration(simulation, MERGE_DELAY_MS);
			const isolatedPhoneCount = phones.length - countPhonesWithPoll(simulation, phones);
			for (const { adapter, options } of phones) {
				adapter.moveTo({ x: options.position.x, y: options.position.y - SEPARATION_METERS });
			}
			return { isolatedPhoneCount, mergeSeconds: await waitForPoll(simulation, phones) };
		},
	});
}
