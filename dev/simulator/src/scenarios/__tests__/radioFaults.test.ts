import { expectCorrectTally } from './runScenario';

it('adapter_enabled_after_start: phones get the poll soon after Bluetooth is on', async () => {
	const metrics = await expectCorrectTally('adapter_enabled_after_start', 10);

	expect(metrics.isolatedPhoneCount).toBe(2);
	expect(metrics.recoverySeconds).toBeLessThan(10);
});

it('unidirectional_link: a vote is not shown as seen until a working link carries it', async () => {
	const metrics = await expectCorrectTally('unidirectional_link', 8);

	expect(metrics.discardedFrameCount).toBeGreaterThan(0);
	expect(metrics.falselySeenVoteCount).toBe(0);
});

it('missing_disconnect_event: the links to a vanished peer time out', async () => {
	const metrics = await expectCorrectTally('missing_disconnect_event', 8);

	expect(metrics.halfOpenLinkCount).toBeGreaterThan(0);
	expect(metrics.detectionSeconds).toBeLessThan(23);
});

it('peer_process_restart: the links to the previous process time out', async () => {
	const metrics = await expectCorrectTally('peer_process_restart', 8);

	expect(metrics.halfOpenLinkCount).toBeGreaterThan(0);
	expect(metrics.detectionSeconds).toBeLessThan(23);
});

it('suspended_timers: a phone gets the poll soon after it resumes', async () => {
	const metrics = await expectCorrectTally('suspended_timers', 6);

	expect(metrics.isolatedPhoneCount).toBe(1);
	expect(metrics.recoverySeconds).toBeLessThan(10);
});

it('empty_scan_results: phones take part over inbound links alone', async () => {
	const metrics = await expectCorrectTally('empty_scan_results', 12);

	expect(metrics.outboundLinkCount).toBe(0);
	expect(metrics.inboundLinkCount).toBeGreaterThanOrEqual(3);
});

it('advertising_unsupported: phones take part over outbound links alone', async () => {
	const metrics = await expectCorrectTally('advertising_unsupported', 12);

	expect(metrics.advertisingPhoneCount).toBe(0);
	expect(metrics.outboundLinkCount).toBeGreaterThanOrEqual(3);
});

it('fragment_boundary: every length near a frame boundary arrives intact over each MTU', async () => {
	const metrics = await expectCorrectTally('fragment_boundary', 5);

	expect(metrics).toMatchObject({
		distinctMtuCount: 3,
		sentPayloadCount: 336,
		intactPayloadCount: 336,
	});
});

it('dropped_frames: lost frames lose no vote', async () => {
	const metrics = await expectCorrectTally('dropped_frames', 14);

	expect(metrics.droppedFrameCount).toBeGreaterThan(2);
});

it('disconnect_during_operation: links form despite a fault at every step', async () => {
	const metrics = await expectCorrectTally('disconnect_during_operation', 12);

	expect(metrics).toMatchObject({ plannedFaultCount: 26, injectedFaultCount: 26 });
});

it('scan_rate_limit: only repeated app restarts reach the limit', async () => {
	const metrics = await expectCorrectTally('scan_rate_limit', 8);

	expect(metrics.suppressedScanCountInOneProcess).toBe(0);
	expect(metrics.suppressedScanCount).toBeGreaterThan(0);
});
