import { MEETING_IDLE_TIMEOUT_MS } from '../../MeetingMonitor';
import { MAX_RETRY_DELAY_MS } from '../RetryingTask';
import { PING_INTERVAL_MS, PONG_TIMEOUT_MS } from '../transport/RelaySocket';
import { RelayRoom, YES } from './RelayRoom';

let room, member;

const listOpenSockets = (phone) => phone.relayNetwork.sockets.filter(({ isClosed }) => !isClosed);

beforeEach(async () => {
	room = await RelayRoom.create();
	member = await room.addOnlineMember();
});

describe('the relay state', () => {
	it('is connected, with a sync time, once the subscription is live', () => {
		expect(member.views.connectivity.get(room.groupId)).toMatchObject({
			relay: 'connected',
			lastSyncAt: expect.any(Number),
		});
	});

	it('is offline as soon as the phone loses its network', () => {
		member.relayNetwork.setConnected(false);

		expect(room.getRelayState(member)).toBe('offline');
	});

	it('is offline while the relay is down', async () => {
		room.relay.updateFaults({ isOffline: true });
		await room.waitForDelivery();

		expect(room.getRelayState(member)).toBe('offline');
	});

	it('is disabled in a relay-off group, which never uses the network', async () => {
		room = await RelayRoom.create(false);

		await room.castVote(room.admin, await room.openPoll(), YES);

		const { requests, sockets, connectivityListeners } = room.admin.relayNetwork;
		expect([...requests, ...sockets, ...connectivityListeners]).toEqual([]);
		expect(room.getRelayState(room.admin)).toBe('disabled');
	});
});

describe('reconnection', () => {
	async function measureRetryDelays(phones) {
		for (const phone of phones) phone.relayNetwork.requests.length = 0;
		room.relay.updateFaults({ isOffline: true });
		await room.clock.advanceTime(10 * MAX_RETRY_DELAY_MS);
		return phones.map(({ relayNetwork: { requests } }) =>
			requests.slice(1).map(({ timeMs }, index) => timeMs - requests[index].timeMs),
		);
	}

	it('backs off to between 10 and 20 s', async () => {
		const [delaysMs] = await measureRetryDelays([member]);

		expect(delaysMs[0]).toBeLessThan(2_100);
		expect(delaysMs.at(-1)).toBeGreaterThan(10_000);
		expect(Math.max(...delaysMs)).toBeLessThan(20_100);
	});

	it('has different delays on different phones', async () => {
		const [delaysMs, otherDelaysMs] = await measureRetryDelays([
			member,
			await room.addOnlineMember(),
		]);

		expect(delaysMs[0]).not.toBe(otherDelaysMs[0]);
	});

	it('delivers a poll that was opened while the relay was down', async () => {
		room.relay.updateFaults({ isOffline: true });
		const pollId = await room.openPoll();

		room.relay.updateFaults({ isOffline: false });
		await room.waitForRetry();

		expect(member.views.polls.has(pollId)).toBe(true);
	});

	it('keeps an idle socket that answers pings', async () => {
		await room.clock.advanceTime(10 * PING_INTERVAL_MS);

		expect(member.relayNetwork.sockets).toMatchObject([{ isClosed: false }]);
	});

	it('replaces a socket that answers no ping', async () => {
		member.relayNetwork.sockets[0].shouldLoseMessages = true;
		const pollId = await room.openPoll();

		await room.clock.advanceTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS);

		expect(member.views.polls.has(pollId)).toBe(true);
	});

	it('replaces a dead socket on returning to the foreground', async () => {
		member.engine.setForeground(false);
		member.relayNetwork.sockets[0].shouldLoseMessages = true;
		const pollId = await room.openPoll();

		member.engine.setForeground(true);
		await room.clock.advanceTime(500);

		expect(member.views.polls.has(pollId)).toBe(true);
	});
});

describe('stopping', () => {
	it('closes the socket in the background when the meeting ends', async () => {
		member.engine.setForeground(false);

		await room.clock.advanceTime(1.1 * MEETING_IDLE_TIMEOUT_MS);

		expect(listOpenSockets(member)).toEqual([]);
	});

	it('closes the socket and stops observing the network on leaving', async () => {
		await member.engine.leaveGroup(room.groupId);
		await room.waitForRetry();

		expect([...listOpenSockets(member), ...member.relayNetwork.connectivityListeners]).toEqual([]);
	});

	it('stores nothing from a request that was in progress on leaving', async () => {
		member.relayNetwork.setConnected(false);
		await room.openPoll();
		member.relayNetwork.setConnected(true);
		await room.clock.advanceTime(50);

		await member.engine.leaveGroup(room.groupId);
		await room.waitForDelivery();

		expect([...member.storage.entries.keys()].join()).not.toContain(room.groupId);
	});

	it('leaves no timer running', async () => {
		await Promise.all([room.admin.engine.stop(), member.engine.stop()]);

		expect(room.clock.getActiveTimerCount()).toBe(0);
	});
});
