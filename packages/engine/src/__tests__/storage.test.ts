import { parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { NO, TEST_DRAFT, TestRoom, YES } from '../../test/TestRoom';

let room, admin, member, pollId, modifiedApp;

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
	member = await room.addMember();
	pollId = await room.openPoll();
	modifiedApp = new TestGroup(1, parseInviteLink(admin.engine.getInviteLink(room.groupId)));
});

describe('a restart', () => {
	it('restores groups, drafts, polls and tallies at once', async () => {
		await admin.engine.createDrafts(room.groupId, [TEST_DRAFT]);
		await room.castVote(member, pollId, YES);
		const { groups, drafts, polls, tallies } = admin.views;

		await admin.restart();

		expect(admin.views).toMatchObject({ groups, drafts, polls, tallies });
	});

	it('keeps a queued vote and delivers it later', async () => {
		member.transport.disconnect(admin.transport);
		await room.castVote(member, pollId, YES);
		await member.restart();

		member.transport.connect(admin.transport);
		await room.waitForDelivery();

		expect(member.views.polls.get(pollId).ownVote).toMatchObject({
			choice: YES,
			delivery: 'counted',
		});
	});

	it('recounts the votes of several chunks that the stored summary lacks', async () => {
		const votes = Array.from({ length: 400 }, () => modifiedApp.createVote(pollId));
		await Promise.all(votes.map((vote) => admin.receiveEvent(room.groupId, vote)));
		member.transport.disconnect(admin.transport);

		await admin.restart();
		await room.waitForDelivery();

		expect(admin.views.tallies.get(pollId).tally.voterCount).toBe(400);
	});

	it('does not announce an open poll again', async () => {
		await member.restart();
		await room.waitForDelivery();

		expect(member.views.announcedPollIds).toEqual([]);
	});

	it('keeps beacon sequence numbers rising', async () => {
		const createBeacon = () =>
			admin
				.getMeshGroup(room.groupId)
				.getAdmin()
				.createBeacon({ isCongested: false, isLargeGroup: false });
		const earlierBeacon = await createBeacon();

		await admin.restart();

		expect((await createBeacon()).payload.sequenceNumber).toBeGreaterThan(
			earlierBeacon.payload.sequenceNumber,
		);
	});

	it('refuses storage with a later format version', async () => {
		admin.storage.entries.set('formatVersion', '2');

		await expect(admin.restart()).rejects.toMatchObject({ code: 'storageVersionUnsupported' });
	});
});

it('shows the polls of a restored backup as soon as the invite is scanned again', async () => {
	member.secureStorage.entries.clear();
	await member.restart();

	await member.engine.joinGroup(admin.engine.getInviteLink(room.groupId));

	expect([...member.views.polls.keys()]).toEqual([pollId]);
});

describe('a storage failure', () => {
	it('fails a vote with the code storageFailed', async () => {
		member.storage.shouldFailWrites = true;

		await expect(member.engine.castVote(room.groupId, pollId, YES)).rejects.toMatchObject({
			code: 'storageFailed',
		});
	});

	it('leaves the earlier vote as it was on both phones', async () => {
		await room.castVote(member, pollId, YES);
		member.storage.shouldFailWrites = true;

		await Promise.allSettled([member.engine.castVote(room.groupId, pollId, NO)]);
		await room.waitForDelivery();

		expect(member.views.polls.get(pollId).ownVote).toMatchObject({
			choice: YES,
			delivery: 'counted',
		});
		expect(admin.views.tallies.get(pollId).tally.optionCounts).toEqual([1, 0]);
	});

	it('keeps the receiver from acknowledging a vote', async () => {
		admin.storage.shouldFailWrites = true;

		await room.castVote(member, pollId, YES);

		expect(member.views.polls.get(pollId).ownVote.delivery).toBe('queued');
	});

	it('is reported on the receiving phone', async () => {
		admin.storage.shouldFailWrites = true;

		await room.castVote(member, pollId, YES);

		expect(admin.views.storageFailureCount).toBeGreaterThan(0);
	});

	it('does not make a later copy of the event a duplicate', async () => {
		const vote = modifiedApp.createVote(pollId);
		admin.storage.shouldFailWrites = true;
		await Promise.allSettled([admin.receiveEvent(room.groupId, vote)]);
		admin.storage.shouldFailWrites = false;

		expect((await admin.receiveEvent(room.groupId, vote)).status).toBe('accepted');
	});

	it('keeps the draft of a poll that could not be opened', async () => {
		const [draftId] = await admin.engine.createDrafts(room.groupId, [TEST_DRAFT]);
		admin.storage.shouldFailWrites = true;

		await Promise.allSettled([admin.engine.openPoll(room.groupId, draftId)]);

		expect(admin.views.drafts.get(room.groupId)).toMatchObject([{ id: draftId }]);
	});
});

describe('leaving a group', () => {
	const listStoredKeys = ({ storage, secureStorage }) => [
		...storage.entries.keys(),
		...secureStorage.entries.keys(),
	];

	it('leaves nothing of it in storage or the keychain', async () => {
		await room.castVote(member, pollId, YES);

		await admin.engine.leaveGroup(room.groupId);
		await room.waitForDelivery();

		expect(listStoredKeys(admin)).toEqual(['formatVersion', 'deviceSeed']);
	});

	it('stores no event that was arriving at that moment', async () => {
		const receipt = member.receiveEvent(room.groupId, modifiedApp.createVote(pollId));

		await Promise.allSettled([receipt, member.engine.leaveGroup(room.groupId)]);
		await room.waitForDelivery();

		expect(listStoredKeys(member)).toEqual(['formatVersion', 'deviceSeed']);
	});

	it('is completed at the next start if it was interrupted', async () => {
		jest
			.spyOn(member.secureStorage, 'removeSecret')
			.mockRejectedValueOnce(new Error('Keychain is locked'));
		await member.engine.leaveGroup(room.groupId);

		await member.restart();

		expect(listStoredKeys(member)).toEqual(['formatVersion', 'deviceSeed']);
	});
});
