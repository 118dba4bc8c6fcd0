import { screen } from '@testing-library/react-native';
import { createNewcomerScenario } from '../../../../test/scenarios';

async function launchScanner(configureDevice?) {
	const scenario = await createNewcomerScenario();
	configureDevice?.(scenario.app.device);
	await scenario.app.launch();
	await scenario.app.press('Scan to join');
	return scenario;
}

function refuseCamera(device) {
	device.permissionStatuses.camera = 'denied';
	device.promptAnswer = 'blocked';
}

describe('scan to join', () => {
	it('opens the hub for a valid code', async () => {
		const { app, inviteLink } = await launchScanner();

		await app.scanCode(inviteLink);

		expect(screen.getByRole('heading', { name: 'Board' })).toBeOnTheScreen();
	});

	it('goes back from the hub to the group list, not to the camera', async () => {
		const { app, inviteLink } = await launchScanner();
		await app.scanCode(inviteLink);

		await app.pressHardwareBack();

		expect(screen.getByRole('heading', { name: 'Your groups' })).toBeOnTheScreen();
	});

	it('rejects a code that is not an invite', async () => {
		const { app } = await launchScanner();

		await app.scanCode('Lunch menu');

		expect(screen.getByText('Not a group invite')).toBeOnTheScreen();
	});

	it('says so if the group is already joined', async () => {
		const { app, inviteLink } = await launchScanner();
		await app.scanCode(inviteLink);
		await app.press('Back');
		await app.press('Scan to join');

		await app.scanCode(inviteLink);

		expect(screen.getByText('You’re already in this group.')).toBeOnTheScreen();
	});

	it('shows a storage failure', async () => {
		const { phone, app, inviteLink } = await launchScanner();
		phone.storage.shouldFailWrites = true;

		await app.scanCode(inviteLink);

		expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
	});

	it('handles a code that stays in view only once', async () => {
		const { phone, app, inviteLink } = await launchScanner();
		phone.storage.shouldFailWrites = true;
		const joinGroup = jest.spyOn(phone.engine, 'joinGroup');

		await app.scanCode(inviteLink);
		await app.scanCode(inviteLink);

		expect(joinGroup).toHaveBeenCalledTimes(1);
	});

	it('offers Settings after the camera is refused', async () => {
		const { app } = await launchScanner(refuseCamera);

		await app.press('Open settings');

		expect(app.device.openedSettingsPages).toEqual(['app']);
	});

	it('offers only pasting on a phone with no camera', async () => {
		await launchScanner((device) => (device.permissionStatuses.camera = 'unavailable'));

		const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

		expect(labels).toEqual(['Close', 'Paste invite link']);
	});

	it('joins from a pasted message after the camera is refused', async () => {
		const { app, inviteLink } = await launchScanner(refuseCamera);
		app.device.clipboardText = `See you at seven! ${inviteLink}`;

		await app.press('Paste invite link');

		expect(screen.getByRole('heading', { name: 'Board' })).toBeOnTheScreen();
	});

	it('says so if the clipboard is empty', async () => {
		const { app } = await launchScanner();

		await app.press('Paste invite link');

		expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
	});
});

describe('invite link', () => {
	it.each([
		['Join group', 1],
		['Cancel', 0],
	])('after %s, the phone has %i groups', async (buttonLabel, expectedGroupCount) => {
		const { phone, app, inviteLink } = await createNewcomerScenario();
		await app.launch();

		await app.openDeepLink(inviteLink);
		await app.press(buttonLabel);

		expect(phone.views.groups.size).toBe(expectedGroupCount);
	});

	it('is rejected if it is truncated', async () => {
		const { app, inviteLink } = await createNewcomerScenario();
		await app.launch();

		await app.openDeepLink(inviteLink.slice(0, -9));

		expect(screen.getByText('Not a group invite')).toBeOnTheScreen();
	});
});
