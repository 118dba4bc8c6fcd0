import { getVoterCount, RelayRoom, YES } from './RelayRoom';

let room, member, pollId;

beforeEach(async () => {
	room = await RelayRoom.create();
	pollId = await room.openPoll();
	member = await room.addOnlineMember();
});

describe('after the relay loses the data of a group', () => {
	it('a returning member restores the polls for a late joiner', async () => {
		await Promise.all([room.admin.engine.stop(), member.engine.stop()]);
		room.getRelayGroup().deleteData();

		await member.start();
		await room.waitForRetry();

		expect((await room.addOnlineMember()).views.polls.has(pollId)).toBe(true);
	});

	it('a voter uploads an unconfirmed vote again', async () => {
		await room.admin.engine.stop();
		await room.castVote(member, pollId, YES);

		room.getRelayGroup().deleteData();
		await room.admin.start();
		await room.waitForRetry();

		expect(getVoterCount(room.admin, pollId)).toBe(1);
	});

	it('an admin restores the votes for a new co-admin', async () => {
		await room.uploadEvents(room.createVotes(pollId, 3));

		room.getRelayGroup().deleteData();
		await room.promoteMember(member);
		await room.waitForRetry();

		expect(getVoterCount(member, pollId)).toBe(3);
	});
});
