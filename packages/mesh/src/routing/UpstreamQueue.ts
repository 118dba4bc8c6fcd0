import { getVoteIdPrefix, type Hex, type VerifiedEvent } from '@hallvote/protocol';
import { BoundedMap } from '../BoundedMap';
import type { GroupContext } from '../group/GroupContext';
import type { SendOptions } from '../group/GroupPeers';
import { selectRandomItem } from '../topology/random';
import type { SendStatus } from '../transport/MeshTransport';
import type { Route } from './Route';
import type { UpstreamSelector } from './UpstreamSelector';

export const MAX_QUEUED_VOTE_COUNT = 25_000;
const AWAITED_RECEIPT_BOUNDS = { maxEntryCount: MAX_QUEUED_VOTE_COUNT, maxAgeMs: 600_000 };

/** Enough to keep a link busy. The rest stay here, so that they follow a change of upstream. */
export const MAX_IN_FLIGHT_VOTE_COUNT = 32;

/** A copy that arrives sooner than this after the first is no retry. */
const RECEIPT_TIMEOUT_MS = 5_000;

/** Keeps the backlog field of a routed vote to one byte. */
const BACKLOG_UNIT_VOTE_COUNT = 64;
/** A backlog is announced when the queue reaches this length, and ends when the queue is empty. */
export const BACKLOG_START_VOTE_COUNT = 16;

interface RoutedVote {
	body: Uint8Array;
	hopCount: number;
	/** The links on which the receipt returns. */
	inboundPeerIds: string[];
	/** Both are set when the vote is sent upstream. */
	outboundPeerId?: string;
	sendTimeMs?: number;
}

/** Sends votes toward one admin in order, and remembers each until its receipt passes. */
export class UpstreamQueue {
	private readonly votesByIdPrefix: BoundedMap<Hex, RoutedVote>;
	private readonly queuedVotes = new Set<RoutedVote>();
	private inFlightCount = 0;
	private hasBacklog = false;

	constructor(
		private readonly context: GroupContext,
		private readonly route: Route,
		private readonly selector: UpstreamSelector,
	) {
		this.votesByIdPrefix = new BoundedMap(context.clock, AWAITED_RECEIPT_BOUNDS);
	}

	/** A vote that is still queued keeps its position and is sent once. */
	addVote({ id, envelope }: VerifiedEvent<'vote'>, hopCount: number, inboundPeerId?: string): void {
		const idPrefix = getVoteIdPrefix(id);
		const vote: RoutedVote = this.votesByIdPrefix.get(idPrefix) ?? {
			body: envelope.body,
			hopCount,
			inboundPeerIds: [],
		};
		vote.hopCount = hopCount;
		vote.inboundPeerIds = Array.from(this.context.peers.peerIds).filter(
			(peerId) => peerId === inboundPeerId || vote.inboundPeerIds.includes(peerId),
		);
		this.votesByIdPrefix.set(idPrefix, vote);

		const detourPeerId = this.selectDetour(vote, inboundPeerId);
		if (detourPeerId) return this.sendVote(detourPeerId, vote);
		this.enqueueVote(vote);
		this.sendQueuedVotes();
	}

	/** Forgets the votes that a receipt lists. Returns the links that they came from. */
	applyReceipt(idPrefixes: readonly Hex[], sourcePeerId: string): Set<string> {
		const votes: RoutedVote[] = [];
		for (const idPrefix of idPrefixes) {
			const vote = this.votesByIdPrefix.get(idPrefix);
			if (!vote) continue;
			this.votesByIdPrefix.delete(idPrefix);
			this.queuedVotes.delete(vote);
			votes.push(vote);
		}
		this.selector.recordReceipt(sourcePeerId, votes.length);
		return new Set(votes.flatMap((vote) => vote.inboundPeerIds));
	}

	/** Call this after each beacon. */
	resumeSending(): void {
		for (const vote of this.votesByIdPrefix.listValues()) {
			if (this.shouldRequeueVote(vote)) this.enqueueVote(vote);
		}
		this.sendQueuedVotes();
	}

	/**
	 * A vote that was sent on a link that has closed may be lost. While the admin is congested it is
	 * more likely queued further upstream, unless that neighbour had a backlog of its own.
	 */
	private shouldRequeueVote({ outboundPeerId }: RoutedVote): boolean {
		if (!outboundPeerId || this.context.peers.peerIds.has(outboundPeerId)) return false;
		return !this.route.isCongested() || this.selector.hasBacklog(outboundPeerId);
	}

	/**
	 * A retry of a vote that this phone has already sent to a current upstream goes to a random
	 * neighbour, because a phone on that path may drop votes. Each retry so explores a new path.
	 */
	private selectDetour(vote: RoutedVote, inboundPeerId?: string): string | undefined {
		const { clock, peers, random } = this.context;
		const isUnanswered =
			this.route.listUpstreamPeerIds().some((peerId) => peerId === vote.outboundPeerId) &&
			clock.getMonotonicTimeMs() - (vote.sendTimeMs ?? Infinity) >= RECEIPT_TIMEOUT_MS;
		if (!isUnanswered) return undefined;
		const peerIds = Array.from(peers.peerIds).filter((peerId) => peerId !== inboundPeerId);
		return selectRandomItem(peerIds, random);
	}

	private enqueueVote(vote: RoutedVote): void {
		if (this.queuedVotes.size < MAX_QUEUED_VOTE_COUNT) this.queuedVotes.add(vote);
	}

	private sendQueuedVotes(): void {
		const upstreamPeerIds = this.route.listUpstreamPeerIds();
		for (const vote of this.queuedVotes) {
			const peerId = this.selector.selectPeerId(upstreamPeerIds);
			if (peerId === undefined || this.inFlightCount >= MAX_IN_FLIGHT_VOTE_COUNT) break;
			this.queuedVotes.delete(vote);
			this.inFlightCount++;
			vote.outboundPeerId = peerId;
			vote.sendTimeMs = this.context.clock.getMonotonicTimeMs();
			this.sendVote(peerId, vote, (status) => this.handleSendStatus(status));
		}
		this.announceQueueState();
	}

	private announceQueueState(): void {
		const hasBacklog = this.queuedVotes.size >= (this.hasBacklog ? 1 : BACKLOG_START_VOTE_COUNT);
		if (hasBacklog === this.hasBacklog) return;
		this.hasBacklog = hasBacklog;
		const message = { kind: 'queueState', routeId: this.route.id, hasBacklog } as const;
		this.context.peers.broadcastMessage(message, { priority: 'control' });
	}

	private sendVote(peerId: string, vote: RoutedVote, onStatus?: SendOptions['onStatus']): void {
		this.selector.recordSentVote(peerId);
		const backlog = Math.floor(this.queuedVotes.size / BACKLOG_UNIT_VOTE_COUNT);
		const header = { routeId: this.route.id, hopCount: vote.hopCount + 1, backlog };
		const message = { kind: 'routedVote', ...header, body: vote.body } as const;
		this.context.peers.sendMessage(peerId, message, { priority: 'routedVote', onStatus });
	}

	private handleSendStatus(status: SendStatus): void {
		if (status !== 'written') this.inFlightCount--;
		if (status === 'acknowledged') this.sendQueuedVotes();
	}
}
