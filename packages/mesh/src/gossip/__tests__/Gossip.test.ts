import { TestMesh } from '../../../test/TestMesh';
import { MAX_SMALL_GROUP_VOTER_COUNT } from '../../routing/BeaconSender';
import {
	CHAT_BUCKET_LIMITS,
	LARGE_GROUP_CHAT_COST_FACTOR,
	MAX_GOSSIP_HOP_COUNT,
	VOTE_GOSSIP_DELAY_MS,
} from '../Gossip';

let network: TestMesh;

beforeEach(() => {
	network = new TestMesh();
});

describe('events', () => {
	it('forwards an event once, and not to the neighbour that sent it', async () => {
		const [author, first, second] = network.addPhones(3);
		await network.connectPhones(author, first, second, author);

		author.publishEvent(network.createCloseEvent());
		await network.deliverMessages();

		expect(first.listSentMessages('event', second)).toMatchObject([{ hopCount: 2 }]);
		expect(first.listSentMessages('event', author)).toEqual([]);
	});

	it('stops a chat message at the hop limit', async () => {
		const [author, ...phones] = network.addPhones(MAX_GOSSIP_HOP_COUNT + 2);
		await network.connectPhones(author, ...phones);

		const event = author.publishEvent(network.createChatEvent());
		await network.deliverMessages();

		expect(phones.filter((phone) => phone.hasEvent(event))).toHaveLength(MAX_GOSSIP_HOP_COUNT);
	});

	it('carries a control event past the hop limit without waiting for a periodic digest', async () => {
		const phones = network.addPhones(2 * MAX_GOSSIP_HOP_COUNT + 6);
		await network.connectPhones(...phones);

		const event = phones[0].publishEvent(network.createCloseEvent());
		await network.clock.advanceTime(500);

		expect(phones.at(-1).hasEvent(event)).toBe(true);
	});

	it('stops an altered event at the first hop', async () => {
		const [sender, forwarder, receiver] = network.addPhones(3);
		await network.connectPhones(sender, forwarder, receiver);
		const { envelope } = network.createCloseEvent();
		envelope.body[envelope.body.length - 1] ^= 1;

		sender.injectMessage({ kind: 'event', hopCount: 1, envelope });
		await network.deliverMessages();

		expect(forwarder.listSentMessages('event')).toEqual([]);
	});
});

describe("other people's votes", () => {
	it('floods a vote at once when no admin is in reach', async () => {
		const phones = network.addPhones(4);
		await network.connectPhones(...phones);

		const vote = phones[0].castVote();
		await network.deliverMessages();

		expect(phones[3].hasEvent(vote)).toBe(true);
	});

	it.each([
		[VOTE_GOSSIP_DELAY_MS - 100, 0],
		[VOTE_GOSSIP_DELAY_MS + 100, 1],
	])('with an admin in reach, has after %i ms gossiped %i votes', async (delayMs, voteCount) => {
		const [admin, forwarder, voter] = [network.addAdmin(), ...network.addPhones(2)];
		await network.connectPhones(admin, forwarder, voter);

		voter.castVote();
		await network.clock.advanceTime(delayMs);

		expect(forwarder.listSentMessages('event')).toHaveLength(voteCount);
	});

	it('drops a delayed vote once the group turns out to be large', async () => {
		const [admin, forwarder, voter] = [network.addAdmin(), ...network.addPhones(2)];
		await network.connectPhones(admin, forwarder, voter);
		voter.castVote();
		await network.deliverMessages();

		admin.group.largestVoterCount = MAX_SMALL_GROUP_VOTER_COUNT + 1;
		await network.clock.advanceTime(VOTE_GOSSIP_DELAY_MS);

		expect(forwarder.listSentMessages('event')).toEqual([]);
	});

	it('does not gossip in a large group after its beacons have stopped', async () => {
		const [admin, ...phones] = [network.addAdmin({ isLargeGroup: true }), ...network.addPhones(3)];
		await network.connectPhones(admin, ...phones);
		admin.mesh.stop();
		await network.clock.advanceTime(120_000);

		const vote = phones[0].castVote();
		await network.clock.advanceTime(120_000);

		expect(phones.map((phone) => phone.hasEvent(vote))).toEqual([true, true, false]);
	});
});

describe('chat', () => {
	async function countForwardedMessages({ isLargeGroup = false, intervalMs = 0, textLength = 20 }) {
		const [author, forwarder, receiver] = network.addPhones(3);
		await network.connectPhones(author, forwarder, receiver);
		forwarder.group.setLargeGroup(isLargeGroup);
		for (let index = 0; index < 2 * CHAT_BUCKET_LIMITS.capacity; index++) {
			author.publishEvent(network.createChatEvent(String(index).padEnd(textLength, '.')));
			await network.clock.advanceTime(intervalMs);
		}
		await network.deliverMessages();
		return forwarder.listSentMessages('event').length;
	}

	it('forwards no more of a burst than its token bucket holds', async () => {
		const messageCount = await countForwardedMessages({});

		expect(messageCount).toBe(CHAT_BUCKET_LIMITS.capacity);
	});

	it('forwards less of a burst in a large group', async () => {
		const messageCount = await countForwardedMessages({ isLargeGroup: true });

		expect(messageCount).toBe(CHAT_BUCKET_LIMITS.capacity / LARGE_GROUP_CHAT_COST_FACTOR);
	});

	it('forwards fewer messages when they are longer', async () => {
		const messageCount = await countForwardedMessages({ textLength: 300 });

		expect(messageCount).toBe(CHAT_BUCKET_LIMITS.capacity / 2);
	});

	it('forwards every message that arrives at the refill rate', async () => {
		const intervalMs = CHAT_BUCKET_LIMITS.refillIntervalMs;

		const messageCount = await countForwardedMessages({ intervalMs });

		expect(messageCount).toBe(2 * CHAT_BUCKET_LIMITS.capacity);
	});
});

describe('receipts from the relay', () => {
	it('gossips one through a cluster that has no route', async () => {
		const [uploader, forwarder, voter] = network.addPhones(3);
		await network.connectPhones(uploader, forwarder, voter);
		const receipt = await network.addAdmin().group.getAdmin().createReceipt([voter.castVote()]);

		uploader.publishEvent(receipt);
		await network.deliverMessages();

		expect(voter.group.listUnconfirmedVotes()).toEqual([]);
	});

	it("does not gossip one where its admin's beacons arrive", async () => {
		const [admin, forwarder, sender] = [network.addAdmin(), ...network.addPhones(2)];
		await network.connectPhones(admin, forwarder, sender);
		const { envelope } = await admin.group.getAdmin().createReceipt([network.createVote()]);

		sender.injectMessage({ kind: 'event', hopCount: 1, envelope });
		await network.deliverMessages();

		expect(forwarder.listSentMessages('event')).toEqual([]);
	});
});
