import type { YieldControl } from '@hallvote/protocol';
import { readWorkbook } from '../workbook/readWorkbook';
import { WorkbookTooLargeError } from '../workbook/sanitizeArchive';
import type { PollRecord } from './fields';
import { FileRejectedError } from './ImportResult';
import { MAX_WORKBOOK_XML_BYTES } from './limits';
import { findTable, readTableRecord } from './tableRecords';

/** Reads the first visible sheet that has a header. */
export async function readWorkbookRecords(
	bytes: Uint8Array,
	yieldControl: YieldControl,
): Promise<PollRecord[]> {
	const sheets = await readWorkbook(bytes, MAX_WORKBOOK_XML_BYTES, yieldControl).catch((error) => {
		const isTooLarge = error instanceof WorkbookTooLargeError;
		throw new FileRejectedError(isTooLarge ? 'file_too_large' : 'unreadable_file');
	});
	for (const { rows } of sheets.filter(({ isHidden }) => !isHidden)) {
		const table = await findTable(rows, yieldControl);
		if (table) return table.dataRows.map((row) => readTableRecord(table, row));
	}
	throw new FileRejectedError('missing_header');
}
