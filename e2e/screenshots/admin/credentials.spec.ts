import { captureScreen } from '../../support/captureScreen';
import { downloadSharedFile } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton, tapDialogButton } from '../../support/screens';
import { seedCredentials, seedGroup } from '../../support/seeding';

test('issuing credentials', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await launchAdminTab(admin);
	const countField = page.getByRole('textbox', { name: 'Number of passes' });
	await tapButton(page, 'Voter passes');
	await captureScreen(page, 'credentials-empty');
	await tapButton(page, 'Create passes');
	await captureScreen(page, 'credentials-count-error');

	await countField.fill('60');
	await tapButton(page, 'Create passes');
	await expect(page.getByText('60 passes are ready')).toBeVisible();
	await captureScreen(page, 'credentials-unrecorded');

	await tapButton(page, 'Share PDF');
	await downloadSharedFile(page);
	await expect(page.getByText('60 passes added')).toBeVisible();
	await captureScreen(page, 'credentials-shared');

	await tapButton(page, 'Done');
	await tapDialogButton(page, 'Yes, I have it');
	await countField.fill('2000');
	await tapButton(page, 'Create passes');
	await captureScreen(page, 'credentials-progress');
});

test('credentials whose sharing was cancelled', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Voter passes');
	await page.getByRole('textbox', { name: 'Number of passes' }).fill('60');
	await tapButton(page, 'Create passes');
	await tapButton(page, 'Share PDF');
	await tapButton(page, 'Cancel');
	await expect(page.getByText('but not shared')).toBeVisible();
	await captureScreen(page, 'credentials-unshared');
});

test('voiding credentials', async ({ addPhone }) => {
	const admin = await addPhone();
	const [link] = await seedCredentials(admin, await seedGroup(admin), 3);
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Voter passes');
	await tapButton(page, 'Void leftover passes');
	await admin.pointCameraAtQrCode(link!);
	await expect(page.getByText('1 pass voided')).toBeVisible();
	await captureScreen(page, 'credentials-voided');
});
