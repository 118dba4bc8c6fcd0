import type { CancelTimer, Environment, Mesh, MeshTransport } from '@hallvote/mesh';
import { RangeIndex } from '@hallvote/mesh/src/digest/RangeIndex';
import { computeFingerprint, filterByPrefix, type Range } from '@hallvote/mesh/src/digest/ranges';
import type { GroupContext } from '@hallvote/mesh/src/group/GroupContext';
import { MeshNode } from '@hallvote/mesh/src/MeshNode';
import type { VerifiedEvent } from '@hallvote/protocol';
import { getEnvelopeKey, GossipOnlyPolicy } from './GossipOnlyPolicy';

const REPAIRED_EVENT_COUNT = 355;
const MAX_SPARSE_LINK_COUNT = 2;
const MAX_MEDIUM_LINK_COUNT = 5;

interface RelayRule {
	maxHopCount: number;
	minDelayMs: number;
	maxDelayMs: number;
}

function getRelayRule(linkCount: number): RelayRule {
	if (linkCount <= MAX_SPARSE_LINK_COUNT) return { maxHopCount: 7, minDelayMs: 10, maxDelayMs: 40 };
	if (linkCount <= MAX_MEDIUM_LINK_COUNT)
		return { maxHopCount: 6, minDelayMs: 60, maxDelayMs: 150 };
	return { maxHopCount: 5, minDelayMs: 80, maxDelayMs: 180 };
}

function getFanout(linkCount: number): number {
	return linkCount <= MAX_SPARSE_LINK_COUNT ? linkCount : Math.ceil(Math.log2(linkCount)) + 1;
}

/** Limits repair to the newest events of a log. */
class NewestEventIndex extends RangeIndex {
	override async listEventIds({ logId, prefix }: Range): Promise<string[]> {
		const eventIds = await super.listEventIds({ logId, prefix: '' });
		return filterByPrefix(eventIds.slice(-REPAIRED_EVENT_COUNT), prefix);
	}

	override async getFingerprint(range: Range): Promise<number> {
		return computeFingerprint(await this.listEventIds(range));
	}
}

/** The forwarding policy of bitchat for iOS, which was designed for chat and not for this load. */
class BitchatPolicy extends GossipOnlyPolicy {
	private readonly pendingRelays = new Map<string, CancelTimer>();

	constructor(
		context: GroupContext,
		private readonly transport: MeshTransport,
	) {
		super(context, new NewestEventIndex(context.group.eventStore));
	}

	protected forwardEvent(event: VerifiedEvent, hopCount: number, sourcePeerId?: string): void {
		if (sourcePeerId === undefined) return this.sendEvent(this.selectPeerIds(), event, 1);
		const { peers, random, scheduler } = this.context;
		const { maxHopCount, minDelayMs, maxDelayMs } = getRelayRule(peers.peerIds.size);
		const isRepaired = hopCount === 0;
		if (isRepaired || hopCount >= maxHopCount) return;

		const key = getEnvelopeKey(event.envelope);
		const delayMs = Math.round(minDelayMs + (maxDelayMs - minDelayMs) * random.getFraction());
		const cancelRelay = scheduler.setTimer(delayMs, () => {
			this.pendingRelays.delete(key);
			this.sendEvent(this.selectPeerIds(sourcePeerId), event, hopCount + 1);
		});
		this.pendingRelays.set(key, cancelRelay);
	}

	protected override handleDuplicate(envelopeKey: string): void {
		if (this.context.peers.peerIds.size <= MAX_SPARSE_LINK_COUNT) return;
		this.pendingRelays.get(envelopeKey)?.();
		this.pendingRelays.delete(envelopeKey);
	}

	/** Draws from the inbound and the outbound links separately. */
	private selectPeerIds(sourcePeerId?: string): string[] {
		const peers = this.transport.peers().filter(({ peerId }) => peerId !== sourcePeerId);
		return [true, false].flatMap((isOutbound) => {
			const candidates = peers.filter((peer) => peer.isOutbound === isOutbound);
			return candidates
				.map(({ peerId }) => ({ peerId, rank: this.context.random.getFraction() }))
				.sort((left, right) => left.rank - right.rank)
				.slice(0, getFanout(candidates.length))
				.map(({ peerId }) => peerId);
		});
	}
}

export function createBitchatMesh(transport: MeshTransport, environment: Environment): Mesh {
	return new MeshNode(transport, environment, (context) => new BitchatPolicy(context, transport));
}
