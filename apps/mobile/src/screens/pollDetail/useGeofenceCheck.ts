import { evaluateGeofence, type Geofence, type Position } from '@hallvote/protocol';
import { useEffect, useMemo, useState } from 'react';
import { useActivationCount } from '../../hooks/useActivationCount';
import { usePermission } from '../../hooks/usePermission';
import type { LocationResult, PermissionStatus } from '../../providers/PlatformServices';
import { useServices } from '../../providers/ServicesProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';

export interface GeofenceBlocker {
	reason:
		| 'checking'
		| Exclude<PermissionStatus, 'granted'>
		| Exclude<LocationResult['status'], 'located'>
		| 'inaccurate'
		| 'outside';
	distanceMeters?: number;
}

export interface GeofenceCheck {
	/** Why the ballot cannot be shown, if it cannot. */
	blocker: GeofenceBlocker | undefined;
	requestPermission(): Promise<unknown>;
	/** Takes a fresh fix and updates `blocker`. Returns the position only if it permits voting. */
	getPositionInside(): Promise<Position | undefined>;
}

function findBlocker(
	geofence: Geofence | null,
	permissionStatus: PermissionStatus | undefined,
	fix: LocationResult | undefined,
): GeofenceBlocker | undefined {
	if (!geofence) return undefined;
	if (permissionStatus !== 'granted') return { reason: permissionStatus ?? 'checking' };
	if (fix?.status !== 'located') return { reason: fix?.status ?? 'checking' };
	const { status, distanceMeters } = evaluateGeofence(geofence, fix.position);
	return status === 'inside' ? undefined : { reason: status, distanceMeters };
}

/** Takes a fix on mounting and on each return to the foreground. With no geofence it takes none. */
export function useGeofenceCheck(geofence: Geofence | null): GeofenceCheck {
	const { location } = useServices();
	const { showError } = useSnackbar();
	const { status: permissionStatus, request: requestPermission } = usePermission('location');
	const [fix, setFix] = useState<LocationResult>();
	const activationCount = useActivationCount();
	const shouldLocate = geofence !== null && permissionStatus === 'granted';
	const blocker = useMemo(
		() => findBlocker(geofence, permissionStatus, fix),
		[geofence, permissionStatus, fix],
	);

	useEffect(() => {
		if (shouldLocate) location.getCurrentPosition().then(setFix, showError);
	}, [location, shouldLocate, activationCount, showError]);

	async function getPositionInside(): Promise<Position | undefined> {
		const freshFix = await location.getCurrentPosition();
		setFix(freshFix);
		const isBlocked = findBlocker(geofence, permissionStatus, freshFix) !== undefined;
		return freshFix.status === 'located' && !isBlocked ? freshFix.position : undefined;
	}

	return { blocker, requestPermission, getPositionInside };
}
