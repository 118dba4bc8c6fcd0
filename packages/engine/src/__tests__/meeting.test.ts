import { TestRoom } from '../../test/TestRoom';
import { MEETING_IDLE_TIMEOUT_MS } from '../MeetingMonitor';

let room, member;

const getPeerCount = () => member.transport.peers().length;

beforeEach(async () => {
	room = await TestRoom.create();
	member = await room.addMember();
	member.engine.setForeground(false);
});

it('keeps the mesh running in the background while polls keep opening', async () => {
	await room.clock.advanceTime(0.75 * MEETING_IDLE_TIMEOUT_MS);
	await room.openPoll();

	await room.clock.advanceTime(0.75 * MEETING_IDLE_TIMEOUT_MS);

	expect(getPeerCount()).toBe(1);
});

it('stops the mesh in the background after the idle timeout', async () => {
	await room.clock.advanceTime(1.1 * MEETING_IDLE_TIMEOUT_MS);

	expect({ peerCount: getPeerCount(), isActive: member.views.isMeetingActive }).toEqual({
		peerCount: 0,
		isActive: false,
	});
});

it('catches up when it returns to the foreground', async () => {
	await room.clock.advanceTime(1.1 * MEETING_IDLE_TIMEOUT_MS);
	const pollId = await room.openPoll();

	member.engine.setForeground(true);
	await room.waitForDelivery();

	expect(member.views.polls.has(pollId)).toBe(true);
});

it('ends the meeting when the last group is left', async () => {
	await member.engine.leaveGroup(room.groupId);

	expect(member.views.isMeetingActive).toBe(false);
});

it('leaves no timer running after the engines stop', async () => {
	await room.openPoll();

	await Promise.all([room.admin.engine.stop(), member.engine.stop()]);
	await room.clock.advanceTime(100);

	expect(room.clock.getActiveTimerCount()).toBe(0);
});
