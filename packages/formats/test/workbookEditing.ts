import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { getSheetPartName } from '../src/export/workbookXml';

export function replaceSheetXml(
	workbook: Uint8Array,
	pattern: string | RegExp,
	replacement: string,
	sheetIndex = 0,
): Uint8Array {
	const parts = unzipSync(workbook);
	const partName = getSheetPartName(sheetIndex);
	const xml = strFromU8(parts[partName] ?? new Uint8Array());
	const editedXml = xml.replace(pattern, replacement);
	if (editedXml === xml) throw new Error(`pattern ${pattern} does not occur in ${partName}`);
	return zipSync({ ...parts, [partName]: strToU8(editedXml) });
}
