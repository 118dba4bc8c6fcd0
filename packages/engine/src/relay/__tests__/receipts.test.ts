import { MAX_QUEUED_RECEIPT_COUNT } from '../upload/ReceiptQueue';
import {
	createErrorResponse,
	getDelivery,
	getVoterCount,
	listUploads,
	RelayRoom,
	YES,
} from './RelayRoom';

let room, member, pollId;

beforeEach(async () => {
	room = await RelayRoom.create();
	pollId = await room.openPoll();
	member = await room.addOnlineMember();
});

it('tells a voter that a vote uploaded after the result is not counted', async () => {
	member.relayNetwork.setConnected(false);
	await room.castVote(member, pollId, YES);
	await room.closeAndPublish(pollId);

	member.relayNetwork.setConnected(true);
	await room.waitForDelivery();

	expect(getDelivery(member, pollId)).toBe('notCounted');
});

it('receipts a vote that the admin first stored from the mesh', async () => {
	const [vote] = room.createVotes(pollId, 1);

	await room.admin.receiveEvent(room.groupId, vote);
	await room.waitForDelivery();

	expect(room.getReceiptedVoteIds()).toEqual(new Set([vote.id]));
});

it('confirms a vote that was receipted while the voter was away', async () => {
	room.admin.relayNetwork.setConnected(false);
	await room.castVote(member, pollId, YES);
	await member.engine.stop();
	room.admin.relayNetwork.setConnected(true);
	await room.waitForDelivery();

	await member.start();
	await room.waitForDelivery();

	expect(getDelivery(member, pollId)).toBe('counted');
});

it('asks again when another admin publishes the result', async () => {
	const coAdmin = await room.promoteMember(await room.addOnlineMember());
	coAdmin.relayNetwork.setConnected(false);
	await room.castVote(member, pollId, YES);
	coAdmin.relayNetwork.setConnected(true);

	await room.closeAndPublish(pollId, coAdmin);

	expect(member.views.polls.get(pollId)).toMatchObject({
		result: { tally: { voterCount: 1 } },
		ownVote: { delivery: 'counted' },
	});
});

it('asks again for a receipt that arrived before the admin.add of its author', async () => {
	room.admin.relayNetwork.setConnected(false);
	const coAdmin = await room.promoteMember(await room.addOfflineMember(room.admin));
	coAdmin.relayNetwork.interceptRequest = (_, events) =>
		events.some(({ type }) => type === 'admin.add') ? createErrorResponse(422) : undefined;
	coAdmin.relayNetwork.setConnected(true);
	await room.castVote(member, pollId, YES);
	expect(getDelivery(member, pollId)).toBe('relayed');

	room.getRelayGroup().appendEvents(listUploads(coAdmin, 'admin.add'));
	await room.waitForDelivery();

	expect(getDelivery(member, pollId)).toBe('counted');
});

describe('while the relay refuses receipts', () => {
	beforeEach(() => room.relay.updateFaults({ refusalCode: 'quota_exceeded' }));

	it('keeps counting votes', async () => {
		for (const vote of room.createVotes(pollId, 3)) await room.uploadEvents([vote]);

		expect(getVoterCount(room.admin, pollId)).toBe(3);
	});

	it('keeps a receipt across a restart', async () => {
		await room.uploadEvents(room.createVotes(pollId, 1));
		await room.admin.engine.stop();

		room.relay.updateFaults({ refusalCode: null });
		await room.admin.start();
		await room.waitForDelivery();

		expect(room.getReceiptedVoteIds().size).toBe(1);
	});

	it('loses no receipt when the queue reaches its bound', async () => {
		const votes = room.createVotes(pollId, MAX_QUEUED_RECEIPT_COUNT + 2);
		for (const vote of votes) await room.uploadEvents([vote]);
		const storageKeys = [...room.admin.storage.entries.keys()];
		expect(storageKeys.filter((key) => key.includes('relayReceipt'))).toHaveLength(
			MAX_QUEUED_RECEIPT_COUNT,
		);

		room.relay.updateFaults({ refusalCode: null });
		await room.waitForRetry();
		await room.waitForRetry();

		expect(room.getReceiptedVoteIds().size).toBe(votes.length);
	});
});
