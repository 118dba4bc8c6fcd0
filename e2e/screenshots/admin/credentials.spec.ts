import { captureScreen } from '../../support/captureScreen';
import { downloadSharedFile } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { seedCredentials, seedGroup } from '../../support/seeding';
import { confirmDialog, openAdminTab, pressButton } from './adminSteps';

test('issuing credentials', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await openAdminTab(admin);
	const countField = page.getByRole('textbox', { name: 'Number of passes' });
	await pressButton(page, 'Voter passes');
	await captureScreen(page, 'credentials-empty');
	await pressButton(page, 'Create passes');
	await captureScreen(page, 'credentials-count-error');

	await countField.fill('60');
	await pressButton(page, 'Create passes');
	await expect(page.getByText('60 passes are ready')).toBeVisible();
	await captureScreen(page, 'credentials-unshared');

	await pressButton(page, 'Share PDF');
	await downloadSharedFile(page);
	await expect(page.getByText('60 passes added')).toBeVisible();
	await captureScreen(page, 'credentials-recorded');

	await pressButton(page, 'Done');
	await confirmDialog(page, 'Yes, I have it');
	await countField.fill('2000');
	await pressButton(page, 'Create passes');
	await captureScreen(page, 'credentials-progress');
});

test('credentials that could not be recorded', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await openAdminTab(admin);
	await pressButton(page, 'Voter passes');
	await page.getByRole('textbox', { name: 'Number of passes' }).fill('60');
	await pressButton(page, 'Create passes');
	await admin.updateSettings({ isStorageFull: true });
	await pressButton(page, 'Share PDF');
	await downloadSharedFile(page);
	await expect(page.getByText('aren’t recorded')).toBeVisible();
	await captureScreen(page, 'credentials-unrecorded');
});

test('voiding credentials', async ({ addPhone }) => {
	const admin = await addPhone();
	const [link] = await seedCredentials(admin, await seedGroup(admin), 3);
	const page = await openAdminTab(admin);
	await pressButton(page, 'Voter passes');
	await pressButton(page, 'Void leftover passes');
	await admin.pointCameraAtQrCode(link!);
	await expect(page.getByText('1 pass voided')).toBeVisible();
	await captureScreen(page, 'credentials-voided');
});
