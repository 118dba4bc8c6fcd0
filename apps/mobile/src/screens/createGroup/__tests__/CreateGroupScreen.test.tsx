import { screen } from '@testing-library/react-native';
import { createNewcomerScenario } from '../../../../test/scenarios';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

async function launchForm(name) {
	const scenario = await createNewcomerScenario();
	await scenario.app.launch();
	await scenario.app.press('Create a group');
	await scenario.app.typeText('Group name', name);
	return scenario;
}

describe('CreateGroupScreen', () => {
	it('opens the invite of the new group', async () => {
		const { app } = await launchForm('Choir');

		await app.press('Create group');

		expect(screen.getByRole('img', { name: 'Invite QR code' })).toBeOnTheScreen();
	});

	it('enables the relay by default', async () => {
		const { app } = await launchForm('Choir');

		await app.press('Create group');
		await app.press('Done');
		await app.press('Back');

		expect(
			screen.getByRole('button', { name: 'Choir, Admin, Relay, No open polls' }),
		).toBeOnTheScreen();
	});

	it('stores the picked icon', async () => {
		const { phone, app } = await launchForm('Choir');
		app.device.pickedIcon = JPEG_BYTES;

		await app.press('Add group icon');
		await app.press('Create group');

		expect([...phone.views.groups.values()]).toMatchObject([
			{ iconUri: 'data:image/jpeg;base64,/9j/4A==' },
		]);
	});

	it('leaves out a picked icon once the relay is off', async () => {
		const { phone, app } = await launchForm('Choir');
		app.device.pickedIcon = JPEG_BYTES;
		await app.press('Add group icon');

		await app.press('Use the relay', 'switch');
		await app.press('Create group');

		expect([...phone.views.groups.values()]).toMatchObject([
			{ isRelayEnabled: false, iconUri: null },
		]);
	});

	it.each([
		['a blank name', '   ', 'Give the group a name.'],
		['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
	])('refuses %s', async (_description, name, expectedMessage) => {
		const { phone, app } = await launchForm(name);

		await app.press('Create group');

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		expect(phone.views.groups.size).toBe(0);
	});

	it('counts an emoji as one character', async () => {
		await launchForm('🎻'.repeat(60));

		expect(screen.getByText('60/60')).toBeOnTheScreen();
	});

	it('keeps the name if storage fails', async () => {
		const { phone, app } = await launchForm('Choir');
		phone.storage.shouldFailWrites = true;

		await app.press('Create group');

		expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Choir');
	});

	it('closes with a typed name only after confirmation', async () => {
		const { app } = await launchForm('Choir');

		await app.press('Close');
		await app.press('Discard');

		expect(screen.queryByLabelText('Group name')).toBeNull();
	});
});
