import {
	type Coordinate,
	type Geofence,
	MAX_GEOFENCE_POINT_COUNT,
	MAX_GEOFENCE_RADIUS_METERS,
	MIN_GEOFENCE_RADIUS_METERS,
} from '@hallvote/protocol';

const DEFAULT_RADIUS_METERS = 150;

// prettier-ignore
const RADIUS_STEPS_METERS = [
	MIN_GEOFENCE_RADIUS_METERS, 75, 100, 150, 200, 300, 400, 500, 750,
	1_000, 1_500, 2_000, 3_000, 5_000, 10_000, 20_000, 30_000, MAX_GEOFENCE_RADIUS_METERS,
];

/** Holds both shapes, so that switching between them loses neither. */
export interface GeofenceForm {
	type: Geofence['type'];
	center: Coordinate;
	radiusMeters: number;
	points: Coordinate[];
}

export function createGeofenceForm(saved: Geofence | null, center: Coordinate): GeofenceForm {
	const { latitude, longitude } = center;
	return {
		type: 'circle',
		center: { latitude, longitude },
		radiusMeters: DEFAULT_RADIUS_METERS,
		points: [],
		...saved,
	};
}

export function toGeofence({ type, center, radiusMeters, points }: GeofenceForm): Geofence {
	return type === 'circle' ? { type, center, radiusMeters } : { type, points };
}

/** Moves the circle to `coordinate`, or appends it to a polygon that is below its point limit. */
export function applyMapPress(form: GeofenceForm, coordinate: Coordinate): GeofenceForm {
	if (form.type === 'circle') return { ...form, center: coordinate };
	return { ...form, points: [...form.points, coordinate].slice(0, MAX_GEOFENCE_POINT_COUNT) };
}

export function findSmallerRadius(radiusMeters: number): number | undefined {
	return RADIUS_STEPS_METERS.filter((step) => step < radiusMeters).at(-1);
}

export function findLargerRadius(radiusMeters: number): number | undefined {
	return RADIUS_STEPS_METERS.find((step) => step > radiusMeters);
}
