import type { DimensionValue } from 'react-native';

export interface ListDensity {
	fontSize: number;
	maxLineCount: number;
	barHeight: number;
	gap: number;
	itemWidth: DimensionValue;
}

/** A projected list cannot be scrolled by its audience, so a longer one is drawn smaller. */
export function getListDensity(itemCount: number): ListDensity {
	if (itemCount <= 4) {
		return { fontSize: 20, maxLineCount: 2, barHeight: 14, gap: 13, itemWidth: '100%' };
	}
	if (itemCount <= 7) {
		return { fontSize: 16, maxLineCount: 1, barHeight: 8, gap: 7, itemWidth: '100%' };
	}
	if (itemCount <= 14) {
		return { fontSize: 14, maxLineCount: 1, barHeight: 8, gap: 7, itemWidth: '48%' };
	}
	return { fontSize: 12, maxLineCount: 1, barHeight: 4, gap: 4, itemWidth: '48%' };
}
