import type { Environment, Mesh, MeshTransport } from '@hallvote/mesh';
import { RangeIndex } from '@hallvote/mesh/src/digest/RangeIndex';
import { MAX_GOSSIP_HOP_COUNT } from '@hallvote/mesh/src/gossip/Gossip';
import { MeshNode } from '@hallvote/mesh/src/MeshNode';
import type { VerifiedEvent } from '@hallvote/protocol';
import { GossipOnlyPolicy } from './GossipOnlyPolicy';

/** Every new event goes to every other neighbour, in a group of any size. */
class FloodPolicy extends GossipOnlyPolicy {
	protected forwardEvent(event: VerifiedEvent, hopCount: number, sourcePeerId?: string): void {
		if (hopCount >= MAX_GOSSIP_HOP_COUNT) return;
		this.sendEvent(this.listOtherPeerIds(sourcePeerId), event, hopCount + 1);
	}
}

export function createFloodMesh(transport: MeshTransport, environment: Environment): Mesh {
	return new MeshNode(
		transport,
		environment,
		(context) => new FloodPolicy(context, new RangeIndex(context.group.eventStore)),
	);
}
