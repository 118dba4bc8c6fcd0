import { holdSampleMeeting } from '../../../test/sampleMeeting';
import { TestMeeting } from '../../../test/TestMeeting';
import { exportText } from './exportHelpers';

let meeting;
let text;
let document;

beforeAll(async () => {
	meeting = await holdSampleMeeting();
	text = await exportText(meeting, 'json');
	document = JSON.parse(text);
});

it('states the counts of options, grouped write-ins and abstentions', () => {
	expect(document.polls[0]).toMatchObject({
		options: [
			{ id: 'option-1', label: 'Zoé Ibáñez', count: 3 },
			{ id: 'option-2', label: 'Tom Brandwick', count: 1 },
		],
		writeIns: [
			{ text: 'Ann Lee', count: 2 },
			{ text: '=1+1', count: 1 },
		],
		abstainCount: 1,
		voterCount: 8,
	});
});

it('names the winning option with its rule, base, quorum and turnout', () => {
	expect(document.polls[1]).toMatchObject({
		outcome: 'winner',
		winner: 'No',
		majorityRule: 'twoThirds',
		majorityBase: 'votesWithoutAbstentions',
		majorityBaseCount: 3,
		quorum: 4,
		credentialCount: 6,
		turnoutPercent: 66.7,
	});
});

it('labels a poll without a published result as provisional', () => {
	expect(document.polls.map(({ status }) => status)).toEqual([
		'published',
		'published',
		'provisional',
	]);
});

it('sorts the votes by voterHash', () => {
	const voterHashes = document.votes.map(({ voterHash }) => voterHash);

	expect(voterHashes).toEqual(voterHashes.toSorted());
});

it('holds neither the invite key nor the relay token', () => {
	expect(text).not.toContain(meeting.group.invite.inviteKey);
	expect(text).not.toContain(meeting.group.keys.relayToken);
});

it.each([0, 51])('is valid JSON with %i votes', async (voteCount) => {
	const otherMeeting = new TestMeeting();
	const pollId = otherMeeting.openPoll();
	for (let index = 0; index < voteCount; index++) otherMeeting.castVote(pollId);

	const { votes } = JSON.parse(await exportText(otherMeeting, 'json'));

	expect(votes).toHaveLength(voteCount);
});
