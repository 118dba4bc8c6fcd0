import { PeerDigests } from '@hallvote/mesh/src/digest/PeerDigests';
import type { RangeIndex } from '@hallvote/mesh/src/digest/RangeIndex';
import type { ForwardingPolicy } from '@hallvote/mesh/src/group/ForwardingPolicy';
import type { GroupContext } from '@hallvote/mesh/src/group/GroupContext';
import type { MeshMessage } from '@hallvote/mesh/src/group/meshMessage';
import { type Envelope, isControlEvent, type VerifiedEvent } from '@hallvote/protocol';

const REPAIR_INTERVAL_MS = 15_000;
const ENVELOPE_KEY_BYTES = 8;

/** The first bytes of the nonce. The baselines face no attacker, so they identify an event. */
export function getEnvelopeKey({ body }: Envelope): string {
	return String.fromCharCode(...body.subarray(0, ENVELOPE_KEY_BYTES));
}

/** What the baselines share: Hallvote's links, encoding and digests, with no beacons or routing. */
export abstract class GossipOnlyPolicy implements ForwardingPolicy {
	private readonly digests: PeerDigests;
	private readonly seenKeys = new Set<string>();

	constructor(
		protected readonly context: GroupContext,
		rangeIndex: RangeIndex,
	) {
		this.digests = new PeerDigests(context, rangeIndex, REPAIR_INTERVAL_MS);
	}

	handlePeerConnected(peerId: string): void {
		this.digests.addPeer(peerId);
	}

	handlePeerDisconnected(peerId: string): void {
		this.digests.removePeer(peerId);
	}

	async handleMessage(peerId: string, message: MeshMessage): Promise<void> {
		if (message.kind === 'digest' || message.kind === 'request') {
			return this.digests.handleMessage(peerId, message);
		}
		if (message.kind !== 'event') return;
		const key = getEnvelopeKey(message.envelope);
		if (this.seenKeys.has(key)) return this.handleDuplicate?.(key);
		this.seenKeys.add(key);
		const result = await this.context.group.eventStore.receiveEnvelope(message.envelope);
		if (result.status === 'accepted') this.forwardEvent(result.event, message.hopCount, peerId);
	}

	async publishEvent(event: VerifiedEvent): Promise<void> {
		this.seenKeys.add(getEnvelopeKey(event.envelope));
		this.forwardEvent(event, 0);
	}

	publishOwnVote(vote: VerifiedEvent<'vote'>): void {
		void this.publishEvent(vote);
	}

	resynchronize(): void {
		this.digests.resynchronize();
	}

	/** Reports a fresh beacon, so that a baseline loses no queue to link replacement. */
	getTimeSinceBeaconMs(): number {
		return 0;
	}

	protected sendEvent(peerIds: string[], { envelope }: VerifiedEvent, hopCount: number): void {
		const priority = isControlEvent(envelope) ? 'control' : 'gossipedVote';
		this.context.peers.multicastMessage(
			peerIds,
			{ kind: 'event', hopCount, envelope },
			{ priority },
		);
	}

	protected listOtherPeerIds(sourcePeerId?: string): string[] {
		return [...this.context.peers.peerIds].filter((peerId) => peerId !== sourcePeerId);
	}

	protected handleDuplicate?(envelopeKey: string): void;

	/** `hopCount` is the number of links that the event has crossed, or 0 if a digest fetched it. */
	protected abstract forwardEvent(
		event: VerifiedEvent,
		hopCount: number,
		sourcePeerId?: string,
	): void;
}
