// Metro defers loading a library until a named import of it is used. So that the app starts without
// SheetJS and the PDF libraries, no module here imports their default or uses them while it loads.
export * from './export';
export * from './import';
export type { OutputFile } from './outputFile';
export * from './pdf/credentialSlips';
export * from './pdf/invitePoster';
export type { TaskControl } from './task';
