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
const MAX_OWN_VOTES_PER_POLL = 10;

interface StoredOwnVote extends DeliveryEvidence {
	event: StoredEnvelope<'vote'>;
}

/** This phone's votes, and the evidence of their delivery. */
export class OwnVoteTracker implements OwnVotes {
	private readonly table: RecordTable<StoredOwnVote[]>;
	/** Newest first. */
	private readonly votesByPollId = new Map<string, OwnVote[]>();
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
			this.votesByPollId.set(pollId, votes);
		}
	}

	/** True also for a vote cast before rejoining, or with the same credential on another phone. */
	isOwnVote({ authorKey, payload }: VerifiedEvent<'vote'>): boolean {
		const poll = this.context.requirePoll(payload.pollId);
		return authorKey === getVoterIdentity(this.context, poll)?.keyPair.publicKey;
	}

	getLatestVote(pollId: string): VerifiedEvent<'vote'> | undefined {
		return this.listVotes(pollId)[0]?.event;
	}

	getView(poll: Poll): OwnVoteView | null {
		return buildOwnVoteView(poll, this.listVotes(poll.id), this.writtenVoteIds);
	}

	/** Does nothing unless `event` takes precedence over the latest vote. */
	addVote(event: VerifiedEvent<'vote'>): Promise<void> {
		const { pollId } = event.payload;
		return this.mutex.runExclusive(async () => {
			const latestVote = this.getLatestVote(pollId);
			if (!hasPrecedence(event, latestVote)) return;
			const vote = { event, isStoredOnRelay: false, peerCount: 0, statusByAdminKey: {} };
			await this.storeVotes(
				pollId,
				[vote, ...this.listVotes(pollId)].slice(0, MAX_OWN_VOTES_PER_POLL),
			);
			if (latestVote) this.writtenVoteIds.delete(latestVote.id);
		});
	}

	listEffectiveVotes(): OwnVote[] {
		return [...this.votesByPollId.keys()].flatMap((pollId) =>
			selectEffectiveVotes(this.context.requirePoll(pollId), this.listVotes(pollId)),
		);
	}

	listUnconfirmedVotes(adminKey?: Hex): VerifiedEvent<'vote'>[] {
		return this.listEffectiveVotes()
			.filter((vote) => {
				const poll = this.context.requirePoll(vote.event.payload.pollId);
				// One receipt suffices in an old poll, or a new admin would be sent every vote ever cast.
				const isSettled = !this.recentPolls.isRecent(poll.id) && !needsReceipt(poll, vote);
				return !isSettled && needsReceipt(poll, vote, adminKey);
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

	/** Omits the votes of a credential that has since been replaced. */
	private listVotes(pollId: string): OwnVote[] {
		return (this.votesByPollId.get(pollId) ?? []).filter(({ event }) => this.isOwnVote(event));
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
		this.votesByPollId.set(pollId, votes);
		this.context.notifications.emit('ownVoteChanged', pollId);
	}
}
