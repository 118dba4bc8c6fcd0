import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { YieldControl } from '@hallvote/protocol';
import { forEachSlice, type TaskControl } from '../task';
import { isWorkbook } from '../workbook/readWorkbook';
import { readDelimitedRecords } from './delimitedRecords';
import type { PollRecord } from './fields';
import { FileRejectedError, type ImportResult, type ImportRow } from './ImportResult';
import { readJsonRecords } from './jsonRecords';
import { MAX_IMPORT_FILE_BYTES } from './limits';
import { parsePollRecord } from './parsePollRecord';
import { readWorkbookRecords } from './workbookRecords';

const RECORDS_PER_SLICE = 5;
const BINARY_FILE_NAME = /\.(?:xlsx|pdf|png|jpe?g|heic)$/i;
const JSON_FILE_NAME = /\.json$/i;
/** Stricter than a first bracket, with which a title row such as "[Draft] Agenda" also starts. */
const JSON_START = /^\s*(?:\[\s*)?\{\s*"/;

export interface ImportFile {
	fileName: string;
	bytes: Uint8Array;
}

function decodeText(bytes: Uint8Array): string {
	const text = legacyHookDecode(bytes);
	// U+FFFD replaces malformed bytes. U+0000 comes from UTF-16 without a byte order mark.
	if (text.includes('\ufffd') || text.includes('\0')) {
		throw new FileRejectedError('unsupported_encoding');
	}
	return text;
}

async function readRecords(
	{ fileName, bytes }: ImportFile,
	yieldControl: YieldControl,
): Promise<PollRecord[]> {
	if (bytes.length > MAX_IMPORT_FILE_BYTES) throw new FileRejectedError('file_too_large');
	if (isWorkbook(bytes)) return readWorkbookRecords(bytes, yieldControl);
	if (BINARY_FILE_NAME.test(fileName)) throw new FileRejectedError('unreadable_file');

	const text = decodeText(bytes);
	if (text.trim() === '') return [];
	await yieldControl();
	const isJson = JSON_FILE_NAME.test(fileName) || JSON_START.test(text);
	return isJson ? readJsonRecords(text) : readDelimitedRecords(text, yieldControl);
}

/** Reads polls from a workbook, delimited text or JSON. Bad input is reported, never thrown. */
export async function importPolls(file: ImportFile, task: TaskControl): Promise<ImportResult> {
	let records: PollRecord[];
	try {
		records = await readRecords(file, task.yieldControl);
	} catch (error) {
		if (error instanceof FileRejectedError) return { fileError: error.code, rows: [] };
		throw error;
	}

	const rows: ImportRow[] = [];
	await forEachSlice(records, RECORDS_PER_SLICE, task, (slice) => {
		rows.push(...slice.map(parsePollRecord));
	});
	return { fileError: rows.length === 0 ? 'no_rows' : null, rows };
}
