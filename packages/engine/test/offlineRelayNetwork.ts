import type { RelayNetwork } from '../src';

function throwOfflineError(): never {
	throw new Error('offlineRelayNetwork has no network connection');
}

/** The network of a phone in airplane mode. */
export const offlineRelayNetwork: RelayNetwork = {
	baseUrl: 'https://relay.invalid',
	fetch: throwOfflineError,
	createWebSocket: throwOfflineError,
	observeConnectivity: (listener) => {
		listener(false);
		return () => undefined;
	},
};
