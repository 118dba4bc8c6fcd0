import { fireEvent, render, screen } from '@testing-library/react-native';
import { GeofenceMapView } from '../GeofenceMapView';

jest.mock('react-native-maps', () => ({
	__esModule: true,
	default: 'MapView',
	Circle: 'Circle',
	Marker: 'Marker',
	Polygon: 'Polygon',
	Polyline: 'Polyline',
}));

const CENTER = { latitude: 60, longitude: 10 };
const PROPS = {
	viewport: { center: CENTER, spanMeters: 1_113.2 },
	geofence: null,
	strokeColor: 'blue',
	fillColor: 'lightblue',
	onCoordinatePressed: jest.fn(),
};

it('shows a square of spanMeters at a high latitude', () => {
	render(<GeofenceMapView {...PROPS} />);

	expect(screen.root.props.initialRegion).toEqual({
		...CENTER,
		latitudeDelta: expect.closeTo(0.01, 6),
		longitudeDelta: expect.closeTo(0.02, 6),
	});
});

it('reports a pressed coordinate', () => {
	render(<GeofenceMapView {...PROPS} />);

	fireEvent.press(screen.root, { nativeEvent: { coordinate: CENTER } });

	expect(PROPS.onCoordinatePressed).toHaveBeenCalledWith(CENTER);
});

it.each([
	[1, ['Marker']],
	[2, ['Polyline', 'Marker', 'Marker']],
	[3, ['Polygon', 'Marker', 'Marker', 'Marker']],
])('draws a polygon of %d points as %j', (pointCount, expectedTypes) => {
	const points = Array(pointCount).fill(CENTER);

	render(<GeofenceMapView {...PROPS} geofence={{ type: 'polygon', points }} />);

	expect(screen.toJSON().children.map(({ type }) => type)).toEqual(expectedTypes);
});
