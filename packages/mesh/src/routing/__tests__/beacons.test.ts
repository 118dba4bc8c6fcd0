import { TestMesh, type TestPhone } from '../../../test/TestMesh';
import {
	BEACON_INTERVAL_MS,
	CONGESTION_START_VOTE_COUNT,
	MAX_SMALL_GROUP_VOTER_COUNT,
	VOTE_RATE_WINDOW_MS,
} from '../BeaconSender';
import { BEACON_DELAY_STEP_MS } from '../LinkBalancer';
import { getRouteId, ROUTE_LIFETIME_MS } from '../Route';

let network: TestMesh;
let admin: TestPhone;
let member: TestPhone;

beforeEach(async () => {
	network = new TestMesh();
	[admin, member] = [network.addAdmin(), network.addPhone()];
	await network.connectPhones(admin, member);
});

function listBeacons(phone: TestPhone) {
	return [...phone.group.events.values()].filter((event) => event.type === 'beacon');
}

async function castVotesInOneWindow(voteCount: number) {
	for (let index = 0; index < voteCount; index++) member.castVote();
	await network.clock.advanceTime(1.5 * VOTE_RATE_WINDOW_MS);
}

it('sends one beacon per interval', async () => {
	await network.clock.advanceTime(3 * BEACON_INTERVAL_MS);

	expect(listBeacons(member)).toHaveLength(1 + 3);
});

it('sends a beacon as soon as a member becomes an admin', async () => {
	admin.publishEvent(network.createAdminAddEvent(member));
	await network.deliverMessages();

	expect(listBeacons(admin)).toMatchObject([{ authorKey: member.group.adminKeyPair.publicKey }]);
});

it.each([
	[MAX_SMALL_GROUP_VOTER_COUNT, false],
	[MAX_SMALL_GROUP_VOTER_COUNT + 1, true],
])('at %i voters announces a large group before the next interval: %s', async (count, isLarge) => {
	admin.group.largestVoterCount = count;

	await castVotesInOneWindow(1);

	expect(member.group.isLargeGroup()).toBe(isLarge);
});

it("keeps a group large although a new co-admin's beacon says otherwise", async () => {
	admin.group.largestVoterCount = MAX_SMALL_GROUP_VOTER_COUNT + 1;

	admin.publishEvent(network.createAdminAddEvent(member));
	await network.deliverMessages();

	expect([admin.group.isLargeGroup(), member.group.isLargeGroup()]).toEqual([true, true]);
});

it.each([
	[CONGESTION_START_VOTE_COUNT, false],
	[CONGESTION_START_VOTE_COUNT + 1, true],
])('at %i votes in a window announces congestion: %s', async (voteCount, isCongested) => {
	await castVotesInOneWindow(voteCount);

	expect(listBeacons(member).at(-1).payload.isCongested).toBe(isCongested);
});

it('announces the end of congestion before the next interval', async () => {
	await castVotesInOneWindow(CONGESTION_START_VOTE_COUNT + 1);

	await network.clock.advanceTime(3 * VOTE_RATE_WINDOW_MS);

	expect(listBeacons(member).at(-1).payload.isCongested).toBe(false);
});

it('sends the latest beacon on a new link', async () => {
	const newcomer = network.addPhone();

	await network.connectPhones(member, newcomer);

	expect(listBeacons(newcomer)).toHaveLength(1);
});

it('does not send an expired beacon on a new link', async () => {
	const newcomer = network.addPhone();
	admin.loseMessages('beacon');
	await network.clock.advanceTime(ROUTE_LIFETIME_MS);

	await network.connectPhones(member, newcomer);

	expect(listBeacons(newcomer)).toEqual([]);
});

it('does not take a route from a replay of an older beacon', async () => {
	const [oldBeacon] = listBeacons(member);
	await network.clock.advanceTime(BEACON_INTERVAL_MS);
	const [voter, replayer] = network.addPhones(2);
	await network.connectPhones(member, voter, replayer);

	replayer.injectMessage({ kind: 'beacon', distance: 0, body: oldBeacon.envelope.body });
	await network.deliverMessages();
	voter.castVote();

	expect(voter.listSentMessages('routedVote', member)).toHaveLength(1);
});

it('does not forward a beacon that a member signed', async () => {
	const [sender] = network.addPhones(1);
	await network.connectPhones(member, sender);
	const { payload } = listBeacons(member)[0];
	const beacon = network.testGroup.codec.createEvent(sender.group.adminKeyPair, 'beacon', payload);

	sender.injectMessage({ kind: 'beacon', distance: 0, body: beacon.envelope.body });
	await network.deliverMessages();

	expect(member.listSentMessages('beacon', admin)).toEqual([]);
});

it('sends a beacon later to the neighbour with the backlog', async () => {
	const idlePhone = network.addPhone();
	await network.connectPhones(admin, idlePhone);
	const routeId = getRouteId(admin.group.adminKeyPair.publicKey);
	const { body } = network.createVote().envelope;

	member.injectMessage({ kind: 'routedVote', routeId, hopCount: 1, backlog: 9, body });
	await network.deliverMessages();
	admin.publishEvent(network.createAdminAddEvent(network.addPhone()));
	await network.clock.advanceTime(BEACON_DELAY_STEP_MS / 2);

	expect([member, idlePhone].map((phone) => listBeacons(phone).length)).toEqual([1, 2]);
	await network.deliverMessages();
	expect(listBeacons(member)).toHaveLength(2);
});

it('passes on a beacon whose sender claims the largest possible distance', async () => {
	const [sender, forwarder, receiver] = network.addPhones(3);
	await network.connectPhones(sender, forwarder, receiver);
	const { body } = listBeacons(member)[0].envelope;

	sender.injectMessage({ kind: 'beacon', distance: Number.MAX_SAFE_INTEGER, body });
	await network.deliverMessages();

	expect(listBeacons(receiver)).toHaveLength(1);
});
