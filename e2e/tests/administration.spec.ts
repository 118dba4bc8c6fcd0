import { pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import {
	getButton,
	getTallyRow,
	launchAdminTab,
	launchGroupHub,
	selectTab,
	tapButton,
	tapDialogButton,
} from '../support/screens';
import { SAMPLE_POLLS, seedGroup, seedOpenPoll, seedVotes } from '../support/seeding';

const AGENDA_CSV = `title,options,writein,abstain
Adopt the agenda,Yes|No,n,y
Elect an auditor,Marta Ruiz|Daniel Okafor,y,y
Replace the front gate,Yes,n,y
Date of the summer party,June|July|August,n,n
`;

test('acceptance 9: importing a CSV creates 3 drafts and reports the row with one option', async ({
	addPhone,
}) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Import');

	const file = { name: 'agenda.csv', mimeType: 'text/csv', buffer: Buffer.from(AGENDA_CSV) };
	await pickFile(getButton(page, 'Choose a file'), file);

	const invalidRow = page.getByRole('group', { name: 'Replace the front gate' });
	await expect(invalidRow).toContainText('Needs at least 2 options.');
	await tapButton(page, 'Create 3 drafts');
	const draftButtons = getButton(page, /^Edit: /);
	await expect
		.poll(() => draftButtons.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel)))
		.toEqual([
			'Edit: Adopt the agenda',
			'Edit: Elect an auditor',
			'Edit: Date of the summer party',
		]);
});

test('a member whose code is scanned gets the Admin tab and the full tally', async ({
	addPhone,
}) => {
	const { agenda } = SAMPLE_POLLS;
	const [creator, member] = [await addPhone(), await addPhone()];
	const pollId = await seedOpenPoll(creator, await seedGroup(creator, [member]), agenda);
	await seedVotes(creator, pollId, { optionCounts: [6, 2] });
	await tapButton(await launchGroupHub(member), 'Group menu');
	await tapButton(member.page, 'My member code');
	await tapButton(await launchAdminTab(creator), 'Co-admins');
	await tapButton(creator.page, 'Scan member code');

	await creator.pointCameraAtPhone(member);
	await tapDialogButton(creator.page, 'Add co-admin');

	await tapButton(member.page, 'Back');
	await selectTab(member.page, 'Admin');
	await tapButton(member.page, `Tally: ${agenda.title}`);
	await expect(getTallyRow(member.page, 'Yes: 6 votes, 75%')).toBeVisible();
});
