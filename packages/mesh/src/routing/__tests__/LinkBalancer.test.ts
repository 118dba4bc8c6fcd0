import { VirtualClock } from '../../../test/VirtualClock';
import { LinkBalancer, MAX_PACING_DELAY_MS, PACING_STEP_MS } from '../LinkBalancer';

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

describe('getDistancePenalty', () => {
	function listPenalties() {
		return Array.from(peerIds, (peerId) => balancer.getDistancePenalty(peerId));
	}

	it('is the number of times that a backlog exceeds the mean', () => {
		balancer.recordBacklog('other', 5);

		expect(listPenalties()).toEqual([2, 0, 0]);
	});

	it('is zero for equal backlogs', () => {
		for (const peerId of peerIds) balancer.recordBacklog(peerId, 19);

		expect(listPenalties()).toEqual([0, 0, 0]);
	});
});
