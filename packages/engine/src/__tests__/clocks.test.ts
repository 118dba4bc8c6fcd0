import { parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { TestRoom, YES } from '../../test/TestRoom';
import { MAX_VOTE_TIME_LEAD_MS } from '../polls/PollClocks';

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

describe('a co-admin with a slow clock, who received the poll late and hears no beacon', () => {
	let coAdmin, secondMember;

	beforeEach(async () => {
		secondMember = await room.addMember();
		coAdmin = await room.addCoAdmin();
		coAdmin.clockSkewMs = -TEN_MINUTES_MS;
		coAdmin.transport.disconnect(admin.transport);
		pollId = await room.openPoll();
		await room.clock.advanceTime(60_000);
		await admin.engine.stop();
		await room.clock.advanceTime(120_000);
		coAdmin.transport.connect(member.transport);
		await room.waitForDelivery();
		await room.castVote(member, pollId, YES);
	});

	it('keeps the votes that it holds when it closes the poll', async () => {
		await room.closePoll(pollId, coAdmin);

		expect(getTally(coAdmin).voterCount).toBe(1);
	});

	it('keeps the votes that it stored before a restart', async () => {
		await coAdmin.restart();

		await room.closePoll(pollId, coAdmin);

		expect(getTally(coAdmin).voterCount).toBe(1);
	});

	it('counts a vote that is cast before its close and arrives afterwards', async () => {
		await room.clock.advanceTime(60_000);
		await room.castVote(secondMember, pollId, YES);
		await room.closePoll(pollId, coAdmin);

		coAdmin.transport.connect(secondMember.transport);
		await room.clock.advanceTime(60_000);

		expect(getTally(coAdmin).voterCount).toBe(2);
	});

	it('does not count a vote that is cast after its close', async () => {
		await room.closePoll(pollId, coAdmin);
		await room.clock.advanceTime(10_000);
		await room.castVote(secondMember, pollId, YES);

		coAdmin.transport.connect(secondMember.transport);
		await room.clock.advanceTime(60_000);

		expect(coAdmin.views.tallies.get(pollId).lateVoteCount).toBe(1);
	});
});

describe('a postdated vote', () => {
	async function receivePostdatedVote(phone, leadMs) {
		const modifiedApp = new TestGroup(1, parseInviteLink(admin.engine.getInviteLink(room.groupId)));
		const ts = room.clock.getUnixTimeMs() + leadMs;
		await phone.receiveEvent(room.groupId, modifiedApp.createVote(pollId, { ts }));
	}

	it('does not move the close of the opening admin', async () => {
		await receivePostdatedVote(admin, TEN_MINUTES_MS);
		const expectedClosedAt = room.clock.getUnixTimeMs();

		await room.closePoll(pollId);

		expect(admin.views.polls.get(pollId).closedAt).toBe(expectedClosedAt);
	});

	it('does not move the close of a co-admin if it leads by more than the limit', async () => {
		const coAdmin = await room.addCoAdmin();
		await receivePostdatedVote(coAdmin, MAX_VOTE_TIME_LEAD_MS + 1);
		const expectedClosedAt = room.clock.getUnixTimeMs();

		await room.closePoll(pollId, coAdmin);

		expect(coAdmin.views.polls.get(pollId).closedAt).toBe(expectedClosedAt);
	});

	it('does not make the vote of a co-admin late', async () => {
		const coAdmin = await room.addCoAdmin();
		await receivePostdatedVote(coAdmin, TEN_MINUTES_MS);
		await room.castVote(coAdmin, pollId, YES);

		await room.closePoll(pollId);

		expect(coAdmin.views.polls.get(pollId).ownVote.delivery).toBe('counted');
	});
});
