import type { Clock } from '@hallvote/mesh';
import { CASTING_PERIOD_MS } from '../../harness/hall';
import type { Scenario } from '../../harness/Scenario';
import { createScriptedScenario, waitForDuration } from '../support/script';

const SKEW_MS = 600_000;
const TALLY_UPDATE_DELAY_MS = 1_000;

function skewClock(clock: Clock, offsetMs: number): Clock {
	return {
		getUnixTimeMs: () => clock.getUnixTimeMs() + offsetMs,
		getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
		setTimer: (delayMs, callback) => clock.setTimer(delayMs, callback),
	};
}

/**
 * Clocks are alternately slow and fast. The admin's is slow and it closes the poll on time, so a
 * vote that was stamped with a fast phone's own clock would be late.
 */
export function createClockSkewScenario(): Scenario {
	return createScriptedScenario({
		configurePhones(phones) {
			phones.forEach((phone, index) => {
				phone.wrapClock = (clock) => skewClock(clock, index % 2 === 0 ? -SKEW_MS : SKEW_MS);
			});
		},
		async runDuringPoll(simulation) {
			const { admin, groupId, pollId, castVotes } = simulation;
			await waitForDuration(simulation, CASTING_PERIOD_MS);
			await admin.engine.closePoll(groupId, pollId);
			await waitForDuration(simulation, TALLY_UPDATE_DELAY_MS);
			// The seq of a first vote is the Unix time on the voter's own clock.
			const localSeconds = Array.from(castVotes.values(), ({ payload }) => payload.seq);
			return {
				clockSpreadSeconds: Math.max(...localSeconds) - Math.min(...localSeconds),
				lateVoteCount: admin.tallies.get(pollId)?.lateVoteCount ?? null,
			};
		},
	});
}
