import { readWorkbook, type SheetRow, WorkbookTooLargeError } from '@hallvote/formats/workbook';
import { InputError } from '../InputError';
import { MAX_EXPORT_FILE_BYTES } from './ParsedExport';
import type { StatedRow, StatedTable } from './parseTableExport';

function convertRow(row: SheetRow, sheetIndex: number): StatedRow {
	const cells: string[] = [];
	for (const [columnIndex, cell] of row.cells) {
		// A spreadsheet shows a formula's new result, not the saved one that would be checked here.
		if (cell.isFormula) {
			throw new InputError(
				`row ${row.rowNumber} of sheet ${sheetIndex + 1} has a formula, which no export contains`,
			);
		}
		cells[columnIndex] = cell.text;
	}
	return { rowNumber: row.rowNumber, cells };
}

/** Returns the text that each sheet displays, so that a number format cannot disguise a value. */
export async function readWorkbookTables(bytes: Uint8Array): Promise<StatedTable[]> {
	const sheets = await readWorkbook(bytes, MAX_EXPORT_FILE_BYTES, async () => {}).catch((error) => {
		const isTooLarge = error instanceof WorkbookTooLargeError;
		throw new InputError(isTooLarge ? error.message : 'the file is not a readable Excel workbook');
	});
	return sheets.map(({ rows }, sheetIndex) => rows.map((row) => convertRow(row, sheetIndex)));
}
