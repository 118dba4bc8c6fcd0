import type { RelayNetwork } from '@hallvote/engine';
import type { SettingsStore } from '../settings/SettingsStore';

export function createRelayNetwork(settingsStore: SettingsStore): RelayNetwork {
	const observeConnectivity: RelayNetwork['observeConnectivity'] = (listener) =>
		settingsStore.observeValue((settings) => settings.isNetworkOn, listener);

	return {
		baseUrl: import.meta.env.VITE_RELAY_URL,
		observeConnectivity,
		async fetch(request) {
			if (!settingsStore.getSettings().isNetworkOn) {
				throw new TypeError('fetch failed: isNetworkOn is false');
			}
			return fetch(request);
		},
		createWebSocket(url) {
			const socket = new WebSocket(url);
			const unsubscribe = observeConnectivity((isConnected) => {
				if (!isConnected) socket.close();
			});
			socket.addEventListener('close', unsubscribe);
			return socket;
		},
	};
}
