import { parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { NO, TestRoom, YES } from '../../test/TestRoom';

let room, admin, member, pollId, modifiedApp;

const getPoll = (phone) => phone.views.polls.get(pollId);
const getTallyView = (phone = admin) => phone.views.tallies.get(pollId);

async function deliverVote(phone, payload) {
	await phone.receiveEvent(room.groupId, modifiedApp.createVote(pollId, payload));
	await room.waitForDelivery();
}

async function copyControlEvents(sender, receiver) {
	const { eventStore } = sender.getMeshGroup(room.groupId);
	const eventIds = await eventStore.listEventIds('control');
	for (const envelope of await eventStore.getEnvelopes('control', eventIds)) {
		await receiver.receiveEvent(room.groupId, { envelope });
	}
}

async function reconnectMember() {
	member.transport.connect(admin.transport);
	await room.clock.advanceTime(30_000);
}

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
	member = await room.addMember();
	pollId = await room.openPoll();
	modifiedApp = new TestGroup(1, parseInviteLink(admin.engine.getInviteLink(room.groupId)));
});

describe('a closed poll', () => {
	it('counts a vote stamped 5,000 ms after the close', async () => {
		await room.closePoll(pollId);

		await deliverVote(admin, { ts: getPoll(admin).closedAt + 5_000 });

		expect(getTallyView()).toMatchObject({ tally: { voterCount: 1 }, lateVoteCount: 0 });
	});

	it('keeps a vote stamped 5,001 ms after the close as late', async () => {
		await room.closePoll(pollId);

		await deliverVote(admin, { ts: getPoll(admin).closedAt + 5_001 });

		expect(getTallyView()).toMatchObject({ tally: { voterCount: 0 }, lateVoteCount: 1 });
	});

	it('makes a phone send its earlier vote as soon as it knows that the recast is late', async () => {
		member.transport.disconnect(admin.transport);
		await room.castVote(member, pollId, YES);
		await room.closePoll(pollId);
		await room.clock.advanceTime(60_000);
		await room.castVote(member, pollId, NO);

		await copyControlEvents(admin, member);

		const { ownVotes } = member.getMeshGroup(room.groupId);
		expect(ownVotes.listUnconfirmedVotes()).toMatchObject([{ payload: NO }, { payload: YES }]);
	});

	it('counts an undelivered vote whose recast is late', async () => {
		member.transport.disconnect(admin.transport);
		await room.castVote(member, pollId, YES);
		await room.closePoll(pollId);
		await room.clock.advanceTime(60_000);
		await room.castVote(member, pollId, NO);

		await reconnectMember();

		expect(getPoll(member).ownVote).toMatchObject({
			choice: NO,
			delivery: 'notCounted',
			countedEarlierChoice: YES,
		});
	});
});

describe('publishing a result', () => {
	it('shows the counts and the counted vote on the phone of a member', async () => {
		await room.castVote(member, pollId, YES);

		await room.closeAndPublish(pollId);

		expect(getPoll(member)).toMatchObject({
			result: { tally: { optionCounts: [1, 0] } },
			ownVote: { delivery: 'counted' },
		});
	});

	it('is refused while the poll is open', async () => {
		await expect(admin.engine.publishResult(room.groupId, pollId)).rejects.toMatchObject({
			code: 'pollStillOpen',
		});
	});

	it('is refused a second time', async () => {
		await room.closeAndPublish(pollId);

		await expect(admin.engine.publishResult(room.groupId, pollId)).rejects.toMatchObject({
			code: 'resultAlreadyPublished',
		});
	});

	it('is refused if the result of a co-admin arrives while the votes are read', async () => {
		const coAdmin = await room.addCoAdmin();
		await room.castVote(member, pollId, YES);
		await room.closePoll(pollId);
		for (const phone of [member, coAdmin]) phone.transport.disconnect(admin.transport);
		await coAdmin.engine.publishResult(room.groupId, pollId);
		await admin.restart();
		jest.spyOn(admin.storage, 'getMany').mockImplementationOnce(async (keys) => {
			await copyControlEvents(coAdmin, admin);
			return admin.storage.getMany(keys);
		});

		await expect(admin.engine.publishResult(room.groupId, pollId)).rejects.toMatchObject({
			code: 'resultAlreadyPublished',
		});
	});

	it('agrees with the receipt of a vote that arrives at the same moment', async () => {
		await room.closePoll(pollId);
		const vote = modifiedApp.createVote(pollId);
		const meshAdmin = admin.getMeshGroup(room.groupId).getAdmin();

		const [, receipt] = await Promise.all([
			admin.engine.publishResult(room.groupId, pollId),
			admin.receiveEvent(room.groupId, vote).then(() => meshAdmin.createReceipt([vote])),
		]);

		expect(receipt.payload.counted).toHaveLength(getPoll(admin).result.tally.voterCount);
	});
});

describe('a published result', () => {
	it('keeps a backdated vote apart as late, also after a restart', async () => {
		await room.closeAndPublish(pollId);
		await admin.restart();

		await deliverVote(admin, { ts: getPoll(admin).openedAt });

		expect(getTallyView()).toMatchObject({ tally: { voterCount: 0 }, lateVoteCount: 1 });
	});

	it('is not changed on the phone of a co-admin by a backdated vote', async () => {
		const coAdmin = await room.addCoAdmin();
		await room.closeAndPublish(pollId);

		await deliverVote(coAdmin, { ts: getPoll(admin).openedAt });

		expect(getTallyView(coAdmin).tally.voterCount).toBe(0);
	});

	it('tells a voter whose vote arrived afterwards that it was not counted', async () => {
		member.transport.disconnect(admin.transport);
		await room.castVote(member, pollId, YES);
		await room.closeAndPublish(pollId);

		await reconnectMember();

		expect(getPoll(member).ownVote.delivery).toBe('notCounted');
	});

	it('leaves a vote unconfirmed that only another admin has receipted', async () => {
		const coAdmin = await room.addCoAdmin();
		admin.transport.disconnect(member.transport);
		admin.transport.disconnect(coAdmin.transport);
		member.transport.connect(coAdmin.transport);
		await room.castVote(member, pollId, YES);
		await room.closeAndPublish(pollId);

		await copyControlEvents(admin, member);

		expect(getPoll(member).ownVote.delivery).toBe('unconfirmed');
	});

	it('is replaced by the result of the opening admin', async () => {
		const coAdmin = await room.addCoAdmin();
		coAdmin.transport.disconnect(admin.transport);
		await room.castVote(coAdmin, pollId, NO);
		await room.closeAndPublish(pollId, coAdmin);
		await room.closeAndPublish(pollId);

		coAdmin.transport.connect(admin.transport);
		await room.waitForDelivery();

		expect(getTallyView(coAdmin).tally.voterCount).toBe(0);
	});
});

describe('the export source', () => {
	it('omits superseded votes', async () => {
		await room.castVote(member, pollId, YES);
		await room.castVote(member, pollId, NO);

		const { polls } = await admin.engine.getExportSource(room.groupId, [pollId]);

		expect(polls).toMatchObject([{ countedVotes: [{ payload: NO }], lateVotes: [] }]);
	});

	it('is refused to a co-admin whose votes differ from the result', async () => {
		const coAdmin = await room.addCoAdmin();
		await room.closeAndPublish(pollId);
		await deliverVote(coAdmin, {});

		await expect(coAdmin.engine.getExportSource(room.groupId, [pollId])).rejects.toMatchObject({
			code: 'resultVotesMismatch',
		});
	});
});

it('publishes a tally at most four times a second', async () => {
	const listener = jest.fn();
	admin.engine.subscribe(listener);
	listener.mockClear();

	for (let voteIndex = 0; voteIndex < 40; voteIndex++) {
		await admin.receiveEvent(room.groupId, modifiedApp.createVote(pollId));
		await room.clock.advanceTime(25);
	}

	expect(listener.mock.calls.filter(([{ type }]) => type === 'tallyChanged')).toHaveLength(4);
});
