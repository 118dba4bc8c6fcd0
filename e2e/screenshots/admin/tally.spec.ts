import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton, tapDialogButton } from '../../support/screens';
import {
	SAMPLE_POLLS,
	seedCredentials,
	seedGroup,
	seedOpenPoll,
	seedVotes,
} from '../../support/seeding';
import { LONGEST_POLL, seedResult, SURPLUS_POLL, SURPLUS_VOTES } from './adminData';

const MINUTE_MS = 60_000;

const VOTES_BY_MINUTE = [
	{ optionCounts: [13] },
	{ optionCounts: [0, 0, 54] },
	{ optionCounts: [84] },
	{ optionCounts: [0, 92] },
	{ optionCounts: [64] },
	{ optionCounts: [38] },
	{ writeInCounts: SURPLUS_VOTES.writeInCounts },
	{ abstainCount: 20 },
	{ optionCounts: [0, 14] },
	{ optionCounts: [9] },
];

test('live, provisional and published tally', async ({ addPhone, context }) => {
	const startTime = new Date('2027-03-03T19:32:00').getTime();
	await context.clock.setSystemTime(startTime);
	const admin = await addPhone();
	const groupId = await seedGroup(admin, [await addPhone()]);
	const pollId = await seedOpenPoll(admin, groupId, SURPLUS_POLL);
	for (const [minute, votes] of VOTES_BY_MINUTE.entries()) {
		await context.clock.setSystemTime(startTime + minute * MINUTE_MS);
		await seedVotes(admin, pollId, votes);
		await expect
			.poll(async () => (await admin.getEngineState()).tallies[pollId]?.recentArrivals)
			.toHaveLength(minute + 1);
	}
	let page = await launchAdminTab(admin);
	await expect(page.getByText('1 nearby')).toBeVisible();
	await tapButton(page, `Tally: ${SURPLUS_POLL.title}`);
	await captureScreen(page, 'tally-live');

	await admin.startHeadless();
	await admin.engine.closePoll(groupId, pollId);
	await seedVotes(admin, pollId, { optionCounts: [3], isLate: true });
	page = await launchAdminTab(admin);
	await expect(page.getByText('1 nearby')).toBeVisible();
	await tapButton(page, `Tally: ${SURPLUS_POLL.title}`);
	await captureScreen(page, 'tally-provisional-arriving');
	await context.clock.setSystemTime(startTime + 12 * MINUTE_MS);
	await expect(page.getByText('No new votes')).toBeVisible();
	await captureScreen(page, 'tally-provisional-idle');
	await page.getByText('Percentages are of').scrollIntoViewIfNeeded();
	await captureScreen(page, 'tally-provisional-end');

	await tapButton(page, 'Publish result');
	await tapDialogButton(page, 'Publish result');
	await page.getByText('Majority reached').scrollIntoViewIfNeeded();
	await captureScreen(page, 'tally-published');
});

test('tally with no votes and no connection', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedOpenPoll(admin, await seedGroup(admin), SURPLUS_POLL);
	const page = await launchAdminTab(admin);
	await tapButton(page, `Tally: ${SURPLUS_POLL.title}`);
	await captureScreen(page, 'tally-empty-offline');
});

test('outcomes without a decision', async ({ addPhone }) => {
	const { treasurer, pets, accounts } = SAMPLE_POLLS;
	const cases = [
		{ name: 'tie', draft: { ...treasurer, requiresCredential: true }, optionCounts: [24, 24] },
		{ name: 'no-majority', draft: pets, optionCounts: [30, 16] },
		{ name: 'no-quorum', draft: { ...accounts, quorum: 48 }, optionCounts: [47, 0] },
	];
	const admin = await addPhone();
	const groupId = await seedGroup(admin);
	const allLinks = await seedCredentials(admin, groupId, 60);
	for (const { draft, optionCounts } of cases) {
		const pollId = await seedOpenPoll(admin, groupId, draft);
		const credentialLinks = draft.requiresCredential ? allLinks : [];
		await seedVotes(admin, pollId, { optionCounts, credentialLinks });
		await seedResult(admin, groupId, pollId);
	}
	const page = await launchAdminTab(admin);
	for (const { name, draft } of cases) {
		await tapButton(page, `Tally: ${draft.title}`);
		await captureScreen(page, `tally-${name}`);
		await tapButton(page, 'Back');
	}
});

test('longest poll with many write-ins', async ({ addPhone }) => {
	const admin = await addPhone();
	const groupId = await seedGroup(admin);
	const pollId = await seedOpenPoll(admin, groupId, LONGEST_POLL);
	const writeIns = Array.from({ length: 40 }, (_, index) => [`Another offer ${index + 1}`, 1]);
	const writeInCounts = { [LONGEST_POLL.title.trim()]: 2, ...Object.fromEntries(writeIns) };
	await seedVotes(admin, pollId, { optionCounts: [60, 20, 1], writeInCounts });
	await seedResult(admin, groupId, pollId);
	const page = await launchAdminTab(admin);
	await tapButton(page, /^Tally: /);
	await captureScreen(page, 'tally-longest');
	await page.getByText('Percentages are of').scrollIntoViewIfNeeded();
	await captureScreen(page, 'tally-longest-end');
});
