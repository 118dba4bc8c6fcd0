import { MAX_CHAT_TEXT_LENGTH } from '@hallvote/protocol';
import type { Scenario } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';
import { selectMembers } from '../support/phones';
import { waitUntil } from '../support/script';

const CHATTING_RATIO = 0.1;
const CHAT_TEXT = 'x'.repeat(MAX_CHAT_TEXT_LENGTH);

/** 10% of the phones send chat messages of the maximum length, as fast as the engine allows. */
export function createChatFloodScenario(): Scenario {
	let chatMessageCount = 0;

	async function sendChatMessages(simulation: Simulation, phone: SimulatedPhone): Promise<void> {
		const { groupId, pollId } = simulation;
		const { engine, transport } = phone;
		const canSend = (): boolean =>
			transport.peers().length > 0 && engine.getChatDelayMs(groupId) === 0;
		while (simulation.pollId === pollId) {
			for (; canSend(); chatMessageCount++) engine.sendChatMessage(groupId, CHAT_TEXT);
			await waitUntil(simulation, canSend);
		}
	}

	return {
		onPollOpened(simulation) {
			for (const phone of selectMembers(simulation.phones, CHATTING_RATIO)) {
				simulation.schedule(0, () => sendChatMessages(simulation, phone));
			}
		},
		getMetrics: () => ({ chatMessageCount }),
	};
}
