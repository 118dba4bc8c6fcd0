import { area } from '@turf/area';
import { distance } from '@turf/distance';
import { polygon } from '@turf/helpers';
import { kinks } from '@turf/kinks';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

export const MIN_GEOFENCE_RADIUS_METERS = 50;
export const MAX_GEOFENCE_RADIUS_METERS = 50_000;
export const MIN_GEOFENCE_POINT_COUNT = 3;
export const MAX_GEOFENCE_POINT_COUNT = 50;
/** A position outside the geofence is accepted within its reported accuracy, up to this cap. */
export const MAX_ACCURACY_ALLOWANCE_METERS = 100;

const MIN_POLYGON_AREA_SQUARE_METERS = 1;

export interface Coordinate {
	latitude: number;
	longitude: number;
}

export interface Position extends Coordinate {
	accuracyMeters: number;
}

export type Geofence =
	| { type: 'circle'; center: Coordinate; radiusMeters: number }
	| { type: 'polygon'; points: Coordinate[] };

export type GeofenceError =
	| 'coordinateOutOfRange'
	| 'radiusOutOfRange'
	| 'tooFewPoints'
	| 'tooManyPoints'
	| 'selfIntersecting'
	| 'zeroArea';

interface GeofenceEvaluation {
	/** `inaccurate`: the position is too imprecise to show either inside or outside. */
	status: 'inside' | 'outside' | 'inaccurate';
	/** From the position to the boundary, or 0 if it is within the boundary. */
	distanceMeters: number;
}

/** Longitudes are made relative to `origin`, so that the antimeridian splits no polygon. */
function toGeoJsonPosition({ latitude, longitude }: Coordinate, origin: Coordinate): number[] {
	return [((longitude - origin.longitude + 540) % 360) - 180, latitude];
}

function toGeoJsonPolygon(points: Coordinate[], origin: Coordinate): ReturnType<typeof polygon> {
	return polygon([[...points, origin].map((point) => toGeoJsonPosition(point, origin))]);
}

function isValidCoordinate({ latitude, longitude }: Coordinate): boolean {
	return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

function findCircleError(center: Coordinate, radiusMeters: number): GeofenceError | undefined {
	if (!isValidCoordinate(center)) return 'coordinateOutOfRange';
	const isInRange =
		radiusMeters >= MIN_GEOFENCE_RADIUS_METERS && radiusMeters <= MAX_GEOFENCE_RADIUS_METERS;
	return isInRange ? undefined : 'radiusOutOfRange';
}

function findPolygonError(points: Coordinate[]): GeofenceError | undefined {
	const [origin] = points;
	if (!origin || points.length < MIN_GEOFENCE_POINT_COUNT) return 'tooFewPoints';
	if (points.length > MAX_GEOFENCE_POINT_COUNT) return 'tooManyPoints';
	if (!points.every(isValidCoordinate)) return 'coordinateOutOfRange';
	const shape = toGeoJsonPolygon(points, origin);
	if (kinks(shape).features.length > 0) return 'selfIntersecting';
	return area(shape) < MIN_POLYGON_AREA_SQUARE_METERS ? 'zeroArea' : undefined;
}

export function findGeofenceError(geofence: Geofence): GeofenceError | undefined {
	return geofence.type === 'circle'
		? findCircleError(geofence.center, geofence.radiusMeters)
		: findPolygonError(geofence.points);
}

/** Negative inside the geofence. */
function measureSignedDistanceMeters(geofence: Geofence, position: Coordinate): number {
	const options = { units: 'meters' } as const;
	if (geofence.type === 'circle') {
		const { center, radiusMeters } = geofence;
		const point = toGeoJsonPosition(position, center);
		return distance(toGeoJsonPosition(center, center), point, options) - radiusMeters;
	}
	const [origin = position] = geofence.points;
	const shape = toGeoJsonPolygon(geofence.points, origin);
	return pointToPolygonDistance(toGeoJsonPosition(position, origin), shape, options);
}

export function evaluateGeofence(geofence: Geofence, position: Position): GeofenceEvaluation {
	const distanceMeters = Math.max(0, measureSignedDistanceMeters(geofence, position));
	if (distanceMeters > position.accuracyMeters) return { status: 'outside', distanceMeters };
	const status = distanceMeters > MAX_ACCURACY_ALLOWANCE_METERS ? 'inaccurate' : 'inside';
	return { status, distanceMeters };
}
