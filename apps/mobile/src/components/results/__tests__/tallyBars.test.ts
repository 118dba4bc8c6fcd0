import { listTallyBars } from '../tallyBars';

function listBars({ optionCounts, writeInCount = 0, abstainCount = 0 }) {
	const poll = { optionLabels: ['Yes', 'No'], allowWriteIn: true };
	const writeIns = writeInCount > 0 ? [{ text: 'Later', count: writeInCount }] : [];
	const voterCount = optionCounts[0] + optionCounts[1] + writeInCount + abstainCount;
	const tally = { optionCounts, writeIns, writeInCount, abstainCount, voterCount };
	return listTallyBars(poll, tally, 'Write-ins');
}

describe('listTallyBars', () => {
	it('measures each bar against the votes without abstentions', () => {
		const bars = listBars({ optionCounts: [6, 3], writeInCount: 1, abstainCount: 90 });

		expect(bars.map(({ fraction }) => fraction)).toEqual([0.6, 0.3, 0.1]);
	});

	it('returns empty bars before the first vote', () => {
		const bars = listBars({ optionCounts: [0, 0] });

		expect(bars.map(({ fraction }) => fraction)).toEqual([0, 0, 0]);
	});

	it('marks the leader without changing the ballot order', () => {
		const bars = listBars({ optionCounts: [1, 2] });

		expect(bars.map(({ kind }) => kind)).toEqual(['option', 'leader', 'writeIns']);
	});

	it.each([
		['two options tie', { optionCounts: [2, 2] }],
		['a write-in leads', { optionCounts: [2, 1], writeInCount: 3 }],
	])('marks no option as the leader when %s', (_, counts) => {
		const bars = listBars(counts);

		expect(bars.map(({ kind }) => kind)).not.toContain('leader');
	});
});
