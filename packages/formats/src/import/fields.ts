import type { ImportRowError } from './ImportResult';
import { KeywordMap } from './keywords';

export const FIELD_NAMES = [
	'title',
	'options',
	'writein',
	'abstain',
	'majority',
	'quorum',
] as const;
export const OPTION_SEPARATOR = '|';

export type FieldName = (typeof FIELD_NAMES)[number];

/** One poll as a file states it, in any format. */
export interface PollRecord {
	rowNumber: number;
	fields: Partial<Record<FieldName, string>>;
	/** The elements of a JSON array, which take the place of `fields.options`. */
	optionLabels?: string[];
	/** Set if the fields could not be told apart or read as text. */
	syntaxError?: ImportRowError;
}

const ENGLISH_FIELD_NAMES = new KeywordMap<FieldName>([
	['title', ['title']],
	['options', ['options']],
	['writein', ['write-in', 'write-ins', 'allow write-in']],
	['abstain', ['abstain', 'allow abstain']],
	['majority', ['majority', 'majority rule', 'to pass']],
	['quorum', ['quorum']],
]);

const SPANISH_FIELD_NAMES = new KeywordMap<FieldName>([
	['title', ['título']],
	['options', ['opciones']],
	['writein', ['respuesta libre']],
	['abstain', ['abstención']],
	['majority', ['mayoría']],
	['quorum', ['cuórum']],
]);

/**
 * Returns the value that `entries` gives for each field. If several entries name one field, an
 * English name takes precedence, and then the first entry.
 */
export function selectFields<Value>(
	entries: [name: string, value: Value][],
): Map<FieldName, Value> {
	const values = new Map<FieldName, Value>();
	for (const fieldNames of [ENGLISH_FIELD_NAMES, SPANISH_FIELD_NAMES]) {
		for (const [name, value] of entries) {
			const fieldName = fieldNames.findValue(name);
			if (fieldName && !values.has(fieldName)) values.set(fieldName, value);
		}
	}
	return values;
}
