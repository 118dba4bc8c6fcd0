import type {
	LocationResult,
	PermissionName,
	PermissionStatus,
} from '@hallvote/mobile/src/providers/PlatformServices';
import type { Coordinate } from '@hallvote/protocol';

/** The state of a fake phone's hardware and operating system. */
export interface PhoneSettings extends Record<`${PermissionName}Permission`, PermissionStatus> {
	isBluetoothOn: boolean;
	isNetworkOn: boolean;
	isStorageFull: boolean;
	/** Phone ids, or `SIMULATED_VOTERS_ID`. Two phones are in range unless either lists the other. */
	outOfRangeIds: string[];
	/** While this is null, a request for the position stays pending. */
	location: LocationResult | null;
	/** What the camera points at: another phone's screen, or an image. */
	cameraTarget: { phoneId: string } | { imageUrl: string } | null;
}

/** A simulated voter's phone id is this prefix, a slash and a unique suffix. */
export const SIMULATED_VOTERS_ID = 'Voters';

export const HALL_COORDINATE: Coordinate = { latitude: 40.4168, longitude: -3.7038 };

export const METERS_PER_LATITUDE_DEGREE = 111_195;

/** A fix `distanceMeters` north of the hall. */
export function createLocation(distanceMeters: number, accuracyMeters = 12): LocationResult {
	const latitude = HALL_COORDINATE.latitude + distanceMeters / METERS_PER_LATITUDE_DEGREE;
	return { status: 'located', position: { ...HALL_COORDINATE, latitude, accuracyMeters } };
}

export const DEFAULT_SETTINGS: PhoneSettings = {
	bluetoothPermission: 'granted',
	cameraPermission: 'granted',
	locationPermission: 'granted',
	isBluetoothOn: true,
	isNetworkOn: true,
	isStorageFull: false,
	outOfRangeIds: [],
	location: createLocation(0),
	cameraTarget: null,
};
