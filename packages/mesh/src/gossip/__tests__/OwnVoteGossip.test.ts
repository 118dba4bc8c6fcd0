import { TestMesh, type TestPhone } from '../../../test/TestMesh';

let network: TestMesh;
let voter: TestPhone;
let neighbor: TestPhone;

beforeEach(async () => {
	network = new TestMesh();
	[voter, neighbor] = network.addPhones(2);
	await network.connectPhones(voter, neighbor);
});

async function castAndDeliverVote() {
	const vote = voter.castVote();
	await network.deliverMessages();
	return vote;
}

it('counts every neighbour that acknowledges, the upstream of a large group included', async () => {
	await network.connectPhones(voter, network.addAdmin({ isLargeGroup: true }));

	const vote = await castAndDeliverVote();

	expect(voter.group.deliveries.get(vote.id)).toEqual({ isRelayed: true, peerCount: 2 });
});

it('reports a vote that is written and not acknowledged as relayed only', async () => {
	voter.loseMessages('event');

	const vote = await castAndDeliverVote();

	expect(voter.group.deliveries.get(vote.id)).toEqual({ isRelayed: true, peerCount: 0 });
});

it('reports a vote as not relayed when its only link closes unacknowledged', async () => {
	voter.loseMessages('event');
	const vote = await castAndDeliverVote();

	voter.transport.disconnect(neighbor.transport);

	expect(voter.group.deliveries.get(vote.id)).toEqual({ isRelayed: false, peerCount: 0 });
});

it('does not count a neighbour that failed to store the vote', async () => {
	neighbor.group.shouldFailWrites = true;

	const vote = await castAndDeliverVote();

	expect(voter.group.deliveries.get(vote.id).peerCount).toBe(0);
});

it('counts a neighbour that connects later', async () => {
	const vote = await castAndDeliverVote();

	await network.connectPhones(voter, network.addPhone());

	expect(voter.group.deliveries.get(vote.id).peerCount).toBe(2);
});

it('counts a neighbour that reconnects once', async () => {
	const vote = await castAndDeliverVote();

	voter.transport.disconnect(neighbor.transport);
	await network.connectPhones(voter, neighbor);

	expect(voter.group.deliveries.get(vote.id).peerCount).toBe(1);
});

it('reports the delivery of an unconfirmed vote after a restart', async () => {
	voter.mesh.stop();
	const vote = voter.castVote();

	voter.mesh.start();
	await network.deliverMessages();

	expect(voter.group.deliveries.get(vote.id).peerCount).toBe(1);
});
