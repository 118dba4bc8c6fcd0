import { TestMesh, type TestPhone } from '../../../test/TestMesh';
import { DIGEST_INTERVAL_MS } from '../PeerDigests';
import { MAX_QUERY_EVENT_COUNT } from '../ranges';
import { REQUEST_TIMEOUT_MS } from '../Reconciler';

let network: TestMesh;
let source: TestPhone;
let receiver: TestPhone;

beforeEach(() => {
	network = new TestMesh();
	[source, receiver] = network.addPhones(2);
});

function storeCloseEvent(phone: TestPhone) {
	const event = network.createCloseEvent();
	phone.group.storeEvent(event);
	return event;
}

it('fills the gaps of both phones when they connect', async () => {
	const closeEvent = storeCloseEvent(source);
	const [vote] = receiver.storeVotes(1);

	await network.connectPhones(source, receiver);

	expect([receiver.hasEvent(closeEvent), source.hasEvent(vote)]).toEqual([true, true]);
});

it('sends no ids when the fingerprints are equal', async () => {
	await network.connectPhones(source, receiver);

	expect(receiver.listSentMessages('request')).toEqual([]);
});

it('reports a sync for a digest that it has compared', async () => {
	await network.connectPhones(source, receiver);

	expect(receiver.group.syncCount).toBe(1);
});

it.each([MAX_QUERY_EVENT_COUNT, MAX_QUERY_EVENT_COUNT + 1])(
	'fetches each of %i votes once',
	async (voteCount) => {
		source.storeVotes(voteCount);

		await network.connectPhones(source, receiver);

		expect(await receiver.group.listEventIds(network.poll.pollId)).toHaveLength(voteCount);
		expect(source.listSentMessages('event')).toHaveLength(voteCount);
	},
);

it('lists ids only for the range that differs', async () => {
	const [missingVote, ...commonVotes] = source.storeVotes(2 * MAX_QUERY_EVENT_COUNT);
	for (const vote of commonVotes) receiver.group.storeEvent(vote);

	await network.connectPhones(source, receiver);

	expect(receiver.listSentMessages('request').flatMap(({ queries }) => queries)).toMatchObject([
		{ prefix: '', heldIdPrefixes: null },
		{ prefix: missingVote.id[0] },
	]);
});

it('repairs a lost event at the next periodic digest', async () => {
	await network.connectPhones(source, receiver);
	const event = storeCloseEvent(source);

	await network.clock.advanceTime(DIGEST_INTERVAL_MS);

	expect(receiver.hasEvent(event)).toBe(true);
});

it('repairs a gap of its own at once when it resynchronises', async () => {
	await network.connectPhones(source, receiver);
	const event = storeCloseEvent(source);

	receiver.mesh.resynchronize();
	await network.deliverMessages();

	expect(receiver.hasEvent(event)).toBe(true);
});

it('asks again after a request was lost', async () => {
	const event = storeCloseEvent(source);
	receiver.loseMessages('request');
	await network.connectPhones(source, receiver);

	receiver.loseMessages();
	await network.clock.advanceTime(REQUEST_TIMEOUT_MS + DIGEST_INTERVAL_MS);

	expect(receiver.hasEvent(event)).toBe(true);
});

it('reconciles the votes of a closed poll', async () => {
	receiver.group.storeEvent(storeCloseEvent(source));
	const [vote] = source.storeVotes(1);

	await network.connectPhones(source, receiver);

	expect(receiver.hasEvent(vote)).toBe(true);
});

it('does not fetch votes in a large group', async () => {
	const [vote] = source.storeVotes(1);
	receiver.group.setLargeGroup(true);

	await network.connectPhones(source, receiver);

	expect(receiver.hasEvent(vote)).toBe(false);
});

it('does not serve votes in a large group', async () => {
	source.storeVotes(1);
	source.group.setLargeGroup(true);
	await network.connectPhones(source, receiver);

	const query = { logId: network.poll.pollId, prefix: '', heldIdPrefixes: [] };
	receiver.injectMessage({ kind: 'request', queries: [query] });
	await network.deliverMessages();

	expect(source.listSentMessages('event')).toEqual([]);
});

it('never offers chat', async () => {
	const event = source.publishEvent(network.createChatEvent());

	await network.connectPhones(source, receiver);

	expect(receiver.hasEvent(event)).toBe(false);
});
