import { nativeModules } from './nativeModules';
import { Linking } from 'react-native';
import { createDeviceService } from '../createDeviceService';

const device = createDeviceService({ warn: jest.fn() });

beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue('hallvote://join/first'));

it('lists the preferred languages in order', () => {
	expect(device.getPreferredLanguageTags()).toEqual(['en-US', 'es-MX']);
});

it.each([
	[true, 'activate'],
	[false, 'deactivate'],
] as const)('maps setKeepAwake(%s) to %s', (isEnabled, methodName) => {
	device.setKeepAwake(isEnabled);

	expect(nativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1);
});

it('reports the launch link and later links', async () => {
	const listener = jest.fn();
	device.observeDeepLinks(listener);
	await jest.advanceTimersByTimeAsync(0);

	jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'hallvote://join/second' });

	expect(listener.mock.calls.flat()).toEqual(['hallvote://join/first', 'hallvote://join/second']);
});

it('does not report the launch link after unsubscribing', async () => {
	const listener = jest.fn();
	const unsubscribe = device.observeDeepLinks(listener);

	unsubscribe();
	await jest.advanceTimersByTimeAsync(0);

	expect(listener).not.toHaveBeenCalled();
});
