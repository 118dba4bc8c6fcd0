import { TEST_POLL_CONTENT } from '../../../test/TestGroup';
import { findPollContentErrors, normalizePollContent } from '../pollContent';

const createLabels = (length) => Array.from({ length }, (_, index) => `Option ${index}`);

it('accepts content at every limit', () => {
	const content = {
		title: '🗳'.repeat(200),
		optionLabels: [...createLabels(19), 'x'.repeat(200)],
		quorum: 1,
	};

	expect(findPollContentErrors({ ...TEST_POLL_CONTENT, ...content })).toEqual([]);
});

it.each([
	[{ code: 'titleEmpty' }, { title: ' \n' }],
	[{ code: 'titleTooLong' }, { title: 'x'.repeat(201) }],
	[{ code: 'tooFewOptions' }, { optionLabels: ['Yes', ' '] }],
	[{ code: 'tooManyOptions' }, { optionLabels: createLabels(21) }],
	[{ code: 'optionTooLong', optionIndex: 1 }, { optionLabels: ['Yes', 'x'.repeat(201)] }],
	[{ code: 'optionDuplicate', optionIndex: 2 }, { optionLabels: ['Yes', '', ' YES'] }],
	[{ code: 'quorumInvalid' }, { quorum: 0 }],
	[{ code: 'quorumInvalid' }, { quorum: 2.5 }],
])('reports %j', (expectedError, content) => {
	expect(findPollContentErrors({ ...TEST_POLL_CONTENT, ...content })).toEqual([expectedError]);
});

it('cleans pasted text and keeps its line breaks', () => {
	const content = { ...TEST_POLL_CONTENT, title: '\ufeff Item\t1\r\nBudget\u0007\ud800 ' };

	expect(normalizePollContent(content).title).toBe('Item 1\nBudget');
});
