import { TestMesh, type TestPhone } from '../../../test/TestMesh';
import { MAX_GOSSIP_HOP_COUNT } from '../../gossip/Gossip';
import { BEACON_INTERVAL_MS } from '../BeaconSender';
import { RECEIPT_BATCH_DELAY_MS, RECEIPT_BATCH_VOTE_COUNT } from '../ReceiptBatcher';
import {
	INITIAL_RETRY_DELAY_MS,
	MAX_CONGESTION_DELAY_MS,
	REQUEUE_PERIOD_MS,
} from '../RetryScheduler';
import { getRouteId, MAX_ROUTED_HOP_COUNT, ROUTE_LIFETIME_MS } from '../Route';
import { MAX_IN_FLIGHT_VOTE_COUNT } from '../UpstreamQueue';

let network: TestMesh;
let admin: TestPhone;
let forwarder: TestPhone;
let voter: TestPhone;

// The group is large, so that no gossip can hide a routing fault.
beforeEach(() => {
	network = new TestMesh();
	admin = network.addAdmin({ isLargeGroup: true });
	[forwarder, voter] = network.addPhones(2);
});

function waitForReceipts() {
	return network.clock.advanceTime(RECEIPT_BATCH_DELAY_MS + 1_000);
}

describe('forwarding', () => {
	it('confirms a vote from beyond the gossip hop limit', async () => {
		await network.connectPhones(admin, ...network.addPhones(MAX_GOSSIP_HOP_COUNT + 2), voter);

		voter.castVote();
		await waitForReceipts();

		expect(voter.group.listUnconfirmedVotes()).toEqual([]);
	});

	it('confirms a vote that the admin already holds', async () => {
		await network.connectPhones(admin, forwarder, voter);

		admin.group.storeEvent(voter.castVote());
		await waitForReceipts();

		expect(voter.group.listUnconfirmedVotes()).toEqual([]);
	});

	it('confirms a vote whose author comes into range after the poll has closed', async () => {
		voter.castVote();
		admin.publishEvent(network.createCloseEvent());

		await network.connectPhones(admin, forwarder, voter);
		await waitForReceipts();

		expect(voter.group.listUnconfirmedVotes()).toEqual([]);
	});

	it('routes a vote to every admin', async () => {
		const coAdmin = network.addPhone();
		await network.connectPhones(admin, forwarder, voter, network.addPhone(), coAdmin);
		admin.publishEvent(network.createAdminAddEvent(coAdmin));

		voter.castVote();
		await waitForReceipts();

		expect(voter.group.listUnconfirmedVotes(coAdmin.group.adminKeyPair.publicKey)).toEqual([]);
	});

	it('neither routes a gossiped copy nor sends it a receipt', async () => {
		const bystander = network.addPhone();
		await network.connectPhones(admin, forwarder, voter, bystander);

		voter.castVote();
		await waitForReceipts();

		expect(bystander.listSentMessages('routedVote')).toEqual([]);
		expect(voter.listSentMessages('receipt')).toEqual([]);
	});

	it.each([
		[RECEIPT_BATCH_VOTE_COUNT, 1],
		[RECEIPT_BATCH_VOTE_COUNT + 1, 2],
	])('answers %i votes on one link with %i receipts', async (voteCount, receiptCount) => {
		await network.connectPhones(admin, forwarder, voter);

		for (let index = 0; index < voteCount; index++) voter.castVote();
		await waitForReceipts();

		expect(admin.listSentMessages('receipt')).toHaveLength(receiptCount);
	});

	it('hands a limited number of votes to a link that does not acknowledge', async () => {
		await network.connectPhones(admin, voter);
		voter.loseMessages('routedVote');

		for (let index = 0; index <= MAX_IN_FLIGHT_VOTE_COUNT; index++) voter.castVote();

		expect(voter.listSentMessages('routedVote')).toHaveLength(MAX_IN_FLIGHT_VOTE_COUNT);
	});

	it.each([
		[MAX_ROUTED_HOP_COUNT - 1, true],
		[MAX_ROUTED_HOP_COUNT, false],
	])('forwards a vote that has crossed %i links: %s', async (hopCount, isForwarded) => {
		await network.connectPhones(admin, forwarder, voter);
		const vote = network.createVote();
		const routeId = getRouteId(admin.group.adminKeyPair.publicKey);

		voter.injectMessage({
			kind: 'routedVote',
			routeId,
			hopCount,
			backlog: 0,
			body: vote.envelope.body,
		});
		await network.deliverMessages();

		expect(admin.hasEvent(vote)).toBe(isForwarded);
	});
});

describe('repair', () => {
	it('retries after 10, 20, 40 and then every 80 s', async () => {
		jest.spyOn(network.testGroup.random, 'getFraction').mockReturnValue(0.5);
		await network.connectPhones(admin, forwarder, voter);
		forwarder.loseMessages('routedVote');
		const retrySeconds = [];

		voter.castVote();
		for (let second = 1; second <= 230; second++) {
			const earlierCount = voter.listSentMessages('routedVote').length;
			await network.clock.advanceTime(1_000);
			if (voter.listSentMessages('routedVote').length > earlierCount) retrySeconds.push(second);
		}

		expect(retrySeconds).toEqual([10, 30, 70, 150, 230]);
	});

	it('gets around a phone that drops votes two hops upstream', async () => {
		const junction = network.addPhone();
		await network.connectPhones(admin, forwarder, junction, voter);
		await network.connectPhones(junction, ...network.addPhones(2), admin);
		forwarder.loseMessages('routedVote');

		for (let index = 0; index < 5; index++) voter.castVote();
		await network.clock.advanceTime(1_000_000);

		expect(forwarder.listSentMessages('routedVote')).not.toEqual([]);
		expect(voter.group.listUnconfirmedVotes()).toEqual([]);
	});

	it('sends the second retry through every neighbour', async () => {
		const neighbors = network.addPhones(3);
		for (const neighbor of neighbors) await network.connectPhones(admin, neighbor, voter);
		voter.loseMessages('routedVote');

		voter.castVote();
		await network.clock.advanceTime(4 * INITIAL_RETRY_DELAY_MS);

		expect(voter.listSentMessages('routedVote')).toHaveLength(2 + neighbors.length);
	});

	it('does not retry while the admin is congested', async () => {
		await network.connectPhones(admin, forwarder, voter);
		forwarder.loseMessages('routedVote');
		const flags = { isCongested: true, isLargeGroup: true };
		const { envelope } = await admin.group.getAdmin().createBeacon(flags);
		admin.injectMessage({ kind: 'beacon', distance: 0, body: envelope.body });
		admin.loseMessages('beacon');

		voter.castVote();
		await network.clock.advanceTime(2 * INITIAL_RETRY_DELAY_MS);

		expect(voter.listSentMessages('routedVote')).toHaveLength(1);
	});

	it.each([
		[REQUEUE_PERIOD_MS - 1_000, 0],
		[REQUEUE_PERIOD_MS + 1_000, 1],
	])('%i ms after congestion ends has retried %i times', async (delayMs, retryCount) => {
		const signer = admin.group.getAdmin();
		const createBeacon = (flags) => signer.createBeacon({ ...flags, isCongested: true });
		const spy = jest.spyOn(admin.group, 'getAdmin').mockReturnValue({ ...signer, createBeacon });
		await network.connectPhones(admin, forwarder, voter);
		forwarder.loseMessages('routedVote');
		voter.castVote();
		await network.clock.advanceTime(BEACON_INTERVAL_MS);

		spy.mockRestore();
		await network.clock.advanceTime(BEACON_INTERVAL_MS + delayMs);

		expect(voter.listSentMessages('routedVote')).toHaveLength(1 + retryCount);
	});

	it('retries although the congestion never ends', async () => {
		const signer = admin.group.getAdmin();
		const createBeacon = (flags) => signer.createBeacon({ ...flags, isCongested: true });
		jest.spyOn(admin.group, 'getAdmin').mockReturnValue({ ...signer, createBeacon });
		await network.connectPhones(admin, forwarder, voter);
		forwarder.loseMessages('routedVote');

		voter.castVote();
		await network.clock.advanceTime(MAX_CONGESTION_DELAY_MS + 3 * INITIAL_RETRY_DELAY_MS);

		expect(voter.listSentMessages('routedVote')).toHaveLength(2);
	});

	it('requeues what it sent on a link that closed, after the author has left', async () => {
		const leavingPhone = network.addPhone();
		await network.connectPhones(admin, leavingPhone, forwarder, voter);
		leavingPhone.loseMessages('routedVote');
		const vote = voter.castVote();
		await network.deliverMessages();

		voter.mesh.stop();
		leavingPhone.mesh.stop();
		await network.connectPhones(admin, network.addPhone(), forwarder);
		await network.clock.advanceTime(BEACON_INTERVAL_MS);

		expect(admin.hasEvent(vote)).toBe(true);
	});
});

describe('a vote that is stored with no upstream', () => {
	let vote;

	beforeEach(async () => {
		forwarder.group.setLargeGroup(true);
		await network.connectPhones(forwarder, voter);
		vote = voter.castVote();
		await network.deliverMessages();
	});

	it('enters the persistent queue', () => {
		expect(forwarder.group.unroutedVotes.listVotes()).toMatchObject([{ id: vote.id }]);
	});

	it('leaves the queue without being routed again when its author gets the receipt', async () => {
		await network.connectPhones(admin, voter);
		await network.clock.advanceTime(2 * INITIAL_RETRY_DELAY_MS);

		expect(forwarder.listSentMessages('routedVote')).toEqual([]);
		expect(forwarder.group.unroutedVotes.listVotes()).toEqual([]);
	});

	it('is routed after its author has left, and then leaves the queue', async () => {
		voter.mesh.stop();

		await network.connectPhones(admin, forwarder);
		await network.clock.advanceTime(2 * INITIAL_RETRY_DELAY_MS);

		expect(admin.hasEvent(vote)).toBe(true);
		expect(forwarder.group.unroutedVotes.listVotes()).toEqual([]);
	});
});

describe('a vote that is stored with an upstream', () => {
	let vote;

	beforeEach(async () => {
		await network.connectPhones(admin, network.addPhone(), forwarder, voter);
		forwarder.loseMessages('routedVote');
		vote = voter.castVote();
		await network.deliverMessages();
	});

	it('enters the persistent queue when the route expires with no further beacon', async () => {
		admin.mesh.stop();
		await network.clock.advanceTime(ROUTE_LIFETIME_MS);

		expect(forwarder.group.unroutedVotes.listVotes()).toMatchObject([{ id: vote.id }]);
	});

	it('stays out of the persistent queue while beacons arrive', async () => {
		await network.clock.advanceTime(ROUTE_LIFETIME_MS);

		expect(forwarder.group.unroutedVotes.listVotes()).toEqual([]);
	});
});
