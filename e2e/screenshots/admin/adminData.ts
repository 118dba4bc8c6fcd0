import { MAX_OPTION_COUNT, MAX_POLL_TITLE_LENGTH } from '@hallvote/protocol';
import type { Phone } from '../../support/Phone';
import { createDraftContent, SAMPLE_POLLS } from '../../support/seeding';

function padToMaxLength(text: string) {
	const filler = ' as set out in the report of the building committee and amended by the assembly,';
	return text.padEnd(MAX_POLL_TITLE_LENGTH, filler);
}

export const SURPLUS_POLL = { ...SAMPLE_POLLS.surplus, quorum: 250 };

export const SURPLUS_VOTES = {
	optionCounts: [208, 106, 54],
	writeInCounts: { 'Bike shelter': 14, 'Save it for repairs': 7, 'New laundry room': 3 },
	abstainCount: 20,
};

export const LONGEST_POLL = createDraftContent(padToMaxLength('Choose a contractor'), {
	optionLabels: Array.from({ length: MAX_OPTION_COUNT }, (_, index) =>
		index === 0 ? padToMaxLength('Offer 1') : `Offer ${index + 1}`,
	),
	allowWriteIn: true,
});

export async function seedResult(admin: Phone, groupId: string, pollId: string) {
	await admin.engine.closePoll(groupId, pollId);
	await admin.engine.publishResult(groupId, pollId);
}
