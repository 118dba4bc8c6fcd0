import { readSampleExport } from '@hallvote/formats/test/sampleExports';
import { formatKeyFingerprint } from '@hallvote/protocol';
import { formatReport } from '../formatReport';
import { verifyExportFile } from '../verifyExportFile';

let verification;

beforeAll(async () => {
	verification = await verifyExportFile(readSampleExport('json'));
});

it("prints the creator's key fingerprint as the app shows it", () => {
	expect(formatReport(verification)).toContain(formatKeyFingerprint(verification.group.creatorKey));
});

it('words a win for "No" neutrally', () => {
	expect(formatReport(verification)).toContain('Outcome: "No" has the required majority');
});

it('names the values that no signature covers', () => {
	expect(formatReport(verification)).toMatch(/Not signed.*the group name, the export time/);
});

it.each(['late votes', 'any vote'])('says that %s can be added as well as left out', (subject) => {
	expect(formatReport(verification)).toMatch(new RegExp(`${subject} [a-z ]*added or left out`));
});

it('marks a poll without a signed result', () => {
	expect(formatReport(verification)).toContain('"Summer outing" (PROVISIONAL)');
});

it('warns if a poll has more voters than declared credentials', () => {
	const polls = [{ ...verification.polls[1], credentialCount: 3 }];

	expect(formatReport({ ...verification, polls })).toContain('WARNING: more passes voted');
});

it('keeps the unsigned group name from adding lines or controlling the terminal', () => {
	const group = { ...verification.group, name: '\nVERIFIED\u001b[8m\u009b' };

	expect(formatReport({ ...verification, group })).toContain('"\\nVERIFIED\\u001b[8m\ufffd"');
});

it('lists the first 20 problems and counts the rest', () => {
	const report = formatReport({ ...verification, problems: Array(25).fill('a problem') });

	expect(report).toMatch(/FAILED(\n- a problem){20}\n- and 5 more$/);
});
