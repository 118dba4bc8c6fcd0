import type { YieldControl } from '@hallvote/protocol';
import { strFromU8, strToU8 } from 'fflate';
import type { WorkbookParts } from './sanitizeArchive';

const SHEET_PART_NAME = /^xl\/worksheets\/[^/]+\.xml$/;
const SHARED_STRINGS_PART_NAME = 'xl/sharedStrings.xml';
const ROW_END_TAG = /<\/(?:\w+:)?row>/g;
/** The end tag of a cell's value or of its inline string. */
const VALUE_END_TAG = /<\/(?:\w+:)?(?:v|is)>/;
const SHARED_STRING_END_TAG = /<\/(?:\w+:)?si>/;
/** A cell refers to a shared string by index, so this matches every reference, and plain numbers. */
const INTEGER_CONTENT = />\s*(\d+)\s*</g;

/** Returns undefined if fewer than `rowCount` rows of `sheetXml` have a value. */
function truncateSheet(sheetXml: string, rowCount: number): string | undefined {
	let endIndex = 0;
	let keptRowCount = 0;
	for (const { 0: endTag, index } of sheetXml.matchAll(ROW_END_TAG)) {
		if (VALUE_END_TAG.test(sheetXml.slice(endIndex, index))) keptRowCount++;
		endIndex = index;
		if (keptRowCount === rowCount) {
			return sheetXml.slice(0, endIndex) + sheetXml.slice(sheetXml.lastIndexOf(endTag));
		}
	}
	return undefined;
}

/** Empties the strings that `sheetsXml` does not refer to. The others keep their indexes. */
function clearUnusedStrings(stringsXml: string, sheetsXml: string): string {
	const items = stringsXml.split(SHARED_STRING_END_TAG);
	// The first and the last item hold the tags of the root element.
	const keptIndexes = new Set([0, items.length - 1]);
	for (const [, digits] of sheetsXml.matchAll(INTEGER_CONTENT)) keptIndexes.add(Number(digits));
	return items.map((item, index) => (keptIndexes.has(index) ? item : '<si>')).join('</si>');
}

/**
 * Returns a workbook whose sheets end after their first `rowCount` rows with a value, or undefined
 * if no sheet has that many. The `sheetRows` option of SheetJS would still scan every row and parse
 * every shared string.
 */
export async function truncateSheets(
	parts: WorkbookParts,
	rowCount: number,
	yieldControl: YieldControl,
): Promise<WorkbookParts | undefined> {
	const changedParts: WorkbookParts = {};
	let sheetsXml = '';
	for (const [partName, part] of Object.entries(parts)) {
		if (!SHEET_PART_NAME.test(partName)) continue;
		const sheetXml = strFromU8(part);
		const truncatedXml = truncateSheet(sheetXml, rowCount);
		if (truncatedXml) changedParts[partName] = strToU8(truncatedXml);
		sheetsXml += truncatedXml ?? sheetXml;
		await yieldControl();
	}
	if (Object.keys(changedParts).length === 0) return undefined;

	const sharedStrings = parts[SHARED_STRINGS_PART_NAME];
	if (sharedStrings) {
		const stringsXml = clearUnusedStrings(strFromU8(sharedStrings), sheetsXml);
		changedParts[SHARED_STRINGS_PART_NAME] = strToU8(stringsXml);
	}
	return { ...parts, ...changedParts };
}
