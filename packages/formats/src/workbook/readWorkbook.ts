import { read } from '@e965/xlsx';
import { toHex, type YieldControl } from '@hallvote/protocol';
import { sanitizeArchive } from './sanitizeArchive';
import { collectSheetRows, type SheetRow } from './sheetRows';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const SIGNATURE_BYTES = 4;

interface Sheet {
	isHidden: boolean;
	rows: SheetRow[];
}

function getSignature(bytes: Uint8Array): string {
	return toHex(bytes.subarray(0, SIGNATURE_BYTES));
}

export function isWorkbook(bytes: Uint8Array): boolean {
	return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(getSignature(bytes));
}

/**
 * Returns the sheets of an .xlsx or .xls file.
 * @throws WorkbookTooLargeError if its XML inflates to more than `maxXmlBytes`.
 * @throws Error if it is malformed or encrypted.
 */
export async function readWorkbook(
	bytes: Uint8Array,
	maxXmlBytes: number,
	yieldControl: YieldControl,
): Promise<Sheet[]> {
	const isArchive = getSignature(bytes) === ZIP_SIGNATURE;
	const safeBytes = isArchive ? await sanitizeArchive(bytes, maxXmlBytes, yieldControl) : bytes;
	await yieldControl();
	// Without stubs, a formula whose result was not saved would pass for an empty cell.
	const workbook = read(safeBytes, { type: 'array', cellHTML: false, sheetStubs: true });
	const sheets: Sheet[] = [];
	for (const [sheetIndex, sheetName] of workbook.SheetNames.entries()) {
		const sheet = workbook.Sheets[sheetName];
		if (!sheet) throw new Error(`sheet ${sheetName} is malformed`);
		const isHidden = Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden);
		sheets.push({ isHidden, rows: await collectSheetRows(sheet, yieldControl) });
	}
	return sheets;
}
