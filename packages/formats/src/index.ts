export { buildExportDocument } from './export/buildExportDocument';
export * from './export/createExportFile';
export * from './export/ExportDocument';
export * from './export/ExportSource';
export * from './export/exportTables';
export { escapeCsvCell } from './export/writeCsv';
export type { MinutesLabels } from './export/writeMinutes';
export * from './import/importPolls';
export type {
	ImportFileError,
	ImportResult,
	ImportRow,
	ImportRowError,
} from './import/ImportResult';
export { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from './import/limits';
export * from './import/sampleFile';
export type { OutputFile } from './outputFile';
export * from './pdf/credentialSlips';
export * from './pdf/invitePoster';
export type { TaskControl } from './task';
export * from './workbook/readWorkbook';
export { WorkbookTooLargeError } from './workbook/sanitizeArchive';
export type { SheetRow } from './workbook/sheetRows';
