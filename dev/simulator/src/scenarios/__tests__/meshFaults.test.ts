import { expectCorrectTally } from './runScenario';

it('malformed_message: invalid and replayed events stop at the first hop', async () => {
	const metrics = await expectCorrectTally('malformed_message', 10);

	expect(metrics).toMatchObject({
		injectedEnvelopeCount: 8,
		receivedEnvelopeCount: 8,
		forwardedEnvelopeCount: 0,
	});
});

it('clock_skew: no vote is late although clocks are 20 min apart', async () => {
	const metrics = await expectCorrectTally('clock_skew', 8);

	expect(metrics.clockSpreadSeconds).toBeGreaterThan(19 * 60);
	expect(metrics.lateVoteCount).toBe(0);
});

it('cluster_merge: two settled clusters merge within 40 s', async () => {
	const metrics = await expectCorrectTally('cluster_merge', 30);

	expect(metrics.isolatedPhoneCount).toBe(15);
	expect(metrics.mergeSeconds).toBeLessThan(40);
});

it('store_and_forward: one phone delivers the votes of four that have left', async () => {
	const metrics = await expectCorrectTally('store_and_forward', 10);

	expect(metrics.remoteVoteCount).toBe(5);
});

it("admin_restart: votes cast in the admin's absence arrive afterwards", async () => {
	const metrics = await expectCorrectTally('admin_restart', 12);

	expect(metrics.undeliveredVoteCountAtRestart).toBeGreaterThan(0);
	expect(metrics.undeliveredVoteCountAtReturn).toBeGreaterThan(0);
});

it('forwarder_exit: votes arrive although their authors and forwarders leave', async () => {
	const metrics = await expectCorrectTally('forwarder_exit', 14);

	expect(metrics.forwarderBytesSent).toBeGreaterThan(0);
	expect(metrics.departedPhoneCount).toBeGreaterThanOrEqual(5);
});

it('selective_forwarding: votes bypass a phone that forwards only beacons', async () => {
	const metrics = await expectCorrectTally('selective_forwarding', 14);

	expect(metrics.droppedVoteCount).toBeGreaterThan(0);
});

it('malicious_forwarder: votes bypass a neighbour of the admin that attracts their routes', async () => {
	const metrics = await expectCorrectTally('malicious_forwarder', 30);

	expect(metrics.forwarderLinkCount).toBeGreaterThan(7);
	expect(metrics.droppedVoteCount).toBeGreaterThan(0);
});

it('chat_flood: votes arrive during continuous chat', async () => {
	const metrics = await expectCorrectTally('chat_flood', 12);

	expect(metrics.chatMessageCount).toBeGreaterThan(20);
});
