import Geolocation from '@react-native-community/geolocation';
import type { LocationResult } from '../../providers/PlatformServices';
import { convertFix, isAccurate, selectMoreAccurate } from './locationResults';

const MAX_FIX_AGE_MS = 10_000;

/**
 * Core Location starts with a cached or coarse fix and then refines it. The library's
 * `getCurrentPosition` would return that first fix, whatever its `maximumAge`.
 */
export function getIosPosition(timeoutMs: number): Promise<LocationResult> {
	return new Promise((resolve) => {
		let bestResult: LocationResult = { status: 'noFix' };
		const timerId = setTimeout(() => finishWatch(bestResult), timeoutMs);
		const watchId = Geolocation.watchPosition(
			(fix) => {
				// A negative accuracy marks an invalid coordinate.
				if (Date.now() - fix.timestamp > MAX_FIX_AGE_MS || fix.coords.accuracy < 0) return;
				bestResult = selectMoreAccurate(bestResult, convertFix(fix));
				if (isAccurate(bestResult)) finishWatch(bestResult);
			},
			(error) => {
				// Core Location keeps trying after any other error.
				if (error.code === error.PERMISSION_DENIED) finishWatch({ status: 'servicesDisabled' });
			},
			{ enableHighAccuracy: true, distanceFilter: 0 },
		);

		function finishWatch(result: LocationResult): void {
			clearTimeout(timerId);
			Geolocation.clearWatch(watchId);
			resolve(result);
		}
	});
}
