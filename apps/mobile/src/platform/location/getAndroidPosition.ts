import Geolocation from '@react-native-community/geolocation';
import type { LocationResult } from '../../providers/PlatformServices';
import { convertFix, isAccurate, selectMoreAccurate } from './locationResults';

function requestPosition(options: {
	enableHighAccuracy: boolean;
	timeout: number;
}): Promise<LocationResult> {
	return new Promise((resolve) => {
		Geolocation.getCurrentPosition(
			(fix) => resolve(convertFix(fix)),
			({ code, POSITION_UNAVAILABLE }) =>
				resolve({ status: code === POSITION_UNAVAILABLE ? 'servicesDisabled' : 'noFix' }),
			{ ...options, maximumAge: 0 },
		);
	});
}

export async function getAndroidPosition(timeoutMs: number): Promise<LocationResult> {
	// High accuracy means satellites alone, which often fails indoors. Low accuracy means Wi-Fi and
	// cell towers alone, which fails in airplane mode.
	const requests = [
		requestPosition({ enableHighAccuracy: true, timeout: timeoutMs }),
		requestPosition({ enableHighAccuracy: false, timeout: timeoutMs }),
	] as const;
	const firstResult = await Promise.race(requests);
	if (isAccurate(firstResult)) return firstResult;
	return selectMoreAccurate(...(await Promise.all(requests)));
}
