import { getDelivery, RelayRoom, TEST_DRAFT, YES } from './RelayRoom';

const WRITE_COUNTS = [1, 2, 3, 4];

let room, member;

/** Freezes the storage of `phone` and ends its network after `writeCount` writes, then restarts it. */
async function crashDuring(phone, writeCount, action) {
	const { storage, relayNetwork } = phone;
	const setMany = storage.setMany.bind(storage);
	let completedCount = 0;
	storage.setMany = async (entries) => {
		await setMany(entries);
		if (++completedCount !== writeCount) return;
		storage.shouldFailWrites = true;
		relayNetwork.setConnected(false);
	};
	const result = await action();
	await room.waitForDelivery();
	await phone.engine.stop();

	Object.assign(storage, { setMany, shouldFailWrites: false });
	relayNetwork.setConnected(true);
	await phone.start();
	await room.waitForDelivery();
	return result;
}

beforeEach(async () => {
	room = await RelayRoom.create();
	member = await room.addOnlineMember();
});

describe.each(WRITE_COUNTS)('after a crash at write %i', (writeCount) => {
	it('a voter uploads its vote', async () => {
		const pollId = await room.openPoll();

		await crashDuring(member, writeCount, () => room.castVote(member, pollId, YES));

		expect(getDelivery(member, pollId)).toBe('counted');
	});

	it('an admin receipts the vote that it was downloading', async () => {
		const pollId = await room.openPoll();

		await crashDuring(room.admin, writeCount, () => room.castVote(member, pollId, YES));

		expect(getDelivery(member, pollId)).toBe('counted');
	});

	it('an admin uploads the vote that it was receiving from the mesh', async () => {
		const [vote] = room.createVotes(await room.openPoll(), 1);

		await crashDuring(room.admin, writeCount, () => room.admin.receiveEvent(room.groupId, vote));

		expect(room.listRelayEvents('vote')).toMatchObject([{ id: vote.id }]);
	});

	it('an admin uploads the poll that it was opening', async () => {
		const { engine } = room.admin;
		const [draftId] = await engine.createDrafts(room.groupId, [TEST_DRAFT]);

		const pollId = await crashDuring(room.admin, writeCount, () =>
			engine.openPoll(room.groupId, draftId),
		);

		expect(member.views.polls.has(pollId)).toBe(true);
	});
});
