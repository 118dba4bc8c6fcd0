import type { MeshTransport } from '@hallvote/mesh';
import { encodeMeshMessage } from '@hallvote/mesh/src/group/meshMessage';
import { getRouteId } from '@hallvote/mesh/src/routing/Route';
import { type Envelope, parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';

export function overrideTransport(
	transport: MeshTransport,
	overrides: Partial<MeshTransport>,
): MeshTransport {
	return {
		start: () => transport.start(),
		stop: () => transport.stop(),
		setGroups: (groups) => transport.setGroups(groups),
		send: (peerId, message) => transport.send(peerId, message),
		onEvent: (listener) => transport.onEvent(listener),
		peers: () => transport.peers(),
		state: () => transport.state(),
		replaceOutboundLink: () => transport.replaceOutboundLink(),
		...overrides,
	};
}

/** Signs and encrypts arbitrary events for the simulated group, as anyone with the invite can. */
export function createEventForger({ admin, groupId, options }: Simulation): TestGroup {
	return new TestGroup(options.seed, parseInviteLink(admin.engine.getInviteLink(groupId)));
}

export function broadcastPayload(
	transport: MeshTransport,
	groupId: string,
	payload: Uint8Array,
): void {
	for (const { peerId } of transport.peers()) {
		transport.send(peerId, { groupId, priority: 'control', payload });
	}
}

/** Sends `envelope` to every neighbour without validating it: as gossip, and a vote also routed. */
export function broadcastEnvelope(
	{ transport }: SimulatedPhone,
	{ invite }: TestGroup,
	envelope: Envelope,
): void {
	const { groupId, creatorKey } = invite;
	broadcastPayload(transport, groupId, encodeMeshMessage({ kind: 'event', hopCount: 1, envelope }));
	if (envelope.type !== 'vote') return;
	const header = {
		kind: 'routedVote',
		routeId: getRouteId(creatorKey),
		hopCount: 1,
		backlog: 0,
	} as const;
	broadcastPayload(transport, groupId, encodeMeshMessage({ ...header, body: envelope.body }));
}
