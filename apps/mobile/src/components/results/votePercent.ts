/** These mean no vote, an even split and every vote, so they are shown only when exact. */
const EXACT_PERCENTS = [0, 50, 100];
const TWO_THIRDS = 2 / 3;
const DECIMAL_COUNTS = [0, 1, 2, 3];

function isMisleading(percent: number, fraction: number): boolean {
	const shownFraction = percent / 100;
	if (EXACT_PERCENTS.includes(percent)) return shownFraction !== fraction;
	return shownFraction >= TWO_THIRDS && fraction < TWO_THIRDS;
}

/**
 * Returns `fraction` as a percentage, with the fewest decimals that do not contradict the outcome.
 * For example, 133 of 200 votes miss two thirds, so they are 66.5% and not 67%.
 */
export function computeVotePercent(fraction: number): number {
	const percent = 100 * fraction;
	const candidates = DECIMAL_COUNTS.map((decimalCount) => Number(percent.toFixed(decimalCount)));
	return candidates.find((candidate) => !isMisleading(candidate, fraction)) ?? percent;
}
