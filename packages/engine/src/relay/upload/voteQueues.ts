import type { ConnectionContext } from '../ConnectionContext';
import { encodeEnvelope } from '../transport/wireFormat';
import { RelayVoteSample } from './RelayVoteSample';
import type { SuppressionDelay } from './SuppressionDelay';
import type { UploadQueue } from './UploadQueue';

/** This phone's votes. One with no receipt is sent again after a restart or in a new epoch. */
export function createOwnVoteQueue({ progress, session }: ConnectionContext): UploadQueue {
	const { ownVotes } = session;
	return {
		async peekBatch() {
			const unconfirmedIds = new Set(ownVotes.listUnconfirmedVotes().map(({ id }) => id));
			const votes = ownVotes
				.listEffectiveVotes()
				.filter(({ event, isStoredOnRelay }) => !isStoredOnRelay || unconfirmedIds.has(event.id))
				.map(({ event }) => event)
				.filter(({ id }) => !progress.settledOwnVoteIds.has(id));
			if (votes.length === 0) return undefined;
			return {
				events: votes.map(encodeEnvelope),
				async dequeueEvents(storedEventIds) {
					for (const vote of votes) {
						if (storedEventIds.has(vote.id)) await ownVotes.reportRelayDelivery(vote);
						progress.settledOwnVoteIds.add(vote.id);
					}
				},
			};
		},
	};
}

/** Other people's votes that have no route to an admin. A receipt removes one from the queue. */
export function createBridgedVoteQueue(
	connection: ConnectionContext,
	delay: SuppressionDelay,
): UploadQueue {
	const { bridgedVoteIds } = connection.progress;
	const { unroutedVotes } = connection.session;
	const relayVotes = new RelayVoteSample(connection);
	return {
		async peekBatch() {
			const votes = unroutedVotes.listVotes().filter(({ id }) => !bridgedVoteIds.get(id));
			const dueIds = new Set(delay.selectDueIds(votes.map(({ id }) => id)));
			if (dueIds.size === 0) return undefined;
			await relayVotes.downloadNewVotes();
			return {
				events: votes
					.filter(({ id, envelope }) => dueIds.has(id) && !relayVotes.hasEnvelope(envelope))
					.map(encodeEnvelope),
				async dequeueEvents() {
					for (const id of dueIds) bridgedVoteIds.set(id, id);
				},
			};
		},
	};
}
