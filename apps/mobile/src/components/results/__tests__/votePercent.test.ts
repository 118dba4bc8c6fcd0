import { computeVotePercent } from '../votePercent';

describe('computeVotePercent', () => {
	it.each([
		[0, 48, 0],
		[16, 48, 33],
		[24, 48, 50],
		[32, 48, 67],
		[48, 48, 100],
		[208, 392, 53],
	])('rounds %i of %i votes to the whole number %d', (count, base, expectedPercent) => {
		expect(computeVotePercent(count / base)).toBe(expectedPercent);
	});

	it.each([
		[1, 10_000, 0.01],
		[100, 201, 49.8],
		[101, 201, 50.2],
		[67, 200, 33.5],
		[133, 200, 66.5],
		[6_666, 10_000, 66.66],
		[399, 400, 99.8],
	])(
		'keeps %i of %i votes apart from the nearest threshold, as %d',
		(count, base, expectedPercent) => {
			expect(computeVotePercent(count / base)).toBe(expectedPercent);
		},
	);
});
