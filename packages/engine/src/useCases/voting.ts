import {
	type Choice,
	evaluateGeofence,
	findChoiceError,
	normalizeChoice,
	type Poll,
	type Position,
} from '@hallvote/protocol';
import { EngineError } from '../api/EngineError';
import type { GroupSession } from '../group/GroupSession';
import { getEligibility, getVoterIdentity } from '../polls/eligibility';

function checkGeofence(
	{ context, views }: GroupSession,
	poll: Poll,
	position: Position | undefined,
): void {
	if (!views.isPollVisible(poll)) {
		throw new EngineError('pollNotFound', `The geofence of pollId ${poll.id} has not arrived`);
	}
	const geofence = context.state.getSettings()?.geofence;
	if (poll.definition.geofenceVersion === null || !geofence) return;
	if (!position) throw new EngineError('positionRequired', `pollId ${poll.id} requires position`);
	const { status } = evaluateGeofence(geofence, position);
	if (status !== 'inside') {
		throw new EngineError('outsideGeofence', `Geofence status is ${status}, expected inside`);
	}
}

export async function castVote(
	session: GroupSession,
	pollId: string,
	rawChoice: Choice,
	position: Position | undefined,
): Promise<void> {
	const { context, ownVotes, pollClocks } = session;
	const poll = context.requirePoll(pollId);
	if (poll.closedAt !== null) throw new EngineError('pollClosed', `pollId ${pollId} is closed`);

	const identity = getVoterIdentity(context, poll);
	const eligibility = getEligibility(context, poll);
	if (!identity || eligibility !== 'eligible') {
		throw new EngineError('credentialRequired', `eligibility is ${eligibility}, expected eligible`);
	}
	const { kind, value } = normalizeChoice(poll.definition, rawChoice);
	const choiceError = findChoiceError(poll.definition, { kind, value });
	if (choiceError) throw new EngineError('choiceInvalid', `choice is invalid: ${choiceError}`);
	checkGeofence(session, poll, position);

	// Leaving a group erases the previous seq, so the clock makes a vote after rejoining the later one.
	const unixTimeSeconds = Math.floor(context.engine.clock.getUnixTimeMs() / 1_000);
	const previousSeq = ownVotes.getLatestVote(pollId)?.payload.seq ?? 0;
	const vote = context.codec.createEvent(identity.keyPair, 'vote', {
		pollId,
		seq: Math.max(previousSeq + 1, unixTimeSeconds),
		ts: pollClocks.getVoteTime(poll),
		kind,
		value,
		credentialSignature: identity.credentialSignature,
	});
	await ownVotes.addVote(vote);
	context.notifications.emit('ownVoteCast', vote);
}
