import type { YieldControl } from '@hallvote/protocol';
import { openWorkbook, type WorkbookReader } from '../workbook/readWorkbook';
import { WorkbookTooLargeError } from '../workbook/sanitizeArchive';
import type { PollRecord } from './fields';
import { FileRejectedError } from './ImportResult';
import { MAX_IMPORT_ROW_COUNT, MAX_WORKBOOK_XML_BYTES } from './limits';
import { findTable, readTableRecord } from './tableRecords';

/** Enough to exceed the row limit, with the header and some rows above it. */
const LEADING_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 50;

function rejectWorkbook(error: unknown): never {
	const isTooLarge = error instanceof WorkbookTooLargeError;
	throw new FileRejectedError(isTooLarge ? 'file_too_large' : 'unreadable_file');
}

/**
 * Lets `findTable` throw `too_many_rows` if the leading rows already prove it, because SheetJS
 * blocks the thread for as long as it parses.
 */
async function checkRowLimit(workbook: WorkbookReader, yieldControl: YieldControl): Promise<void> {
	const sheets = await workbook.readTruncatedSheets(LEADING_ROW_COUNT).catch(rejectWorkbook);
	for (const { rows, lastRowNumber } of sheets.filter(({ isHidden }) => !isHidden)) {
		const table = await findTable(rows, yieldControl);
		// A truncated sheet can have its header further down, and then no later sheet is imported.
		if (table || lastRowNumber >= LEADING_ROW_COUNT) return;
	}
}

/** Reads the first visible sheet that has a header. */
export async function readWorkbookRecords(
	bytes: Uint8Array,
	yieldControl: YieldControl,
): Promise<PollRecord[]> {
	const workbook = await openWorkbook(bytes, MAX_WORKBOOK_XML_BYTES, yieldControl).catch(
		rejectWorkbook,
	);
	await checkRowLimit(workbook, yieldControl);
	const sheets = await workbook.readSheets().catch(rejectWorkbook);
	for (const { rows } of sheets.filter(({ isHidden }) => !isHidden)) {
		const table = await findTable(rows, yieldControl);
		if (table) return table.dataRows.map((row) => readTableRecord(table, row));
	}
	throw new FileRejectedError('missing_header');
}
