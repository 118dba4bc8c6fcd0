import './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createRelayNetwork } from '../createRelayNetwork';

const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));

async function observeConnectivity() {
	const listener = jest.fn();
	createRelayNetwork('https://relay.invalid').observeConnectivity(listener);
	await jest.advanceTimersByTimeAsync(120_000);
	return listener;
}

it('reports the current connectivity and then each change', async () => {
	const listener = await observeConnectivity();

	DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });

	expect(listener).toHaveBeenNthCalledWith(1, true);
	expect(listener).toHaveBeenLastCalledWith(false);
});

it('makes no request to test reachability', async () => {
	await observeConnectivity();

	expect(fetchMock).not.toHaveBeenCalled();
});
