import type { Scenario } from '../../harness/Scenario';
import type { WriteFault } from '../../radio';

const WRITES_PER_DROPPED_FRAME = 1_000;

/** Counted over all phones, every 1,000th accepted write is lost. */
export function createDroppedFramesScenario(): Scenario {
	let writeCount = 0;
	let droppedFrameCount = 0;

	function getWriteFault(): WriteFault | undefined {
		writeCount++;
		if (writeCount % WRITES_PER_DROPPED_FRAME !== 0) return undefined;
		droppedFrameCount++;
		return 'discard';
	}

	return {
		configurePhones(phones) {
			for (const phone of phones) {
				phone.configureAdapter = ({ faults }) => Object.assign(faults, { getWriteFault });
			}
		},
		getMetrics: () => ({ droppedFrameCount }),
	};
}
