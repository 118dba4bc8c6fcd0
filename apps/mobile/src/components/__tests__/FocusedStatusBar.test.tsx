import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createMemberScenario } from '../../../test/scenarios';

describe('FocusedStatusBar on iOS', () => {
	it('gives each native screen the style that suits its header', async () => {
		const { app } = await createMemberScenario();
		await app.launch();

		await app.press('Create a group');

		const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
		expect(nativeScreens.map(({ props }) => props.statusBarStyle)).toEqual(['light', 'dark']);
	});

	it('renders no StatusBar, which would log an error', async () => {
		const { app } = await createMemberScenario();

		await app.launch();

		expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
	});
});
