import type { Coordinate } from '@hallvote/protocol';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { MapViewport, MapViewProps } from '../../providers/PlatformServices';
import { MapFrame } from './MapFrame';

const WORLD_VIEWPORT: MapViewport = {
	center: { latitude: 30, longitude: -30 },
	spanMeters: 9_000_000,
};

interface CenterPickerProps {
	TileMap: ComponentType<MapViewProps>;
	onPick(center: Coordinate): void;
}

/** Starts a first geofence from a press on the map instead of from the admin's position. */
export function CenterPicker({ TileMap, onPick }: CenterPickerProps): ReactElement {
	const { t } = useTranslation('geofence');

	return (
		<Screen title={t('title')}>
			<Notice
				tone="info"
				icon="gesture-spread"
				title={t('picker.title')}
				message={t('picker.message')}
			/>
			<MapFrame
				map={
					<TileMap
						viewport={WORLD_VIEWPORT}
						geofence={null}
						strokeColor="transparent"
						fillColor="transparent"
						onCoordinatePressed={onPick}
					/>
				}
			/>
		</Screen>
	);
}
