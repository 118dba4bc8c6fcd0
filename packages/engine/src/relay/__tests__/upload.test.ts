import { ACCESS_DENIED_RETRY_DELAY_MS } from '../RetryingTask';
import { REQUEST_TIMEOUT_MS } from '../transport/RelayApi';
import {
	createErrorResponse,
	getDelivery,
	getVoterCount,
	listUploads,
	NO,
	RelayRoom,
	YES,
} from './RelayRoom';

let room, member, pollId;

function interceptUploads(createResponse) {
	member.relayNetwork.interceptRequest = (_, events) =>
		events.length > 0 ? createResponse(events) : undefined;
}

beforeEach(async () => {
	room = await RelayRoom.create();
	pollId = await room.openPoll();
	member = await room.addOnlineMember();
});

describe('a vote with no mesh link', () => {
	it('is counted and confirmed', async () => {
		await room.castVote(member, pollId, YES);

		expect([getVoterCount(room.admin, pollId), getDelivery(member, pollId)]).toEqual([
			1,
			'counted',
		]);
	});

	it('is replaced by its recast', async () => {
		await room.castVote(member, pollId, YES);

		await room.castVote(member, pollId, NO);

		expect(room.admin.views.tallies.get(pollId).tally.optionCounts).toEqual([0, 1]);
	});

	it('is replaced by a vote cast after leaving and rejoining', async () => {
		await room.castVote(member, pollId, NO);
		await room.castVote(member, pollId, YES);
		await member.engine.leaveGroup(room.groupId);
		await member.engine.joinGroup(room.eventFactory.getInviteLink());
		await room.waitForDelivery();

		await room.castVote(member, pollId, NO);

		expect(room.admin.views.tallies.get(pollId).tally.optionCounts).toEqual([0, 1]);
	});

	it('is relayed while no admin is online', async () => {
		await room.admin.engine.stop();

		await room.castVote(member, pollId, YES);

		expect(getDelivery(member, pollId)).toBe('relayed');
	});

	it('is uploaded after being cast offline and a restart', async () => {
		member.relayNetwork.setConnected(false);
		await room.castVote(member, pollId, YES);
		await member.restart();

		member.relayNetwork.setConnected(true);
		await room.waitForDelivery();

		expect(getDelivery(member, pollId)).toBe('counted');
	});

	it('is uploaded only once if it is confirmed before a restart', async () => {
		await room.castVote(member, pollId, YES);

		await member.restart();
		await room.waitForRetry();

		expect(listUploads(member, 'vote')).toHaveLength(1);
	});
});

describe('a failed upload', () => {
	it.each([
		['408', () => createErrorResponse(408)],
		['429', () => createErrorResponse(429)],
		['503', () => createErrorResponse(503)],
		['a 404 from a proxy', () => new Response('Not Found', { status: 404 })],
		['a 200 from a captive portal', () => new Response('<html>Sign in</html>')],
		['a 200 without an epoch', () => Response.json({})],
		['a timeout', () => new Promise(() => undefined)],
	])('is retried after %s', async (_, createResponse) => {
		interceptUploads(createResponse);
		await room.castVote(member, pollId, YES);
		expect(getDelivery(member, pollId)).toBe('queued');

		member.relayNetwork.interceptRequest = undefined;
		await room.clock.advanceTime(REQUEST_TIMEOUT_MS);

		expect(getDelivery(member, pollId)).toBe('counted');
	});

	it('shows the relay as offline although the socket is open', async () => {
		room.relay.updateFaults({ refusalCode: 'quota_exceeded' });

		await room.castVote(member, pollId, YES);

		expect(room.getRelayState(member)).toBe('offline');
	});

	it('is not repeated within minutes if the group is blocked', async () => {
		room.relay.updateFaults({ refusalCode: 'group_blocked' });

		await room.castVote(member, pollId, YES);
		await room.clock.advanceTime(0.4 * ACCESS_DENIED_RETRY_DELAY_MS);

		expect(listUploads(member, 'vote')).toHaveLength(1);
	});

	it('succeeds after the group is unblocked', async () => {
		room.relay.updateFaults({ refusalCode: 'group_blocked' });
		await room.castVote(member, pollId, YES);

		room.relay.updateFaults({ refusalCode: null });
		await room.clock.advanceTime(ACCESS_DENIED_RETRY_DELAY_MS);

		expect(getDelivery(member, pollId)).toBe('counted');
	});
});

it('waits for a slow relay without repeating the upload', async () => {
	room.relay.updateFaults({ delayMs: 5_000 });

	await room.castVote(member, pollId, YES);
	await room.waitForRetry();

	expect([getDelivery(member, pollId), listUploads(member, 'vote').length]).toEqual(['counted', 1]);
});

describe('a refused vote', () => {
	beforeEach(async () => {
		interceptUploads(() => createErrorResponse(422, [0]));
		await room.castVote(member, pollId, YES);
		await room.waitForRetry();
	});

	it('is not retried', () => {
		expect(listUploads(member, 'vote')).toHaveLength(1);
	});

	it('is logged', () => {
		expect(member.logLines).toEqual([expect.stringMatching(/refused 1 of 1 events.*422/)]);
	});

	it('is not shown as relayed', () => {
		expect(getDelivery(member, pollId)).toBe('queued');
	});

	it('still travels over the mesh', async () => {
		member.transport.connect(room.admin.transport);
		await room.waitForRetry();

		expect(getDelivery(member, pollId)).toBe('counted');
	});
});

describe('a refused batch', () => {
	async function uploadThreeVotes() {
		const pollIds = [pollId, await room.openPoll(), await room.openPoll()];
		member.relayNetwork.setConnected(false);
		for (const id of pollIds) await room.castVote(member, id, YES);
		member.relayNetwork.setConnected(true);
		await room.waitForDelivery();
		return pollIds.map((id) => getDelivery(member, id));
	}

	it('loses only the event that the relay names', async () => {
		interceptUploads((events) => (events.length === 3 ? createErrorResponse(422, [1]) : undefined));

		expect(await uploadThreeVotes()).toEqual(['counted', 'queued', 'counted']);
	});

	it('is split if a proxy finds it too large', async () => {
		interceptUploads((events) =>
			events.length > 1 ? new Response('', { status: 413 }) : undefined,
		);

		expect(await uploadThreeVotes()).toEqual(['counted', 'counted', 'counted']);
	});
});
