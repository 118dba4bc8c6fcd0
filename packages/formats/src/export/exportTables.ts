import { encodeUtf8, MAX_ENVELOPE_BODY_BYTES, toHex } from '@hallvote/protocol';
import type { Cell } from '../csv';
import { computePercent } from './buildExportDocument';
import type { ExportDocument, ExportedAdminEvent, ExportedPoll } from './ExportDocument';

/** An Excel cell holds 32,767 characters, so a longer payload continues in the next column. */
const MAX_PAYLOAD_CELL_LENGTH = 32_000;

export const PAYLOAD_COLUMNS: string[] = Array.from(
	{ length: Math.ceil((2 * MAX_ENVELOPE_BODY_BYTES) / MAX_PAYLOAD_CELL_LENGTH) },
	(_, index) => `payload${index + 1}`,
);

/** In the order of the sheets of a workbook, and of the blocks of a CSV file. */
export const EXPORT_TABLE_NAMES = ['Results', 'Polls', 'Group', 'Votes', 'AdminEvents'] as const;

export type ExportTableName = (typeof EXPORT_TABLE_NAMES)[number];

const COLUMNS: Record<ExportTableName, string[]> = {
	Results: ['title', 'kind', 'label', 'count', 'percentOfBase', 'status', 'pollId', 'optionId'],
	Polls: [
		'title',
		'status',
		'outcome',
		'winner',
		'majorityRule',
		'majorityBase',
		'majorityBaseCount',
		'abstainCount',
		'voterCount',
		'quorum',
		'credentialCount',
		'turnoutPercent',
		'lateVoteCount',
		'allowWriteIn',
		'allowAbstain',
		'openedAt',
		'closedAt',
		'publishedAt',
		'pollId',
	],
	Group: [
		'formatVersion',
		'groupName',
		'exportedAt',
		'creatorFingerprint',
		'groupId',
		'creatorKey',
	],
	Votes: [
		'pollId',
		'voterHash',
		'kind',
		'value',
		'seq',
		'ts',
		'sig',
		'pubKey',
		'status',
		'valueHex',
		'credentialSig',
	],
	AdminEvents: ['type', 'pubKey', 'sig', ...PAYLOAD_COLUMNS],
};

type TableRecord = Record<string, unknown>;

export interface ExportTable {
	name: ExportTableName;
	columns: string[];
	/** The header is not counted. */
	rowCount: number;
	/** Builds rows on demand, so that a large table can be written in slices. */
	getRow(rowIndex: number): Cell[];
}

function formatCell(value: unknown): Cell {
	return typeof value === 'number' ? value : String(value ?? '');
}

function createTable<Item>(
	name: ExportTableName,
	items: Item[],
	buildRecord: (item: Item) => TableRecord,
): ExportTable {
	const columns = COLUMNS[name];
	return {
		name,
		columns,
		rowCount: items.length,
		getRow: (rowIndex) => {
			const record = buildRecord(items[rowIndex] as Item);
			return columns.map((column) => formatCell(record[column]));
		},
	};
}

function buildResultRecords(poll: ExportedPoll): TableRecord[] {
	const { id: pollId, title, status } = poll;
	const buildRecord = (kind: string, count: number, label = '', optionId = ''): TableRecord => {
		const percentOfBase = kind === 'abstain' ? null : computePercent(count, poll.majorityBaseCount);
		return { title, kind, label, count, percentOfBase, status, pollId, optionId };
	};
	return [
		...poll.options.map(({ id, label, count }) => buildRecord('option', count, label, id)),
		...poll.writeIns.map(({ text, count }) => buildRecord('writein', count, text)),
		...(poll.allowAbstain ? [buildRecord('abstain', poll.abstainCount)] : []),
	];
}

function buildAdminEventRecord({ payload, ...event }: ExportedAdminEvent): TableRecord {
	const payloadCells = PAYLOAD_COLUMNS.map((column, index) => [
		column,
		payload.slice(index * MAX_PAYLOAD_CELL_LENGTH, (index + 1) * MAX_PAYLOAD_CELL_LENGTH),
	]);
	return { ...event, ...Object.fromEntries(payloadCells) };
}

export function buildExportTables(document: ExportDocument): ExportTable[] {
	const { formatVersion, exportedAt, group, polls, votes, adminEvents } = document;
	return [
		createTable('Results', polls.flatMap(buildResultRecords), (record) => record),
		createTable('Polls', polls, (poll) => ({ ...poll, pollId: poll.id })),
		createTable('Group', [group], ({ id, name, ...creator }) => ({
			formatVersion,
			exportedAt,
			groupId: id,
			groupName: name,
			...creator,
		})),
		createTable('Votes', votes, (vote) => ({ ...vote, valueHex: toHex(encodeUtf8(vote.value)) })),
		createTable('AdminEvents', adminEvents, buildAdminEventRecord),
	];
}
