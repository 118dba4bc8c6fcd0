import { TestMesh, type TestPhone } from '../../../test/TestMesh';
import { MAX_QUERY_EVENT_COUNT } from '../../digest/ranges';
import { BEACON_INTERVAL_MS } from '../BeaconSender';

let network: TestMesh;
let admin: TestPhone;
let member: TestPhone;
let coAdmin: TestPhone;

beforeEach(async () => {
	network = new TestMesh();
	admin = network.addAdmin({ isLargeGroup: true });
	[member, coAdmin] = network.addPhones(2);
	await network.connectPhones(admin, member, network.addPhone(), coAdmin);
});

async function addCoAdmin() {
	admin.publishEvent(network.createAdminAddEvent(coAdmin));
	await network.clock.advanceTime(2 * BEACON_INTERVAL_MS);
}

it('gives a new co-admin, several hops away, the votes of people who have left', async () => {
	const votes = admin.storeVotes(3 * MAX_QUERY_EVENT_COUNT);

	await addCoAdmin();

	expect(votes.filter((vote) => !coAdmin.hasEvent(vote))).toEqual([]);
});

it('gives the creator a vote that only the co-admin holds', async () => {
	const [vote] = coAdmin.storeVotes(1);

	await addCoAdmin();

	expect(admin.hasEvent(vote)).toBe(true);
});

it('includes polls that are no longer recent', async () => {
	const [vote] = admin.storeVotes(1);
	admin.group.oldPollIds.add(network.poll.pollId);

	await addCoAdmin();

	expect(coAdmin.hasEvent(vote)).toBe(true);
});

it('leaves no copy on the phones in between', async () => {
	const [vote] = admin.storeVotes(1);

	await addCoAdmin();

	expect(member.hasEvent(vote)).toBe(false);
});
