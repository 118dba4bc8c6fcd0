export * from './export/ExportSource';
