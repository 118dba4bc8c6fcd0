import type { MeshDelivery, OwnVotes } from '@hallvote/mesh';
import {
	type EventPayloads,
	findReceiptStatus,
	hasPrecedence,
	type Hex,
	type Poll,
	type VerifiedEvent,
} from '@hallvote/protocol';
import { Mutex } from 'async-mutex';
import type { OwnVoteView } from '../api/views';
import type { GroupContext } from '../group/GroupContext';
import type { RecordTable } from '../storage/RecordTable';
import { restoreEvent, type StoredEnvelope, toStoredEnvelope } from '../storage/storedEnvelope';
import {
	buildOwnVoteView,
	type DeliveryEvidence,
	needsReceipt,
	type OwnVote,
	selectEffectiveVotes,
} from './deliveryState';
import { getVoterIdentity } from './eligibility';
import type { RecentPolls } from './RecentPolls';

/** Earlier votes are kept because one of them stands if the later ones turn out to be late. */
const MAX_VOTE_COUNT_PER_POLL_AND_KEY = 10;

interface StoredOwnVote extends DeliveryEvidence {
	event: StoredEnvelope<'vote'>;
}

/**
 * This phone's votes, and the evidence of their delivery. A vote cast with a credential that has
 * since been replaced is still delivered, and is no longer shown.
 */
export class OwnVoteTracker implements OwnVotes {
	private readonly table: RecordTable<StoredOwnVote[]>;
	/** Newest first. */
	private readonly votesByPollId = new Map<string, OwnVote[]>();
	/** Cached, because every beacon, receipt and relay upload reads the votes of all polls. */
	private readonly effectiveVotesByPollId = new Map<string, OwnVote[]>();
	private readonly writtenVoteIds = new Set<string>();
	private readonly mutex = new Mutex();

	constructor(
		private readonly context: GroupContext,
		private readonly recentPolls: RecentPolls,
	) {
		this.table = context.openTable('ownVotes');
		for (const [pollId, storedVotes] of this.table.listEntries()) {
			const votes = storedVotes.map((vote) => ({
				...vote,
				event: restoreEvent(context.codec, vote.event),
			}));
			this.setVotes(pollId, votes);
		}
		context.notifications.on('pollChanged', ({ id }) => this.setVotes(id, this.listVotes(id)));
	}

	/** True also for a vote cast before rejoining, or with the same credential on another phone. */
	isOwnVote({ authorKey, payload }: VerifiedEvent<'vote'>): boolean {
		return authorKey === this.getVoterKey(payload.pollId);
	}

	getLatestVote(pollId: string): VerifiedEvent<'vote'> | undefined {
		return this.listVotesOfKey(pollId, this.getVoterKey(pollId))[0]?.event;
	}

	getView(poll: Poll): OwnVoteView | null {
		const votes = this.listVotesOfKey(poll.id, this.getVoterKey(poll.id));
		return buildOwnVoteView(poll, votes, this.writtenVoteIds);
	}

	/** Does nothing unless `event` takes precedence over the latest vote of its key. */
	addVote(event: VerifiedEvent<'vote'>): Promise<void> {
		const { pollId } = event.payload;
		return this.mutex.runExclusive(async () => {
			const earlierVotes = this.listVotesOfKey(pollId, event.authorKey);
			const latestVote = earlierVotes[0]?.event;
			if (!hasPrecedence(event, latestVote)) return;
			const vote = { event, isStoredOnRelay: false, peerCount: 0, statusByAdminKey: {} };
			const evictedVote = earlierVotes[MAX_VOTE_COUNT_PER_POLL_AND_KEY - 1];
			const keptVotes = this.listVotes(pollId).filter((other) => other !== evictedVote);
			await this.storeVotes(pollId, [vote, ...keptVotes]);
			if (latestVote) this.writtenVoteIds.delete(latestVote.id);
		});
	}

	listEffectiveVotes(): OwnVote[] {
		const effectiveVotes: OwnVote[] = [];
		for (const votes of this.effectiveVotesByPollId.values()) effectiveVotes.push(...votes);
		return effectiveVotes;
	}

	listUnconfirmedVotes(adminKey?: Hex): VerifiedEvent<'vote'>[] {
		return this.listEffectiveVotes()
			.filter((vote) => {
				const poll = this.context.requirePoll(vote.event.payload.pollId);
				if (!needsReceipt(poll, vote, adminKey)) return false;
				// One receipt suffices in an old poll, or a new admin would be sent every vote ever cast.
				return this.recentPolls.isRecent(poll.id) || needsReceipt(poll, vote);
			})
			.map((vote) => vote.event);
	}

	async applyReceipt(adminKey: Hex, receipt: EventPayloads['vote.receipt']): Promise<void> {
		for (const { event, statusByAdminKey } of this.listEffectiveVotes()) {
			const status = findReceiptStatus(receipt, event.id);
			if (status === undefined || status === statusByAdminKey[adminKey]) continue;
			await this.updateEvidence(event, (evidence) => ({
				statusByAdminKey: { ...evidence.statusByAdminKey, [adminKey]: status },
			}));
		}
	}

	reportMeshDelivery(voteId: string, { isRelayed, peerCount }: MeshDelivery): void {
		const vote = this.listEffectiveVotes().find(({ event }) => event.id === voteId);
		if (!vote) return;
		if (isRelayed !== this.writtenVoteIds.has(voteId)) {
			if (isRelayed) this.writtenVoteIds.add(voteId);
			else this.writtenVoteIds.delete(voteId);
			this.context.notifications.emit('ownVoteChanged', vote.event.payload.pollId);
		}
		// The mesh counts from zero after a restart, and cannot tell which neighbours it had counted.
		if (peerCount > vote.peerCount) {
			this.context.runInBackground(this.updateEvidence(vote.event, () => ({ peerCount })));
		}
	}

	reportRelayDelivery(event: VerifiedEvent<'vote'>): Promise<void> {
		return this.updateEvidence(event, () => ({ isStoredOnRelay: true }));
	}

	private getVoterKey(pollId: string): Hex | undefined {
		return getVoterIdentity(this.context, this.context.requirePoll(pollId))?.keyPair.publicKey;
	}

	private listVotes(pollId: string): OwnVote[] {
		return this.votesByPollId.get(pollId) ?? [];
	}

	private listVotesOfKey(pollId: string, voterKey: Hex | undefined): OwnVote[] {
		return this.listVotes(pollId).filter(({ event }) => event.authorKey === voterKey);
	}

	private updateEvidence(
		{ id, payload }: VerifiedEvent<'vote'>,
		getChanges: (evidence: DeliveryEvidence) => Partial<DeliveryEvidence>,
	): Promise<void> {
		return this.mutex.runExclusive(() => {
			const votes = this.listVotes(payload.pollId).map((vote) =>
				vote.event.id === id ? { ...vote, ...getChanges(vote) } : vote,
			);
			return this.storeVotes(payload.pollId, votes);
		});
	}

	private async storeVotes(pollId: string, votes: OwnVote[]): Promise<void> {
		const storedVotes = votes.map((vote) => ({ ...vote, event: toStoredEnvelope(vote.event) }));
		await this.table.putRecord(pollId, storedVotes);
		this.setVotes(pollId, votes);
		this.context.notifications.emit('ownVoteChanged', pollId);
	}

	private setVotes(pollId: string, votes: OwnVote[]): void {
		this.votesByPollId.set(pollId, votes);
		const poll = this.context.requirePoll(pollId);
		const voterKeys = new Set(votes.map(({ event }) => event.authorKey));
		const effectiveVotes = [...voterKeys].flatMap((voterKey) =>
			selectEffectiveVotes(poll, this.listVotesOfKey(pollId, voterKey)),
		);
		this.effectiveVotesByPollId.set(pollId, effectiveVotes);
	}
}
