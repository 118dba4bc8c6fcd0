import type { Clock } from '@hallvote/mesh';
import type { Scenario } from '../../harness/Scenario';
import {
	countPhonesWithPoll,
	overrideOptions,
	selectMembers,
	waitForPoll,
} from '../support/phones';
import { createScriptedScenario, waitForDuration } from '../support/script';

const AFFECTED_RATIO = 0.05;
const SUSPENSION_BEFORE_POLL_MS = 290_000;
const SUSPENSION_DURING_POLL_MS = 10_000;

/** Some phones run no timer and no Bluetooth callback for 5 min, and then all the overdue ones. */
export function createSuspendedTimersScenario(): Scenario {
	const deferredCallbacks: (() => void)[] = [];
	let isSuspended = false;

	function runOrDefer(callback: () => void): void {
		if (isSuspended) deferredCallbacks.push(callback);
		else callback();
	}

	function wrapClock(clock: Clock): Clock {
		return {
			getUnixTimeMs: () => clock.getUnixTimeMs(),
			getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
			setTimer(delayMs, callback) {
				let isCancelled = false;
				clock.setTimer(delayMs, () =>
					runOrDefer(() => {
						if (!isCancelled) callback();
					}),
				);
				return () => {
					isCancelled = true;
				};
			},
		};
	}

	return createScriptedScenario({
		configurePhones(phones) {
			overrideOptions(selectMembers(phones, AFFECTED_RATIO), {
				wrapClock,
				configureAdapter({ faults }) {
					faults.interceptCallback = runOrDefer;
				},
			});
		},
		async beforePoll(simulation) {
			isSuspended = true;
			await simulation.advanceTime(SUSPENSION_BEFORE_POLL_MS);
		},
		async runDuringPoll(simulation) {
			const phones = selectMembers(simulation.phones, AFFECTED_RATIO);
			await waitForDuration(simulation, SUSPENSION_DURING_POLL_MS);
			const isolatedPhoneCount = phones.length - countPhonesWithPoll(simulation, phones);
			isSuspended = false;
			for (const callback of deferredCallbacks.splice(0)) callback();
			return { isolatedPhoneCount, recoverySeconds: await waitForPoll(simulation, phones) };
		},
	});
}
