import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_POLL_CONTENT } from '@hallvote/protocol/test/TestGroup';
import fc from 'fast-check';
import { createSampleImportFile, MAX_IMPORT_FILE_BYTES } from '../..';
import { RecordingTask } from '../../../test/tasks';
import expectedResults from './fixtures/expected.json';
import { importFile, listValidTitles } from './importHelpers';

function readFixture(fileName) {
	return readFileSync(join(__dirname, 'fixtures', fileName));
}

it.each(Object.entries(expectedResults))(
	'gives the expected result for %s',
	async (fileName, expected) => {
		const { rows, fileError } = await importFile(fileName, readFixture(fileName));

		expect({
			polls: rows
				.filter(({ errors }) => errors.length === 0)
				.map(({ content }) => ({ ...content, options: content.optionLabels })),
			errorRows: rows.filter(({ errors }) => errors.length > 0).map(({ rowNumber }) => rowNumber),
			fileError,
		}).toMatchObject(expected);
	},
);

it('accepts a file of exactly the size limit', async () => {
	const text = 'title,options\nAdjourn,Yes|No'.padEnd(MAX_IMPORT_FILE_BYTES, '\n');

	expect(listValidTitles(await importFile('agenda.csv', text))).toEqual(['Adjourn']);
});

it.each([
	[
		'one byte over the size limit',
		'a.csv',
		'\n'.repeat(MAX_IMPORT_FILE_BYTES + 1),
		'file_too_large',
	],
	['an empty file', 'a.csv', '', 'no_rows'],
	['a header without rows', 'a.csv', 'title,options\n', 'no_rows'],
	['a PDF', 'a.pdf', '%PDF-1.7', 'unreadable_file'],
	[
		'UTF-16 without a byte order mark',
		'a.csv',
		Buffer.from('title', 'utf16le'),
		'unsupported_encoding',
	],
])('rejects %s', async (_, fileName, content, fileError) => {
	expect(await importFile(fileName, content)).toEqual({ fileError, rows: [] });
});

it.each(['typed_cells.xlsx', 'wrapped_object.json', 'semicolon_bom_crlf.csv'])(
	'recognises the format of %s without its extension',
	async (fileName) => {
		const bytes = readFixture(fileName);

		expect(await importFile('download', bytes)).toEqual(await importFile(fileName, bytes));
	},
);

it.each(['typed_cells.xlsx', 'options_array.json', 'blank_rows_quoted_newlines.csv'])(
	'returns either rows or a file error when a byte of %s is damaged',
	async (fileName) => {
		const original = readFixture(fileName);

		await fc.assert(
			fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (index, byte) => {
				const { rows, fileError } = await importFile(fileName, original.with(index, byte));

				expect(rows.length > 0).toBe(fileError === null);
			}),
		);
	},
);

it('yields control and reports progress while it reads 500 rows', async () => {
	const task = new RecordingTask();

	await importFile('agenda.csv', readFixture('row_count_500.csv'), task);

	expect(task.yieldCount).toBeGreaterThan(50);
	expect(task.fractions.at(-1)).toBe(1);
});

it('reads the sample file back as the polls that it was written from', async () => {
	const polls = [
		TEST_POLL_CONTENT,
		{ ...TEST_POLL_CONTENT, title: '¿Sí, o "no"?', majorityRule: 'simpleMajority', quorum: 48 },
		{ ...TEST_POLL_CONTENT, allowWriteIn: false, allowAbstain: false, majorityRule: 'twoThirds' },
	];
	const { fileName, bytes } = createSampleImportFile(polls);

	const { rows } = await importFile(fileName, bytes);

	expect(rows).toMatchObject(polls.map((content) => ({ content, errors: [] })));
});
