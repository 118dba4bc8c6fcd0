import { accessSync, constants } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import {
	createExportFile,
	EXPORT_FORMATS,
	type ExportFormat,
	type ExportSource,
} from '@hallvote/formats/export';
import { TEST_MINUTES_LABELS } from '@hallvote/formats/test/minutesLabels';
import { UNINTERRUPTED_TASK } from '@hallvote/formats/test/tasks';

export interface ExportTarget {
	path: string;
	format: ExportFormat;
}

/** Fails before a long run, not after it, if the export could not be written. */
export function parseExportTarget(path: string): ExportTarget {
	const format = EXPORT_FORMATS.find((name) => extname(path).toLowerCase() === `.${name}`);
	if (!format) throw new Error(`Expected one of the extensions ${EXPORT_FORMATS.join(', ')}.`);
	accessSync(dirname(path), constants.W_OK);
	return { path, format };
}

export async function writeExportFile(target: ExportTarget, source: ExportSource): Promise<void> {
	const request = { format: target.format, labels: TEST_MINUTES_LABELS };
	const { bytes } = await createExportFile(source, request, UNINTERRUPTED_TASK);
	await writeFile(target.path, bytes);
}
