import type { Coordinate, Geofence } from '@hallvote/protocol';
import type { MapViewport } from '../../providers/PlatformServices';

// On a sphere with the mean radius of the Earth, as the geofence check uses.
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const MIN_SPAN_METERS = 30;
const MAX_SPAN_METERS = 200_000;
/** The viewport's span divided by the extent of the geofence that it is fitted to. */
const FIT_RATIO = 1.6;

const MIN_CELL_SIZE_DP = 32;
const CELL_SIZES_METERS = [5, 10, 20, 50, 100, 200, 500, 1_000, 2_000, 5_000, 10_000, 20_000];
const MAX_CELL_SIZE_METERS = 50_000;

interface Point {
	x: number;
	y: number;
}

export interface Size {
	width: number;
	height: number;
}

/** Maps coordinates to a view with north at the top and the viewport's centre in its middle. */
export interface GridProjection {
	metersPerDp: number;
	/** The side of one grid cell: a round distance. */
	cellSizeMeters: number;
	toPoint(coordinate: Coordinate): Point;
	toCoordinate(point: Point): Coordinate;
}

function wrapLongitude(longitude: number): number {
	return ((longitude + 540) % 360) - 180;
}

function getMetersPerDegreeOfLongitude({ latitude }: Coordinate): number {
	return METERS_PER_DEGREE_OF_LATITUDE * Math.cos((latitude * Math.PI) / 180);
}

/** Returns metres east (`x`) and south (`y`) of `origin`, in an equirectangular projection. */
function measureOffset(origin: Coordinate, { latitude, longitude }: Coordinate): Point {
	return {
		x: wrapLongitude(longitude - origin.longitude) * getMetersPerDegreeOfLongitude(origin),
		y: (origin.latitude - latitude) * METERS_PER_DEGREE_OF_LATITUDE,
	};
}

function applyOffset(origin: Coordinate, { x, y }: Point): Coordinate {
	return {
		latitude: origin.latitude - y / METERS_PER_DEGREE_OF_LATITUDE,
		longitude: wrapLongitude(origin.longitude + x / getMetersPerDegreeOfLongitude(origin)),
	};
}

function clampSpan(spanMeters: number): number {
	return Math.min(MAX_SPAN_METERS, Math.max(MIN_SPAN_METERS, spanMeters));
}

export function createGridProjection(
	{ center, spanMeters }: MapViewport,
	{ width, height }: Size,
): GridProjection {
	const metersPerDp = spanMeters / Math.min(width, height);
	return {
		metersPerDp,
		cellSizeMeters:
			CELL_SIZES_METERS.find((meters) => meters / metersPerDp >= MIN_CELL_SIZE_DP) ??
			MAX_CELL_SIZE_METERS,
		toPoint: (coordinate) => {
			const { x, y } = measureOffset(center, coordinate);
			return { x: width / 2 + x / metersPerDp, y: height / 2 + y / metersPerDp };
		},
		toCoordinate: ({ x, y }) =>
			applyOffset(center, { x: (x - width / 2) * metersPerDp, y: (y - height / 2) * metersPerDp }),
	};
}

export function scaleViewport({ center, spanMeters }: MapViewport, factor: number): MapViewport {
	return { center, spanMeters: clampSpan(spanMeters * factor) };
}

/** Returns a viewport that shows all of `geofence`, with a margin. */
export function fitViewport(geofence: Geofence): MapViewport {
	if (geofence.type === 'circle') {
		const { center, radiusMeters } = geofence;
		return scaleViewport({ center, spanMeters: 2 * radiusMeters }, FIT_RATIO);
	}
	const [origin = { latitude: 0, longitude: 0 }] = geofence.points;
	const offsets = geofence.points.map((point) => measureOffset(origin, point));
	const left = Math.min(...offsets.map(({ x }) => x));
	const right = Math.max(...offsets.map(({ x }) => x));
	const top = Math.min(...offsets.map(({ y }) => y));
	const bottom = Math.max(...offsets.map(({ y }) => y));
	const center = applyOffset(origin, { x: (left + right) / 2, y: (top + bottom) / 2 });
	return scaleViewport({ center, spanMeters: Math.max(right - left, bottom - top) }, FIT_RATIO);
}
