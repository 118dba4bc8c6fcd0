import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import {
	getButton,
	getCard,
	getVisibleText,
	launchGroupHub,
	tapButton,
	tapDialogButton,
} from '../../support/screens';
import {
	SAMPLE_POLLS,
	seedCredentials,
	seedGroup,
	seedOpenPoll,
	waitForPoll,
} from '../../support/seeding';
import { tapElement } from '../../support/tapElement';

test('joining', async ({ addPhone }) => {
	const admin = await addPhone();
	const phone = await addPhone();
	const groupId = await seedGroup(admin);
	const page = await phone.launchApp();

	await tapButton(page, 'Scan to join');
	await captureScreen(page, 'scan');
	await phone.pointCameraAtQrCode('Minutes of the last meeting. '.repeat(5));
	await expect(getVisibleText(page, 'Not a group invite')).toBeVisible();
	await captureScreen(page, 'scan-invalid');
	await phone.updateSettings({ cameraPermission: 'blocked', cameraTarget: null });
	await tapButton(page, 'Close');
	await tapButton(page, 'Scan to join');
	await expect(getButton(page, 'Open settings')).toBeVisible();
	await captureScreen(page, 'scan-camera-blocked');
	await tapButton(page, 'Close');

	await phone.updateSettings({ cameraPermission: 'unavailable' });
	await tapButton(page, 'Scan to join');
	await expect(getVisibleText(page, 'This phone has no camera')).toBeVisible();
	await captureScreen(page, 'scan-no-camera');
	await tapButton(page, 'Close');

	await phone.openDeepLink(await admin.engine.getInviteLink(groupId));
	await expect(getButton(page, 'Join group')).toBeVisible();
	await captureScreen(page, 'join-link');
	await tapDialogButton(page, 'Join group');
	await expect(getVisibleText(page, '1 nearby')).toBeVisible();
	await captureScreen(page, 'polls-empty');

	await tapButton(page, 'Group menu');
	await captureScreen(page, 'hub-menu');
	await tapButton(page, 'My member code');
	await captureScreen(page, 'member-code');

	await tapButton(page, 'Back');
	await tapButton(page, 'Back');
	await phone.updateSettings({ cameraPermission: 'granted' });
	await phone.pointCameraAtQrCode(await admin.engine.getInviteLink(groupId));
	await tapButton(page, 'Scan to join');
	await expect(getVisibleText(page, 'You’re already in this group.')).toBeVisible();
	await captureScreen(page, 'join-already-joined');
});

test('voter passes', async ({ addPhone }) => {
	const admin = await addPhone();
	const coAdmin = await addPhone();
	const guest = await addPhone();
	const groupId = await seedGroup(admin, [coAdmin, guest]);
	await admin.engine.addAdmin(groupId, await coAdmin.engine.getMemberCode(groupId));
	const [voidedLink] = await seedCredentials(admin, groupId, 2);
	await admin.engine.voidCredential(groupId, voidedLink!);
	const pollId = await seedOpenPoll(admin, groupId, {
		...SAMPLE_POLLS.treasurer,
		requiresCredential: true,
	});
	for (const member of [coAdmin, guest]) await waitForPoll(member, pollId);
	const [newerLink] = await seedCredentials(coAdmin, groupId, 1);

	const page = await launchGroupHub(guest);
	await captureScreen(page, 'polls-guest');
	await tapElement(getCard(page, SAMPLE_POLLS.treasurer.title));
	await captureScreen(page, 'poll-credential-missing');

	await guest.pointCameraAtQrCode(voidedLink!);
	await tapButton(page, 'Scan a voter pass');
	await expect(getVisibleText(page, 'Your voter pass is void')).toBeVisible();
	await captureScreen(page, 'poll-credential-voided');

	await guest.pointCameraAtQrCode(newerLink!);
	await tapButton(page, 'Scan a voter pass');
	await expect(getButton(page, 'Replace pass')).toBeVisible();
	await captureScreen(page, 'scan-replace-credential');

	await tapDialogButton(page, 'Replace pass');
	await expect(getVisibleText(page, 'Your pass is newer than this poll')).toBeVisible();
	await captureScreen(page, 'poll-credential-too-new');
});
