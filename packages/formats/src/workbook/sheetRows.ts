import { type CellObject, type Range, utils, type WorkSheet } from '@e965/xlsx';
import type { YieldControl } from '@hallvote/protocol';
import { forEachSlice } from '../task';

const CELLS_PER_SLICE = 200;

interface SheetCell {
	/** As a spreadsheet displays it. */
	text: string;
	isFormula: boolean;
	/** The formula failed, or its result was not saved. */
	isError: boolean;
}

export interface SheetRow {
	rowNumber: number;
	/** The non-blank cells, by column index. */
	cells: Map<number, SheetCell>;
}

function readCell(cell: CellObject): SheetCell {
	const isFormula = cell.f !== undefined;
	const hasValue = cell.t !== 'z' && cell.v !== undefined;
	return {
		text: cell.w ?? String(cell.v ?? ''),
		isFormula,
		isError: cell.t === 'e' || (isFormula && !hasValue),
	};
}

/** A cell that is merged down several rows applies to each of them, but only the first stores it. */
function fillMergedCells(rowsByIndex: Map<number, SheetRow>, ranges: Range[]): void {
	const mergedCells = new Set<SheetCell | undefined>();
	for (const { s: start, e: end } of ranges) {
		const cell = rowsByIndex.get(start.r)?.cells.get(start.c);
		if (!cell) continue;
		mergedCells.add(cell);
		for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex++) {
			const row = rowsByIndex.get(rowIndex);
			// Overlapping ranges are malformed, and filling them would take quadratic time.
			if (!row || mergedCells.has(row.cells.get(start.c))) break;
			row.cells.set(start.c, cell);
		}
	}
}

/**
 * Returns the non-blank rows. It visits only the cells that exist, since the range that a sheet
 * declares can hold billions.
 */
export async function collectSheetRows(
	sheet: WorkSheet,
	yieldControl: YieldControl,
): Promise<SheetRow[]> {
	const rowsByIndex = new Map<number, SheetRow>();
	await forEachSlice(Object.keys(sheet), CELLS_PER_SLICE, { yieldControl }, (keys) => {
		for (const address of keys.filter((key) => !key.startsWith('!'))) {
			const cell = readCell(sheet[address]);
			if (cell.text.trim() === '' && !cell.isError) continue;
			const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
			const row = rowsByIndex.get(rowIndex) ?? { rowNumber: rowIndex + 1, cells: new Map() };
			row.cells.set(columnIndex, cell);
			rowsByIndex.set(rowIndex, row);
		}
	});
	fillMergedCells(rowsByIndex, sheet['!merges'] ?? []);
	return Array.from(rowsByIndex.values());
}
