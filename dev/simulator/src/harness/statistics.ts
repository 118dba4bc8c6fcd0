/** The smallest value that is at least as large as `ratio` of `values`. Infinity if there is none. */
export function getQuantile(values: readonly number[], ratio: number): number {
	return Float64Array.from(values).sort()[Math.ceil(ratio * values.length) - 1] ?? Infinity;
}

export function toFiniteOrNull(value: number): number | null {
	return Number.isFinite(value) ? value : null;
}
