import { readFileSync } from 'node:fs';
import { Command, Option } from 'commander';
import { POLICIES } from '../baselines/policies';
import { runSimulation } from '../harness/runSimulation';
import { DEFAULT_OPTIONS, type SimulationOptions } from '../harness/SimulationOptions';
import { RADIO_PROFILE_NAMES } from '../radio';
import { SCENARIOS } from '../scenarios';
import { createIntegerParser, createNumberParser, wrapParser } from './argumentParsers';
import { type ExportTarget, parseExportTarget, writeExportFile } from './exportFile';
import { formatReport } from './formatReport';
import { parseBallots } from './parseBallots';

const MAX_DEVICE_COUNT = 30_000;
const MAX_POLL_COUNT = 100;
const MAX_AREA_METERS = 100_000;
const MAX_TIME_LIMIT_SECONDS = 86_400;
const BALLOTS_TIME_LIMIT_SECONDS = 3_600;
const PROGRESS_INTERVAL_MS = 2_000;

interface CommandOptions extends Pick<
	SimulationOptions,
	'seed' | 'profile' | 'policy' | 'areaMeters' | 'ballots'
> {
	devices?: number;
	scenario?: keyof typeof SCENARIOS;
	polls: number;
	maxSeconds?: number;
	export?: ExportTarget;
	json?: boolean;
}

type Output = Pick<Console, 'log' | 'error'>;

function createProgressPrinter(output: Output): (message: string) => void {
	let dueTimeMs = 0;
	return (message) => {
		if (performance.now() < dueTimeMs) return;
		dueTimeMs = performance.now() + PROGRESS_INTERVAL_MS;
		output.error(message);
	};
}

async function runCommand(command: Command, output: Output): Promise<void> {
	const {
		devices,
		scenario,
		polls,
		json,
		export: target,
		...options
	} = command.opts<CommandOptions>();
	const ballotCount = options.ballots?.choices.length ?? 0;
	const deviceCount = devices ?? ballotCount;
	if (deviceCount === 0) command.error('error: --devices or --ballots is required');
	if (deviceCount < ballotCount) {
		command.error(`error: --devices ${deviceCount} is less than the ${ballotCount} ballots`);
	}

	const defaultSeconds = options.ballots ? BALLOTS_TIME_LIMIT_SECONDS : DEFAULT_OPTIONS.maxSeconds;
	const { exportSource, ...report } = await runSimulation({
		...options,
		deviceCount,
		pollCount: polls,
		maxSeconds: options.maxSeconds ?? defaultSeconds,
		scenario: scenario && SCENARIOS[scenario](),
		shouldExport: target !== undefined,
		onProgress: createProgressPrinter(output),
	});
	if (target && exportSource) await writeExportFile(target, exportSource);
	output.log(json ? JSON.stringify(report) : formatReport(report));
}

export function createSimulateCommand(output: Output): Command {
	return new Command('simulate')
		.description('Holds a poll among simulated phones that run the shipped engine and mesh.')
		.option('--devices <count>', 'the number of phones', createIntegerParser(1, MAX_DEVICE_COUNT))
		.option(
			'--seed <integer>',
			'the random seed',
			createIntegerParser(0, Number.MAX_SAFE_INTEGER),
			1,
		)
		.addOption(
			new Option('--profile <name>', 'the radio conditions')
				.choices(RADIO_PROFILE_NAMES)
				.default(DEFAULT_OPTIONS.profile),
		)
		.addOption(
			new Option('--policy <name>', 'the forwarding policy')
				.choices(Object.keys(POLICIES))
				.default(DEFAULT_OPTIONS.policy),
		)
		.addOption(new Option('--scenario <name>', 'a fault or layout').choices(Object.keys(SCENARIOS)))
		.option(
			'--area-meters <length>',
			'the side of the square hall (default: 1 phone per square metre)',
			createNumberParser(1, MAX_AREA_METERS),
		)
		.option(
			'--polls <count>',
			'the number of polls in a row',
			createIntegerParser(1, MAX_POLL_COUNT),
			DEFAULT_OPTIONS.pollCount,
		)
		.option(
			'--max-seconds <seconds>',
			`the simulated time limit of a poll (default: ${DEFAULT_OPTIONS.maxSeconds}, ` +
				`or ${BALLOTS_TIME_LIMIT_SECONDS} with --ballots)`,
			createNumberParser(1, MAX_TIME_LIMIT_SECONDS),
		)
		.option(
			'--ballots <file>',
			'a CSV file with the columns ballot_count, kind and value',
			wrapParser((path) => parseBallots(readFileSync(path, 'utf8'), MAX_DEVICE_COUNT)),
		)
		.option(
			'--export <file>',
			"publish the result and write the admin's export (.csv, .json, .xlsx or .txt)",
			wrapParser(parseExportTarget),
		)
		.option('--json', 'print the report as one JSON object')
		.action((_options, command: Command) => runCommand(command, output));
}
