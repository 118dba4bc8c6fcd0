import { NO, TestRoom, YES } from '../../test/TestRoom';

let room, admin, member, pollId;

const getTally = () => admin.views.tallies.get(pollId).tally;
const getOwnVote = (phone = member) => phone.views.polls.get(pollId).ownVote;

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
	member = await room.addMember();
	pollId = await room.openPoll();
});

describe('casting a vote', () => {
	it('adds the vote to the tally of the admin', async () => {
		await room.castVote(member, pollId, YES);

		expect(getTally()).toMatchObject({ optionCounts: [1, 0], voterCount: 1 });
	});

	it('moves the vote on a recast without changing the total', async () => {
		await room.castVote(member, pollId, YES);

		await room.castVote(member, pollId, NO);

		expect(getTally()).toMatchObject({ optionCounts: [0, 1], voterCount: 1 });
	});

	it('counts the last of several recasts made within one second', async () => {
		await Promise.all(
			[YES, NO, YES, NO].map((choice) => member.engine.castVote(room.groupId, pollId, choice)),
		);
		await room.waitForDelivery();

		expect(getTally().optionCounts).toEqual([0, 1]);
	});

	it('counts one voter with the second choice after leaving and rejoining', async () => {
		await room.castVote(member, pollId, YES);
		await member.engine.leaveGroup(room.groupId);
		await member.engine.joinGroup(admin.engine.getInviteLink(room.groupId));
		await room.waitForDelivery();

		await room.castVote(member, pollId, NO);

		expect(getTally()).toMatchObject({ optionCounts: [0, 1], voterCount: 1 });
	});

	it('turns a write-in that equals a listed option into that option', async () => {
		await room.castVote(member, pollId, { kind: 'writein', value: ' nO ' });

		expect(getTally()).toMatchObject({ optionCounts: [0, 1], writeIns: [] });
	});

	it.each([
		['an unknown option', { kind: 'option', value: 'option-3' }],
		['a blank write-in', { kind: 'writein', value: ' \n ' }],
		['a write-in of 201 characters', { kind: 'writein', value: 'x'.repeat(201) }],
	])('refuses %s', async (_, choice) => {
		const cast = member.engine.castVote(room.groupId, pollId, choice);

		await expect(cast).rejects.toMatchObject({ code: 'choiceInvalid' });
	});

	it('refuses a vote in a closed poll', async () => {
		await room.closePoll(pollId);

		const cast = member.engine.castVote(room.groupId, pollId, YES);

		await expect(cast).rejects.toMatchObject({ code: 'pollClosed' });
	});
});

describe('the delivery state', () => {
	it('is queued while no neighbour is in range', async () => {
		member.transport.disconnect(admin.transport);

		await room.castVote(member, pollId, YES);

		expect(getOwnVote().delivery).toBe('queued');
	});

	it('is relayed while the link has not acknowledged the vote', async () => {
		member.transport.shouldLoseMessage = () => true;

		await room.castVote(member, pollId, YES);

		expect(getOwnVote().delivery).toBe('relayed');
	});

	it('returns to queued when the only link closes unacknowledged', async () => {
		member.transport.shouldLoseMessage = () => true;
		await room.castVote(member, pollId, YES);

		member.transport.disconnect(admin.transport);
		await room.waitForDelivery();

		expect(getOwnVote().delivery).toBe('queued');
	});

	it('counts the neighbours that acknowledged the vote', async () => {
		const neighbours = [await room.addMember(), await room.addMember()];
		neighbours.forEach((neighbour) => neighbour.transport.connect(member.transport));
		await admin.engine.stop();

		await room.castVote(member, pollId, YES);

		expect(getOwnVote()).toMatchObject({ delivery: 'seen', peerCount: 2 });
	});

	it('is counted once the receipt of the admin arrives', async () => {
		await room.castVote(member, pollId, YES);

		expect(getOwnVote().delivery).toBe('counted');
	});

	it('is counted for an admin with no neighbour', async () => {
		member.transport.disconnect(admin.transport);

		await room.castVote(admin, pollId, YES);

		expect(getOwnVote(admin).delivery).toBe('counted');
	});

	it('starts again on a recast', async () => {
		await room.castVote(member, pollId, YES);
		member.transport.disconnect(admin.transport);

		await room.castVote(member, pollId, NO);

		expect(getOwnVote()).toMatchObject({ choice: NO, delivery: 'queued', peerCount: 0 });
	});
});

describe('a geofenced poll', () => {
	const center = { latitude: 44.4759, longitude: -73.2121 };

	beforeEach(async () => {
		await admin.engine.setGeofence(room.groupId, { type: 'circle', center, radiusMeters: 100 });
		pollId = await room.openPoll({ isGeofenced: true });
	});

	it('accepts a vote from inside', async () => {
		await member.engine.castVote(room.groupId, pollId, YES, { ...center, accuracyMeters: 10 });

		expect(getOwnVote().choice).toEqual(YES);
	});

	it('refuses a vote from outside', async () => {
		const position = { ...center, latitude: center.latitude + 0.01, accuracyMeters: 10 };

		const cast = member.engine.castVote(room.groupId, pollId, YES, position);

		await expect(cast).rejects.toMatchObject({ code: 'outsideGeofence' });
	});

	it('refuses a vote with no position', async () => {
		const cast = member.engine.castVote(room.groupId, pollId, YES);

		await expect(cast).rejects.toMatchObject({ code: 'positionRequired' });
	});

	it('needs no position once the geofence is cleared', async () => {
		await admin.engine.setGeofence(room.groupId, null);
		await room.waitForDelivery();

		await room.castVote(member, pollId, YES);

		expect(getTally().voterCount).toBe(1);
	});
});
