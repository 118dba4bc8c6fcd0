import { MAX_ACCURACY_ALLOWANCE_METERS } from '@hallvote/protocol';
import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, requestLocationAccuracy } from 'react-native-permissions';
import type { LocationResult, LocationService } from '../providers/PlatformServices';

const LOCATION_TIMEOUT_MS = 20_000;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'Geofence';

async function requestPreciseLocation(): Promise<boolean> {
	if (Platform.OS === 'android') {
		return (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
	}
	return (await requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY })) === 'full';
}

function convertError(error: GeolocationError): LocationResult {
	const servicesDisabledCode =
		Platform.OS === 'android' ? error.POSITION_UNAVAILABLE : error.PERMISSION_DENIED;
	return { status: error.code === servicesDisabledCode ? 'servicesDisabled' : 'noFix' };
}

function requestPosition(options: { enableHighAccuracy: boolean }): Promise<LocationResult> {
	return new Promise((resolve) => {
		Geolocation.getCurrentPosition(
			({ coords: { latitude, longitude, accuracy } }) =>
				resolve({ status: 'located', position: { latitude, longitude, accuracyMeters: accuracy } }),
			(error) => resolve(convertError(error)),
			{ ...options, timeout: LOCATION_TIMEOUT_MS, maximumAge: 0, distanceFilter: 0 },
		);
	});
}

function getAccuracyMeters(result: LocationResult): number {
	return result.status === 'located' ? result.position.accuracyMeters : Infinity;
}

export const locationService: LocationService = {
	async getCurrentPosition() {
		if (!(await requestPreciseLocation())) return { status: 'approximateOnly' };
		Geolocation.setRNConfiguration({
			skipPermissionRequests: true,
			enableBackgroundLocationUpdates: false,
			locationProvider: 'android',
		});
		// On Android, high accuracy means satellites alone, which often fails indoors. Low accuracy
		// means Wi-Fi and cell towers alone, which fails in airplane mode.
		const requests = [
			requestPosition({ enableHighAccuracy: true }),
			requestPosition({ enableHighAccuracy: false }),
		] as const;
		const firstResult = await Promise.race(requests);
		if (getAccuracyMeters(firstResult) <= MAX_ACCURACY_ALLOWANCE_METERS) return firstResult;
		const [satelliteResult, networkResult] = await Promise.all(requests);
		return getAccuracyMeters(networkResult) < getAccuracyMeters(satelliteResult)
			? networkResult
			: satelliteResult;
	},
};
