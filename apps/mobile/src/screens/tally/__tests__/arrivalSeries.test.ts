import { createArrivalSeries } from '../arrivalSeries';

const MINUTE_MS = 60_000;

describe('createArrivalSeries', () => {
	it('fills the minutes in which nobody voted with 0', () => {
		const arrivals = [
			{ minuteStart: 17 * MINUTE_MS, voterCount: 40 },
			{ minuteStart: 19 * MINUTE_MS, voterCount: 3 },
		];

		const { voterCounts } = createArrivalSeries(arrivals, 20.5 * MINUTE_MS);

		expect(voterCounts).toEqual([0, 0, 0, 0, 0, 0, 40, 0, 3, 0]);
	});

	it('leaves out arrivals that are older than the series', () => {
		const arrivals = [{ minuteStart: 10 * MINUTE_MS, voterCount: 40 }];

		const { voterCounts } = createArrivalSeries(arrivals, 20 * MINUTE_MS);

		expect(voterCounts).not.toContain(40);
	});
});
