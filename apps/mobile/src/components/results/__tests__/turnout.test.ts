import { computeTurnoutPercent } from '../turnout';

describe('computeTurnoutPercent', () => {
	it('stays below 100 while one voter is missing', () => {
		expect(computeTurnoutPercent(1_999, 2_000)).toBe(99);
	});

	it('stops at 100 when there are more voters than credentials', () => {
		expect(computeTurnoutPercent(12, 10)).toBe(100);
	});

	it('is 0 when every credential was voided and nobody voted', () => {
		expect(computeTurnoutPercent(0, 0)).toBe(0);
	});
});
