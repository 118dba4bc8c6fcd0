import { MAX_CREDENTIAL_BATCH_SIZE } from '@hallvote/protocol';
import { CASTING_PERIOD_MS } from '../../harness/hall';
import type { Scenario } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';
import { broadcastEnvelope, createEventForger } from '../support/modifiedApp';
import { overrideOptions } from '../support/phones';
import { createScriptedScenario, waitForDuration, waitUntil } from '../support/script';

/** 40 of 140 phones. */
const CREDENTIALED_RATIO = 2 / 7;
/** A forged vote that was accepted would reach the tally within this time. */
const DELIVERY_PERIOD_MS = 5_000;

function countCredentialedPhones(phoneCount: number): number {
	return Math.max(1, Math.round(CREDENTIALED_RATIO * phoneCount));
}

async function issueCredentials(
	{ admin, groupId }: Simulation,
	phones: readonly SimulatedPhone[],
): Promise<void> {
	for (let offset = 0; offset < phones.length; offset += MAX_CREDENTIAL_BATCH_SIZE) {
		const credentialCount = Math.min(MAX_CREDENTIAL_BATCH_SIZE, phones.length - offset);
		const batch = await admin.engine.createCredentialBatch(groupId, credentialCount);
		await batch.recordIssuance();
		for (const [index, link] of batch.links.entries()) {
			await phones[offset + index]?.engine.joinGroup(link);
		}
	}
}

/** Every phone has a voter credential, which makes each vote longer. */
export function createCredentialedVotersScenario(): Scenario {
	return {
		beforePoll: (simulation) => simulation.waitFor(issueCredentials(simulation, simulation.phones)),
		getMetrics: ({ castVotes }) => ({
			credentialedVoteCount: [...castVotes.values()].filter(
				({ payload }) => payload.credentialSignature !== null,
			).length,
		}),
	};
}

/** Five of every seven phones have no credential, and run a modified app that votes regardless. */
export function createUncredentialedVotersScenario(): Scenario {
	return createScriptedScenario({
		configurePhones(phones) {
			overrideOptions(phones);
			overrideOptions(phones.slice(countCredentialedPhones(phones.length)), { voteDelayMs: null });
		},
		beforePoll(simulation) {
			const phones = simulation.phones.slice(0, countCredentialedPhones(simulation.phones.length));
			return simulation.waitFor(issueCredentials(simulation, phones));
		},
		async runDuringPoll(simulation) {
			const { clock, phones, pollId, random } = simulation;
			const forger = createEventForger(simulation);

			async function castForgedVote(phone: SimulatedPhone): Promise<void> {
				await waitForDuration(simulation, Math.floor(CASTING_PERIOD_MS * random.getFraction()));
				await waitUntil(simulation, () => phone.transport.peers().length > 0);
				const vote = forger.createVote(pollId, { ts: clock.getUnixTimeMs() });
				broadcastEnvelope(phone, forger, vote.envelope);
				simulation.recordUncountedVote();
			}

			await Promise.all(phones.slice(countCredentialedPhones(phones.length)).map(castForgedVote));
			await waitForDuration(simulation, DELIVERY_PERIOD_MS);
			return { uncredentialedVoteCount: simulation.uncountedVoteCount };
		},
	});
}
