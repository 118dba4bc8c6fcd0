import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_IMPORT_FILE_BYTES } from '@hallvote/formats/import';
import { readSampleExport } from '@hallvote/formats/test/sampleExports';

const REPOSITORY_DIRECTORY = join(__dirname, '../../../..');

let workingDirectory;

beforeEach(() => {
	workingDirectory = mkdtempSync(join(tmpdir(), 'hallvote-cli-'));
});

afterEach(() => {
	rmSync(workingDirectory, { recursive: true });
});

function runScript(scriptName, ...scriptArguments) {
	const npmArguments = ['--prefix', REPOSITORY_DIRECTORY, 'run', '-s', scriptName, '--'];
	return spawnSync('npm', [...npmArguments, ...scriptArguments], {
		cwd: workingDirectory,
		encoding: 'utf8',
	});
}

/** Passes a path relative to the directory in which npm is run. */
function runScriptOnFile(scriptName, content) {
	writeFileSync(join(workingDirectory, 'my file.csv'), content);
	return runScript(scriptName, 'my file.csv');
}

describe('verify-export', () => {
	it('exits 0 for a valid export', () => {
		expect(runScriptOnFile('verify-export', readSampleExport('csv'))).toMatchObject({
			status: 0,
			stdout: expect.stringContaining('VERIFIED'),
		});
	});

	it('exits 1 and names the cause for a changed export', () => {
		const text = Buffer.from(readSampleExport('csv')).toString().replace(',tie,', ',winner,');

		expect(runScriptOnFile('verify-export', text)).toMatchObject({
			status: 1,
			stdout: expect.stringContaining('outcome states "winner"'),
		});
	});

	it('prints one line for a missing file', () => {
		expect(runScript('verify-export', 'missing.json')).toMatchObject({
			status: 1,
			stderr: expect.stringMatching(/^verify-export: .*missing.json: no such file or directory\n$/),
		});
	});

	it('exits 2 with its usage if no file is named', () => {
		expect(runScript('verify-export')).toMatchObject({
			status: 2,
			stderr: expect.stringMatching(/^Usage:/),
		});
	});
});

describe('validate-import', () => {
	it('prints the valid polls and the numbers of the rejected rows', () => {
		const { stdout } = runScriptOnFile('validate-import', 'title,options\nOne,a|b\nTwo,a\n');

		expect(JSON.parse(stdout)).toEqual({
			polls: [{ title: 'One', options: ['a', 'b'], allowWriteIn: false, allowAbstain: true }],
			errorRows: [3],
			fileError: null,
		});
	});

	it('exits 1 for a rejected file', () => {
		expect(
			runScriptOnFile('validate-import', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1)),
		).toMatchObject({
			status: 1,
			stdout: expect.stringContaining('"fileError": "file_too_large"'),
		});
	});
});
