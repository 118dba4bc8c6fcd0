export const MAX_DIGEST_RANGE_COUNT = 1_024;
export const MAX_QUERY_COUNT = 8;
/** The most ids that a query lists, and the most events that answer it. Larger ranges are split. */
export const MAX_QUERY_EVENT_COUNT = 64;

/** The digits of a UUID before its first hyphen. */
const MAX_RANGE_PREFIX_LENGTH = 8;
export const RANGE_PREFIX_PATTERN = new RegExp(`^[0-9a-f]{0,${MAX_RANGE_PREFIX_LENGTH}}$`);

const HEX_DIGITS = Array.from('0123456789abcdef');
const FINGERPRINT_DIGIT_COUNT = 12;
const FINGERPRINT_MODULUS = 16 ** FINGERPRINT_DIGIT_COUNT;
export const EMPTY_FINGERPRINT = 0;

/** The events of one log whose ids start with `prefix`. The empty prefix is the whole log. */
export interface Range {
	logId: string;
	prefix: string;
}

export interface RangeFingerprint extends Range {
	fingerprint: number;
}

export interface RangeQuery extends Range {
	/** The requester's events in the range, or null if there are too many to list. */
	heldIdPrefixes: string[] | null;
}

/** Event ids are HMAC outputs, so their sum identifies a set with no hashing and in any order. */
export function computeFingerprint(
	eventIds: readonly string[],
	initialFingerprint = EMPTY_FINGERPRINT,
): number {
	return eventIds.reduce(
		(sum, id) => (sum + parseInt(id.slice(-FINGERPRINT_DIGIT_COUNT), 16)) % FINGERPRINT_MODULUS,
		initialFingerprint,
	);
}

export function filterByPrefix(eventIds: readonly string[], prefix: string): string[] {
	return eventIds.filter((id) => id.startsWith(prefix));
}

/** Returns the non-empty ranges whose prefix is one digit longer. */
export function splitRange(range: Range, eventIds: readonly string[]): RangeFingerprint[] {
	if (range.prefix.length === MAX_RANGE_PREFIX_LENGTH) return [];
	return HEX_DIGITS.map((digit) => {
		const prefix = range.prefix + digit;
		const fingerprint = computeFingerprint(filterByPrefix(eventIds, prefix));
		return { logId: range.logId, prefix, fingerprint };
	}).filter(({ fingerprint }) => fingerprint !== EMPTY_FINGERPRINT);
}
