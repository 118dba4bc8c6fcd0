import type { MapViewProps } from '@hallvote/mobile/src/providers/PlatformServices';
import type { Coordinate } from '@hallvote/protocol';
import type { MouseEvent, ReactElement } from 'react';
import { HALL_COORDINATE, METERS_PER_LATITUDE_DEGREE } from '../settings/PhoneSettings';
import tileUrl from './mapTile.svg';

const TILE_SIZE_METERS = 600;
const METERS_PER_LONGITUDE_DEGREE =
	METERS_PER_LATITUDE_DEGREE * Math.cos((HALL_COORDINATE.latitude * Math.PI) / 180);

/** SVG units are metres east and south of the hall. */
function toPoint({ latitude, longitude }: Coordinate): DOMPoint {
	return new DOMPoint(
		(longitude - HALL_COORDINATE.longitude) * METERS_PER_LONGITUDE_DEGREE,
		(HALL_COORDINATE.latitude - latitude) * METERS_PER_LATITUDE_DEGREE,
	);
}

function toCoordinate({ x, y }: DOMPoint): Coordinate {
	return {
		latitude: HALL_COORDINATE.latitude - y / METERS_PER_LATITUDE_DEGREE,
		longitude: HALL_COORDINATE.longitude + x / METERS_PER_LONGITUDE_DEGREE,
	};
}

/** A drawn town that repeats in every direction. It follows `viewport`, and has no gestures. */
export function FakeMapView(props: MapViewProps): ReactElement {
	const { viewport, geofence, strokeColor, fillColor } = props;
	const { spanMeters } = viewport;
	const center = toPoint(viewport.center);
	const coordinates = geofence?.type === 'circle' ? [geofence.center] : (geofence?.points ?? []);
	const points = coordinates.map(toPoint);

	function reportPress({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>): void {
		const matrix = currentTarget.getScreenCTM()?.inverse();
		props.onCoordinatePressed(toCoordinate(new DOMPoint(clientX, clientY).matrixTransform(matrix)));
	}

	return (
		<svg
			className="map"
			role="img"
			aria-label="Map"
			viewBox={[
				center.x - spanMeters / 2,
				center.y - spanMeters / 2,
				spanMeters,
				spanMeters,
			].join()}
			onClick={reportPress}
		>
			<pattern
				id="tile"
				patternUnits="userSpaceOnUse"
				width={TILE_SIZE_METERS}
				height={TILE_SIZE_METERS}
			>
				<image href={tileUrl} width={TILE_SIZE_METERS} height={TILE_SIZE_METERS} />
			</pattern>
			<circle cx={center.x} cy={center.y} r={2 * spanMeters} fill="url(#tile)" />
			<g fill={fillColor} stroke={strokeColor} strokeWidth={spanMeters / 160}>
				{geofence?.type === 'circle' ? (
					<circle cx={points[0]?.x} cy={points[0]?.y} r={geofence.radiusMeters} />
				) : (
					<polygon points={points.flatMap(({ x, y }) => [x, y]).join()} />
				)}
				{points.map(({ x, y }, index) => (
					<circle key={index} cx={x} cy={y} r={spanMeters / 70} fill="white" />
				))}
			</g>
		</svg>
	);
}
