const MAX_QUOTED_LENGTH = 420;

/** Formats a value from an untrusted file on one line, without characters that control a terminal. */
export function quoteValue(value: unknown): string {
	if (value === undefined) return 'nothing';
	if (value !== null && typeof value === 'object') {
		return Array.isArray(value) ? 'an array' : 'an object';
	}
	const text = JSON.stringify(value).replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu, '\ufffd');
	return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function describeMismatch(location: string, stated: unknown, expected: unknown): string {
	return `${location} states ${quoteValue(stated)}, but the signed data gives ${quoteValue(expected)}`;
}
