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
import { tapElement } from '../../support/tapElement';
import { LONGEST_POLL, seedResult, SURPLUS_POLL } from './adminData';

test('empty admin tab and new poll', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin, [await addPhone()]);
	const page = await launchAdminTab(admin);
	await captureScreen(page, 'admin-empty');

	await tapButton(page, 'Export');
	await captureScreen(page, 'export-empty');
	await tapButton(page.getByRole('dialog'), 'Close');

	await tapButton(page, 'New poll');
	await captureScreen(page, 'editor-empty');
	await page.getByRole('textbox', { name: 'Quorum' }).fill('0');
	await tapButton(page, 'Save draft');
	await captureScreen(page, 'editor-errors');

	await page.getByRole('textbox', { name: 'Question' }).fill(SURPLUS_POLL.title);
	await tapButton(page, 'Add option');
	for (const [index, label] of SURPLUS_POLL.optionLabels.entries()) {
		await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(label);
	}
	await page.getByRole('textbox', { name: 'Quorum' }).fill('250');
	await tapElement(page.getByRole('switch', { name: 'Allow write-in answers' }));
	await tapElement(page.getByRole('radio', { name: 'More than half' }));
	await page.getByText('Question', { exact: true }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'editor-filled');

	await tapButton(page, 'Close');
	await captureScreen(page, 'editor-discard');
});

test('agenda, confirmations and export', async ({ addPhone }) => {
	const { agenda, accounts, stairwells } = SAMPLE_POLLS;
	const admin = await addPhone();
	const groupId = await seedGroup(admin, [await addPhone()]);
	const agendaId = await seedOpenPoll(admin, groupId, agenda);
	await seedVotes(admin, agendaId, { optionCounts: [31, 4] });
	await seedResult(admin, groupId, agendaId);
	const accountsId = await seedOpenPoll(admin, groupId, accounts);
	await seedVotes(admin, accountsId, { optionCounts: [30, 9] });
	await admin.engine.closePoll(groupId, accountsId);
	await seedVotes(admin, await seedOpenPoll(admin, groupId, SURPLUS_POLL), { optionCounts: [41] });
	await admin.engine.createDrafts(groupId, [{ ...stairwells, isGeofenced: true }]);
	const page = await launchAdminTab(admin);
	await expect(page.getByText('41 voters')).toBeVisible();
	await captureScreen(page, 'admin');

	for (const [buttonName, screenshotName] of [
		[`Open: ${stairwells.title}`, 'admin-confirm-open'],
		[`Close: ${SURPLUS_POLL.title}`, 'admin-confirm-close'],
		[`Publish result: ${accounts.title}`, 'admin-confirm-publish'],
	] as const) {
		await tapButton(page, buttonName);
		await captureScreen(page, screenshotName);
		await tapDialogButton(page, 'Cancel');
	}

	await tapButton(page, 'Export');
	await captureScreen(page, 'export-all-polls');
	await tapButton(page.getByRole('dialog'), 'Close');
	await tapButton(page, `Export: ${agenda.title}`);
	await captureScreen(page, 'export-one-poll');
	await tapButton(page.getByRole('dialog'), 'Close');
	await captureScreen(page, 'admin-published');
});

test('longest draft', async ({ addPhone }) => {
	const admin = await addPhone();
	const groupId = await seedGroup(admin);
	await seedCredentials(admin, groupId, 1);
	await admin.engine.createDrafts(groupId, [{ ...LONGEST_POLL, isGeofenced: true }]);
	const page = await launchAdminTab(admin);
	await captureScreen(page, 'admin-longest');

	await tapButton(page, /^Edit: /);
	await captureScreen(page, 'editor-longest');
	await page.getByRole('button', { name: 'Delete draft' }).scrollIntoViewIfNeeded();
	await captureScreen(page, 'editor-longest-end');
});
