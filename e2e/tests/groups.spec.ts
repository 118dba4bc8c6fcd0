import { expect, test } from '../support/fixtures';
import {
	createGroup,
	getButton,
	getCard,
	getVisibleText,
	launchGroupHub,
	tapButton,
	tapDialogButton,
} from '../support/screens';
import {
	createOptionChoice,
	SAMPLE_POLLS,
	seedGroup,
	seedOpenPoll,
	waitForPoll,
} from '../support/seeding';
import type { Page } from '@playwright/test';

/** Returns the keys and values of a phone's storage and keychain, as JSON. */
async function dumpPhoneStorage(page: Page, phoneId: string) {
	const state = await page.context().storageState({ indexedDB: true });
	const [{ indexedDB }] = state.origins as unknown as [{ indexedDB: { name: string }[] }];
	return JSON.stringify(indexedDB.filter(({ name }) => name.endsWith(`/${phoneId}`)));
}

test('acceptance 1: a new relay group shows its QR code and is listed with a relay badge', async ({
	addPhone,
}) => {
	const admin = await addPhone();
	const page = await admin.launchApp();

	await createGroup(page, 'Board', { isRelayEnabled: true });

	await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
	await tapButton(page, 'Done');
	await tapButton(page, 'Back');
	await expect(getCard(page, 'Board').getByText('Relay', { exact: true })).toBeVisible();
});

test('a phone with no camera joins by pasting the shared link', async ({ addPhone }) => {
	const admin = await addPhone();
	const member = await addPhone({ cameraPermission: 'blocked' });
	await createGroup(await admin.launchApp(), 'Board', { isRelayEnabled: false });
	await tapButton(admin.page, 'Share link');
	await tapButton(admin.page, 'Copy');

	await tapButton(await member.launchApp(), 'Scan to join');
	await tapButton(member.page, 'Paste invite link');

	await expect(member.page.getByRole('heading', { name: 'Board' })).toBeVisible();
});

test('scanning another kind of QR code says that it is not an invite', async ({ addPhone }) => {
	const phone = await addPhone();
	await tapButton(await phone.launchApp(), 'Scan to join');

	await phone.pointCameraAtQrCode('https://example.org/menu');

	await expect(getVisibleText(phone.page, 'Not a group invite')).toBeVisible();
});

test('leaving a group removes it from storage and the keychain', async ({ addPhone }) => {
	const [admin, member] = [await addPhone(), await addPhone()];
	const groupId = await seedGroup(admin, [member], { isRelayEnabled: true });
	const pollId = await seedOpenPoll(admin, groupId, SAMPLE_POLLS.agenda);
	await waitForPoll(member, pollId);
	await member.engine.castVote(groupId, pollId, createOptionChoice(0));
	const page = await launchGroupHub(member);
	expect(await dumpPhoneStorage(page, member.id)).toContain(groupId);

	await tapButton(page, 'Group menu');
	await tapButton(page, 'Leave group');
	await tapDialogButton(page, 'Leave');

	await expect(getButton(page, 'Create a group')).toBeVisible();
	await expect
		.poll(() => dumpPhoneStorage(page, member.id))
		.not.toMatch(new RegExp(`${groupId}|${pollId}`));
});
