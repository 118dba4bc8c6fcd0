import type { RelayNetwork } from '@hallvote/engine';
import NetInfo from '@react-native-community/netinfo';

export function createRelayNetwork(baseUrl: string): RelayNetwork {
	// By default, NetInfo polls a Google server on iOS.
	NetInfo.configure({ reachabilityShouldRun: () => false });

	return {
		baseUrl,
		fetch: (request) => fetch(request),
		createWebSocket: (url) => new WebSocket(url),
		// `isConnected` is null while it is unknown, and a request is then worth trying.
		observeConnectivity: (listener) =>
			NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
	};
}
