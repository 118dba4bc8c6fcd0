import { evaluateGeofence } from '@hallvote/protocol';
import { createGridProjection, fitViewport } from '../gridProjection';

const OSLO = { latitude: 59.91, longitude: 10.75 };
const SIZE = { width: 400, height: 600 };

describe('createGridProjection', () => {
	it('puts north at the top and east on the right', () => {
		const projection = createGridProjection({ center: OSLO, spanMeters: 400 }, SIZE);

		const topRight = projection.toCoordinate({ x: 400, y: 0 });

		expect(topRight.latitude).toBeGreaterThan(OSLO.latitude);
		expect(topRight.longitude).toBeGreaterThan(OSLO.longitude);
	});

	it('measures distance as the geofence check does', () => {
		const projection = createGridProjection({ center: OSLO, spanMeters: 400 }, SIZE);
		const geofence = { type: 'circle', center: OSLO, radiusMeters: 50 };

		const coordinateAt150Meters = projection.toCoordinate({ x: 200 + 120, y: 300 + 90 });

		const position = { ...coordinateAt150Meters, accuracyMeters: 0 };
		expect(evaluateGeofence(geofence, position).distanceMeters).toBeCloseTo(100, 1);
	});

	it('wraps a point past the antimeridian to a valid longitude', () => {
		const center = { latitude: -16.8, longitude: 179.9999 };
		const projection = createGridProjection({ center, spanMeters: 400 }, SIZE);

		const coordinate = projection.toCoordinate({ x: 380, y: 300 });

		expect(coordinate.longitude).toBeCloseTo(-180, 2);
		expect(projection.toPoint(coordinate).x).toBeCloseTo(380);
	});
});

describe('fitViewport', () => {
	it('shows every point of a polygon', () => {
		const points = [
			OSLO,
			{ latitude: 59.93, longitude: 10.75 },
			{ latitude: 59.92, longitude: 10.9 },
		];

		const viewport = fitViewport({ type: 'polygon', points });

		const hiddenPoints = points
			.map(createGridProjection(viewport, SIZE).toPoint)
			.filter(({ x, y }) => x < 0 || x > SIZE.width || y < 0 || y > SIZE.height);
		expect(hiddenPoints).toEqual([]);
	});
});
