import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { NO, YES } from '../../test/testContent';
import { TestPhone } from '../../test/TestPhone';
// Release 1.0 wrote this sample. Every later release must open it, so it is never regenerated.
import sample from './fixtures/formatVersion1.json';

const { groupId, openPollId, publishedPollId } = sample;

let clock, admin;

async function startPhone(seed, { storage = {}, secureStorage = {} } = {}) {
	const phone = new TestPhone(clock, seed);
	await phone.storage.setMany(storage);
	for (const [key, value] of Object.entries(secureStorage))
		await phone.secureStorage.setSecret(key, value);
	await phone.start();
	return phone;
}

async function connectToAdmin(phone) {
	phone.transport.connect(admin.transport);
	await clock.advanceTime(10_000);
}

beforeEach(async () => {
	clock = new VirtualClock(sample.storedAt);
	admin = await startPhone('restored admin', sample.admin);
});

describe('the storage of an admin', () => {
	it('opens with its group', () => {
		expect(admin.views.groups.get(groupId)).toMatchObject({
			name: 'Board',
			role: 'admin',
			isRelayEnabled: true,
			iconUri: expect.stringContaining('data:image/png'),
			geofence: { type: 'circle', radiusMeters: 150 },
			admins: [{ isSelf: true }, { isSelf: false }],
			credentials: { validCount: 2, voidedCount: 1 },
		});
	});

	it('opens with its draft', () => {
		expect(admin.views.drafts.get(groupId)).toMatchObject([
			{ title: 'Elect a treasurer', optionLabels: ['Yes', 'No'] },
		]);
	});

	it('opens with its tally', () => {
		expect(admin.views.tallies.get(publishedPollId)).toMatchObject({
			tally: { optionCounts: [2, 0], writeIns: [{ text: 'Café', count: 1 }] },
			lateVoteCount: 1,
		});
	});

	it('holds the votes of its published result', async () => {
		const { polls } = await admin.engine.getExportSource(groupId, [publishedPollId]);

		expect(polls[0].countedVotes).toHaveLength(3);
	});
});

describe('the storage of a member', () => {
	it('opens with its counted vote', async () => {
		const member = await startPhone('restored member', sample.member);

		expect(member.views.polls.get(publishedPollId).ownVote).toMatchObject({
			choice: YES,
			delivery: 'counted',
		});
	});

	it('delivers its queued vote', async () => {
		const member = await startPhone('restored member', sample.member);

		await connectToAdmin(member);

		expect(member.views.polls.get(openPollId).ownVote).toMatchObject({
			choice: NO,
			delivery: 'counted',
		});
	});
});

it('joins with the invite link', async () => {
	const { engine } = await startPhone('new phone');

	expect(await engine.joinGroup(sample.inviteLink)).toEqual({ groupId, outcome: 'joined' });
});

it('counts a vote cast with the credential link', async () => {
	const phone = await startPhone('new phone');
	await phone.engine.joinGroup(sample.credentialLink);
	await connectToAdmin(phone);

	await phone.engine.castVote(groupId, openPollId, YES);
	await clock.advanceTime(10_000);

	expect(admin.views.tallies.get(openPollId).tally.optionCounts).toEqual([1, 0]);
});

it('adds an admin with the member code', async () => {
	await admin.engine.addAdmin(groupId, sample.memberCode);

	expect(admin.views.groups.get(groupId).admins).toHaveLength(3);
});
