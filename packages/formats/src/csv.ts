import Papa from 'papaparse';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';
export const CSV_LINE_ENDING = '\r\n';

export type Cell = string | number;

export function formatCsvRows(rows: Cell[][]): string {
	return Papa.unparse(rows, { newline: CSV_LINE_ENDING }) + CSV_LINE_ENDING;
}
