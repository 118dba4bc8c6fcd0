import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton, tapDialogButton } from '../../support/screens';
import {
	SAMPLE_POLLS,
	seedGroup,
	seedOpenPoll,
	seedVotes,
	waitForPoll,
} from '../../support/seeding';
import { seedResult } from './adminData';

test('co-admins', async ({ addPhone }) => {
	const admin = await addPhone();
	const coAdmin = await addPhone();
	const member = await addPhone();
	const groupId = await seedGroup(admin, [coAdmin, member]);
	await admin.engine.addAdmin(groupId, await coAdmin.engine.getMemberCode(groupId));
	await admin.engine.closePoll(groupId, await seedOpenPoll(admin, groupId, SAMPLE_POLLS.accounts));
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Co-admins');
	await captureScreen(page, 'co-admins');

	await tapButton(page, 'Scan member code');
	await admin.pointCameraAtQrCode('Lunch menu');
	await expect(page.getByText('Not a member code')).toBeVisible();
	await captureScreen(page, 'co-admins-invalid-code');
	await admin.pointCameraAtQrCode(await member.engine.getMemberCode(groupId));
	await expect(page.getByRole('alertdialog')).toBeVisible();
	await captureScreen(page, 'co-admins-confirm');
	await tapDialogButton(page, 'Add co-admin');
	await expect(page.getByText('Co-admin 2')).toBeVisible();
	await captureScreen(page, 'co-admins-added');

	const coAdminPage = await launchAdminTab(coAdmin);
	await tapButton(coAdminPage, `Publish result: ${SAMPLE_POLLS.accounts.title}`);
	await captureScreen(coAdminPage, 'co-admins-confirm-publish');
});

test('export of a result that a co-admin counted differently', async ({ addPhone }) => {
	const admin = await addPhone();
	const coAdmin = await addPhone();
	const groupId = await seedGroup(admin, [coAdmin]);
	await admin.engine.addAdmin(groupId, await coAdmin.engine.getMemberCode(groupId));
	const pollId = await seedOpenPoll(admin, groupId, SAMPLE_POLLS.accounts);
	await waitForPoll(coAdmin, pollId);
	await coAdmin.updateSettings({ isBluetoothOn: false });
	await seedVotes(admin, pollId, { optionCounts: [1] });
	await seedResult(coAdmin, groupId, pollId);
	await coAdmin.updateSettings({ isBluetoothOn: true });
	const page = await launchAdminTab(admin);

	await tapButton(page, `Export: ${SAMPLE_POLLS.accounts.title}`);
	await tapButton(page, 'Share file');
	await expect(page.getByText('Export from the phone that published it')).toBeVisible();
	await captureScreen(page, 'export-error');
});
