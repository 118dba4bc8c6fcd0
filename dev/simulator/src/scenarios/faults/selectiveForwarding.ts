import type { MeshTransport } from '@hallvote/mesh';
import { decodeMeshMessage } from '@hallvote/mesh/src/group/meshMessage';
import type { Scenario } from '../../harness/Scenario';
import { overrideTransport } from '../support/modifiedApp';
import { overrideOptions, selectMembers } from '../support/phones';
import { createScriptedScenario, measureTallyP95Seconds } from '../support/script';

const AFFECTED_RATIO = 0.05;

/** 5% of the phones acknowledge everything, forward beacons, and send nothing else. */
export function createSelectiveForwardingScenario(): Scenario {
	let droppedVoteCount = 0;

	function sendOnlyBeacons(transport: MeshTransport): MeshTransport {
		return overrideTransport(transport, {
			send(peerId, message) {
				const content = decodeMeshMessage(message.payload);
				if (content?.kind === 'beacon') return transport.send(peerId, message);
				const isGossipedVote = content?.kind === 'event' && content.envelope.type === 'vote';
				if (isGossipedVote || content?.kind === 'routedVote') droppedVoteCount++;
				message.onStatus?.('dropped');
			},
		});
	}

	return createScriptedScenario({
		configurePhones(phones) {
			overrideOptions(selectMembers(phones, AFFECTED_RATIO), {
				voteDelayMs: null,
				wrapTransport: sendOnlyBeacons,
			});
		},
		async runDuringPoll(simulation) {
			const tallyP95Seconds = await measureTallyP95Seconds(simulation);
			return { tallyP95Seconds, droppedVoteCount };
		},
	});
}
