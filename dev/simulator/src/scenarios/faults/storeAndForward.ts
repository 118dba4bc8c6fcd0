import { CASTING_PERIOD_MS } from '../../harness/hall';
import type { Scenario } from '../../harness/Scenario';
import { countStoredVotes, overrideOptions, REMOTE_POSITION, waitForPoll } from '../support/phones';
import { createScriptedScenario, waitForDuration, waitUntil } from '../support/script';

const REMOTE_VOTER_COUNT = 5;
const DELAY_BEFORE_VOTING_MS = 15_000;
const DELAY_BEFORE_LEAVING_MS = 10_000;

function selectRemoteVoters<Phone>(phones: readonly Phone[]): Phone[] {
	return phones.slice(1, 1 + REMOTE_VOTER_COUNT);
}

/** Five people take the poll out of the hall and vote there. Four leave, and the fifth returns. */
export function createStoreAndForwardScenario(): Scenario {
	return createScriptedScenario({
		configurePhones: (phones) => overrideOptions(selectRemoteVoters(phones), { voteDelayMs: null }),
		async runDuringPoll(simulation) {
			const voters = selectRemoteVoters(simulation.phones);
			const countUndeliveredVotes = async (): Promise<number> =>
				voters.length - (await countStoredVotes(simulation, simulation.admin, voters));

			// By then a large group has stopped gossiping votes, which is the harder case.
			await waitForDuration(simulation, CASTING_PERIOD_MS);
			await waitForPoll(simulation, voters);
			for (const { adapter } of voters) adapter.moveTo(REMOTE_POSITION);
			await waitForDuration(simulation, DELAY_BEFORE_VOTING_MS);
			await Promise.all(voters.map((voter) => simulation.castVote(voter)));
			await waitForDuration(simulation, DELAY_BEFORE_LEAVING_MS);

			const remoteVoteCount = await countUndeliveredVotes();
			const [returningVoter, ...leavingVoters] = voters;
			for (const { adapter } of leavingVoters) adapter.setState('off');
			returningVoter?.adapter.moveTo(returningVoter.options.position);
			const deliverySeconds = await waitUntil(
				simulation,
				async () => (await countUndeliveredVotes()) === 0,
			);
			return { remoteVoteCount, deliverySeconds };
		},
	});
}
