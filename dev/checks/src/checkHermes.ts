import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { runOnHermes } from './hermes/runOnHermes';
import type { MeetingReport } from './meeting/runMeeting';

const entryFile = fileURLToPath(new URL('meeting/runMeeting.ts', import.meta.url));
const report = await runOnHermes<MeetingReport>(entryFile);

assert.deepEqual(report, {
	pollTitle: '¿Aprobar el presupuesto? 🗳️',
	voterCount: 2,
	delivery: 'counted',
	chatTexts: ['Sí, señoría'],
	voterCountAfterRestart: 2,
	exportedExtensions: ['xlsx', 'csv', 'json', 'txt'],
	// The workbook is parsed in full before its columns are found not to be an agenda's.
	workbookImportError: 'missing_header',
	pdfHeaders: ['%PDF-', '%PDF-'],
	programmingErrors: [],
} satisfies MeetingReport);
console.log('hermes: created, imported, voted, tallied, restarted, exported and wrote both PDFs');
