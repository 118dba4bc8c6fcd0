import { flushPromises, VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { createYieldControl } from '../yieldControl';

async function yieldAfterWork(workDurationMs) {
	const clock = new VirtualClock(0);
	const yieldControl = createYieldControl(clock);
	const onResume = jest.fn();
	await yieldControl();
	jest.spyOn(clock, 'getMonotonicTimeMs').mockReturnValue(workDurationMs);
	yieldControl().then(onResume);
	await flushPromises();
	return { clock, onResume };
}

it('resumes at once within a time slice', async () => {
	const { onResume } = await yieldAfterWork(1);

	expect(onResume).toHaveBeenCalled();
});

it('resumes only after timers have run once the time slice is spent', async () => {
	const { clock, onResume } = await yieldAfterWork(50);
	expect(onResume).not.toHaveBeenCalled();

	await clock.advanceTime(0);

	expect(onResume).toHaveBeenCalled();
});
