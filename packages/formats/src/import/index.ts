export * from './importPolls';
export type { ImportFileError, ImportResult, ImportRow, ImportRowError } from './ImportResult';
export { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from './limits';
export * from './sampleFile';
