import type { Cell } from '../csv';

// The parts of an .xlsx package, as ECMA-376 defines them.

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
	'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs` in `STYLES_XML`. */
const STYLE_INDEXES = { general: 0, header: 1, text: 2, integer: 3 };

// Number format 49 keeps text as text when a cell is edited. Format 1 shows all of a timestamp's
// digits, where the general format would switch to an exponent.
const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FF145FC2"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="1" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export const SHEET_END_XML = '</sheetData></worksheet>';

const PLAIN_TEXT = /^[a-zA-Z0-9-]*$/;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// XML forbids U+FFFE and U+FFFF. A workbook writes them as _xHHHH_, so an underscore that starts
// such a sequence needs that escape too.
const ESCAPED_CHARACTERS = /[&<>\ufffe\uffff]|_(?=x[0-9a-f]{4})/gi;

export function getSheetPartName(sheetIndex: number): string {
	return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

function formatRelationships(targets: { type: string; partName: string }[], base: string): string {
	const elements = targets.map(
		({ type, partName }, index) =>
			`<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${partName.slice(base.length)}"/>`,
	);
	return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

/** Returns every part but the sheets, as pairs of name and XML. */
export function formatPackageParts(sheetNames: string[]): [partName: string, xml: string][] {
	const workbookPartName = 'xl/workbook.xml';
	const stylesPartName = 'xl/styles.xml';
	const childParts = [
		...sheetNames.map((_, index) => ({ type: 'worksheet', partName: getSheetPartName(index) })),
		{ type: 'styles', partName: stylesPartName },
	];
	const overrides = [{ type: 'sheet.main', partName: workbookPartName }, ...childParts].map(
		({ type, partName }) =>
			`<Override PartName="/${partName}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
	);
	const sheets = sheetNames.map(
		(name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
	);
	const parts = {
		'[Content_Types].xml': `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
		'_rels/.rels': formatRelationships(
			[{ type: 'officeDocument', partName: workbookPartName }],
			'',
		),
		[workbookPartName]: `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
		'xl/_rels/workbook.xml.rels': formatRelationships(childParts, 'xl/'),
		[stylesPartName]: STYLES_XML,
	};
	return Object.entries(parts).map(([partName, xml]) => [partName, XML_DECLARATION + xml]);
}

/** Opens a sheet whose first row stays visible. `columnWidths` are in characters. */
export function formatSheetStart(columnWidths: number[]): string {
	const columns = columnWidths.map(
		(width, index) =>
			`<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
	);
	return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${columns.join('')}</cols><sheetData>`;
}

function escapeCharacter(character: string): string {
	const hexCode = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
	return XML_ENTITIES[character] ?? `_x${hexCode}_`;
}

function formatText(text: string): string {
	if (PLAIN_TEXT.test(text)) return `<t>${text}</t>`;
	return `<t xml:space="preserve">${text.replace(ESCAPED_CHARACTERS, escapeCharacter)}</t>`;
}

function formatCell(cell: Cell, rowIndex: number, columnIndex: number): string {
	if (cell === '') return '';
	// No table has more than 26 columns.
	const address = String.fromCharCode('A'.charCodeAt(0) + columnIndex) + (rowIndex + 1);
	if (typeof cell === 'number') {
		const style = Number.isInteger(cell) ? STYLE_INDEXES.integer : STYLE_INDEXES.general;
		return `<c r="${address}" s="${style}"><v>${cell}</v></c>`;
	}
	const style = rowIndex === 0 ? STYLE_INDEXES.header : STYLE_INDEXES.text;
	return `<c r="${address}" s="${style}" t="inlineStr"><is>${formatText(cell)}</is></c>`;
}

export function formatRow(cells: Cell[], rowIndex: number): string {
	const elements = cells.map((cell, columnIndex) => formatCell(cell, rowIndex, columnIndex));
	return `<row r="${rowIndex + 1}">${elements.join('')}</row>`;
}
