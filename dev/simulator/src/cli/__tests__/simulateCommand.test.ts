import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSimulateCommand } from '../simulateCommand';

const directory = mkdtempSync(join(tmpdir(), 'hallvote-simulate-'));
const ballotsPath = join(directory, 'ballots.csv');

beforeAll(() => {
	writeFileSync(ballotsPath, 'ballot_count,kind,value\n3,option,Ann\n1,option,Bo\n1,abstain,\n');
});

afterAll(() => rmSync(directory, { recursive: true }));

async function runCommand(...args: string[]) {
	const lines: string[] = [];
	await createSimulateCommand({ log: (line) => lines.push(line), error: () => {} })
		.exitOverride()
		.configureOutput({ writeErr: () => {} })
		.parseAsync(args, { from: 'user' });
	return lines.join('\n');
}

it('prints a readable report', async () => {
	expect(await runCommand('--devices', '3')).toMatch(/Votes in the admin's tally +3\n/);
});

it('prints one JSON object with --json', async () => {
	const report = JSON.parse(await runCommand('--devices', '3', '--seed', '2', '--json'));

	expect(report).toMatchObject({
		deviceCount: 3,
		coverageRatio: 1,
		castVoteCount: 3,
		tallyVoteCount: 3,
		pollP99Seconds: expect.any(Number),
		tallyP99Seconds: expect.any(Number),
		lowerBoundSeconds: 20,
		receiptP95Seconds: expect.any(Number),
		medianBytesSent: expect.any(Number),
		maxBytesSent: expect.any(Number),
	});
});

it('gives each ballot a phone', async () => {
	const report = JSON.parse(await runCommand('--ballots', ballotsPath, '--json'));

	expect(report).toMatchObject({ deviceCount: 5, tallyVoteCount: 5, optionCounts: [3, 1] });
});

it('exports the published result in the format of the extension', async () => {
	const exportPath = join(directory, 'result.txt');

	await runCommand('--ballots', ballotsPath, '--export', exportPath);

	expect(readFileSync(exportPath, 'utf8')).toMatch(/Outcome: “Ann”[^]*Result published/);
});

it.each([
	[[], '--devices or --ballots is required'],
	[['--devices', '0'], 'Expected a number from 1 to 30000'],
	[['--devices', '30001'], 'Expected a number from 1 to 30000'],
	[['--devices', '2.5'], 'Expected an integer'],
	[['--devices', '3', '--seed', 'abc'], "'--seed <integer>' argument 'abc' is invalid"],
	[['--devices', '3', '--profile', 'ideal'], 'Allowed choices are nominal, degraded'],
	[['--devices', '3', '--scenario', 'unknown'], 'cluster_merge'],
	[['--devices', '3', '--export', 'result.pdf'], 'Expected one of the extensions'],
	[['--devices', '3', '--export', 'missing-directory/result.csv'], 'no such file or directory'],
	[['--ballots', 'missing.csv'], 'no such file or directory'],
])('refuses the arguments %j', async (args, expectedMessage) => {
	await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
});

it('refuses fewer devices than ballots', async () => {
	await expect(runCommand('--devices', '4', '--ballots', ballotsPath)).rejects.toThrow(
		'--devices 4 is less than the 5 ballots',
	);
});
