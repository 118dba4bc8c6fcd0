import { type Choice, getOptionId } from '@hallvote/protocol';
import { TEST_POLL_CONTENT } from '@hallvote/protocol/test/TestGroup';
import type { DraftContent } from '../src';

export const TEST_DRAFT: DraftContent = {
	...TEST_POLL_CONTENT,
	isGeofenced: false,
	requiresCredential: true,
};
export const YES: Choice = { kind: 'option', value: getOptionId(0) };
export const NO: Choice = { kind: 'option', value: getOptionId(1) };
