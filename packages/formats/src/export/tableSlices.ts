import type { Cell } from '../csv';
import type { TaskControl } from '../task';
import type { ExportTable } from './exportTables';

/** Slices are measured in characters, because one admin event can be as long as 300 votes. */
const MIN_SLICE_CHARACTERS = 8_000;

export interface TableSlice {
	table: ExportTable;
	tableIndex: number;
	/** The first slice of a table starts with its header, at index 0. */
	startIndex: number;
	rows: Cell[][];
	isLast: boolean;
}

function countCharacters(row: Cell[]): number {
	return row.reduce<number>((sum, cell) => sum + String(cell).length, 0);
}

/** Calls `writeSlice` at least once for each table, in order, and yields control after each call. */
export async function forEachTableSlice(
	tables: ExportTable[],
	task: TaskControl,
	writeSlice: (slice: TableSlice) => void,
): Promise<void> {
	const totalRowCount = tables.reduce((sum, table) => sum + 1 + table.rowCount, 0);
	let writtenRowCount = 0;
	for (const [tableIndex, table] of tables.entries()) {
		let rows: Cell[][] = [];
		let characterCount = 0;
		for (let index = 0; index <= table.rowCount; index++) {
			const row = index === 0 ? table.columns : table.getRow(index - 1);
			rows.push(row);
			characterCount += countCharacters(row);
			const isLast = index === table.rowCount;
			if (characterCount < MIN_SLICE_CHARACTERS && !isLast) continue;

			writeSlice({ table, tableIndex, startIndex: index + 1 - rows.length, rows, isLast });
			writtenRowCount += rows.length;
			task.onProgress?.(writtenRowCount / totalRowCount);
			await task.yieldControl();
			rows = [];
			characterCount = 0;
		}
	}
}
