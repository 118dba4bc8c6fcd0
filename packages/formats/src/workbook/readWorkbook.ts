import { read, utils } from '@e965/xlsx';
import { toHex, type YieldControl } from '@hallvote/protocol';
import { zipSync } from 'fflate';
import { sanitizeArchive, type WorkbookParts } from './sanitizeArchive';
import { collectSheetRows, type SheetRow } from './sheetRows';
import { truncateSheets } from './truncateSheets';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const SIGNATURE_BYTES = 4;

interface Sheet {
	isHidden: boolean;
	rows: SheetRow[];
	/** The last row that has a cell, blank or not. */
	lastRowNumber: number;
}

/** Both methods throw if the workbook is malformed or encrypted. */
export interface WorkbookReader {
	readSheets(): Promise<Sheet[]>;
	/**
	 * Reads the first `rowCount` rows with a value of each sheet. Returns no sheets for an .xls file,
	 * or if no sheet has that many.
	 */
	readTruncatedSheets(rowCount: number): Promise<Sheet[]>;
}

function getSignature(bytes: Uint8Array): string {
	return toHex(bytes.subarray(0, SIGNATURE_BYTES));
}

export function isWorkbook(bytes: Uint8Array): boolean {
	return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(getSignature(bytes));
}

async function parseSheets(bytes: Uint8Array, yieldControl: YieldControl): Promise<Sheet[]> {
	await yieldControl();
	const workbook = read(bytes, {
		type: 'array',
		cellHTML: false,
		// Without stubs, a formula whose result was not saved would pass for an empty cell.
		sheetStubs: true,
		// Takes `!ref` from the cells, and not from the range that the sheet declares.
		nodim: true,
	});
	const sheets: Sheet[] = [];
	for (const [sheetIndex, sheetName] of workbook.SheetNames.entries()) {
		const sheet = workbook.Sheets[sheetName];
		if (!sheet) throw new Error(`sheet ${sheetName} is malformed`);
		sheets.push({
			isHidden: Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
			rows: await collectSheetRows(sheet, yieldControl),
			lastRowNumber: utils.decode_range(sheet['!ref'] ?? 'A1').e.r + 1,
		});
	}
	return sheets;
}

async function parseParts(parts: WorkbookParts, yieldControl: YieldControl): Promise<Sheet[]> {
	await yieldControl();
	return parseSheets(zipSync(parts, { level: 0 }), yieldControl);
}

/**
 * Opens an .xlsx or .xls file.
 * @throws WorkbookTooLargeError if its XML inflates to more than `maxXmlBytes`.
 * @throws Error if its archive is malformed.
 */
export async function openWorkbook(
	bytes: Uint8Array,
	maxXmlBytes: number,
	yieldControl: YieldControl,
): Promise<WorkbookReader> {
	if (getSignature(bytes) !== ZIP_SIGNATURE) {
		return {
			readSheets: () => parseSheets(bytes, yieldControl),
			readTruncatedSheets: async () => [],
		};
	}
	const parts = await sanitizeArchive(bytes, maxXmlBytes, yieldControl);
	return {
		readSheets: () => parseParts(parts, yieldControl),
		async readTruncatedSheets(rowCount) {
			const truncatedParts = await truncateSheets(parts, rowCount, yieldControl);
			return truncatedParts ? parseParts(truncatedParts, yieldControl) : [];
		},
	};
}

/** Returns all sheets. It throws what `openWorkbook` and `readSheets` throw. */
export async function readWorkbook(
	bytes: Uint8Array,
	maxXmlBytes: number,
	yieldControl: YieldControl,
): Promise<Sheet[]> {
	return (await openWorkbook(bytes, maxXmlBytes, yieldControl)).readSheets();
}
