// With the u flag, the surrogate range matches only unpaired surrogates.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\ufeff\ud800-\udfff]/gu;

export function countCodePoints(text: string): number {
	return Array.from(text).length;
}

/** Whether `text` is well-formed Unicode with no U+FEFF and no control character except LF. */
export function isPrintableText(text: string): boolean {
	return text.search(FORBIDDEN_CHARACTERS) === -1;
}

/** Converts typed or pasted text to trimmed, printable text. Line breaks become LF. */
export function sanitizeText(text: string): string {
	return text
		.replace(/\r\n?/g, '\n')
		.replace(/[\t\v\f]/g, ' ')
		.replace(FORBIDDEN_CHARACTERS, '')
		.trim();
}

export function collapseWhitespace(text: string): string {
	return text.replace(/\s+/g, ' ').trim();
}

/** Returns a key that is equal for texts that differ only in case, spacing or Unicode form. */
export function getComparisonKey(text: string): string {
	// JavaScript has no case folding. Three conversions also map ẞ and ß to ss.
	return collapseWhitespace(text.normalize('NFKC')).toLowerCase().toUpperCase().toLowerCase();
}

/** Orders strings by UTF-16 code unit, which does not depend on the locale. */
export function compareStrings(left: string, right: string): number {
	if (left === right) return 0;
	return left < right ? -1 : 1;
}
