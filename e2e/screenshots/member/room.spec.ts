import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import type { Phone } from '../../support/Phone';
import {
	fillField,
	getVisibleText,
	launchGroupHub,
	selectTab,
	tapButton,
} from '../../support/screens';
import { seedGroup } from '../../support/seeding';

const STALL_WAIT_MS = 60_000;

test('chat and mesh', async ({ addPhone }) => {
	const admin = await addPhone();
	const neighbors = [await addPhone(), await addPhone(), await addPhone()];
	// The fake radio gives the fifth phone a mix of strong, good and weak signals.
	const phone = await addPhone();
	neighbors.push(await addPhone(), await addPhone());
	const peerIds = [admin, ...neighbors].map(({ id }) => id);
	// With no other phone in range, every peer links to this one.
	for (const peer of [admin, ...neighbors]) await peer.updateSettings({ outOfRangeIds: peerIds });
	const groupId = await seedGroup(admin, [phone, ...neighbors], { isRelayEnabled: true });
	const page = await launchGroupHub(phone);
	async function receiveMessage(author: Phone, text: string) {
		await expect(() => author.engine.sendChatMessage(groupId, text)).toPass();
		await expect(page.getByText(text)).toBeAttached();
	}

	await selectTab(page, 'Chat');
	await expect(getVisibleText(page, /[4-6] nearby/)).toBeVisible();
	await captureScreen(page, 'chat-empty');
	await selectTab(page, 'Mesh');
	await receiveMessage(
		neighbors[0]!,
		'Could the speaker use the mic? It’s hard to hear at the back.',
	);
	await receiveMessage(neighbors[1]!, 'Does the solar quote include the roof repairs?');
	await captureScreen(page, 'mesh');

	await selectTab(page, 'Chat');
	await fillField(page, 'Message the room', 'Yes, it’s on page 4 of the handout.');
	await tapButton(page, 'Send');
	await fillField(page, 'Message the room', 'And page 5');
	await captureScreen(page, 'chat-rate-limited');
	await fillField(page, 'Message the room', '');
	await page.getByRole('textbox').blur();
	await receiveMessage(admin, 'Free seats on the left, row 12.');
	await receiveMessage(neighbors[1]!, 'Found it, thank you!');
	await captureScreen(page, 'chat');

	await phone.updateSettings({
		isNetworkOn: false,
		outOfRangeIds: peerIds,
	});
	await fillField(page, 'Message the room', 'Is anyone still here?');
	await expect(getVisibleText(page, 'Nobody is in range')).toBeVisible();
	await captureScreen(page, 'chat-no-peers');
	await selectTab(page, 'Mesh');
	await expect(getVisibleText(page, 'Bluetooth seems stuck')).toBeVisible({
		timeout: STALL_WAIT_MS,
	});
	await captureScreen(page, 'mesh-stalled');
});

test('no Bluetooth and no relay', async ({ addPhone }) => {
	const phone = await addPhone({ isBluetoothOn: false });
	await seedGroup(await addPhone(), [phone]);

	const page = await launchGroupHub(phone);
	await expect(getVisibleText(page, 'Bluetooth is off')).toBeVisible();
	await captureScreen(page, 'polls-disconnected');
	await selectTab(page, 'Mesh');
	await captureScreen(page, 'mesh-bluetooth-off');

	await phone.updateSettings({ bluetoothPermission: 'unavailable' });
	await expect(getVisibleText(page, 'Bluetooth is unavailable')).toBeVisible();
	await captureScreen(page, 'mesh-bluetooth-unsupported');
});
