import { resolveRepositoryPath } from '@hallvote/launcher/paths';
import { spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
	castVote,
	exportResults,
	getTallyRow,
	getVisibleText,
	launchAdminTab,
	launchPoll,
	launchTally,
	tapButton,
	tapDialogButton,
} from '../support/screens';
import { SAMPLE_POLLS, seedGroup, seedOpenPoll, seedVotes } from '../support/seeding';

const { agenda } = SAMPLE_POLLS;

/** Seeds 2 votes for Yes, 1 for No and 1 abstention. */
async function seedClosedPoll(admin: Phone) {
	const groupId = await seedGroup(admin);
	const pollId = await seedOpenPoll(admin, groupId, agenda);
	await seedVotes(admin, pollId, { optionCounts: [2, 1], abstainCount: 1 });
	await admin.engine.closePoll(groupId, pollId);
	return { groupId, pollId };
}

/** Reads with a library that shares no code with the app's workbook writer. */
async function readSheetRecords(path: string, sheetName: string) {
	const [columns = [], ...rows] = await readSheet(path, sheetName);
	return rows.map((row) =>
		Object.fromEntries(columns.map((column, index) => [column, row[index]])),
	);
}

function runVerifyExport(path: string) {
	const options = { cwd: resolveRepositoryPath('.'), encoding: 'utf8' } as const;
	return spawnSync('npm', ['run', '-s', 'verify-export', '--', path], options);
}

function matchHex(byteLength: number) {
	return expect.stringMatching(new RegExp(`^[0-9a-f]{${2 * byteLength}}$`));
}

test('acceptance 10: the Excel export opens with the counts and a vote list without names', async ({
	addPhone,
}) => {
	const admin = await addPhone();
	const { pollId } = await seedClosedPoll(admin);

	const path = await exportResults(await launchAdminTab(admin), 'Excel');

	expect(await readSheetRecords(path, 'Results')).toMatchObject([
		{ title: agenda.title, label: 'Yes', count: 2 },
		{ title: agenda.title, label: 'No', count: 1 },
		{ title: agenda.title, kind: 'abstain', count: 1 },
	]);
	const votes = await readSheetRecords(path, 'Votes');
	expect(votes).toHaveLength(4);
	expect(votes).toContainEqual({
		pollId,
		voterHash: matchHex(32),
		kind: 'option',
		value: 'option-2',
		valueHex: Buffer.from('option-2').toString('hex'),
		seq: expect.any(Number),
		ts: expect.any(Number),
		sig: matchHex(64),
		pubKey: matchHex(32),
		status: 'counted',
		credentialSig: null,
	});
});

test('publishing shows a voter the result and that their vote was counted', async ({
	addPhone,
}) => {
	const [admin, voter] = [await addPhone(), await addPhone()];
	const pollId = await seedOpenPoll(admin, await seedGroup(admin, [voter]), agenda);
	await seedVotes(admin, pollId, { optionCounts: [2, 1] });
	await launchTally(admin, agenda.title);
	await castVote(await launchPoll(voter, agenda.title), 'Yes');
	await expect(getTallyRow(admin.page, '4 voters so far')).toBeVisible();

	await tapButton(admin.page, 'Close poll');
	await tapDialogButton(admin.page, 'Close poll');
	await tapButton(admin.page, 'Publish result');
	await tapDialogButton(admin.page, /^Publish/);

	await expect(getTallyRow(voter.page, 'Yes: 3 votes, 75%')).toBeVisible();
	await expect(getVisibleText(voter.page, 'Your vote was counted')).toBeVisible();
});

test('verify-export accepts the export of a published result', async ({ addPhone }) => {
	const admin = await addPhone();
	const { groupId, pollId } = await seedClosedPoll(admin);
	await admin.engine.publishResult(groupId, pollId);
	const path = await exportResults(await launchAdminTab(admin), 'CSV');

	const { status, stdout } = runVerifyExport(path);

	expect(stdout).toContain(`"${agenda.title}" (published)`);
	expect(status).toBe(0);
});

test('verify-export refuses an export in which a vote was changed', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedClosedPoll(admin);
	const path = await exportResults(await launchAdminTab(admin), 'JSON');
	const exportDocument: { votes: { value: string }[] } = JSON.parse(await readFile(path, 'utf8'));
	exportDocument.votes.find(({ value }) => value === 'option-2')!.value = 'option-1';
	await writeFile(path, JSON.stringify(exportDocument));

	const { status, stdout } = runVerifyExport(path);

	expect(stdout).toContain('signature');
	expect(status).toBe(1);
});
