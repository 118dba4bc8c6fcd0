import { captureScreen } from '../../support/captureScreen';
import { pickFile } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { fillField, getButton, getCard, tapButton, tapDialogButton } from '../../support/screens';
import { SAMPLE_POLLS, seedGroup, seedOpenPoll, waitForPoll } from '../../support/seeding';
import { tapElement } from '../../support/tapElement';
import { drawGroupIcon } from './drawGroupIcon';

test('first launch and creating a group', async ({ addPhone }) => {
	const phone = await addPhone({ bluetoothPermission: 'denied' });
	const icon = {
		name: 'icon.png',
		mimeType: 'image/png',
		buffer: Buffer.from(await drawGroupIcon(phone)),
	};
	const page = await phone.launchApp();
	await expect(getButton(page, 'Scan to join')).toBeVisible();
	await captureScreen(page, 'groups-empty');

	await tapButton(page, 'App menu');
	await captureScreen(page, 'groups-menu');
	await tapButton(page, 'How voting works');
	await captureScreen(page, 'about');
	await page.getByText('Each voter’s own phone').scrollIntoViewIfNeeded();
	await captureScreen(page, 'about-limits');
	await tapButton(page, 'Back');

	await tapButton(page, 'Create a group');
	await tapElement(page.getByRole('switch'));
	await tapButton(page, 'Create group');
	await captureScreen(page, 'create-group-error');
	await tapElement(page.getByRole('switch'));
	await pickFile(getButton(page, 'Add group icon'), icon);
	await expect(getButton(page, 'Remove group icon')).toBeVisible();
	await fillField(page, 'Group name', 'Riverside Co-op');
	await captureScreen(page, 'create-group');
	await tapButton(page, 'Close');
	await captureScreen(page, 'create-group-discard');
	await tapDialogButton(page, 'Keep editing');

	await tapButton(page, 'Create group');
	await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
	await captureScreen(page, 'invite');

	await tapButton(page, 'Done');
	await expect(getButton(page, 'Continue')).toBeVisible();
	await captureScreen(page, 'hub-bluetooth-rationale');
	await tapButton(page, 'Not now');
	await captureScreen(page, 'hub-bluetooth-denied');
});

test('group list', async ({ addPhone }) => {
	const phone = await addPhone();
	const otherAdmin = await addPhone();
	await seedGroup(otherAdmin, [phone], { name: 'Elm Street Choir' });
	const congressId = await seedGroup(otherAdmin, [phone], {
		name: 'Teachers’ Congress',
		isRelayEnabled: true,
	});
	await waitForPoll(phone, await seedOpenPoll(otherAdmin, congressId, SAMPLE_POLLS.agenda));
	const groupId = await seedGroup(phone, [], {
		isRelayEnabled: true,
		icon: await drawGroupIcon(phone),
	});
	for (const content of Object.values(SAMPLE_POLLS).slice(0, 4)) {
		await seedOpenPoll(phone, groupId, content);
	}

	const page = await phone.launchApp();
	await expect(getCard(page, 'Riverside Co-op')).toBeVisible();
	await captureScreen(page, 'groups');

	await tapElement(getCard(page, 'Riverside Co-op'));
	await tapButton(page, 'Group menu');
	await captureScreen(page, 'hub-menu-admin');
	await tapButton(page, 'Leave group');
	await captureScreen(page, 'hub-leave-only-admin');
});

test('launch', async ({ addPhone, context }) => {
	const phone = await addPhone();
	await context.addInitScript(() => {
		// A read that never completes holds the app on its launch screen.
		Object.assign(IDBObjectStore.prototype, { getAllKeys: () => new Promise(() => {}) });
	});

	const page = await phone.launchApp();
	await expect(page.getByRole('progressbar', { name: 'Hallvote' })).toBeVisible();
	await captureScreen(page, 'startup-launch');
});

test('start failure', async ({ addPhone, context }) => {
	const phone = await addPhone();
	await context.addInitScript(() => {
		indexedDB.open = () => {
			throw new Error('indexedDB.open is disabled');
		};
	});

	const page = await phone.launchApp();
	await expect(getButton(page, 'Try again')).toBeVisible();
	await captureScreen(page, 'startup-failure');
});

test('recovery from a crashed screen', async ({ addPhone }) => {
	const phone = await addPhone();
	await seedGroup(phone);
	const page = await phone.launchApp();
	await tapElement(getCard(page, 'Riverside Co-op'));
	await tapButton(page, 'Group menu');

	// The invite screen upper-cases the group's initials while it renders.
	await page.evaluate(() => {
		const { toUpperCase } = String.prototype;
		String.prototype.toUpperCase = function () {
			if (String(this) === 'RC') throw new Error('toUpperCase is disabled for RC');
			return toUpperCase.call(this);
		};
	});
	await tapButton(page, 'Invite people');
	await expect(getButton(page, 'Back to my groups')).toBeVisible();
	await captureScreen(page, 'startup-recovery');
});
