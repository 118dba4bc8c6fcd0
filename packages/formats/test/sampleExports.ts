/// <reference types="node" />
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExportFormat } from '../src';

/** Returns the export of `holdSampleMeeting` in format version 1. Every later release must verify it. */
export function readSampleExport(format: ExportFormat): Uint8Array {
	return new Uint8Array(readFileSync(join(__dirname, 'fixtures', `export-v1.${format}`)));
}
