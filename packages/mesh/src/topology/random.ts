import type { RandomSource } from '../environment';

export function selectRandomItem<Item>(
	items: readonly Item[],
	random: RandomSource,
): Item | undefined {
	return items[Math.floor(random.getFraction() * items.length)];
}

/** Returns whole milliseconds, uniform between 75% and 125% of `delayMs`. */
export function addJitter(delayMs: number, random: RandomSource): number {
	return Math.round(delayMs * (0.75 + random.getFraction() / 2));
}
