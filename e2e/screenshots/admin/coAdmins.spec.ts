import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton, tapDialogButton } from '../../support/screens';
import { SAMPLE_POLLS, seedGroup, seedOpenPoll } from '../../support/seeding';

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
