import { readSampleExport } from '@hallvote/formats/test/sampleExports';
import { TestMeeting } from '@hallvote/formats/test/TestMeeting';
import { MAX_RESULT_WRITE_IN_COUNT, MAX_VOIDED_CREDENTIAL_COUNT } from '@hallvote/protocol';
import fc from 'fast-check';
import { verifyExportFile } from '../verifyExportFile';

// Text that has a meaning in CSV, XML, a formula or a workbook's own escapes.
const TEXT_FRAGMENTS = [
	...['"', "'", ',', ';', '=', '-', ' ', '\\', '<', '>', '&', '&amp;', '&#65;', ']]>', '<![CDATA['],
	...['_', 'x0041', '_x000D_', '007', '1e5', 'Ã©', '\u00a0', '\u2028', '\ufffd', '\uffff', '👍🏽'],
];

const textArbitrary = fc
	.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), minLength: 1, maxLength: 6 })
	.filter((text) => text.trim() !== '');

async function findProblems(meeting, format) {
	return (await verifyExportFile((await meeting.exportPolls(format)).bytes)).problems;
}

describe.each(['json', 'csv', 'xlsx'])('a %s export', (format) => {
	it('of format version 1 verifies', async () => {
		expect(await verifyExportFile(readSampleExport(format))).toMatchObject({
			problems: [],
			polls: [{ voterCount: 8 }, { voterCount: 4 }, { voterCount: 2 }],
		});
	});

	it('of an open poll without votes verifies', async () => {
		const meeting = new TestMeeting();
		meeting.openPoll();

		expect(await findProblems(meeting, format)).toEqual([]);
	});

	it('verifies whatever text users wrote', async () => {
		await fc.assert(
			fc.asyncProperty(textArbitrary, async (text) => {
				const meeting = new TestMeeting(text);
				const pollId = meeting.openPoll({
					title: `${text}\n\n${text}`,
					optionLabels: [text, 'No'],
				});
				meeting.castVote(pollId, { kind: 'writein', value: text });

				expect(await findProblems(meeting, format)).toEqual([]);
			}),
			{ numRuns: 40 },
		);
	});

	it('with the longest admin event verifies', async () => {
		const meeting = new TestMeeting();
		const voidedKeyPrefixes = Array(MAX_VOIDED_CREDENTIAL_COUNT).fill('0123456789ab');
		meeting.openPoll({
			credentialPolicy: { credentialCount: 1, issuerKeys: [], voidedKeyPrefixes },
		});

		expect(await findProblems(meeting, format)).toEqual([]);
	});
});

it('verifies more write-ins than the signed result lists', async () => {
	const meeting = new TestMeeting();
	const pollId = meeting.openPoll();
	for (let index = 0; index <= MAX_RESULT_WRITE_IN_COUNT; index++) {
		meeting.castVote(pollId, { kind: 'writein', value: `Candidate ${index}` });
	}
	await meeting.publishResult(pollId);

	expect(await findProblems(meeting, 'json')).toEqual([]);
});

it('finds that an admin signed false counts for the real votes', async () => {
	const meeting = new TestMeeting();
	const pollId = meeting.openPoll();
	meeting.castVote(pollId, { value: 'option-1' });
	await meeting.publishResult(pollId, meeting.group.creator, { optionCounts: [0, 1] });

	expect(await findProblems(meeting, 'json')).toEqual([
		expect.stringContaining('the counts in the signed result differ'),
	]);
});
