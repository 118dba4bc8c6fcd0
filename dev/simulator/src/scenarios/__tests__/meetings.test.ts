import { expectCorrectTally } from './runScenario';

it('small_room: each of 30 phones gets every vote', async () => {
	const metrics = await expectCorrectTally('small_room', 30);

	expect(metrics.replicationSeconds).toBeLessThan(30);
});

it('small_room_without_admin: each of 30 phones gets every vote with no admin in range', async () => {
	const metrics = await expectCorrectTally('small_room_without_admin', 31);

	expect(metrics.adminVoteCountAtReturn).toBe(0);
	expect(metrics.replicationSeconds).toBeLessThan(30);
});

it('late_joiner: the open poll arrives within 10 s of joining', async () => {
	const metrics = await expectCorrectTally('late_joiner', 14);

	expect(metrics.isolatedPhoneCount).toBe(1);
	expect(metrics.joinSeconds).toBeLessThan(10);
});

it('three_admins: all three reach the same tally', async () => {
	const metrics = await expectCorrectTally('three_admins', 14);

	expect(metrics).toEqual({ tallyCount: 3, distinctTallyCount: 1 });
});

it('credentialed_voters: every vote carries a credential and counts', async () => {
	const metrics = await expectCorrectTally('credentialed_voters', 8);

	expect(metrics.credentialedVoteCount).toBe(8);
});

it('uncredentialed_voters: votes from modified apps add nothing to the tally', async () => {
	const metrics = await expectCorrectTally('uncredentialed_voters', 14);

	expect(metrics.uncredentialedVoteCount).toBe(10);
});
