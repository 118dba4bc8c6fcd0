import { computeVotersPerSeat, SEATS } from '../seatLayout';

it('has one seat per percent of turnout', () => {
	expect(SEATS).toHaveLength(100);
});

it.each([
	[0, 1],
	[99, 1],
	[100, 2],
	[412, 5],
	[10_000, 200],
])('draws %i voters at %i per seat', (voterCount, expected) => {
	expect(computeVotersPerSeat(voterCount)).toBe(expected);
});
