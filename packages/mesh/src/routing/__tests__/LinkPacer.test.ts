import { VirtualClock } from '../../../test/VirtualClock';
import { LinkPacer, MAX_PACING_DELAY_MS, PACING_STEP_MS } from '../LinkPacer';

let clock: VirtualClock;
let pacer: LinkPacer;

beforeEach(async () => {
	clock = new VirtualClock(0);
	pacer = new LinkPacer(clock);
	await pacer.delayAcknowledgement('busiest', 19);
});

async function measureDelayMs(backlog: number) {
	const startTimeMs = clock.getMonotonicTimeMs();
	const delayMs = pacer
		.delayAcknowledgement('other', backlog)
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
