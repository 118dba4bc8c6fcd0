import type { YieldControl } from '@hallvote/protocol';
import Papa from 'papaparse';
import { forEachSlice } from '../task';
import type { PollRecord } from './fields';
import { FileRejectedError, type ImportRowError } from './ImportResult';
import { MAX_PARSED_ROW_COUNT } from './limits';
import { findTable, readTableRecord, type TableCell, type TableRow } from './tableRecords';

const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_DIRECTIVE = /^"?sep=([,;\t])"?[,;\t ]*\n/i;
const NON_BLANK_CHARACTER = /[^\s,;"]/;
/** People type a space after a delimiter, and the parser then takes the quotes as text. */
const INDENTED_QUOTED_CELL = /^ +"([^"]*(?:""[^"]*)*)" *$/;
const ROWS_PER_SLICE = 100;

interface DelimitedRow extends TableRow {
	/** Blank cells included. */
	columnCount: number;
	hasQuoteError: boolean;
}

function collectCells(texts: string[]): Map<number, TableCell> {
	const cells = new Map<number, TableCell>();
	texts.forEach((parsedText, columnIndex) => {
		const text = INDENTED_QUOTED_CELL.exec(parsedText)?.[1]?.replace(/""/g, '"') ?? parsedText;
		if (text.trim() !== '') cells.set(columnIndex, { text });
	});
	return cells;
}

async function collectRows(
	{ data, errors }: Papa.ParseResult<string[]>,
	yieldControl: YieldControl,
): Promise<DelimitedRow[]> {
	const errorRowIndexes = new Set(errors.map((error) => error.row));
	const rows: DelimitedRow[] = [];
	await forEachSlice(data, ROWS_PER_SLICE, { yieldControl }, (slice, startIndex) => {
		const sliceRows = slice.map((texts, offset) => ({
			rowNumber: startIndex + offset + 1,
			cells: collectCells(texts),
			columnCount: texts.length,
			hasQuoteError: errorRowIndexes.has(startIndex + offset),
		}));
		rows.push(...sliceRows.filter((row) => row.cells.size > 0));
	});
	return rows;
}

function findSyntaxError(row: DelimitedRow, header: DelimitedRow): ImportRowError | undefined {
	if (row.hasQuoteError) return { code: 'quoteUnbalanced' };
	// An unquoted delimiter has split a cell, so the cells that have a column are cut or shifted.
	const hasExtraCell = Array.from(row.cells.keys()).some((index) => index >= header.columnCount);
	return hasExtraCell ? { code: 'tooManyCells' } : undefined;
}

/** Without a `sep=` line, the delimiter is the one that yields a header. */
export async function readDelimitedRecords(
	fileText: string,
	yieldControl: YieldControl,
): Promise<PollRecord[]> {
	const normalizedText = fileText.replace(/\r\n?/g, '\n');
	const [directive = '', declaredDelimiter] = SEPARATOR_DIRECTIVE.exec(normalizedText) ?? [];
	const text = normalizedText.slice(directive.length);

	for (const delimiter of declaredDelimiter ? [declaredDelimiter] : DELIMITERS) {
		await yieldControl();
		const parseResult = Papa.parse<string[]>(text, {
			delimiter,
			newline: '\n',
			preview: MAX_PARSED_ROW_COUNT,
			// Fast mode splits the whole text before it applies `preview`.
			fastMode: false,
		});
		const table = await findTable(await collectRows(parseResult, yieldControl), yieldControl);
		if (!table) continue;

		if (NON_BLANK_CHARACTER.test(text.slice(parseResult.meta.cursor))) {
			throw new FileRejectedError('too_many_rows');
		}
		return table.dataRows.map((row) => ({
			...readTableRecord(table, row),
			syntaxError: findSyntaxError(row, table.header),
		}));
	}
	throw new FileRejectedError('missing_header');
}
