import type { Coordinate } from '@hallvote/protocol';
import { type ReactElement, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { CenterPicker } from './CenterPicker';
import { GeofenceEditor } from './GeofenceEditor';
import { fitViewport } from './gridProjection';
import { LocationRequest } from './LocationRequest';
import { useOwnPosition } from './useOwnPosition';
import { useTileMap } from './useTileMap';

/** The editor starts at the saved geofence, at the admin's position, or at a point on the map. */
export function GeofenceScreen({ route }: RootScreenProps<'Geofence'>): ReactElement | null {
	const group = useAppSelector((state) => selectGroup(state, route.params.groupId));
	const { result, refreshPosition } = useOwnPosition();
	const ownPosition = result?.status === 'located' ? result.position : null;
	const TileMap = useTileMap(group?.isRelayEnabled ?? false);
	const [isPickingCenter, setIsPickingCenter] = useState(false);

	// Kept once it is known, so that a later failed fix does not discard the drawing.
	const [initialCenter, setInitialCenter] = useState<Coordinate | null>(null);
	const knownCenter = group?.geofence ? fitViewport(group.geofence).center : ownPosition;
	if (!initialCenter && knownCenter) setInitialCenter(knownCenter);

	if (!group) return null;
	if (initialCenter) {
		return (
			<GeofenceEditor
				group={group}
				initialCenter={initialCenter}
				ownPosition={ownPosition}
				refreshPosition={refreshPosition}
			/>
		);
	}
	if (TileMap && isPickingCenter)
		return <CenterPicker TileMap={TileMap} onPick={setInitialCenter} />;
	const status = result && result.status !== 'located' ? result.status : 'locating';
	return (
		<LocationRequest
			status={status}
			onRetry={refreshPosition}
			onChooseOnMap={TileMap ? () => setIsPickingCenter(true) : undefined}
		/>
	);
}
