import { DEFAULT_DRAFT } from '../draftDefaults';
import { createRunoffDraft } from '../runoffDraft';

const POLL = {
	...DEFAULT_DRAFT,
	title: 'Chair',
	optionLabels: ['Ana', 'Bo', 'Cy'],
	allowWriteIn: true,
};

function createTally(optionCounts, writeIns = []) {
	const writeInCount = writeIns.reduce((sum, { count }) => sum + count, 0);
	const voterCount = optionCounts.reduce((sum, count) => sum + count, writeInCount);
	return { optionCounts, writeIns, writeInCount, abstainCount: 0, voterCount };
}

describe('createRunoffDraft', () => {
	it('turns a leading write-in into an option and allows no new ones', () => {
		const tally = createTally([1, 5, 2], [{ text: 'Di', count: 5 }]);

		const draft = createRunoffDraft(POLL, tally, 'Runoff: Chair');

		expect(draft).toMatchObject({ optionLabels: ['Bo', 'Di'], allowWriteIn: false });
	});

	it.each([
		[60, true],
		[null, false],
	])('keeps the electorate of a poll with credentialCount %s', (credentialCount, expected) => {
		const draft = createRunoffDraft({ ...POLL, credentialCount }, createTally([5, 5, 2]), 'Runoff');

		expect(draft.requiresCredential).toBe(expected);
	});

	it('keeps the original title if the new one is too long', () => {
		const draft = createRunoffDraft(POLL, createTally([5, 5, 2]), 'x'.repeat(201));

		expect(draft.title).toBe('Chair');
	});

	it('leaves the options empty when more answers tie than a ballot holds', () => {
		const writeIns = Array.from({ length: 21 }, (_, index) => ({
			text: `Name ${index}`,
			count: 1,
		}));

		const draft = createRunoffDraft(POLL, createTally([0, 0, 0], writeIns), 'Runoff: Chair');

		expect(draft.optionLabels).toEqual(['', '']);
	});
});
