/** Returns NaN unless `text` is all digits. `Number` would read the Spanish "1.000" as 1. */
export function parseWholeNumber(text: string): number {
	return /^\d+$/.test(text.trim()) ? Number(text) : Number.NaN;
}
