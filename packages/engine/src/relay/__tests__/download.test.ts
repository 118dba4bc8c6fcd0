import { MAX_PENDING_EVENT_COUNT } from '../../events/PendingEvents';
import { getVoterCount, listUploads, RelayRoom } from './RelayRoom';

let room;

beforeEach(async () => {
	room = await RelayRoom.create();
});

it('shows a late joiner every open poll while the admin is away', async () => {
	const pollIds = [await room.openPoll(), await room.openPoll()];
	await room.admin.engine.stop();

	const member = await room.addOnlineMember();

	expect([...member.views.polls.keys()]).toEqual(pollIds);
});

it('downloads no vote to a member', async () => {
	const member = await room.addOnlineMember();
	const pollId = await room.openPoll();

	await room.uploadEvents(room.createVotes(pollId, 1));

	expect(await member.getMeshGroup(room.groupId).eventStore.listEventIds(pollId)).toEqual([]);
});

it('resumes from its stored cursor after a restart', async () => {
	const member = await room.addOnlineMember();
	await room.openPoll();
	member.relayNetwork.requests.length = 0;

	await member.restart();
	await room.waitForDelivery();

	const cursors = member.relayNetwork.requests.map(({ request }) =>
		Number(new URL(request.url).searchParams.get('since')),
	);
	expect(cursors).toEqual([room.getRelayGroup().events.length]);
});

it('gives a new admin the earlier votes, across pages', async () => {
	const member = await room.addOnlineMember();
	const pollId = await room.openPoll();
	await room.uploadEvents(room.createVotes(pollId, 501));
	await room.closePoll(pollId);

	await room.promoteMember(member);

	expect(getVoterCount(member, pollId)).toBe(501);
});

it('uploads nothing that it downloaded, also after a restart', async () => {
	const coAdmin = await room.promoteMember(await room.addOnlineMember());
	await room.uploadEvents(room.createVotes(await room.openPoll(), 3));

	await coAdmin.restart();
	await room.waitForRetry();

	expect(coAdmin.relayNetwork.uploadedEvents).toEqual(listUploads(coAdmin, 'vote.receipt'));
});

it('reads no stored vote when an admin starts', async () => {
	const pollId = await room.openPoll();
	await room.uploadEvents(room.createVotes(pollId, 3));
	const getMany = jest.spyOn(room.admin.storage, 'getMany');

	await room.admin.restart();
	await room.waitForRetry();

	expect(getMany.mock.calls.join()).not.toContain(`log/${pollId}`);
});

it('downloads a vote again if it could not be stored', async () => {
	const pollId = await room.openPoll();
	room.admin.storage.shouldFailWrites = true;
	await room.uploadEvents(room.createVotes(pollId, 1));

	room.admin.storage.shouldFailWrites = false;
	await room.waitForRetry();

	expect(getVoterCount(room.admin, pollId)).toBe(1);
});

describe('more votes than the pending set holds, uploaded before their poll', () => {
	const voteCount = MAX_PENDING_EVENT_COUNT + 10;
	let coAdmin, pollId;

	beforeEach(async () => {
		coAdmin = await room.promoteMember(await room.addOnlineMember());
		coAdmin.relayNetwork.setConnected(false);
		pollId = await room.openPoll({}, coAdmin);
		await room.uploadEvents(room.createVotes(pollId, voteCount));
	});

	it('are all receipted when the poll arrives over the mesh', async () => {
		coAdmin.transport.connect(room.admin.transport);
		await room.waitForDelivery();

		expect(room.getReceiptedVoteIds().size).toBe(voteCount);
	});

	it('are all counted when the poll arrives after a restart', async () => {
		await room.admin.restart();

		coAdmin.relayNetwork.setConnected(true);
		await room.waitForDelivery();

		expect(getVoterCount(room.admin, pollId)).toBe(voteCount);
	});
});
