import { isControlEvent, type VerifiedEvent } from '@hallvote/protocol';
import type { PeerDigests } from '../digest/PeerDigests';
import type { GroupContext } from '../group/GroupContext';
import type { SendOptions } from '../group/GroupPeers';
import { getRouteId } from '../routing/Route';
import type { RouteTable } from '../routing/RouteTable';
import { TokenBucket } from './TokenBucket';

export const MAX_GOSSIP_HOP_COUNT = 12;

/** Long enough for the admin of a large group to count 100 voters and announce it. */
export const VOTE_GOSSIP_DELAY_MS = 10_000;
const MAX_DELAYED_VOTE_COUNT = 200;

export const CHAT_BUCKET_LIMITS = { capacity: 12, refillIntervalMs: 2_000 };
const BYTES_PER_CHAT_TOKEN = 256;
/** In a full hall, one short chat message takes about a second of the shared spectrum. */
export const LARGE_GROUP_CHAT_COST_FACTOR = 3;

type Broadcast = (options: SendOptions) => void;

/** Passes each new event to every other neighbour. */
export class Gossip {
	private readonly chatBucket: TokenBucket;
	private delayedVoteCount = 0;

	constructor(
		private readonly context: GroupContext,
		private readonly routes: RouteTable,
		private readonly digests: PeerDigests,
	) {
		this.chatBucket = new TokenBucket(context.clock, CHAT_BUCKET_LIMITS);
	}

	/** `hopCount` is the number of links that the event has crossed. */
	forwardEvent(event: VerifiedEvent, hopCount: number, sourcePeerId?: string): void {
		if (hopCount >= MAX_GOSSIP_HOP_COUNT) {
			// A neighbour that fetches the event starts it again at 0 hops.
			if (isControlEvent(event)) this.digests.broadcastDigest();
			return;
		}
		const message = { kind: 'event', hopCount: hopCount + 1, envelope: event.envelope } as const;
		const broadcast: Broadcast = (options) =>
			this.context.peers.broadcastMessage(message, options, sourcePeerId);

		if (isControlEvent(event)) broadcast({ priority: 'control' });
		else if (event.type === 'vote') this.forwardVote(broadcast, hopCount);
		else if (event.type === 'chat') this.forwardChat(broadcast, event, sourcePeerId === undefined);
		else if (event.type === 'vote.receipt') this.forwardReceipt(broadcast, event.authorKey);
	}

	/**
	 * Until its first poll a large group looks small, and flooding those first votes would fill the
	 * spectrum that routing needs. So where an admin is in reach, a vote waits at its first hop.
	 */
	private forwardVote(broadcast: Broadcast, hopCount: number): void {
		const { group, scheduler } = this.context;
		const isObsolete = (): boolean => group.isLargeGroup();
		if (isObsolete()) return;
		if (hopCount > 1 || !this.routes.hasActiveRoute()) {
			broadcast({ priority: 'gossipedVote', isObsolete });
		} else if (this.delayedVoteCount < MAX_DELAYED_VOTE_COUNT) {
			this.delayedVoteCount++;
			scheduler.setTimer(VOTE_GOSSIP_DELAY_MS, () => {
				this.delayedVoteCount--;
				if (!isObsolete()) broadcast({ priority: 'gossipedVote', isObsolete });
			});
		}
	}

	private forwardChat(
		broadcast: Broadcast,
		{ envelope }: VerifiedEvent,
		isOwnMessage: boolean,
	): void {
		const costFactor = this.context.group.isLargeGroup() ? LARGE_GROUP_CHAT_COST_FACTOR : 1;
		const cost = costFactor * Math.ceil(envelope.body.length / BYTES_PER_CHAT_TOKEN);
		const tokenCount = Math.min(cost, CHAT_BUCKET_LIMITS.capacity);
		if (isOwnMessage || this.chatBucket.takeTokens(tokenCount)) broadcast({ priority: 'chat' });
	}

	/** Receipts from the relay serve a cluster that their admin's beacons do not reach. */
	private forwardReceipt(broadcast: Broadcast, adminKey: string): void {
		if (!this.routes.getRoute(getRouteId(adminKey))?.isActive()) broadcast({ priority: 'receipt' });
	}
}
