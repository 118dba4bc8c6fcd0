import fc from 'fast-check';
import { VoteCounter } from '../VoteCounter';

function createVote({
	voter = 'a',
	seq = 1,
	kind = 'option',
	value = 'option-1',
	isInTime = true,
	signature = `${voter}${seq}${value}${isInTime}`,
}) {
	return { authorKey: voter, signature, payload: { seq, kind, value }, isInTime };
}

function countVotes(votes) {
	const counter = new VoteCounter(2);
	for (const vote of votes) counter.addVote(vote, vote.isInTime);
	return counter;
}

function countWriteIns(texts) {
	const votes = texts.map((value, index) =>
		createVote({ voter: String(index), kind: 'writein', value }),
	);
	return countVotes(votes).getTally().writeIns;
}

describe('two votes by one voter', () => {
	it('count as the one with the higher seq', () => {
		const counter = countVotes([createVote({ seq: 2, value: 'option-2' }), createVote({ seq: 1 })]);

		expect(counter.getTally().optionCounts).toEqual([0, 1]);
	});

	it.each([
		['0a', '0b'],
		['0b', '0a'],
	])(
		'count as the one with the lower signature when seq is equal, in the order %s, %s',
		(...signatures) => {
			const counter = countVotes(signatures.map((signature) => createVote({ signature })));

			expect(counter.listCountedVotes()).toMatchObject([{ signature: '0a' }]);
		},
	);

	it('count as the earlier one when the recast is late', () => {
		const votes = [createVote({ seq: 1 }), createVote({ seq: 2, isInTime: false })];

		const counter = countVotes(votes);

		expect(votes.map((vote) => counter.getVoteStatus(vote))).toEqual(['counted', 'late']);
	});

	it('leave only the later one late when both are', () => {
		const votes = [
			createVote({ seq: 1, isInTime: false }),
			createVote({ seq: 2, isInTime: false }),
		];

		const counter = countVotes(votes);

		expect(votes.map((vote) => counter.getVoteStatus(vote))).toEqual(['superseded', 'late']);
	});
});

describe('write-ins', () => {
	it.each([
		['case and spacing', ['Ann Lee', ' ann  lee ']],
		['composed and decomposed accents', ['José', 'Jose\u0301']],
		['sharp s', ['Straße', 'STRASSE']],
		['full-width letters', ['Ann', 'Ａｎｎ']],
	])('form one group across %s', (_, texts) => {
		expect(countWriteIns(texts)).toMatchObject([{ count: 2 }]);
	});

	it('stay apart when their accents differ', () => {
		expect(countWriteIns(['Peña', 'Pena'])).toHaveLength(2);
	});

	it('show the most frequent spelling, with the largest group first', () => {
		expect(countWriteIns(['Al', 'ANN LEE', 'Ann Lee', 'Ann Lee'])).toEqual([
			{ text: 'Ann Lee', count: 3 },
			{ text: 'Al', count: 1 },
		]);
	});

	it('disappear when their only voter recasts', () => {
		const counter = countVotes([
			createVote({ kind: 'writein', value: 'Ann' }),
			createVote({ seq: 2 }),
		]);

		expect(counter.getTally()).toMatchObject({ writeIns: [], writeInCount: 0 });
	});
});

it('gives the same tally and statuses for any order and duplication of the same votes', () => {
	const choices = fc.constantFrom(
		{ value: 'option-1' },
		{ value: 'option-2' },
		{ kind: 'abstain', value: '' },
		{ kind: 'writein', value: 'Ann' },
		{ kind: 'writein', value: 'ann' },
	);
	const fields = fc.record({
		voter: fc.constantFrom('a', 'b', 'c'),
		seq: fc.nat(3),
		isInTime: fc.boolean(),
	});
	const voteLists = fc.array(
		fc.tuple(fields, choices).map(([field, choice]) => createVote({ ...field, ...choice })),
	);
	const reorderings = voteLists.chain((votes) =>
		fc.tuple(
			fc.constant(votes),
			fc.shuffledSubarray([...votes, ...votes], { minLength: 2 * votes.length }),
		),
	);

	fc.assert(
		fc.property(reorderings, ([votes, reorderedVotes]) => {
			const summarizeCount = (counter) => [
				counter.getTally(),
				votes.map((vote) => counter.getVoteStatus(vote)),
			];
			expect(summarizeCount(countVotes(reorderedVotes))).toEqual(summarizeCount(countVotes(votes)));
		}),
		{ seed: 1, numRuns: 1_000 },
	);
});
