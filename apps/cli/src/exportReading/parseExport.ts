import { escapeCsvCell } from '@hallvote/formats/export';
import { isWorkbook } from '@hallvote/formats/workbook';
import type { ParsedExport } from './ParsedExport';
import { parseJsonExport } from './parseJsonExport';
import { parseTableExport } from './parseTableExport';
import { readCsvTables } from './readCsvTables';
import { readWorkbookTables } from './readWorkbookTables';

/** @throws InputError if `bytes` is not a well-formed JSON, CSV or Excel export. */
export async function parseExport(bytes: Uint8Array): Promise<ParsedExport> {
	if (isWorkbook(bytes)) return parseTableExport(await readWorkbookTables(bytes), String);
	const text = new TextDecoder().decode(bytes);
	return text.trimStart().startsWith('{')
		? parseJsonExport(text)
		: parseTableExport(readCsvTables(text), escapeCsvCell);
}
