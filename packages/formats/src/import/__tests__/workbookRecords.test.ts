import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { replaceSheetXml } from '../../../test/workbookEditing';
import { MAX_IMPORT_ROW_COUNT, MAX_WORKBOOK_XML_BYTES } from '../limits';
import { importFile, listValidTitles } from './importHelpers';

const HEADER = ['title', 'options', 'majority'];
const AGENDA = createWorkbook([HEADER, ['Adjourn', 'Yes|No']]);
const WHOLE_SHEET_RANGE = 'A1:XFD1048576';

function createWorkbook(rows, sheetProperties = {}, bookType = 'xlsx') {
	const sheet = Object.assign(utils.aoa_to_sheet(rows), sheetProperties);
	return new Uint8Array(write(utils.book_new(sheet), { type: 'array', bookType }));
}

function importWorkbook(bytes) {
	return importFile('agenda.xlsx', bytes);
}

async function importMajorityCell(cell) {
	const { rows } = await importWorkbook(createWorkbook([HEADER, ['Adjourn', 'Yes|No', cell]]));
	return rows[0];
}

function createZipBomb() {
	return zipSync({ 'xl/sharedStrings.xml': new Uint8Array(MAX_WORKBOOK_XML_BYTES + 1) });
}

it('reads an Excel 97 workbook', async () => {
	const workbook = createWorkbook([HEADER, ['Élection', 'Zoé|Tom']], {}, 'xls');

	expect(listValidTitles(await importFile('agenda.xls', workbook))).toEqual(['Élection']);
});

it.each([
	['3 February', { t: 'n', v: 46_421, z: 'd-mmm' }],
	['2 March', { t: 'n', v: 46_448, z: 'm/d/yy' }],
	['a fraction', { t: 'n', v: 2 / 3, z: '# ?/?' }],
])('reads 2/3 that Excel stored as %s', async (_, cell) => {
	expect((await importMajorityCell(cell)).content.majorityRule).toBe('twoThirds');
});

it.each([
	['failed', { t: 'e', v: 0x17, f: 'Rules!A1' }],
	['has no saved result', { t: 'n', f: 'Rules!A1' }],
])('reports a formula that %s', async (_, cell) => {
	expect((await importMajorityCell(cell)).errors).toEqual([{ code: 'cellError' }]);
});

it('reports a formula whose saved result is empty', async () => {
	const workbook = replaceSheetXml(AGENDA, '</row></sheetData>', '<c r="C2"><f>A9</f><v/></c>$&');

	expect((await importWorkbook(workbook)).rows[0].errors).toEqual([{ code: 'cellError' }]);
});

it('skips a hidden sheet', async () => {
	const workbook = utils.book_new(utils.aoa_to_sheet([HEADER, ['Last year', 'Yes|No']]));
	utils.book_append_sheet(workbook, utils.aoa_to_sheet([HEADER, ['This year', 'Yes|No']]));
	utils.book_set_sheet_visibility(workbook, 0, utils.consts.SHEET_HIDDEN);

	const result = await importWorkbook(write(workbook, { type: 'array' }));

	expect(listValidTitles(result)).toEqual(['This year']);
});

it('applies a merged cell to each row that it spans', async () => {
	const workbook = createWorkbook([HEADER, ['One', 'a|b', '2/3'], ['Two', 'a|b']], {
		'!merges': [{ s: { r: 1, c: 2 }, e: { r: 2, c: 2 } }],
	});

	const { rows } = await importWorkbook(workbook);

	expect(rows[1].content.majorityRule).toBe('twoThirds');
});

it('rejects a sheet with one row more than the limit', async () => {
	const rows = Array(MAX_IMPORT_ROW_COUNT + 1).fill(['Adjourn', 'Yes|No']);

	expect((await importWorkbook(createWorkbook([HEADER, ...rows]))).fileError).toBe('too_many_rows');
});

describe('a workbook with thousands of rows', () => {
	const LONG_ROW_COUNT = 2_000;

	function createRows(createRow) {
		return Array.from({ length: LONG_ROW_COUNT }, (_, index) => createRow(index));
	}

	/** With shared strings, as Excel saves it. */
	function createWorkbookWithSheets(...sheets) {
		const workbook = utils.book_new();
		for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
		return new Uint8Array(write(workbook, { type: 'array', bookSST: true }));
	}

	const shortAgenda = [HEADER, ['Adjourn', 'Yes|No']];
	const longAgenda = [HEADER, ...createRows((index) => [`Motion ${index}`, 'Yes|No'])];
	const memberList = createRows((index) => [`Member ${index}`, index]);

	it.each([
		['on its only sheet', [longAgenda]],
		['below a title', [[['Annual meeting'], [], ...longAgenda]]],
		['after a cover sheet', [[['Instructions']], longAgenda]],
	])('is refused without parsing the last of the polls %s', async (_, sheets) => {
		// SheetJS throws on this row, because its shared string does not exist.
		const unreadableRow = '<row><c t="s"><v>999999</v></c></row>';
		const workbook = replaceSheetXml(
			createWorkbookWithSheets(...sheets),
			'</sheetData>',
			`${unreadableRow}$&`,
			sheets.length - 1,
		);

		expect((await importWorkbook(workbook)).fileError).toBe('too_many_rows');
	});

	it('is imported if they are formatted but empty', async () => {
		const emptyRows = createRows(
			(index) => `<row r="${index + 3}"><c r="A${index + 3}" s="0"/></row>`,
		);
		const workbook = replaceSheetXml(AGENDA, '</sheetData>', `${emptyRows.join('')}$&`);

		expect(listValidTitles(await importWorkbook(workbook))).toEqual(['Adjourn']);
	});

	it.each([
		['hold only spaces', [[...shortAgenda, ...createRows(() => [' '])]]],
		[
			'hold formulas with empty results',
			[[...shortAgenda, ...createRows(() => [{ t: 's', v: '', f: '""' }])]],
		],
		['are above the header', [[...memberList, ...shortAgenda]]],
		['are on an earlier sheet with no header', [memberList, shortAgenda]],
		['are polls on a later sheet', [shortAgenda, longAgenda]],
		[
			'are both above the header and on a later sheet',
			[[...memberList, ...shortAgenda], longAgenda],
		],
	])('is imported if they %s', async (_, sheets) => {
		const workbook = createWorkbookWithSheets(...sheets);

		expect(listValidTitles(await importWorkbook(workbook))).toEqual(['Adjourn']);
	});
});

it.each([
	['its dimension', /<dimension ref="[^"]*"/, `<dimension ref="${WHOLE_SHEET_RANGE}"`],
	['a merged cell', '</sheetData>', '$&<mergeCells><mergeCell ref="A2:XFD1048576"/></mergeCells>'],
	[
		'a hyperlink',
		'</sheetData>',
		`$&<hyperlinks><hyperlink ref="${WHOLE_SHEET_RANGE}" location="A1"/></hyperlinks>`,
	],
])('reads a sheet in which %s spans 17 billion cells', async (_, pattern, replacement) => {
	const workbook = replaceSheetXml(AGENDA, pattern, replacement);

	expect(listValidTitles(await importWorkbook(workbook))).toEqual(['Adjourn']);
});

it('rejects a zip bomb', async () => {
	expect((await importWorkbook(createZipBomb())).fileError).toBe('file_too_large');
});

it('rejects a zip bomb that understates its size', async () => {
	const uncompressedSizeOffset = 22;
	const archive = Buffer.from(createZipBomb());
	archive.writeUInt32LE(100, uncompressedSizeOffset);

	expect((await importWorkbook(archive)).fileError).toBe('file_too_large');
});

it.each([
	['a workbook that was cut short', AGENDA.subarray(0, AGENDA.length / 2)],
	['an archive that is not a workbook', zipSync({ 'word/document.xml': new Uint8Array(9) })],
])('reports %s as unreadable', async (_, bytes) => {
	expect((await importWorkbook(bytes)).fileError).toBe('unreadable_file');
});
