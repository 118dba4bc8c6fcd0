/** These mean no vote, an even split and every vote, so they are shown only when exact. */
const EXACT_PERCENTS = [0, 50, 100];
const TWO_THIRDS = 2 / 3;
const MAX_DECIMAL_COUNT = 3;

function roundPercent(fraction: number, decimalCount: number): number {
	return Number((100 * fraction).toFixed(decimalCount));
}

function isMisleading(fraction: number, decimalCount: number): boolean {
	const percent = roundPercent(fraction, decimalCount);
	if (EXACT_PERCENTS.includes(percent)) return percent / 100 !== fraction;
	return percent / 100 >= TWO_THIRDS && fraction < TWO_THIRDS;
}

/**
 * Returns `fraction` as a percentage, with the fewest decimals at which neither it nor its
 * complement contradicts the outcome. 133 votes to 67 miss two thirds, so they are 66.5% and 33.5%.
 */
export function computeVotePercent(fraction: number): number {
	for (let decimalCount = 0; decimalCount < MAX_DECIMAL_COUNT; decimalCount++) {
		if (!isMisleading(fraction, decimalCount) && !isMisleading(1 - fraction, decimalCount)) {
			return roundPercent(fraction, decimalCount);
		}
	}
	return roundPercent(fraction, MAX_DECIMAL_COUNT);
}
