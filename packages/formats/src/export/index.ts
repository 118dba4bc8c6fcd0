export { buildExportDocument } from './buildExportDocument';
export * from './createExportFile';
export * from './ExportDocument';
export * from './ExportSource';
export * from './exportTables';
export { escapeCsvCell } from './writeCsv';
export type { MinutesLabels } from './writeMinutes';
