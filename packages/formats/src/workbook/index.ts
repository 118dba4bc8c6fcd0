export * from './readWorkbook';
export { WorkbookTooLargeError } from './sanitizeArchive';
export type { SheetRow } from './sheetRows';
