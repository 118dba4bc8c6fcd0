import { InputError } from '../InputError';
import { describeMismatch, quoteValue } from '../messages';
import type { ParsedExport } from './ParsedExport';
import { assertFormatVersion, parseVerificationInput } from './verificationInput';

const JSON_STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/g;

function isContainer(value: unknown): value is object {
	return value !== null && typeof value === 'object';
}

function* findValueMismatches(
	stated: unknown,
	expected: unknown,
	path: string[],
): Generator<string> {
	if (!isContainer(stated) || !isContainer(expected)) {
		if (stated !== expected) yield describeMismatch(path.join('.'), stated, expected);
		return;
	}
	const statedValues = new Map(Object.entries(stated));
	for (const [key, expectedValue] of Object.entries(expected)) {
		yield* findValueMismatches(statedValues.get(key), expectedValue, [...path, key]);
		statedValues.delete(key);
	}
	for (const key of statedValues.keys()) {
		yield `${quoteValue([...path, key].join('.'))} was added: no signed data supports it`;
	}
}

/** `JSON.parse` keeps the last of two equal keys, and a person can read the first. */
function hasDuplicateKey(text: string, document: object): boolean {
	const countStrings = (json: string): number => json.match(JSON_STRING)?.length ?? 0;
	return countStrings(text) !== countStrings(JSON.stringify(document));
}

/** `text` must start with a brace. */
export function parseJsonExport(text: string): ParsedExport {
	let document: Record<string, unknown>;
	try {
		document = JSON.parse(text);
	} catch {
		throw new InputError('the file is not valid JSON; it may have been cut short');
	}
	assertFormatVersion(document.formatVersion);
	return {
		input: parseVerificationInput(document),
		findMismatches(expected) {
			const mismatches = [...findValueMismatches(document, expected, [])];
			if (mismatches.length > 0 || !hasDuplicateKey(text, document)) return mismatches;
			return ['an object states one key twice, so readers can disagree on its value'];
		},
	};
}
