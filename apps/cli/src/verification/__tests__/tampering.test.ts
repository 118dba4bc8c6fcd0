import { writeExportDocument } from '@hallvote/formats/export';
import { readSampleExport } from '@hallvote/formats/test/sampleExports';
import { holdSampleMeeting } from '@hallvote/formats/test/sampleMeeting';
import { UNINTERRUPTED_TASK } from '@hallvote/formats/test/tasks';
import { computeVoterHash } from '@hallvote/protocol';
import { verifyExportFile } from '../verifyExportFile';

let group;
let document;
let publishedPoll;
let credentialPoll;
let provisionalPoll;

beforeAll(async () => {
	({ group } = await holdSampleMeeting());
});

beforeEach(() => {
	document = JSON.parse(Buffer.from(readSampleExport('json')).toString());
	[publishedPoll, credentialPoll, provisionalPoll] = document.polls;
});

function findVote(poll, status = 'counted') {
	return document.votes.find(
		(vote) => vote.pollId === poll.id && vote.status === status && vote.kind === 'option',
	);
}

function findEvents(type) {
	return document.adminEvents.filter((event) => event.type === type);
}

function removeItem(items, item) {
	items.splice(items.indexOf(item), 1);
}

function createSignedVote(poll, overrides = {}, voter = undefined) {
	const {
		authorKey: pubKey,
		signature: sig,
		payload,
	} = group.createVote(poll.id, overrides, voter);
	const { credentialSignature: credentialSig, ...fields } = payload;
	const voterHash = computeVoterHash(document.group.id, pubKey);
	return { ...fields, voterHash, sig, pubKey, status: 'counted', credentialSig };
}

describe.each(['json', 'csv', 'xlsx'])('in a %s export', (format) => {
	async function getFirstProblem() {
		const bytes = await writeExportDocument(document, format, UNINTERRUPTED_TASK);
		return (await verifyExportFile(bytes)).problems[0];
	}

	it('finds no problem before any change', async () => {
		expect(await getFirstProblem()).toBeUndefined();
	});

	it.each([{ value: 'option-3' }, { kind: 'writein' }, { seq: 7 }, { ts: 1 }])(
		'finds a vote changed to %j',
		async (change) => {
			Object.assign(findVote(publishedPoll), change);

			expect(await getFirstProblem()).toMatch(/^vote \d+ .*signature is invalid/);
		},
	);

	it('finds a vote moved to another poll', async () => {
		findVote(publishedPoll).pollId = provisionalPoll.id;

		expect(await getFirstProblem()).toMatch(/^vote \d+ .*signature is invalid/);
	});

	it('finds a changed voterHash', async () => {
		findVote(publishedPoll).voterHash = '0'.repeat(64);

		expect(await getFirstProblem()).toMatch(/voterHash is not the hash of pubKey/);
	});

	it('finds a duplicated vote', async () => {
		document.votes.push(document.votes[0]);

		expect(await getFirstProblem()).toMatch(/duplicate of vote 1$/);
	});

	it('finds two counted votes by one voter', async () => {
		const voter = group.createKeyPair();
		document.votes.push(...[1, 2].map((seq) => createSignedVote(provisionalPoll, { seq }, voter)));

		expect(await getFirstProblem()).toMatch(/duplicate voter/);
	});

	it('finds a correctly signed vote added to a published result', async () => {
		document.votes.push(createSignedVote(publishedPoll));

		expect(await getFirstProblem()).toMatch(/a counted vote was added/);
	});

	it('finds a vote removed from a published result', async () => {
		removeItem(document.votes, findVote(publishedPoll));

		expect(await getFirstProblem()).toMatch(/a counted vote was removed/);
	});

	it('finds a vote replaced by another for the same option', async () => {
		const vote = findVote(publishedPoll);
		Object.assign(vote, createSignedVote(publishedPoll, { value: vote.value }));

		expect(await getFirstProblem()).toMatch(/a counted vote was replaced/);
	});

	it.each([
		['published', 0, 'counted', 'late', /a counted vote was removed/],
		['published', 1, 'late', 'counted', /a counted vote was added/],
		['provisional', 2, 'counted', 'late', /was cast in time/],
		['provisional', 2, 'late', 'counted', /was cast after the poll closed/],
	])(
		'finds a status in %s poll %i changed from %s to %s',
		async (_, pollIndex, from, to, cause) => {
			findVote(document.polls[pollIndex], from).status = to;

			expect(await getFirstProblem()).toMatch(cause);
		},
	);

	it('finds a correctly signed vote that the poll does not allow', async () => {
		document.votes.push(createSignedVote(provisionalPoll, { kind: 'abstain', value: '' }));

		expect(await getFirstProblem()).toMatch(/does not allow this abstention/);
	});

	it('finds a removed credential', async () => {
		findVote(credentialPoll).credentialSig = null;

		expect(await getFirstProblem()).toMatch(/requires a voter credential/);
	});

	it("finds a vote with another voter's credential", async () => {
		findVote(credentialPoll).credentialSig = findVote(credentialPoll, 'late').credentialSig;

		expect(await getFirstProblem()).toMatch(/credential is not signed/);
	});

	it('finds a changed count', async () => {
		publishedPoll.options[1].count = 9;

		expect(await getFirstProblem()).toMatch(/count states "?9"?, but the signed data gives "?1/);
	});

	it('finds swapped option labels', async () => {
		const [yes, no] = credentialPoll.options;
		[yes.label, no.label] = [no.label, yes.label];

		expect(await getFirstProblem()).toMatch(/label states "No", but the signed data gives "Yes"/);
	});

	it('finds a renamed write-in', async () => {
		publishedPoll.writeIns[0].text = 'Bob Lee';

		expect(await getFirstProblem()).toMatch(/states "Bob Lee"/);
	});

	it.each([
		['title', 'Dissolve the association'],
		['status', 'published'],
		['outcome', 'winner'],
		['winner', 'Lake'],
		['majorityRule', 'plurality'],
		['quorum', 1],
		['voterCount', 200],
		['turnoutPercent', 99],
		['closedAt', '2027-03-03T23:00:00.000Z'],
	])('finds a changed %s', async (field, value) => {
		provisionalPoll[field] = value;

		expect(await getFirstProblem()).toContain(`${field} states`);
	});

	it('finds a fingerprint that is not that of the creator key', async () => {
		document.group.creatorFingerprint = '0000 0000 0000 0000 0000 0000';

		expect(await getFirstProblem()).toMatch(/creatorFingerprint states/);
	});

	it('finds a replaced creator key', async () => {
		document.group.creatorKey = group.createKeyPair().publicKey;

		expect(await getFirstProblem()).toMatch(/no admin.add event makes its signer/);
	});

	it.each([
		['admin.add', 0, /no admin.add event makes its signer/],
		['poll.upsert', 0, /the admin event that defines or opens it is missing/],
		['poll.state', 0, /the admin event that defines or opens it is missing/],
		['poll.state', -1, /its status is "late", but it was cast in time/],
		['poll.result', 0, /status states "published", but the signed data gives "provisional"/],
	])('finds that the %s event at index %i was stripped', async (type, index, cause) => {
		removeItem(document.adminEvents, findEvents(type).at(index));

		expect(await getFirstProblem()).toMatch(cause);
	});

	it('finds payloads swapped between two admin events', async () => {
		const [first, second] = findEvents('poll.result');
		[first.payload, second.payload] = [second.payload, first.payload];

		expect(await getFirstProblem()).toMatch(/\(poll.result\): the signature is invalid/);
	});

	it('finds a truncated admin event', async () => {
		document.adminEvents[0].payload = '92';

		expect(await getFirstProblem()).toMatch(/the payload is malformed/);
	});

	it('finds a poll removed from beside its admin events', async () => {
		removeItem(document.polls, provisionalPoll);

		expect(await getFirstProblem()).toMatch(/"Summer outing" was removed/);
	});
});
