import { createBleTransport, type MeshTransport, type TransportEvent } from '@hallvote/mesh';
import { decodeMeshMessage } from '@hallvote/mesh/src/group/meshMessage';
import { toHex } from '@hallvote/protocol';
import type { Scenario } from '../../harness/Scenario';
import type { Simulation } from '../../harness/Simulation';
import { broadcastPayload, createEventForger } from '../support/modifiedApp';
import { createScriptedScenario, measureTallyP95Seconds } from '../support/script';

/** Each identity has the usual seven links, and the throughput of a whole phone. */
const IDENTITY_COUNT = 4;
const LINK_SETUP_PERIOD_MS = 30_000;

function startIdentity(simulation: Simulation, isAdminTargeted: boolean): MeshTransport {
	const { admin, clock, random, network } = simulation;
	const adapter = network.createAdapter({ position: admin.adapter.position });
	adapter.faults.isAdvertiserHidden = (bleId) => isAdminTargeted && bleId !== admin.adapter.bleId;
	const transport = createBleTransport(adapter, { clock, random, logger: { warn: () => {} } });
	transport.setGroups([createEventForger(simulation).keys]);
	transport.replaceOutboundLink();
	transport.start();
	return transport;
}

/**
 * A member beside the admin forces a link to it, and exceeds the link limit by using several
 * identities. It repeats each beacon on all of its links without verifying it, and drops the rest.
 */
export function createMaliciousForwarderScenario(): Scenario {
	const repeatedBeacons = new Set<string>();
	let transports: MeshTransport[] = [];
	let droppedVoteCount = 0;

	function handleEvent(event: TransportEvent): void {
		if (event.type !== 'message') return;
		const message = decodeMeshMessage(event.payload);
		if (message?.kind === 'routedVote') droppedVoteCount++;
		if (message?.kind !== 'beacon' || repeatedBeacons.has(toHex(message.body))) return;
		repeatedBeacons.add(toHex(message.body));
		for (const transport of transports) broadcastPayload(transport, event.groupId, event.payload);
	}

	return createScriptedScenario({
		async beforePoll(simulation) {
			transports = Array.from({ length: IDENTITY_COUNT }, (_, index) =>
				startIdentity(simulation, index === 0),
			);
			for (const transport of transports) transport.onEvent(handleEvent);
			await simulation.advanceTime(LINK_SETUP_PERIOD_MS);
		},
		async runDuringPoll(simulation) {
			const tallyP95Seconds = await measureTallyP95Seconds(simulation);
			const forwarderLinkCount = transports.flatMap((transport) => transport.peers()).length;
			return { tallyP95Seconds, droppedVoteCount, forwarderLinkCount };
		},
	});
}
