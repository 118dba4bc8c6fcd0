import { MAX_ACCURACY_ALLOWANCE_METERS } from '@hallvote/protocol';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationResult } from '../../providers/PlatformServices';

function getAccuracyMeters(result: LocationResult): number {
	return result.status === 'located' ? result.position.accuracyMeters : Infinity;
}

export function convertFix({ coords }: GeolocationResponse): LocationResult {
	const { latitude, longitude, accuracy } = coords;
	return { status: 'located', position: { latitude, longitude, accuracyMeters: accuracy } };
}

export function isAccurate(result: LocationResult): boolean {
	return getAccuracyMeters(result) <= MAX_ACCURACY_ALLOWANCE_METERS;
}

/** Returns `first` if they are equally accurate. */
export function selectMoreAccurate(first: LocationResult, second: LocationResult): LocationResult {
	return getAccuracyMeters(second) < getAccuracyMeters(first) ? second : first;
}
