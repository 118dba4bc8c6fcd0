import type { VotePayload } from '@hallvote/protocol';
import { CLOSED_AT_MS, TestMeeting } from './TestMeeting';

const ABSTENTION: Partial<VotePayload> = { kind: 'abstain', value: '' };
const LATE_TIMESTAMP_MS = CLOSED_AT_MS + 5_001;

/** Published by the creator, with write-ins, a recast, and a recast that came too late. */
async function holdElection(meeting: TestMeeting): Promise<void> {
	const pollId = meeting.openPoll({
		title: 'Elect the treasurer for 2027/28',
		optionLabels: ['Zoé Ibáñez', 'Tom Brandwick'],
	});
	const recastingVoter = meeting.group.createKeyPair();
	const lateVoter = meeting.group.createKeyPair();
	meeting.castVote(pollId, { value: 'option-2' }, recastingVoter);
	meeting.castVote(pollId, { value: 'option-1', seq: 2 }, recastingVoter);
	meeting.castVote(pollId, { value: 'option-1' }, lateVoter);
	for (const value of ['option-1', 'option-2']) meeting.castVote(pollId, { value });
	for (const value of ['Ann Lee', 'ann  lee', '=1+1']) {
		meeting.castVote(pollId, { kind: 'writein', value });
	}
	meeting.castVote(pollId, ABSTENTION);
	meeting.closePoll(pollId);
	meeting.castVote(pollId, { value: 'option-2', seq: 2, ts: LATE_TIMESTAMP_MS }, lateVoter);
	await meeting.publishResult(pollId);
}

/** Published by a co-admin, with voter credentials and a vote that arrived after the result. */
async function holdAmendment(meeting: TestMeeting): Promise<void> {
	const coAdmin = meeting.addCoAdmin();
	const issuerKeys = [coAdmin.publicKey];
	const pollId = meeting.openPoll(
		{
			title: 'Amend rule 4:\nreplace "may" with "shall"',
			allowWriteIn: false,
			majorityRule: 'twoThirds',
			quorum: 4,
			credentialPolicy: { credentialCount: 6, issuerKeys, voidedKeyPrefixes: ['0123456789ab'] },
		},
		coAdmin,
	);
	for (const value of ['option-1', 'option-2', 'option-2']) {
		meeting.castVoteWithNewCredential(pollId, coAdmin, { value });
	}
	meeting.castVoteWithNewCredential(pollId, coAdmin, ABSTENTION);
	meeting.closePoll(pollId, coAdmin);
	await meeting.publishResult(pollId, coAdmin);
	meeting.castVoteWithNewCredential(pollId, coAdmin);
}

/** Closed as a tie and not published, with a late vote. */
function holdProvisionalPoll(meeting: TestMeeting): void {
	const pollId = meeting.openPoll({
		title: 'Summer outing',
		optionLabels: ['Lake', 'Orchard', 'Museum'],
		allowAbstain: false,
		majorityRule: 'simpleMajority',
	});
	for (const value of ['option-1', 'option-3']) meeting.castVote(pollId, { value });
	meeting.closePoll(pollId);
	meeting.castVote(pollId, { ts: LATE_TIMESTAMP_MS });
}

/** The meeting from which the committed sample exports were written. It is deterministic. */
export async function holdSampleMeeting(): Promise<TestMeeting> {
	const meeting = new TestMeeting();
	await holdElection(meeting);
	await holdAmendment(meeting);
	holdProvisionalPoll(meeting);
	return meeting;
}
