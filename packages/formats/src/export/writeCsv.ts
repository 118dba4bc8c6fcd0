import { encodeUtf8 } from '@hallvote/protocol';
import { concatChunks } from '../concatChunks';
import { BYTE_ORDER_MARK, type Cell, CSV_LINE_ENDING, formatCsvRows } from '../csv';
import type { TaskControl } from '../task';
import type { ExportTable } from './exportTables';
import { forEachTableSlice } from './tableSlices';

const FORMULA_START = /^[\s"]*[=+\-@＝＋－＠]/;
// Where the list separator is a semicolon, Excel starts a new cell after one, even inside quotes.
const FORMULA_AFTER_SEMICOLON = /;(?="*[=+\-@＝＋－＠])/g;

/** Puts an apostrophe before text that a spreadsheet would evaluate as a formula. */
export function escapeCsvCell(cell: Cell): string {
	const text = String(cell).replace(FORMULA_AFTER_SEMICOLON, ";'");
	return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Writes the tables one below the other, with a blank line between them. */
export async function writeCsv(tables: ExportTable[], task: TaskControl): Promise<Uint8Array> {
	const chunks = [encodeUtf8(BYTE_ORDER_MARK)];
	await forEachTableSlice(tables, task, ({ tableIndex, startIndex, rows }) => {
		const separator = tableIndex > 0 && startIndex === 0 ? CSV_LINE_ENDING : '';
		chunks.push(encodeUtf8(separator + formatCsvRows(rows.map((row) => row.map(escapeCsvCell)))));
	});
	return concatChunks(chunks);
}
