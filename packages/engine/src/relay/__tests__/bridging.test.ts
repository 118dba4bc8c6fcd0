import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { computeSuppressionDelayMs } from '../upload/SuppressionDelay';
import { getDelivery, getVoterCount, listUploads, RelayRoom, YES } from './RelayRoom';

let room;

const castVotes = (phones, pollId) =>
	Promise.all(phones.map(({ engine }) => engine.castVote(room.groupId, pollId, YES)));

beforeEach(async () => {
	room = await RelayRoom.create();
});

describe('a cluster of 30 phones with one online, and the admin in another cluster', () => {
	let phones, pollId;

	beforeEach(async () => {
		await room.addOfflineMember(room.admin);
		phones = await room.addCluster(30, 1);
		pollId = await room.openPoll();
	});

	it('gets the poll', () => {
		expect(phones.filter(({ views }) => views.polls.has(pollId))).toHaveLength(30);
	});

	it('has all 30 votes counted and receipted within 30 s', async () => {
		await castVotes(phones, pollId);
		await room.clock.advanceTime(30_000);

		expect(getVoterCount(room.admin, pollId)).toBe(30);
		expect(phones.map((phone) => getDelivery(phone, pollId))).toEqual(Array(30).fill('counted'));
	});
});

it('counts the votes that a cluster casts just after the admin has left its range', async () => {
	const phones = await room.addCluster(4, 1);
	room.admin.transport.connect(phones[0].transport);
	const pollId = await room.openPoll();

	room.admin.transport.disconnect(phones[0].transport);
	await castVotes(phones, pollId);
	await room.clock.advanceTime(60_000);

	expect(phones.map((phone) => getDelivery(phone, pollId))).toEqual(Array(4).fill('counted'));
});

describe('a cluster of 20 online phones', () => {
	let phones;

	beforeEach(async () => {
		phones = await room.addCluster(20, 20);
	});

	it('uploads the poll of an offline admin from few phones', async () => {
		room.admin.relayNetwork.setConnected(false);
		room.admin.transport.connect(phones[0].transport);

		await room.openPoll();
		await room.waitForRetry();

		expect(room.listRelayEvents('poll.upsert')).toHaveLength(1);
		expect(phones.flatMap((phone) => listUploads(phone, 'poll.upsert')).length).toBeLessThan(4);
	});

	it('uploads each vote only from its author', async () => {
		await castVotes(phones, await room.openPoll());
		await room.waitForRetry();

		expect(phones.map((phone) => listUploads(phone, 'vote').length)).toEqual(Array(20).fill(1));
	});

	it('uploads each vote only from its author while no admin sends receipts', async () => {
		const pollId = await room.openPoll();
		await room.admin.engine.stop();

		await castVotes(phones, pollId);
		await room.waitForRetry();

		expect(phones.map((phone) => listUploads(phone, 'vote').length)).toEqual(Array(20).fill(1));
	});
});

it('ends the suppression delay on under 5 of 10,000 phones within 1 s of the first, on average', () => {
	const random = createSeededRandom(1);
	const trialCount = 20;
	let uploadCount = 0;

	for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
		const delaysMs = Array.from({ length: 10_000 }, () =>
			computeSuppressionDelayMs(random.getFraction()),
		);
		const firstDelayMs = Math.min(...delaysMs);
		uploadCount += delaysMs.filter((delayMs) => delayMs < firstDelayMs + 1_000).length;
	}

	expect(uploadCount / trialCount).toBeLessThan(5);
});

it('gives a co-admin elsewhere the votes that reached the admin over the mesh', async () => {
	const coAdmin = await room.promoteMember(await room.addOnlineMember());
	const member = await room.addOfflineMember(room.admin);
	const pollId = await room.openPoll();

	await room.castVote(member, pollId, YES);

	expect(getVoterCount(coAdmin, pollId)).toBe(1);
});

it('uploads the vote of an author who has left, after a restart', async () => {
	const bridge = await room.addOnlineMember();
	const author = await room.addOfflineMember(bridge);
	const pollId = await room.openPoll();
	bridge.relayNetwork.setConnected(false);
	await room.castVote(author, pollId, YES);
	await author.engine.stop();

	await bridge.restart();
	bridge.relayNetwork.setConnected(true);
	await room.waitForRetry();

	expect(getVoterCount(room.admin, pollId)).toBe(1);
});

it('gossips the receipt of the publisher after that of another admin', async () => {
	const publisher = await room.promoteMember(await room.addOnlineMember());
	const voter = await room.addOfflineMember(await room.addOnlineMember());
	const pollId = await room.openPoll();
	publisher.relayNetwork.setConnected(false);
	await room.castVote(voter, pollId, YES);
	await room.waitForRetry();

	publisher.relayNetwork.setConnected(true);
	await room.closeAndPublish(pollId, publisher);

	expect(voter.views.polls.get(pollId)).toMatchObject({
		result: { tally: { voterCount: 1 } },
		ownVote: { delivery: 'counted' },
	});
});

it('uploads no chat message', async () => {
	const phones = await room.addCluster(2, 2);

	phones[0].engine.sendChatMessage(room.groupId, 'Hello');
	await room.waitForRetry();

	expect(phones.flatMap(({ relayNetwork }) => relayNetwork.uploadedEvents)).toEqual([]);
});
