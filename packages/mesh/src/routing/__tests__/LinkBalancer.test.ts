import { VirtualClock } from '../../../test/VirtualClock';
import {
	BEACON_DELAY_STEP_MS,
	LinkBalancer,
	MAX_PACING_DELAY_MS,
	PACING_STEP_MS,
} from '../LinkBalancer';

let clock: VirtualClock;
let peerIds: Set<string>;
let balancer: LinkBalancer;

beforeEach(() => {
	clock = new VirtualClock(0);
	peerIds = new Set(['busiest', 'other', 'idle']);
	balancer = new LinkBalancer({ clock, peers: { peerIds } });
	balancer.recordBacklog('busiest', 19);
});

describe('delayAcknowledgement', () => {
	async function measureDelayMs(backlog: number) {
		const startTimeMs = clock.getMonotonicTimeMs();
		balancer.recordBacklog('other', backlog);
		const delayMs = balancer
			.delayAcknowledgement('other')
			.then(() => clock.getMonotonicTimeMs() - startTimeMs);
		await clock.advanceTime(MAX_PACING_DELAY_MS);
		return delayMs;
	}

	it('does not delay the link with the largest backlog', async () => {
		expect(await measureDelayMs(20)).toBe(0);
	});

	it('delays a link with half of the largest backlog by one step', async () => {
		expect(await measureDelayMs(9)).toBe(PACING_STEP_MS);
	});

	it('limits the delay of a link with no backlog', async () => {
		expect(await measureDelayMs(0)).toBe(MAX_PACING_DELAY_MS);
	});

	it('forgets the backlog of a link that has stopped sending', async () => {
		await clock.advanceTime(2 * MAX_PACING_DELAY_MS);

		expect(await measureDelayMs(0)).toBe(0);
	});

	it('forgets the backlog of a link that has closed', async () => {
		peerIds.delete('busiest');

		expect(await measureDelayMs(0)).toBe(0);
	});
});

describe('getBeaconDelayMs', () => {
	function listDelaysMs() {
		return Array.from(peerIds, (peerId) => balancer.getBeaconDelayMs(peerId));
	}

	it('is one step for twice the mean backlog, and zero below the mean', () => {
		balancer.recordBacklog('busiest', 20);
		balancer.recordBacklog('other', 7);

		expect(listDelaysMs()).toEqual([BEACON_DELAY_STEP_MS, 0, 0]);
	});

	it('is zero for equal backlogs', () => {
		for (const peerId of peerIds) balancer.recordBacklog(peerId, 19);

		expect(listDelaysMs()).toEqual([0, 0, 0]);
	});
});
