import type { ExportSource } from '@hallvote/formats';
import { assembleGroup, startChurn } from './attendance';
import type { PollMetrics } from './pollMetrics';
import { runPoll } from './runPoll';
import { Simulation } from './Simulation';
import {
	DEFAULT_OPTIONS,
	type SimulationOptions,
	type SimulationRequest,
} from './SimulationOptions';

const PAUSE_BETWEEN_POLLS_MS = 10_000;

/** The metrics are those of the last poll. */
export interface SimulationReport
	extends Pick<SimulationOptions, 'deviceCount' | 'seed' | 'profile' | 'policy'>, PollMetrics {
	tallyP99SecondsByPoll: (number | null)[];
	scenarioMetrics: Record<string, number | null>;
	warnings: string[];
	exportSource?: ExportSource;
}

async function publishResult(simulation: Simulation): Promise<ExportSource> {
	const { admin, groupId, pollId } = simulation;
	if (simulation.getPoll(admin)?.status === 'open') await admin.engine.closePoll(groupId, pollId);
	await admin.engine.publishResult(groupId, pollId);
	return admin.engine.getExportSource(groupId, [pollId]);
}

/** The same request always gives the same report. Every engine is stopped at the end. */
export async function runSimulation(request: SimulationRequest): Promise<SimulationReport> {
	const simulation = new Simulation({ ...DEFAULT_OPTIONS, ...request });
	const { deviceCount, seed, profile, policy, pollCount, scenario } = simulation.options;
	await assembleGroup(simulation);
	await scenario?.beforePoll?.(simulation);
	startChurn(simulation);

	let metrics = await runPoll(simulation);
	const tallyP99SecondsByPoll = [metrics.tallyP99Seconds];
	while (tallyP99SecondsByPoll.length < pollCount) {
		await simulation.waitFor(publishResult(simulation));
		await simulation.advanceTime(PAUSE_BETWEEN_POLLS_MS);
		metrics = await runPoll(simulation);
		tallyP99SecondsByPoll.push(metrics.tallyP99Seconds);
	}

	const report: SimulationReport = {
		deviceCount,
		seed,
		profile,
		policy,
		...metrics,
		tallyP99SecondsByPoll,
		scenarioMetrics: scenario?.getMetrics?.(simulation) ?? {},
		warnings: [...simulation.warnings],
	};
	if (request.shouldExport)
		report.exportSource = await simulation.waitFor(publishResult(simulation));

	const runningPhones = simulation.phones.filter((phone) => phone.isRunning());
	await simulation.waitFor(Promise.all(runningPhones.map(({ engine }) => engine.stop())));
	return report;
}
