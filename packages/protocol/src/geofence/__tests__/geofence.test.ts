import { evaluateGeofence, findGeofenceError } from '../geofence';

const METERS_PER_DEGREE = 111_195;

const createCoordinate = ([eastMeters, northMeters]) => ({
	latitude: northMeters / METERS_PER_DEGREE,
	longitude: eastMeters / METERS_PER_DEGREE,
});
const createCircle = (radiusMeters) => ({
	type: 'circle',
	center: createCoordinate([0, 0]),
	radiusMeters,
});
const createPolygon = (...points) => ({ type: 'polygon', points: points.map(createCoordinate) });
const createRegularPolygon = (length) =>
	createPolygon(
		...Array.from({ length }, (_, index) =>
			[Math.cos, Math.sin].map((project) => 100 * project((2 * Math.PI * index) / length)),
		),
	);

describe('evaluateGeofence', () => {
	it.each([
		[90, 5, 'inside'],
		[130, 5, 'outside'],
		[130, 40, 'inside'],
		[199, 2_000, 'inside'],
		[201, 2_000, 'inaccurate'],
	])(
		'judges a fix %i m from the centre of a 100 m circle, accurate to %i m, as %s',
		(eastMeters, accuracyMeters, status) => {
			const position = { ...createCoordinate([eastMeters, 0]), accuracyMeters };

			expect(evaluateGeofence(createCircle(100), position).status).toBe(status);
		},
	);

	it('measures to the nearest edge from the notch of a concave polygon', () => {
		const geofence = createPolygon([0, 0], [400, 0], [400, 100], [100, 100], [100, 400], [0, 400]);

		const evaluation = evaluateGeofence(geofence, {
			...createCoordinate([250, 160]),
			accuracyMeters: 5,
		});

		expect(evaluation).toEqual({ status: 'outside', distanceMeters: expect.closeTo(60, 0) });
	});

	it('handles a polygon across the antimeridian', () => {
		const points = [
			{ latitude: -16.8, longitude: 179.99 },
			{ latitude: -16.8, longitude: -179.99 },
			{ latitude: -16.7, longitude: 180 },
		];

		const evaluation = evaluateGeofence(
			{ type: 'polygon', points },
			{ latitude: -16.79, longitude: -179.999, accuracyMeters: 1 },
		);

		expect(evaluation.status).toBe('inside');
	});
});

describe('findGeofenceError', () => {
	it.each([
		['a radius of 50 m', createCircle(50)],
		['a radius of 50 km', createCircle(50_000)],
		['3 points', createRegularPolygon(3)],
		['50 points', createRegularPolygon(50)],
	])('accepts %s', (_, geofence) => {
		expect(findGeofenceError(geofence)).toBeUndefined();
	});

	it.each([
		['radiusOutOfRange', createCircle(49)],
		['radiusOutOfRange', createCircle(50_001)],
		['radiusOutOfRange', createCircle(NaN)],
		['tooFewPoints', createRegularPolygon(2)],
		['tooManyPoints', createRegularPolygon(51)],
		['selfIntersecting', createPolygon([0, 0], [100, 100], [100, 0], [0, 100])],
		['zeroArea', createPolygon([0, 0], [50, 0], [100, 0])],
		['coordinateOutOfRange', createPolygon([0, 0], [50, 0], [0, NaN])],
	])('reports %s', (expectedError, geofence) => {
		expect(findGeofenceError(geofence)).toBe(expectedError);
	});
});
