import { readSampleExport } from '@hallvote/formats/test/sampleExports';
import { replaceSheetXml } from '@hallvote/formats/test/workbookEditing';
import fc from 'fast-check';
import { InputError } from '../../InputError';
import { verifyExportFile } from '../verifyExportFile';

const VOTES_SHEET_INDEX = 3;

function replaceText(format, pattern, replacement) {
	const text = Buffer.from(readSampleExport(format)).toString();
	expect(text).toMatch(pattern);
	return Buffer.from(text.replace(pattern, replacement));
}

function replaceXml(pattern, replacement, sheetIndex = 0) {
	return replaceSheetXml(readSampleExport('xlsx'), pattern, replacement, sheetIndex);
}

it.each([
	[
		'a CSV value that disagrees with valueHex',
		() => replaceText('csv', 'writein,Ann Lee,1,18', 'writein,Bob,1,18'),
		/^Votes row \d+: value states "Bob"/,
	],
	[
		'an Excel value that disagrees with valueHex',
		() => replaceXml('Ann Lee', 'Bob', VOTES_SHEET_INDEX),
		/^Votes row \d+: value states "Bob"/,
	],
	[
		'swapped CSV column names',
		() => replaceText('csv', 'count,percentOfBase', 'percentOfBase,count'),
		/^Results row 1: count states "percentOfBase"/,
	],
	[
		'a cell added to a CSV row',
		() => replaceText('csv', 'option-2\r\n', 'option-2,Elected\r\n'),
		/^Results row 3: column 9 states "Elected"/,
	],
	[
		'a row removed from a CSV table',
		() => replaceText('csv', /.*Tom Brandwick.*\r\n/, ''),
		/^Results row count states 10/,
	],
	[
		'a cell added to a sheet',
		() => replaceXml('</row><row r="3">', '<c r="Z2"><v>7</v></c>$&'),
		/^Results row 2: column 26 states "7"/,
	],
	[
		'a number format that changes what a cell shows',
		() => replaceXml('<c r="E2" s="0">', '<c r="E2" s="3">'),
		/percentOfBase states "43"/,
	],
	[
		'a count covered by a merged cell',
		() => replaceXml('</sheetData>', '$&<mergeCells><mergeCell ref="D2:D3"/></mergeCells>'),
		/^Results row 3: count states "3"/,
	],
	[
		'a key added to the JSON',
		() => replaceText('json', '"outcome": "tie",', '$& "passed": true,'),
		/^"polls.2.passed" was added/,
	],
	[
		'a JSON key stated twice',
		() => replaceText('json', '"count": 3', '"count": 30, $&'),
		/states one key twice/,
	],
])('finds %s', async (_, editFile, cause) => {
	const { problems } = await verifyExportFile(editFile());

	expect(problems[0]).toMatch(cause);
});

it.each([
	['CSV whose line endings were converted', () => replaceText('csv', /\r\n/g, '\n')],
	['JSON whose indentation was removed', () => replaceText('json', /\n\t*/g, '')],
])('accepts %s', async (_, editFile) => {
	expect((await verifyExportFile(editFile())).problems).toEqual([]);
});

it.each([
	['an empty file', () => new Uint8Array(), /not a JSON, CSV or Excel export/],
	['a plain-text export', () => readSampleExport('txt'), /holds no signatures/],
	['truncated JSON', () => readSampleExport('json').subarray(0, 900), /not valid JSON/],
	['truncated CSV', () => readSampleExport('csv').subarray(0, 5_000), /has 4 tables/],
	['a truncated workbook', () => readSampleExport('xlsx').subarray(0, 5_000), /not a readable/],
	[
		'a later format version',
		() => replaceText('json', '"formatVersion": 1', '"formatVersion": 2'),
		/formatVersion is 2, expected 1/,
	],
	[
		'a signature that is not hexadecimal',
		() => replaceText('json', /"sig": "../, '"sig": "zz'),
		/adminEvents.0.sig is malformed/,
	],
	['a formula in place of a count', () => replaceXml('<v>3</v>', '<f>30</f>$&'), /has a formula/],
])('names the cause for %s', async (_, editFile, cause) => {
	await expect(verifyExportFile(editFile())).rejects.toMatchObject({
		name: 'InputError',
		message: expect.stringMatching(cause),
	});
});

it.each(['json', 'csv', 'xlsx'])(
	'never verifies other results when a byte of a %s export is damaged',
	async (format) => {
		const original = readSampleExport(format);
		const { polls: originalPolls } = await verifyExportFile(original);

		await fc.assert(
			fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (index, byte) => {
				const result = await verifyExportFile(original.with(index, byte)).catch((error) => error);

				if (!(result instanceof InputError))
					expect([[], originalPolls]).toContainEqual(result.polls);
			}),
			{ numRuns: 40 },
		);
	},
);
