import { TestRoom, YES } from '../../test/TestRoom';

const TEN_MINUTES_MS = 600_000;

let room, admin, member, pollId;

const getTally = (phone = admin) => phone.views.tallies.get(pollId).tally;

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
	member = await room.addMember();
	pollId = await room.openPoll();
});

describe('a wrong clock', () => {
	it.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])(
		'counts a voter whose clock is off by %i ms',
		async (skewMs) => {
			member.clockSkewMs = skewMs;
			pollId = await room.openPoll();
			await room.castVote(member, pollId, YES);

			await room.closePoll(pollId);

			expect(getTally().voterCount).toBe(1);
		},
	);

	it('counts a fast voter who restarted after the poll opened', async () => {
		member.clockSkewMs = TEN_MINUTES_MS;
		pollId = await room.openPoll();
		await member.restart();
		await room.castVote(member, pollId, YES);

		await room.closePoll(pollId);

		expect(getTally().voterCount).toBe(1);
	});

	it('counts a voter whose clock jumps forward during the poll', async () => {
		member.clockSkewMs = TEN_MINUTES_MS;
		await room.castVote(member, pollId, YES);

		await room.closePoll(pollId);

		expect(getTally().voterCount).toBe(1);
	});

	it('counts a voter whose clock jumps forward while the app is stopped', async () => {
		await member.engine.stop();
		member.clockSkewMs = TEN_MINUTES_MS;
		await member.start();
		await room.clock.advanceTime(60_000);
		await room.castVote(member, pollId, YES);

		await room.closePoll(pollId);

		expect(getTally().voterCount).toBe(1);
	});

	it('keeps the votes when a co-admin with a slow clock closes the poll', async () => {
		const coAdmin = await room.addCoAdmin();
		coAdmin.clockSkewMs = -TEN_MINUTES_MS;
		await room.clock.advanceTime(60_000);
		await room.castVote(member, pollId, YES);

		await room.closePoll(pollId, coAdmin);

		expect(getTally().voterCount).toBe(1);
	});

	it('keeps the votes when the admin sets its clock back and restarts', async () => {
		await room.clock.advanceTime(60_000);
		await room.castVote(member, pollId, YES);
		admin.clockSkewMs = -TEN_MINUTES_MS;
		await room.clock.advanceTime(60_000);
		await admin.restart();
		await room.waitForDelivery();

		await room.closePoll(pollId);

		expect(getTally().voterCount).toBe(1);
	});
});

describe('an old beacon, replayed after the opening admin has left', () => {
	let coAdmin, oldBeacon;

	async function castVoteAfterBeacon() {
		const meshAdmin = admin.getMeshGroup(room.groupId).getAdmin();
		oldBeacon = await meshAdmin.createBeacon({ isCongested: false, isLargeGroup: false });
		await room.clock.advanceTime(60_000);
		await room.castVote(member, pollId, YES);
		await admin.engine.stop();
	}

	beforeEach(async () => {
		coAdmin = await room.addCoAdmin();
	});

	it('does not backdate the close of a co-admin who received the poll late', async () => {
		coAdmin.transport.disconnect(admin.transport);
		pollId = await room.openPoll();
		await castVoteAfterBeacon();
		coAdmin.transport.connect(member.transport);
		await room.waitForDelivery();

		await coAdmin.receiveEvent(room.groupId, oldBeacon);
		await room.closePoll(pollId, coAdmin);

		expect(getTally(coAdmin).voterCount).toBe(1);
	});

	it('does not backdate the close of a restarted co-admin with a slow clock', async () => {
		coAdmin.clockSkewMs = -TEN_MINUTES_MS;
		await castVoteAfterBeacon();
		await coAdmin.restart();

		await coAdmin.receiveEvent(room.groupId, oldBeacon);
		await room.closePoll(pollId, coAdmin);

		expect(getTally(coAdmin).voterCount).toBe(1);
	});
});
