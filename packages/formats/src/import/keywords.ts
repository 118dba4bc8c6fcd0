/** No keyword is this long, so longer text is not normalised. */
const MAX_KEYWORD_LENGTH = 64;

function normalizeKeyword(text: string): string {
	return text
		.normalize('NFKD')
		.replace(/\u2044/g, '/')
		.replace(/[\u0300-\u036f\s_\u200b-\u2015-]/g, '')
		.toLowerCase();
}

/** Looks values up by their spellings, ignoring case, accents, spaces, hyphens and underscores. */
export class KeywordMap<Value> {
	private readonly values = new Map<string, Value>();

	constructor(entries: [value: Value, spellings: string[]][]) {
		for (const [value, spellings] of entries) {
			for (const spelling of spellings) this.values.set(normalizeKeyword(spelling), value);
		}
	}

	findValue(text: string): Value | undefined {
		return text.length > MAX_KEYWORD_LENGTH ? undefined : this.values.get(normalizeKeyword(text));
	}
}
