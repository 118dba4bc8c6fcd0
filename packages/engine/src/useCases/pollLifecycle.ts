import {
	computePollId,
	computeVotesHash,
	selectPollContent,
	truncateWriteIns,
} from '@hallvote/protocol';
import { EngineError } from '../api/EngineError';
import type { GroupSession } from '../group/GroupSession';

export async function openPoll(
	{ context, drafts, receiver }: GroupSession,
	draftId: string,
): Promise<string> {
	const { engine, state } = context;
	const openedPoll = state.listPolls().find((poll) => poll.definition.salt === draftId);
	if (openedPoll) return openedPoll.id;

	const content = drafts.getContent(draftId);
	const upsertEvent = context.createAdminEvent('poll.upsert', {
		...selectPollContent(content),
		salt: draftId,
		geofenceVersion: content.isGeofenced ? state.getGeofenceVersion() : null,
		credentialPolicy: content.requiresCredential ? state.getCredentialPolicy() : null,
	});
	const pollId = computePollId(upsertEvent);
	const timestamp = engine.clock.getUnixTimeMs();
	const openEvent = context.createAdminEvent('poll.state', { pollId, status: 'open', timestamp });
	await receiver.storeOwnControlEvents([upsertEvent, openEvent]);
	drafts.publishDrafts();
	context.runInBackground(drafts.deleteDraft(draftId));
	return pollId;
}

export async function closePoll(
	{ context, pollClocks, receiver }: GroupSession,
	pollId: string,
): Promise<void> {
	const poll = context.requirePoll(pollId);
	if (poll.closedAt !== null) return;
	const timestamp = await pollClocks.getClosingTime(poll);
	await receiver.storeOwnControlEvents([
		context.createAdminEvent('poll.state', { pollId, status: 'closed', timestamp }),
	]);
}

export async function publishResult(
	{ context, receiver, votes }: GroupSession,
	pollId: string,
): Promise<void> {
	const { clock, yieldControl } = context.engine;
	const pollVotes = votes.getPollVotes(pollId);
	// Votes wait until the result is stored, so none is receipted as counted and then left out.
	await pollVotes.readCount(async (count) => {
		if (context.requirePoll(pollId).result) {
			throw new EngineError('resultAlreadyPublished', `pollId ${pollId} already has a result`);
		}
		const { closedAt } = count.cutoff;
		if (closedAt === null) throw new EngineError('pollStillOpen', `pollId ${pollId} is still open`);
		const resultEvent = context.createAdminEvent('poll.result', {
			pollId,
			closedAt,
			publishedAt: clock.getUnixTimeMs(),
			tally: truncateWriteIns(count.counter.getTally()),
			votesHash: await computeVotesHash(count.counter.listCountedVotes(), yieldControl),
		});
		await pollVotes.recordPublishedVotes(count);
		await receiver.storeOwnControlEvents([resultEvent]);
	});
}
