import Papa from 'papaparse';
import type { StatedTable } from './parseTableExport';

/** Splits `text` into tables at its blank rows. */
export function readCsvTables(text: string): StatedTable[] {
	const { data } = Papa.parse<string[]>(text.replace(/\r\n/g, '\n'), {
		delimiter: ',',
		newline: '\n',
	});
	const tables: StatedTable[] = [[]];
	data.forEach((cells, rowIndex) => {
		if (cells.every((cell) => cell === '')) tables.push([]);
		else tables.at(-1)?.push({ rowNumber: rowIndex + 1, cells });
	});
	return tables.filter((table) => table.length > 0);
}
