import { NO, RelayRoom, YES } from './RelayRoom';

describe('a phone that votes with two credentials in turn while it is offline', () => {
	let room, member, links, pollId;

	beforeEach(async () => {
		room = await RelayRoom.create();
		member = await room.addOnlineMember();
		const batch = await room.admin.engine.createCredentialBatch(room.groupId, 2);
		await batch.recordIssuance();
		links = batch.links;
		pollId = await room.openPoll();
		member.relayNetwork.setConnected(false);
		await member.engine.joinGroup(links[0]);
		await room.castVote(member, pollId, YES);
		await member.engine.joinGroup(links[1], { replaceCredential: true });
		await room.castVote(member, pollId, NO);
	});

	it('delivers both votes when it is online again', async () => {
		member.relayNetwork.setConnected(true);
		await room.waitForDelivery();

		expect(room.admin.views.tallies.get(pollId).tally.optionCounts).toEqual([1, 1]);
	});

	it('shows the first vote when its credential is scanned again', async () => {
		await member.engine.joinGroup(links[0], { replaceCredential: true });

		expect(member.views.polls.get(pollId).ownVote).toMatchObject({
			choice: YES,
			delivery: 'queued',
		});
	});
});
