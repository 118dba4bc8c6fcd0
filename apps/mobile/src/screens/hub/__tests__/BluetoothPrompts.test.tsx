import { act, screen } from '@testing-library/react-native';
import { createMemberScenario } from '../../../../test/scenarios';

async function launchHub(bluetooth, permission = 'granted', { isScanBlocked = false } = {}) {
	const scenario = await createMemberScenario();
	scenario.phone.transport.setState({ bluetooth, isStalled: false });
	await scenario.room.waitForDelivery();
	scenario.app.device.permissionStatuses.bluetooth = permission;
	scenario.app.device.isScanBlocked = isScanBlocked;
	await scenario.app.launchInGroup();
	return scenario;
}

describe('BluetoothPrompts', () => {
	it('gives the reason before the system prompt', async () => {
		const { app } = await launchHub('unauthorized', 'denied');

		expect(screen.getByText('Hallvote needs Bluetooth')).toBeOnTheScreen();
		expect(app.device.promptedPermissions).toEqual([]);
	});

	it('prompts after Continue', async () => {
		const { app } = await launchHub('unauthorized', 'denied');

		await app.press('Continue');

		expect(app.device.promptedPermissions).toEqual(['bluetooth']);
	});

	it('does not repeat the reason when the hub is opened again', async () => {
		const { app } = await launchHub('unauthorized', 'denied');
		await app.press('Not now');

		await app.press('Back');
		await app.press(/^Board,/);

		expect(screen.queryByText('Hallvote needs Bluetooth')).toBeNull();
	});

	it('can still prompt from the banner after Not now', async () => {
		const { app } = await launchHub('unauthorized', 'denied');
		await app.press('Not now');

		await app.press('Allow');

		expect(app.device.promptedPermissions).toEqual(['bluetooth']);
	});

	it.each([
		['off', 'granted', 'bluetooth'],
		['unauthorized', 'blocked', 'app'],
	])(
		'with Bluetooth %s and the permission %s, links to the %s settings',
		async (bluetooth, permission, expectedPage) => {
			const { app } = await launchHub(bluetooth, permission);

			await app.press('Settings');

			expect(app.device.openedSettingsPages).toEqual([expectedPage]);
		},
	);

	it('links to the location settings while Location blocks scans', async () => {
		const { app } = await launchHub('on', 'granted', { isScanBlocked: true });

		await app.press('Settings');

		expect(app.device.openedSettingsPages).toEqual(['location']);
	});

	it.each([
		['on', 'Location is off'],
		['off', 'Bluetooth is off'],
	])('with scans blocked and Bluetooth %s, shows "%s"', async (bluetooth, expectedTitle) => {
		await launchHub(bluetooth, 'granted', { isScanBlocked: true });

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
	});

	it('asks for another phone if Bluetooth is unsupported and the relay is off', async () => {
		await launchHub('unsupported', 'unavailable');

		expect(screen.getByText('This group needs it. Use another phone.')).toBeOnTheScreen();
	});

	it('keeps the banner on another tab', async () => {
		const { app } = await launchHub('off');

		await app.press('Chat', 'tab');

		expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
	});

	it('removes the banner when Bluetooth is turned on', async () => {
		const { room, phone } = await launchHub('off');

		act(() => phone.transport.setState({ bluetooth: 'on', isStalled: false }));
		await act(() => room.waitForDelivery());

		expect(screen.queryByText('Bluetooth is off')).toBeNull();
	});
});
