import { useEffect, useState } from 'react';
import type { PlatformServices } from '../../providers/PlatformServices';
import { useServices } from '../../providers/ServicesProvider';

/** Returns the map with tiles if it can be used. A relay-off group makes no network calls. */
export function useTileMap(isRelayEnabled: boolean): PlatformServices['MapView'] {
	const { MapView, relayNetwork } = useServices();
	const [isOnline, setIsOnline] = useState(false);

	useEffect(
		() => (isRelayEnabled ? relayNetwork.observeConnectivity(setIsOnline) : undefined),
		[isRelayEnabled, relayNetwork],
	);

	return isRelayEnabled && isOnline ? MapView : null;
}
