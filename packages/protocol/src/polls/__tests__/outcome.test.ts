import { TEST_POLL_CONTENT } from '../../../test/TestGroup';
import { decideOutcome } from '../outcome';

function getOutcome(content, optionCounts, abstainCount = 0, writeIns = []) {
	const writeInCount = writeIns.reduce((sum, { count }) => sum + count, 0);
	const voterCount = optionCounts.reduce((sum, count) => sum + count, abstainCount + writeInCount);
	return decideOutcome(
		{ ...TEST_POLL_CONTENT, ...content },
		{ optionCounts, writeIns, writeInCount, abstainCount, voterCount },
	);
}

it.each([
	[6, 3, 0, 'winner'],
	[32, 16, 0, 'winner'],
	[30, 15, 3, 'winner'],
	[5, 4, 0, 'noMajority'],
	[30, 16, 2, 'noMajority'],
	[0, 0, 48, 'noMajority'],
])(
	'decides %i for, %i against and %i abstaining under two thirds as %s',
	(forCount, againstCount, abstainCount, kind) => {
		expect(
			getOutcome({ majorityRule: 'twoThirds' }, [forCount, againstCount], abstainCount).kind,
		).toBe(kind);
	},
);

it.each([
	['Yes', 'No'],
	['No', 'Yes'],
])('decides 24 to 24 as a tie with the options %s, %s', (...optionLabels) => {
	expect(getOutcome({ majorityRule: 'simpleMajority', optionLabels }, [24, 24]).kind).toBe('tie');
});

it('does not take exactly half for more than half', () => {
	const content = { majorityRule: 'simpleMajority', optionLabels: ['A', 'B', 'C'] };

	expect(getOutcome(content, [5, 3, 2]).kind).toBe('noMajority');
});

it('decides 47 unanimous votes as no quorum when the quorum is 48', () => {
	expect(getOutcome({ quorum: 48 }, [47, 0]).kind).toBe('noQuorum');
});

it('counts abstentions toward the quorum', () => {
	expect(getOutcome({ quorum: 48 }, [47, 0], 1).kind).toBe('winner');
});

it('lets a write-in win', () => {
	const outcome = getOutcome({}, [2, 2], 0, [{ text: 'Ann Lee', count: 3 }]);

	expect(outcome).toEqual({ kind: 'winner', winner: { label: 'Ann Lee', count: 3 } });
});

it('includes every candidate that ties for second in the runoff', () => {
	const content = { majorityRule: 'simpleMajority', optionLabels: ['A', 'B', 'C', 'D'] };

	const { runoffCandidates } = getOutcome(content, [3, 1, 4, 3]);

	expect(runoffCandidates.map(({ label }) => label)).toEqual(['A', 'C', 'D']);
});
