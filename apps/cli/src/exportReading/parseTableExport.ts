import {
	buildExportTables,
	EXPORT_TABLE_NAMES,
	type ExportTable,
	type ExportTableName,
	PAYLOAD_COLUMNS,
} from '@hallvote/formats/export';
import { InputError } from '../InputError';
import { describeMismatch } from '../messages';
import type { ParsedExport } from './ParsedExport';
import {
	assertFormatVersion,
	parseVerificationInput,
	type VerificationInput,
} from './verificationInput';

export interface StatedRow {
	rowNumber: number;
	/** Sparse where a sheet has no cell. */
	cells: string[];
}

/** The non-blank rows of one table in a file, starting with its header. */
export type StatedTable = StatedRow[];

/** Returns the text that the format holds for a value. */
type CellFormatter = (cell: string | number) => string;

function listRecords([header, ...rows]: StatedTable): Record<string, string>[] {
	const columns = Object.entries(header?.cells ?? []);
	return rows.map(({ cells }) =>
		Object.fromEntries(columns.map(([index, column]) => [column, cells[Number(index)] ?? ''])),
	);
}

function findFormatVersion(tables: StatedTable[]): number | undefined {
	const groupTable = tables.find(([header]) => header?.cells[0] === 'formatVersion');
	return groupTable && Number(groupTable[1]?.cells[0]);
}

function readInput(tables: StatedTable[]): VerificationInput {
	const getRecords = (name: ExportTableName): Record<string, string>[] =>
		listRecords(tables[EXPORT_TABLE_NAMES.indexOf(name)] ?? []);
	const [group] = getRecords('Group');
	return parseVerificationInput({
		exportedAt: group?.exportedAt,
		group: { id: group?.groupId, name: group?.groupName, creatorKey: group?.creatorKey },
		polls: getRecords('Polls').map((poll) => ({ id: poll.pollId })),
		adminEvents: getRecords('AdminEvents').map((event) => ({
			...event,
			payload: PAYLOAD_COLUMNS.map((column) => event[column]).join(''),
		})),
		votes: getRecords('Votes').map((vote) => ({
			...vote,
			value: Buffer.from(vote.valueHex ?? '', 'hex').toString(),
			seq: Number(vote.seq),
			ts: Number(vote.ts),
			credentialSig: vote.credentialSig || null,
		})),
	});
}

function findTableMismatches(
	stated: StatedTable,
	expected: ExportTable,
	formatCell: CellFormatter,
): string[] {
	if (stated.length - 1 !== expected.rowCount) {
		return [describeMismatch(`${expected.name} row count`, stated.length - 1, expected.rowCount)];
	}
	return stated.flatMap(({ rowNumber, cells }, rowIndex) => {
		const expectedCells = rowIndex === 0 ? expected.columns : expected.getRow(rowIndex - 1);
		const columnIndexes = new Set([...expectedCells.keys(), ...Object.keys(cells).map(Number)]);
		return [...columnIndexes].flatMap((columnIndex) => {
			const statedText = cells[columnIndex] ?? '';
			const expectedText = formatCell(expectedCells[columnIndex] ?? '');
			if (statedText === expectedText) return [];
			const column = expected.columns[columnIndex] ?? `column ${columnIndex + 1}`;
			const location = `${expected.name} row ${rowNumber}: ${column}`;
			return [describeMismatch(location, statedText, expectedText)];
		});
	});
}

export function parseTableExport(tables: StatedTable[], formatCell: CellFormatter): ParsedExport {
	assertFormatVersion(findFormatVersion(tables));
	if (tables.length !== EXPORT_TABLE_NAMES.length) {
		throw new InputError(
			`the file has ${tables.length} tables, expected ${EXPORT_TABLE_NAMES.join(', ')}`,
		);
	}
	return {
		input: readInput(tables),
		findMismatches: (expected) =>
			buildExportTables(expected).flatMap((expectedTable, tableIndex) =>
				findTableMismatches(tables[tableIndex] ?? [], expectedTable, formatCell),
			),
	};
}
