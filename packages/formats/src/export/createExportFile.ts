import { createOutputFile, type OutputFile } from '../outputFile';
import { createSubtask, type TaskControl } from '../task';
import { buildExportDocument } from './buildExportDocument';
import type { ExportDocument } from './ExportDocument';
import type { ExportSource } from './ExportSource';
import { buildExportTables } from './exportTables';
import { buildVoteList } from './voteList';
import { writeCsv } from './writeCsv';
import { writeJson } from './writeJson';
import { type MinutesLabels, writeMinutes } from './writeMinutes';
import { writeWorkbook } from './writeWorkbook';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'json', 'txt'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
type VerifiableFormat = Exclude<ExportFormat, 'txt'>;

/** Only plain text is translated. The other formats are the same in every language. */
type ExportRequest = { format: VerifiableFormat } | { format: ExportFormat; labels: MinutesLabels };

/** The approximate share of an export's time that hashing and sorting the votes takes. */
const VOTE_LIST_TIME_SHARES: Record<VerifiableFormat, number> = { xlsx: 0.15, csv: 0.4, json: 0.5 };

export function writeExportDocument(
	document: ExportDocument,
	format: VerifiableFormat,
	task: TaskControl,
): Promise<Uint8Array> {
	switch (format) {
		case 'xlsx':
			return writeWorkbook(buildExportTables(document), task);
		case 'csv':
			return writeCsv(buildExportTables(document), task);
		case 'json':
			return writeJson(document, task);
	}
}

async function writeVerifiableExport(
	source: ExportSource,
	format: VerifiableFormat,
	task: TaskControl,
): Promise<Uint8Array> {
	const voteListShare = VOTE_LIST_TIME_SHARES[format];
	const votes = await buildVoteList(source, createSubtask(task, 0, voteListShare));
	const document = buildExportDocument(source, votes);
	await task.yieldControl();
	return writeExportDocument(document, format, createSubtask(task, voteListShare, 1));
}

/** In the phone's time zone, since an evening meeting can be on the next day in UTC. */
function formatLocalDate(timestamp: number): string {
	const date = new Date(timestamp);
	return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
		.map((part) => String(part).padStart(2, '0'))
		.join('-');
}

/** The file is named after its poll or, if it holds several, after the group. */
export async function createExportFile(
	source: ExportSource,
	request: ExportRequest,
	task: TaskControl,
): Promise<OutputFile> {
	const bytes =
		request.format === 'txt'
			? await writeMinutes(source, request.labels, task)
			: await writeVerifiableExport(source, request.format, task);
	task.onProgress?.(1);

	const onlyPoll = source.polls.length === 1 ? source.polls[0] : undefined;
	const subject = onlyPoll?.poll.definition.title ?? source.group.name;
	return createOutputFile([subject, formatLocalDate(source.exportedAt)], request.format, bytes);
}
