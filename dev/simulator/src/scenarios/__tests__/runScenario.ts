import { runSimulation } from '../../harness/runSimulation';
import type { Simulation } from '../../harness/Simulation';
import type { SimulatedConnection } from '../../radio';
import { SCENARIOS } from '..';

/** Longer than the link timeout, so a connection that receives nothing for this long has leaked. */
const LEAK_OBSERVATION_MS = 30_000;
const RADIO_FAULT_WARNINGS = ['Advertising failed to start', 'Closing a link after an error'];

function listConnections({ phones }: Simulation) {
	return phones.flatMap(({ adapter }) => [...adapter.connections]);
}

/** Runs a scenario without churn, so that every vote must arrive, and then looks for leaks. */
export async function runScenario(name: keyof typeof SCENARIOS, deviceCount: number, seed = 1) {
	const scenario = SCENARIOS[name]();
	let endTimeMs = Infinity;
	let initialFrameCounts: Map<SimulatedConnection, number> | undefined;
	let silentConnections: SimulatedConnection[] = [];
	let finishedSimulation!: Simulation;

	const report = await runSimulation({
		deviceCount,
		seed,
		scenario: {
			...scenario,
			configurePhones(phones, random) {
				for (const phone of phones) phone.hasChurn = false;
				scenario.configurePhones?.(phones, random);
			},
			isComplete(simulation) {
				const nowMs = simulation.clock.getMonotonicTimeMs();
				if (!initialFrameCounts && (scenario.isComplete?.(simulation) ?? true)) {
					endTimeMs = nowMs + LEAK_OBSERVATION_MS;
					initialFrameCounts = new Map(
						listConnections(simulation).map((connection) => [
							connection,
							connection.receivedFrameCount,
						]),
					);
				}
				return nowMs >= endTimeMs;
			},
			getMetrics(simulation) {
				finishedSimulation = simulation;
				silentConnections = listConnections(simulation).filter(
					(connection) => connection.receivedFrameCount === initialFrameCounts?.get(connection),
				);
				return scenario.getMetrics?.(simulation) ?? {};
			},
		},
	});

	const connectionsAfterStop = listConnections(finishedSimulation);
	return {
		...report,
		isComplete: finishedSimulation.clock.getMonotonicTimeMs() >= endTimeMs,
		leakedConnectionCount: silentConnections.length + connectionsAfterStop.length,
	};
}

/** Asserts what every scenario must end with, and returns the scenario's own metrics. */
export async function expectCorrectTally(name: keyof typeof SCENARIOS, deviceCount: number) {
	const report = await runScenario(name, deviceCount);
	expect(report).toMatchObject({
		isComplete: true,
		// A phone that lacks the poll casts no vote, so the counts alone would not reveal it.
		coverageRatio: 1,
		optionCounts: report.expectedOptionCounts,
		// In a small group gossip delivers the votes, and only routing returns their receipts.
		receiptP95Seconds: expect.any(Number),
		leakedConnectionCount: 0,
	});
	// The mesh logs a rejection that nothing else handles.
	expect(RADIO_FAULT_WARNINGS).toEqual(expect.arrayContaining(report.warnings));
	return report.scenarioMetrics;
}
