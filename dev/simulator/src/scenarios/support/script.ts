import { CASTING_PERIOD_MS } from '../../harness/hall';
import type { Scenario } from '../../harness/Scenario';
import type { Simulation } from '../../harness/Simulation';

type ScenarioMetrics = Record<string, number | null>;

const POLLING_INTERVAL_MS = 100;

interface ScenarioScript extends Pick<Scenario, 'configurePhones' | 'beforePoll'> {
	/** Starts when the poll opens. The poll runs at least until it resolves. */
	runDuringPoll(simulation: Simulation): Promise<ScenarioMetrics>;
}

/** If the time limit ends the script, the only metric is a null `scenarioSeconds`. */
export function createScriptedScenario({ runDuringPoll, ...hooks }: ScenarioScript): Scenario {
	let metrics: ScenarioMetrics | undefined;
	return {
		...hooks,
		onPollOpened(simulation) {
			metrics = undefined;
			simulation.schedule(0, async () => {
				const getElapsedSeconds = startStopwatch(simulation);
				metrics = { ...(await runDuringPoll(simulation)), scenarioSeconds: getElapsedSeconds() };
			});
		},
		isComplete: () => metrics !== undefined,
		getMetrics: () => metrics ?? { scenarioSeconds: null },
	};
}

function startStopwatch({ clock }: Simulation): () => number {
	const startTimeMs = clock.getMonotonicTimeMs();
	return () => Math.round(clock.getMonotonicTimeMs() - startTimeMs) / 1_000;
}

export function waitForDuration({ clock }: Simulation, durationMs: number): Promise<void> {
	return new Promise((resolve) => clock.setTimer(durationMs, resolve));
}

/** Resolves with the simulated seconds that passed until `condition` held. */
export async function waitUntil(
	simulation: Simulation,
	condition: () => boolean | Promise<boolean>,
): Promise<number> {
	const getElapsedSeconds = startStopwatch(simulation);
	while (!(await condition())) await waitForDuration(simulation, POLLING_INTERVAL_MS);
	return getElapsedSeconds();
}

/** Call it as the poll opens. The result is never less than the casting period. */
export async function measureTallyP95Seconds(simulation: Simulation): Promise<number> {
	const getElapsedSeconds = startStopwatch(simulation);
	await waitForDuration(simulation, CASTING_PERIOD_MS);
	await waitUntil(
		simulation,
		() => (simulation.getTally()?.voterCount ?? 0) >= 0.95 * simulation.castVotes.size,
	);
	return getElapsedSeconds();
}
