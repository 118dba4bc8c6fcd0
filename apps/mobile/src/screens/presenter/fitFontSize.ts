const MIN_FONT_SIZE_DP = 14;

/**
 * Returns `maxSize` for a `text` of up to `maxSizeLength` characters, and for a longer one the size
 * at which it covers the same area.
 */
export function fitFontSize(text: string, maxSize: number, maxSizeLength: number): number {
	const size = Math.floor(maxSize * Math.sqrt(maxSizeLength / text.length));
	return Math.min(maxSize, Math.max(MIN_FONT_SIZE_DP, size));
}
