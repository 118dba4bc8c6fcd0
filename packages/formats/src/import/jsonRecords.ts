import { type PollRecord, selectFields } from './fields';
import { FileRejectedError } from './ImportResult';
import { MAX_IMPORT_ROW_COUNT } from './limits';

function isObject(value: unknown): value is Record<string, unknown> {
	return !isScalar(value) && !Array.isArray(value);
}

function isScalar(value: unknown): boolean {
	return value === null || typeof value !== 'object';
}

/** An array or object is abbreviated, since its nesting can be too deep to serialise. */
function formatValue(value: unknown): string {
	if (isScalar(value)) return String(value ?? '').trim();
	return Array.isArray(value) ? '[…]' : '{…}';
}

function parseItems(text: string): unknown[] {
	let root: unknown;
	try {
		root = JSON.parse(text);
	} catch {
		throw new FileRejectedError('invalid_json');
	}
	const items = isObject(root)
		? Object.entries(root).find(([key]) => key.trim().toLowerCase() === 'polls')?.[1]
		: root;
	if (!Array.isArray(items)) throw new FileRejectedError('invalid_json');
	return items;
}

function readJsonRecord(item: unknown, rowNumber: number): PollRecord {
	if (!isObject(item)) return { rowNumber, fields: {}, syntaxError: { code: 'rowNotObject' } };

	const values = selectFields(Object.entries(item));
	const record: PollRecord = { rowNumber, fields: {} };
	for (const [fieldName, value] of values) record.fields[fieldName] = formatValue(value);

	const options = values.get('options');
	if (Array.isArray(options)) record.optionLabels = options.map(formatValue);
	if (![options].flat().every(isScalar)) record.syntaxError = { code: 'optionNotText' };
	if (!isScalar(values.get('title'))) record.syntaxError = { code: 'titleNotText' };
	return record;
}

export function readJsonRecords(text: string): PollRecord[] {
	const items = parseItems(text);
	if (items.length > MAX_IMPORT_ROW_COUNT) throw new FileRejectedError('too_many_rows');
	return items.map((item, index) => readJsonRecord(item, index + 1));
}
