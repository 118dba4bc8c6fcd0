import type { Coordinate, Geofence } from '@hallvote/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapViewProps } from '../../providers/PlatformServices';
import { spacing, useAppTheme } from '../../theme/theme';
import { GeofenceShape } from './GeofenceShape';
import { createGridProjection, type Size } from './gridProjection';

/** Used for the first frame, until the view has been measured. */
const INITIAL_SIZE: Size = { width: 320, height: 320 };

interface GridMapProps extends MapViewProps {
	geofence: Geofence;
	ownPosition: Coordinate | null;
}

/** Returns the offsets of the grid lines along `length`. One line passes through the middle. */
function listLineOffsets(length: number, cellSize: number): number[] {
	const firstOffset = (length / 2) % cellSize;
	const lineCount = Math.ceil((length - firstOffset) / cellSize);
	return Array.from({ length: lineCount }, (_, index) => firstOffset + index * cellSize);
}

/** A map without tiles: a grid with a scale bar. It makes no network calls. */
export function GridMap({
	viewport,
	geofence,
	strokeColor,
	fillColor,
	ownPosition,
	onCoordinatePressed,
}: GridMapProps): ReactElement {
	const { t } = useTranslation('geofence');
	const { colors } = useAppTheme();
	const { formatDistance } = useFormatters();
	const [size, setSize] = useState(INITIAL_SIZE);
	const projection = createGridProjection(viewport, size);
	const cellSize = projection.cellSizeMeters / projection.metersPerDp;
	const cellDistance = formatDistance(projection.cellSizeMeters);
	const ownPoint = ownPosition && projection.toPoint(ownPosition);
	const gridPath = [
		...listLineOffsets(size.width, cellSize).map((x) => `M${x} 0V${size.height}`),
		...listLineOffsets(size.height, cellSize).map((y) => `M0 ${y}H${size.width}`),
	].join('');

	function handleRelease({ nativeEvent }: GestureResponderEvent): void {
		const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
		onCoordinatePressed(projection.toCoordinate(point));
	}

	return (
		<View
			accessible
			role="img"
			aria-label={t('grid', { distance: cellDistance })}
			style={layoutStyles.fill}
			onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
			onStartShouldSetResponder={() => true}
			onResponderRelease={handleRelease}
		>
			{/* A touch's location is relative to its target, so no child may become one. */}
			<View style={[StyleSheet.absoluteFill, styles.drawing]}>
				<Svg width={size.width} height={size.height}>
					<Path d={gridPath} stroke={colors.outlineVariant} />
					<GeofenceShape
						geofence={geofence}
						projection={projection}
						strokeColor={strokeColor}
						fillColor={fillColor}
					/>
					{ownPoint && (
						<>
							<Circle cx={ownPoint.x} cy={ownPoint.y} r={12} fill={colors.tertiary} opacity={0.2} />
							<Circle
								cx={ownPoint.x}
								cy={ownPoint.y}
								r={5}
								fill={colors.tertiary}
								stroke={colors.surface}
								strokeWidth={2}
							/>
						</>
					)}
				</Svg>
				<View style={styles.compass}>
					<Icon name="navigation" size={16} color="onSurfaceVariant" />
					<Text variant="labelMedium" color="onSurfaceVariant">
						{t('north')}
					</Text>
				</View>
				<View style={styles.scale}>
					<Text variant="labelMedium" color="onSurfaceVariant">
						{cellDistance}
					</Text>
					<View
						style={[styles.scaleBar, { width: cellSize, borderColor: colors.onSurfaceVariant }]}
					/>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	drawing: { pointerEvents: 'none' },
	compass: { position: 'absolute', top: spacing.large, left: spacing.large, alignItems: 'center' },
	scale: { position: 'absolute', bottom: spacing.large, left: spacing.large },
	scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
