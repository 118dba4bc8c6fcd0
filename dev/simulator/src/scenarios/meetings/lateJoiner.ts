import type { Scenario } from '../../harness/Scenario';
import { countPhonesWithPoll, overrideOptions, waitForPoll } from '../support/phones';
import { createScriptedScenario, waitForDuration } from '../support/script';

const JOIN_DELAY_MS = 15_000;

/** One person scans the invite while the others are voting. */
export function createLateJoinerScenario(): Scenario {
	return createScriptedScenario({
		configurePhones: (phones) => overrideOptions(phones.slice(1, 2)),
		async beforePoll(simulation) {
			// The harness has joined every phone to the group.
			const joiner = simulation.phones[1];
			if (joiner) await simulation.waitFor(joiner.engine.leaveGroup(simulation.groupId));
		},
		async runDuringPoll(simulation) {
			const joiners = simulation.phones.slice(1, 2);
			const inviteLink = simulation.admin.engine.getInviteLink(simulation.groupId);
			await waitForDuration(simulation, JOIN_DELAY_MS);
			const isolatedPhoneCount = joiners.length - countPhonesWithPoll(simulation, joiners);
			for (const { engine } of joiners) await engine.joinGroup(inviteLink);
			return { isolatedPhoneCount, joinSeconds: await waitForPoll(simulation, joiners) };
		},
	});
}
