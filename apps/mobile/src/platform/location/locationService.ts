import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, requestLocationAccuracy } from 'react-native-permissions';
import type { LocationResult, LocationService } from '../../providers/PlatformServices';
import { getAndroidPosition } from './getAndroidPosition';
import { getIosPosition } from './getIosPosition';

export const LOCATION_TIMEOUT_MS = 20_000;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'Geofence';

let pendingResult: Promise<LocationResult> | undefined;

async function requestPreciseLocation(): Promise<boolean> {
	if (Platform.OS === 'android') {
		return (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
	}
	return (await requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY })) === 'full';
}

async function getPrecisePosition(): Promise<LocationResult> {
	if (!(await requestPreciseLocation())) return { status: 'approximateOnly' };
	Geolocation.setRNConfiguration({
		skipPermissionRequests: true,
		enableBackgroundLocationUpdates: false,
		locationProvider: 'android',
	});
	const getPosition = Platform.OS === 'android' ? getAndroidPosition : getIosPosition;
	return getPosition(LOCATION_TIMEOUT_MS);
}

export const locationService: LocationService = {
	getCurrentPosition() {
		// Concurrent calls share one result, because the library can give two watches the same id.
		pendingResult ??= getPrecisePosition().finally(() => (pendingResult = undefined));
		return pendingResult;
	},
};
