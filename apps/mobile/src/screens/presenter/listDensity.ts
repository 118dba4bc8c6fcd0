import type { DimensionValue } from 'react-native';

export const MAX_LABEL_LINE_COUNT = 2;

export interface ListDensity {
	fontSize: number;
	barHeight: number;
	gap: number;
	itemWidth: DimensionValue;
}

/** A projected list cannot be scrolled by its audience, so a longer one is drawn smaller. */
export function getListDensity(itemCount: number): ListDensity {
	if (itemCount <= 4) {
		return { fontSize: 20, barHeight: 14, gap: 13, itemWidth: '100%' };
	}
	if (itemCount <= 7) {
		return { fontSize: 16, barHeight: 8, gap: 7, itemWidth: '100%' };
	}
	if (itemCount <= 14) {
		return { fontSize: 14, barHeight: 8, gap: 7, itemWidth: '48%' };
	}
	return { fontSize: 12, barHeight: 4, gap: 4, itemWidth: '48%' };
}
