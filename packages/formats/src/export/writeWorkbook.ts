import { encodeUtf8 } from '@hallvote/protocol';
import { Zip, ZipDeflate } from 'fflate';
import { concatChunks } from '../concatChunks';
import type { TaskControl } from '../task';
import type { ExportTable } from './exportTables';
import { forEachTableSlice, type TableSlice } from './tableSlices';
import {
	formatPackageParts,
	formatRow,
	formatSheetStart,
	getSheetPartName,
	SHEET_END_XML,
} from './workbookXml';

// Even level 1 doubles the time of an export on Hermes. The parts are DEFLATE streams all the same,
// because some readers refuse a stored part whose size follows its data.
const COMPRESSION_LEVEL = 0;
const MAX_COLUMN_WIDTH_CHARACTERS = 60;
const COLUMN_PADDING_CHARACTERS = 3;

function measureColumnWidths({ table, rows }: TableSlice): number[] {
	return table.columns.map((_, columnIndex) => {
		const maxLength = Math.max(...rows.map((row) => String(row[columnIndex]).length));
		return Math.min(maxLength + COLUMN_PADDING_CHARACTERS, MAX_COLUMN_WIDTH_CHARACTERS);
	});
}

function formatSlice(slice: TableSlice): string {
	const { startIndex, rows, isLast } = slice;
	return [
		startIndex === 0 ? formatSheetStart(measureColumnWidths(slice)) : '',
		...rows.map((row, offset) => formatRow(row, startIndex + offset)),
		isLast ? SHEET_END_XML : '',
	].join('');
}

/**
 * Writes one sheet per table. SheetJS writes a workbook only in one call, which blocks Hermes for
 * seconds, so the XML is streamed into the archive here.
 */
export async function writeWorkbook(tables: ExportTable[], task: TaskControl): Promise<Uint8Array> {
	const chunks: Uint8Array[] = [];
	const archive = new Zip((error, chunk) => {
		if (error) throw error;
		chunks.push(chunk);
	});

	function addPart(partName: string): ZipDeflate {
		const part = new ZipDeflate(partName, { level: COMPRESSION_LEVEL });
		archive.add(part);
		return part;
	}

	for (const [partName, xml] of formatPackageParts(tables.map((table) => table.name))) {
		addPart(partName).push(encodeUtf8(xml), true);
		await task.yieldControl();
	}
	let sheetPart: ZipDeflate;
	await forEachTableSlice(tables, task, (slice) => {
		if (slice.startIndex === 0) sheetPart = addPart(getSheetPartName(slice.tableIndex));
		sheetPart.push(encodeUtf8(formatSlice(slice)), slice.isLast);
	});
	archive.end();
	return concatChunks(chunks);
}
