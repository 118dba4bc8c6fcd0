import type { BoundedMap } from '@hallvote/mesh';
import { getVoteIdPrefix, type VerifiedEvent } from '@hallvote/protocol';
import type { ConnectionContext } from '../ConnectionContext';
import type { RelaySocket } from '../transport/RelaySocket';
import { receiveEvents } from './receiveEvents';

const MAX_WATCHED_VOTE_COUNT = 1_024;
const UNROUTED_VOTE_BATCH_DELAY_MS = 500;

/** Asks for the receipts of this phone's votes, and of the votes that it carries for others. */
export class ReceiptWatcher {
	private socket?: RelaySocket;
	private watchedVoteIds: string[] = [];

	constructor(
		private readonly connection: ConnectionContext,
		private readonly gossipedReceiptIds: BoundedMap<string, true>,
	) {
		const updateWatchedVotes = (): void => this.updateWatchedVotes();
		connection.addListener('ownVoteChanged', updateWatchedVotes);
		// A result makes a vote unconfirmed again if its receipt is not from the publisher.
		connection.addListener('pollChanged', updateWatchedVotes);
		connection.addListener(
			'unroutedVoteAdded',
			connection.batchCalls(UNROUTED_VOTE_BATCH_DELAY_MS, updateWatchedVotes),
		);
		connection.addListener('eventStored', ({ type }) => {
			if (type !== 'admin.add') return;
			// This admin's receipts were rejected until now. The relay resends them for a new id.
			this.watchVotes([]);
			this.updateWatchedVotes();
		});
	}

	setSocket(socket: RelaySocket | undefined): void {
		this.socket = socket;
		this.watchedVoteIds = [];
		this.updateWatchedVotes();
	}

	async receiveReceipts(events: readonly unknown[]): Promise<void> {
		const { group, session } = this.connection;
		const { validEvents } = await receiveEvents(session, events, ['vote.receipt']);
		for (const receipt of validEvents) {
			if (this.gossipedReceiptIds.get(receipt.id) || !this.listsCarriedVote(receipt)) continue;
			this.gossipedReceiptIds.set(receipt.id, true);
			group.engine.mesh.publishEvent(group.groupId, receipt);
		}
	}

	private listsCarriedVote({ payload }: VerifiedEvent<'vote.receipt'>): boolean {
		const idPrefixes = new Set(Object.values(payload).flat());
		return this.listCarriedVoteIds().some((voteId) => idPrefixes.has(getVoteIdPrefix(voteId)));
	}

	/** An uploaded vote stays after its first receipt, because another admin may publish the result. */
	private listCarriedVoteIds(): string[] {
		const { progress, session } = this.connection;
		const unroutedVoteIds = session.unroutedVotes.listVotes().map(({ id }) => id);
		return [...unroutedVoteIds, ...progress.bridgedVoteIds.listValues().reverse()];
	}

	private updateWatchedVotes(): void {
		if (!this.socket) return;
		const ownVoteIds = this.connection.session.ownVotes.listUnconfirmedVotes().map(({ id }) => id);
		const voteIds = new Set([...ownVoteIds, ...this.listCarriedVoteIds()]);
		this.watchVotes([...voteIds].slice(0, MAX_WATCHED_VOTE_COUNT).sort());
	}

	private watchVotes(voteIds: string[]): void {
		if (voteIds.join() === this.watchedVoteIds.join()) return;
		this.watchedVoteIds = voteIds;
		this.socket?.sendMessage({ type: 'watchReceipts', voteIds });
	}
}
