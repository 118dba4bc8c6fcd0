import type { TallyView } from '@hallvote/engine';

const SERIES_LENGTH_MINUTES = 10;
const MINUTE_MS = 60_000;

export interface ArrivalSeries {
	firstMinuteStart: number;
	lastMinuteStart: number;
	/** One entry per minute, oldest first. */
	voterCounts: number[];
}

/** Returns the `SERIES_LENGTH_MINUTES` minutes that end with the one containing `endTime`. */
export function createArrivalSeries(
	arrivals: TallyView['recentArrivals'],
	endTime: number,
): ArrivalSeries {
	const lastMinuteStart = Math.floor(endTime / MINUTE_MS) * MINUTE_MS;
	const firstMinuteStart = lastMinuteStart - (SERIES_LENGTH_MINUTES - 1) * MINUTE_MS;
	const voterCounts = Array.from({ length: SERIES_LENGTH_MINUTES }, (_, index) => {
		const minuteStart = firstMinuteStart + index * MINUTE_MS;
		return arrivals.find((arrival) => arrival.minuteStart === minuteStart)?.voterCount ?? 0;
	});
	return { firstMinuteStart, lastMinuteStart, voterCounts };
}
