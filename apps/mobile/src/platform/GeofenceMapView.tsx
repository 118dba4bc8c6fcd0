import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline, type Region } from 'react-native-maps';
import type { MapViewport, MapViewProps } from '../providers/PlatformServices';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const STROKE_WIDTH_DP = 2;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Returns a square region, which the map fits to its shorter side. */
function convertToRegion({ center, spanMeters }: MapViewport): Region {
	const latitudeDelta = spanMeters / METERS_PER_LATITUDE_DEGREE;
	const longitudeDelta = latitudeDelta / Math.cos((center.latitude * Math.PI) / 180);
	return { latitude: center.latitude, longitude: center.longitude, latitudeDelta, longitudeDelta };
}

function GeofenceOverlay({ geofence, strokeColor, fillColor }: MapViewProps): ReactElement | null {
	if (!geofence) return null;
	const stroke = { strokeColor, strokeWidth: STROKE_WIDTH_DP };
	if (geofence.type === 'circle') {
		const { center, radiusMeters } = geofence;
		return <Circle center={center} radius={radiusMeters} fillColor={fillColor} {...stroke} />;
	}
	const { points } = geofence;
	return (
		<>
			{points.length === 2 && <Polyline coordinates={points} {...stroke} />}
			{points.length > 2 && <Polygon coordinates={points} fillColor={fillColor} {...stroke} />}
			{points.map((point, index) => (
				<Marker key={index} coordinate={point} anchor={CENTER_ANCHOR}>
					<View style={[styles.vertex, { borderColor: strokeColor }]} />
				</Marker>
			))}
		</>
	);
}

export function GeofenceMapView(props: MapViewProps): ReactElement {
	const { viewport, onCoordinatePressed } = props;
	const mapRef = useRef<MapView>(null);
	const [initialRegion] = useState(() => convertToRegion(viewport));
	const [isReady, setIsReady] = useState(false);

	// Android ignores a camera move until the map is ready.
	useEffect(() => {
		if (isReady) mapRef.current?.animateToRegion(convertToRegion(viewport));
	}, [isReady, viewport]);

	return (
		<MapView
			ref={mapRef}
			style={StyleSheet.absoluteFill}
			initialRegion={initialRegion}
			moveOnMarkerPress={false}
			pitchEnabled={false}
			rotateEnabled={false}
			toolbarEnabled={false}
			onMapReady={() => setIsReady(true)}
			onPress={(event) => onCoordinatePressed(event.nativeEvent.coordinate)}
			// On Android, a press on a place label is reported only here.
			onPoiClick={(event) => onCoordinatePressed(event.nativeEvent.coordinate)}
		>
			<GeofenceOverlay {...props} />
		</MapView>
	);
}

const styles = StyleSheet.create({
	vertex: { width: 16, height: 16, borderRadius: 8, borderWidth: 3, backgroundColor: 'white' },
});
