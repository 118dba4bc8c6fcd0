import { screen } from '@testing-library/react-native';
import { createNewcomerScenario } from '../../../../test/scenarios';

describe('language', () => {
	it.each([
		[['ca-ES', 'es-ES', 'en-GB'], 'Crear un grupo'],
		[['de-DE'], 'Create a group'],
	])('follows the phone’s preference %j', async (languageTags, expectedLabel) => {
		const { app } = await createNewcomerScenario();
		app.device.languageTags = languageTags;

		await app.launch();

		expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
	});

	it('remembers a choice after a restart', async () => {
		const { app } = await createNewcomerScenario();
		await app.launch();
		await app.press('App menu');
		await app.press('Español', 'radio');

		await app.terminate();
		await app.launch();

		expect(screen.getByRole('button', { name: 'Crear un grupo' })).toBeOnTheScreen();
	});
});

describe('How voting works', () => {
	it('states that the ballot is not secret', async () => {
		const { app } = await createNewcomerScenario();
		await app.launch();

		await app.press('App menu');
		await app.press('How voting works');

		expect(screen.getByText('No names, but not a secret ballot')).toBeOnTheScreen();
	});
});
