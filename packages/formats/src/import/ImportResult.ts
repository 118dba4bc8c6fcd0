import type { PollContent, PollContentError } from '@hallvote/protocol';

export type ImportFileError =
	| 'too_many_rows'
	| 'missing_header'
	| 'no_rows'
	| 'invalid_json'
	| 'unsupported_encoding'
	| 'file_too_large'
	| 'unreadable_file';

export type ImportRowError =
	| PollContentError
	| {
			code: 'writeInInvalid' | 'abstainInvalid' | 'majorityInvalid' | 'majorityIsDate';
			value: string;
	  }
	/** In JSON. */
	| { code: 'rowNotObject' | 'titleNotText' | 'optionNotText' }
	/** In delimited text. */
	| { code: 'quoteUnbalanced' | 'tooManyCells' }
	/** In a workbook: a formula that failed, or whose result was not saved. */
	| { code: 'cellError' };

export interface ImportRow {
	/** 1-based, as a spreadsheet shows it. In JSON, the position in the array. */
	rowNumber: number;
	/** As much as could be read. It is a valid poll only if `errors` is empty. */
	content: PollContent;
	errors: ImportRowError[];
}

export interface ImportResult {
	fileError: ImportFileError | null;
	/** In file order. Empty if `fileError` is set. */
	rows: ImportRow[];
}

/** Ends an import. `importPolls` returns its `code` as `fileError`. */
export class FileRejectedError extends Error {
	override readonly name = 'FileRejectedError';

	constructor(readonly code: ImportFileError) {
		super(`import file rejected with code ${code}`);
	}
}
