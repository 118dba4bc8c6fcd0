import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardAvoidingRoot } from '../KeyboardAvoidingRoot';

function renderWithKeyboard() {
	render(
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 24, left: 0 }}>
			<KeyboardAvoidingRoot />
		</SafeAreaInsetsContext>,
	);
	act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: 300 } }));
}

describe('KeyboardAvoidingRoot', () => {
	afterEach(() => jest.restoreAllMocks());

	it.each([
		['ios', '18.0', 300],
		['android', 35, 324],
		['android', 34, 0],
	])('on %s %s, pads a 300 dp keyboard by %i dp', (system, version, expectedPadding) => {
		jest.replaceProperty(Platform, 'OS', system);
		jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

		renderWithKeyboard();

		expect(screen.root).toHaveStyle({ paddingBottom: expectedPadding });
	});

	it('removes the padding when the keyboard hides', () => {
		renderWithKeyboard();

		act(() => DeviceEventEmitter.emit('keyboardWillHide', {}));

		expect(screen.root).toHaveStyle({ paddingBottom: 0 });
	});
});
