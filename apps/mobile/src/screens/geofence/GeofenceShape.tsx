import type { Geofence } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { Circle, G, Line, Polygon, Rect, Text as SvgText } from 'react-native-svg';
import { MapPin } from '../../components/illustrations/MapPin';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppTheme } from '../../theme/theme';
import type { GridProjection } from './gridProjection';

const STROKE_WIDTH_DP = 2.5;
const VERTEX_RADIUS_DP = 7;
const LABEL_WIDTH_DP = 56;

interface GeofenceShapeProps {
	geofence: Geofence;
	projection: GridProjection;
	strokeColor: string;
	fillColor: string;
}

export function GeofenceShape({
	geofence,
	projection,
	strokeColor,
	fillColor,
}: GeofenceShapeProps): ReactElement {
	const { colors, fonts } = useAppTheme();
	const { formatDistance } = useFormatters();

	if (geofence.type === 'polygon') {
		const points = geofence.points.map(projection.toPoint);
		return (
			<G stroke={strokeColor} strokeWidth={STROKE_WIDTH_DP} strokeLinejoin="round">
				{points.length > 1 && (
					<Polygon points={points.map(({ x, y }) => `${x},${y}`).join(' ')} fill={fillColor} />
				)}
				{points.map(({ x, y }, index) => (
					<Circle
						key={index}
						cx={x}
						cy={y}
						r={VERTEX_RADIUS_DP}
						fill={index === points.length - 1 ? strokeColor : colors.surface}
					/>
				))}
			</G>
		);
	}

	const { x, y } = projection.toPoint(geofence.center);
	const radius = geofence.radiusMeters / projection.metersPerDp;
	const { fontFamily, fontWeight, fontSize } = fonts.labelMedium;
	return (
		<G transform={`translate(${x} ${y})`}>
			<Circle r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={STROKE_WIDTH_DP} />
			<Line x2={radius} stroke={strokeColor} strokeWidth={2} strokeDasharray="4 4" />
			{radius > LABEL_WIDTH_DP && (
				<G transform={`translate(${radius / 2} 22)`}>
					<Rect
						x={-LABEL_WIDTH_DP / 2}
						y={-12}
						width={LABEL_WIDTH_DP}
						height={24}
						rx={12}
						fill={strokeColor}
					/>
					<SvgText
						y={4}
						textAnchor="middle"
						fill={colors.onPrimary}
						{...{ fontFamily, fontWeight, fontSize }}
					>
						{formatDistance(geofence.radiusMeters)}
					</SvgText>
				</G>
			)}
			<MapPin fill={strokeColor} centerFill={colors.surface} />
		</G>
	);
}
