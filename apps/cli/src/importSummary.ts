import {
	type ImportFileError,
	type ImportResult,
	type ImportRowError,
	MAX_IMPORT_FILE_BYTES,
	MAX_IMPORT_ROW_COUNT,
} from '@hallvote/formats/import';
import { quoteValue } from './messages';

const FILE_ERROR_MESSAGES: Record<ImportFileError, string> = {
	too_many_rows: `the file has more than ${MAX_IMPORT_ROW_COUNT} rows`,
	missing_header: 'no row names both a "title" column and an "options" column',
	no_rows: 'the file holds no polls',
	invalid_json:
		'expected a JSON array or an object with a "polls" array, without comments or trailing commas',
	unsupported_encoding: 'the text is not UTF-8; save it as "CSV UTF-8" or as an Excel workbook',
	file_too_large: `the file exceeds ${MAX_IMPORT_FILE_BYTES} bytes, or is too large once unzipped`,
	unreadable_file: 'the file is damaged, has a password, or is not Excel, CSV or JSON',
};

interface ImportSummary {
	polls: {
		title: string;
		options: string[];
		allowWriteIn: boolean;
		allowAbstain: boolean;
		/** Omitted for the default rule. */
		majorityRule?: string;
		/** Omitted if there is none. */
		quorum?: number;
	}[];
	errorRows: number[];
	fileError: ImportFileError | null;
}

export function summarizeImport({ rows, fileError }: ImportResult): ImportSummary {
	return {
		polls: rows
			.filter(({ errors }) => errors.length === 0)
			.map(({ content }) => ({
				title: content.title,
				options: content.optionLabels,
				allowWriteIn: content.allowWriteIn,
				allowAbstain: content.allowAbstain,
				majorityRule: content.majorityRule === 'plurality' ? undefined : content.majorityRule,
				quorum: content.quorum ?? undefined,
			})),
		errorRows: rows.filter(({ errors }) => errors.length > 0).map(({ rowNumber }) => rowNumber),
		fileError,
	};
}

function describeRowError(error: ImportRowError): string {
	return 'value' in error ? `${error.code} ${quoteValue(error.value)}` : error.code;
}

/** Returns one line for a rejected file, or one for each rejected row. */
export function describeImportErrors({ rows, fileError }: ImportResult): string[] {
	if (fileError) return [`${fileError}: ${FILE_ERROR_MESSAGES[fileError]}`];
	return rows
		.filter(({ errors }) => errors.length > 0)
		.map(({ rowNumber, errors }) => `row ${rowNumber}: ${errors.map(describeRowError).join(', ')}`);
}
