import type { Scenario } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';
import { overrideOptions, selectMembers, waitForPoll } from '../support/phones';
import { createScriptedScenario, waitUntil } from '../support/script';

const AFFECTED_RATIO = 0.05;

/** A phone votes while its writes are discarded, which lasts until its current links have closed. */
export function createUnidirectionalLinkScenario(): Scenario {
	const metrics = { discardedFrameCount: 0, falselySeenVoteCount: 0, recoverySeconds: 0 };

	async function voteOverFaultyLinks(simulation: Simulation, phone: SimulatedPhone): Promise<void> {
		const { adapter } = phone;
		const faultyConnections = [...adapter.connections];
		const initialBytesSent = adapter.bytesSent;
		adapter.faults.getWriteFault = () => {
			if (!faultyConnections.some(({ isOpen }) => isOpen)) return undefined;
			metrics.discardedFrameCount++;
			return 'discard';
		};
		await simulation.castVote(phone);
		const seconds = await waitUntil(simulation, () => {
			const delivery = simulation.getPoll(phone)?.ownVote?.delivery;
			return delivery === 'seen' || delivery === 'counted';
		});
		if (adapter.bytesSent === initialBytesSent) metrics.falselySeenVoteCount++;
		metrics.recoverySeconds = Math.max(metrics.recoverySeconds, seconds);
	}

	return createScriptedScenario({
		configurePhones: (phones) =>
			overrideOptions(selectMembers(phones, AFFECTED_RATIO), { voteDelayMs: null }),
		async runDuringPoll(simulation) {
			const phones = selectMembers(simulation.phones, AFFECTED_RATIO);
			await waitForPoll(simulation, phones);
			await Promise.all(phones.map((phone) => voteOverFaultyLinks(simulation, phone)));
			return metrics;
		},
	});
}
