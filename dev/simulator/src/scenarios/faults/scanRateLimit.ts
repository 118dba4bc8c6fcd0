import type { Clock } from '@hallvote/mesh';
import type { Scenario } from '../../harness/Scenario';
import type { SimulatedBleAdapter } from '../../radio';
import { overrideOptions, restartApp, selectMembers } from '../support/phones';
import { createScriptedScenario, waitForDuration, waitUntil } from '../support/script';

const AFFECTED_RATIO = 0.1;
const MAX_SCAN_START_COUNT = 5;
const SCAN_WINDOW_MS = 30_000;
const INTERRUPTION_COUNT = 10;
const INTERRUPTION_INTERVAL_MS = 1_000;

/**
 * The affected phones cannot advertise, so they depend on their scans. Their Bluetooth restarts ten
 * times, which must not reach the limit. Then their app restarts ten times, which does reach it.
 */
export function createScanRateLimitScenario(): Scenario {
	let suppressedScanCount = 0;

	function limitScanRate({ faults }: SimulatedBleAdapter, clock: Clock): void {
		let startTimesMs: number[] = [];
		faults.isScanSuppressed = () => {
			const nowMs = clock.getMonotonicTimeMs();
			startTimesMs = [...startTimesMs.filter((timeMs) => nowMs - timeMs < SCAN_WINDOW_MS), nowMs];
			const isSuppressed = startTimesMs.length > MAX_SCAN_START_COUNT;
			if (isSuppressed) suppressedScanCount++;
			return isSuppressed;
		};
	}

	return createScriptedScenario({
		configurePhones(phones) {
			overrideOptions(selectMembers(phones, AFFECTED_RATIO), {
				configureAdapter({ faults }) {
					faults.isAdvertisingUnsupported = true;
				},
			});
		},
		async runDuringPoll(simulation) {
			const phones = selectMembers(simulation.phones, AFFECTED_RATIO);
			for (const { adapter } of phones) limitScanRate(adapter, simulation.clock);

			for (let count = 0; count < INTERRUPTION_COUNT; count++) {
				for (const { adapter } of phones) adapter.setState('off');
				await waitForDuration(simulation, INTERRUPTION_INTERVAL_MS);
				for (const { adapter } of phones) adapter.setState('on');
			}
			const suppressedScanCountInOneProcess = suppressedScanCount;

			for (let count = 0; count < INTERRUPTION_COUNT; count++) {
				await waitForDuration(simulation, INTERRUPTION_INTERVAL_MS);
				await Promise.all(phones.map(restartApp));
			}
			const recoverySeconds = await waitUntil(simulation, () =>
				phones.every(({ transport }) => transport.peers().length > 0),
			);
			return { suppressedScanCountInOneProcess, suppressedScanCount, recoverySeconds };
		},
	});
}
