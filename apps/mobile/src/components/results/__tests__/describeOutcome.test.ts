import { createI18n } from '../../../i18n/createI18n';
import { describeOutcome } from '../describeOutcome';

function describeMotion([yesCount, noCount, abstainCount], rules, language = 'en') {
	const poll = {
		optionLabels: ['Yes', 'No'],
		majorityRule: 'simpleMajority',
		quorum: null,
		...rules,
	};
	const tally = {
		optionCounts: [yesCount, noCount],
		writeIns: [],
		writeInCount: 0,
		abstainCount,
		voterCount: yesCount + noCount + abstainCount,
	};
	return describeOutcome(createI18n([language]).getFixedT(null, 'results'), poll, tally);
}

describe('describeOutcome', () => {
	it.each([
		['en', 'Majority reached'],
		['es', 'Mayoría alcanzada'],
	])('words a win for "No" neutrally in %s', (language, expectedVerdict) => {
		const description = describeMotion([3, 9, 0], {}, language);

		expect(description).toMatchObject({ headline: 'No', verdict: expectedVerdict });
	});

	it('names a majority base that excludes abstentions', () => {
		const { explanation } = describeMotion([30, 15, 3], { majorityRule: 'twoThirds' });

		expect(explanation).toBe('30 of 45 votes. It needed at least two thirds.');
	});

	it('names the rule that no answer met', () => {
		const { explanation } = describeMotion([30, 16, 2], { majorityRule: 'twoThirds' });

		expect(explanation).toBe('No answer reached at least two thirds of 46 votes.');
	});

	it('says that no answer received a vote when everyone abstained', () => {
		const { explanation } = describeMotion([0, 0, 48], {});

		expect(explanation).toBe('No answer received a vote.');
	});

	it('gives the shared count of a tie', () => {
		const { explanation } = describeMotion([24, 24, 0], {});

		expect(explanation).toBe('2 answers lead with 24 votes each.');
	});

	it('names no winner when a unanimous vote misses the quorum', () => {
		const description = describeMotion([47, 0, 0], { quorum: 48 });

		expect(description).toMatchObject({ hasWinner: false, headline: 'No quorum' });
	});
});
