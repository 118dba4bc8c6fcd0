import type { Coordinate, Geofence } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import type { MapViewport } from '../../providers/PlatformServices';
import { borderRadius, spacing, useAppTheme } from '../../theme/theme';
import { GridMap } from './GridMap';
import { scaleViewport } from './gridProjection';
import { MapFrame } from './MapFrame';
import { useTileMap } from './useTileMap';

const ZOOM_FACTOR = 2;
/** Appended to a `#RRGGBB` colour: 14% opacity. */
const FILL_ALPHA_HEX = '24';

interface GeofenceMapProps {
	isRelayEnabled: boolean;
	geofence: Geofence;
	hasError: boolean;
	ownPosition: Coordinate | null;
	viewport: MapViewport;
	onViewportChange(viewport: MapViewport): void;
	onCoordinatePressed(coordinate: Coordinate): void;
	onLocate(): Promise<void>;
}

export function GeofenceMap({
	isRelayEnabled,
	geofence,
	hasError,
	ownPosition,
	viewport,
	onViewportChange,
	onCoordinatePressed,
	onLocate,
}: GeofenceMapProps): ReactElement {
	const { t } = useTranslation('geofence');
	const { colors } = useAppTheme();
	const TileMap = useTileMap(isRelayEnabled);
	// Tiles can be light in the dark theme, so they get a blue that shows on both.
	const shapeColor = TileMap ? colors.illustrationFill : colors.primary;
	const strokeColor = hasError ? colors.error : shapeColor;
	const fillColor = `${strokeColor}${FILL_ALPHA_HEX}`;
	const mapProps = { viewport, geofence, strokeColor, fillColor, onCoordinatePressed };
	const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

	return (
		<MapFrame
			map={
				TileMap ? <TileMap {...mapProps} /> : <GridMap {...mapProps} ownPosition={ownPosition} />
			}
		>
			{!TileMap && (
				<View style={[styles.control, styles.zoomControl, colorStyle]}>
					<IconButton
						icon="plus"
						label={t('zoomIn')}
						onPress={() => onViewportChange(scaleViewport(viewport, 1 / ZOOM_FACTOR))}
					/>
					<IconButton
						icon="minus"
						label={t('zoomOut')}
						onPress={() => onViewportChange(scaleViewport(viewport, ZOOM_FACTOR))}
					/>
				</View>
			)}
			<View style={[styles.control, styles.locateControl, colorStyle]}>
				<IconButton icon="crosshairs-gps" color="primary" label={t('locate')} onPress={onLocate} />
			</View>
		</MapFrame>
	);
}

const styles = StyleSheet.create({
	control: {
		position: 'absolute',
		right: spacing.medium,
		borderWidth: 1,
		borderRadius: borderRadius.full,
	},
	zoomControl: { top: spacing.medium },
	locateControl: { bottom: spacing.medium },
});
