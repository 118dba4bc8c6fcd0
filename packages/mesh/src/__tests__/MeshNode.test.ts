import { TestMesh } from '../../test/TestMesh';
import { BEACON_TIMEOUT_MS } from '../MeshNode';

let network: TestMesh;

beforeEach(() => {
	network = new TestMesh();
});

it('replaces a link when it hears no beacon', async () => {
	const [phone, neighbor] = network.addPhones(2);
	await network.connectPhones(phone, neighbor);

	await network.clock.advanceTime(2 * BEACON_TIMEOUT_MS);

	expect(phone.transport.linkReplacementCount).toBe(1);
});

it('keeps its links while beacons flow', async () => {
	const phones = [network.addAdmin(), network.addPhone()];
	await network.connectPhones(...phones);

	await network.clock.advanceTime(10 * BEACON_TIMEOUT_MS);

	expect(phones.map(({ transport }) => transport.linkReplacementCount)).toEqual([0, 0]);
});

it('tells the transport when this phone becomes an admin', () => {
	const phone = network.addPhone();
	const setGroups = jest.spyOn(phone.transport, 'setGroups');
	phone.mesh.addGroup(phone.group);
	const [[transportGroup]] = setGroups.mock.lastCall;
	expect(transportGroup.isAdmin()).toBe(false);

	phone.group.storeEvent(network.createAdminAddEvent(phone));

	expect(transportGroup.isAdmin()).toBe(true);
});

it('leaves no timer behind when it stops', async () => {
	const phones = [network.addAdmin(), ...network.addPhones(2)];
	await network.connectPhones(...phones);
	phones[2].castVote();
	await network.deliverMessages();

	for (const { mesh } of phones) mesh.stop();

	expect(network.clock.getActiveTimerCount()).toBe(0);
});

it('delivers a vote that was cast while it was stopped', async () => {
	const [admin, voter] = [network.addAdmin({ isLargeGroup: true }), network.addPhone()];
	await network.connectPhones(admin, network.addPhone(), voter);
	voter.mesh.stop();
	const vote = voter.castVote();

	voter.mesh.start();
	await network.deliverMessages();

	expect(admin.hasEvent(vote)).toBe(true);
});

it('receives nothing for a group that was removed', async () => {
	const [author, phone] = network.addPhones(2);
	await network.connectPhones(author, phone);

	phone.mesh.removeGroup(phone.group.groupId);
	const event = author.publishEvent(network.createCloseEvent());
	await network.deliverMessages();

	expect(phone.hasEvent(event)).toBe(false);
});

it('reports a new neighbour to its status listeners', async () => {
	const [phone, neighbor] = network.addPhones(2);
	const peerCounts = [];
	phone.mesh.onStatusChange(() => peerCounts.push(phone.mesh.getStatus().peers.length));

	await network.connectPhones(phone, neighbor);

	expect(peerCounts).toEqual([1]);
});

it('logs a failed background task and keeps running', async () => {
	const [admin, phone] = [network.addAdmin(), network.addPhone()];
	jest.spyOn(admin.group, 'listEventIds').mockRejectedValueOnce(new Error('read failed'));

	await network.connectPhones(admin, phone);

	expect(network.warnings).toEqual(['A mesh task failed']);
	expect(admin.mesh.getStatus().peers).toHaveLength(1);
});
