import type { YieldControl } from '@hallvote/protocol';
import { type FieldName, type PollRecord, selectFields } from './fields';
import { FileRejectedError } from './ImportResult';
import { MAX_IMPORT_ROW_COUNT } from './limits';

/** A wider row is not searched for field names, which bounds the time that one row takes. */
const MAX_HEADER_CELL_COUNT = 1_000;

export interface TableCell {
	text: string;
	isError?: boolean;
}

/** A non-blank row of a sheet or of delimited text. */
export interface TableRow {
	rowNumber: number;
	/** The non-blank cells, by column index. */
	cells: Map<number, TableCell>;
}

interface Table<Row extends TableRow> {
	header: Row;
	columnIndexes: Map<FieldName, number>;
	dataRows: Row[];
}

/** Returns undefined if no row names both a title column and an options column. */
export async function findTable<Row extends TableRow>(
	rows: Row[],
	yieldControl: YieldControl,
): Promise<Table<Row> | undefined> {
	for (const [rowIndex, header] of rows.entries()) {
		if (header.cells.size < 2 || header.cells.size > MAX_HEADER_CELL_COUNT) continue;
		await yieldControl();
		const columnIndexes = selectFields(
			Array.from(header.cells, ([columnIndex, { text }]) => [text, columnIndex]),
		);
		if (!columnIndexes.has('title') || !columnIndexes.has('options')) continue;

		const dataRows = rows.slice(rowIndex + 1);
		if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw new FileRejectedError('too_many_rows');
		return { header, columnIndexes, dataRows };
	}
	return undefined;
}

export function readTableRecord(table: Table<TableRow>, row: TableRow): PollRecord {
	const record: PollRecord = { rowNumber: row.rowNumber, fields: {} };
	for (const [fieldName, columnIndex] of table.columnIndexes) {
		const cell = row.cells.get(columnIndex);
		record.fields[fieldName] = cell?.text.trim();
		if (cell?.isError) record.syntaxError = { code: 'cellError' };
	}
	return record;
}
