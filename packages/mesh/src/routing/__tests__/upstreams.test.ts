import { TestMesh, type TestPhone } from '../../../test/TestMesh';
import { BEACON_INTERVAL_MS } from '../BeaconSender';
import { RECEIPT_BATCH_DELAY_MS } from '../ReceiptBatcher';
import { getRouteId } from '../Route';
import { BACKLOG_START_VOTE_COUNT, MAX_IN_FLIGHT_VOTE_COUNT } from '../UpstreamQueue';

const VOTE_COUNT = 20;

let network: TestMesh;
let admin: TestPhone;
let voter: TestPhone;
let upstreams: TestPhone[];
let sibling: TestPhone;

// Both upstreams are one hop from the admin. The voter and its sibling are two hops from it.
beforeEach(async () => {
	network = new TestMesh();
	admin = network.addAdmin({ isLargeGroup: true });
	[voter, sibling, ...upstreams] = network.addPhones(4);
	for (const upstream of upstreams) await network.connectPhones(admin, upstream, voter);
	await network.connectPhones(upstreams[0], sibling, voter);
	await network.clock.advanceTime(BEACON_INTERVAL_MS);
});

function castVotes(voteCount = VOTE_COUNT) {
	for (let index = 0; index < voteCount; index++) voter.castVote();
}

function listRoutedVoteCounts() {
	return upstreams.map((upstream) => voter.listSentMessages('routedVote', upstream).length);
}

async function castVotesOneByOne(voteCount: number) {
	for (let index = 0; index < voteCount; index++) {
		voter.castVote();
		await network.clock.advanceTime(1.5 * RECEIPT_BATCH_DELAY_MS);
	}
}

it('spreads a burst evenly over the neighbours with a lower distance', () => {
	castVotes();

	expect(listRoutedVoteCounts()).toEqual([VOTE_COUNT / 2, VOTE_COUNT / 2]);
});

it('stays with the first upstream while that one answers', async () => {
	await castVotesOneByOne(3);

	expect(listRoutedVoteCounts()).toEqual([3, 0]);
});

it('avoids an upstream that has dropped a vote', async () => {
	upstreams[0].loseMessages('routedVote');

	await castVotesOneByOne(3);

	expect(listRoutedVoteCounts()).toEqual([1, 2]);
});

it('routes no vote through a neighbour with the same distance', () => {
	castVotes();

	expect(voter.listSentMessages('routedVote', sibling)).toEqual([]);
});

it.each([0, 1])('needs no new beacon after upstream %i leaves', async (index) => {
	upstreams[index].mesh.stop();

	const vote = voter.castVote();
	await network.deliverMessages();

	expect(admin.hasEvent(vote)).toBe(true);
});

it('avoids an upstream that has announced a backlog', async () => {
	const routeId = getRouteId(admin.group.adminKeyPair.publicKey);
	upstreams[0].injectMessage({ kind: 'queueState', routeId, hasBacklog: true });
	await network.deliverMessages();

	castVotes();

	expect(listRoutedVoteCounts()).toEqual([0, VOTE_COUNT]);
});

it.each([
	[BACKLOG_START_VOTE_COUNT - 1, []],
	[BACKLOG_START_VOTE_COUNT, [true, false]],
])('announces a queue that reaches %i votes and drains as %j', async (queuedCount, expected) => {
	castVotes(MAX_IN_FLIGHT_VOTE_COUNT + queuedCount);
	await network.deliverMessages();

	const messages = voter.listSentMessages('queueState', sibling);
	expect(messages.map(({ hasBacklog }) => hasBacklog)).toEqual(expected);
});
