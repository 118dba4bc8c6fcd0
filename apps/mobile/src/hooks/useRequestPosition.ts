import { useCallback } from 'react';
import type { LocationResult } from '../providers/PlatformServices';
import { useServices } from '../providers/ServicesProvider';

export type PositionResult = LocationResult | { status: 'permissionDenied' | 'permissionBlocked' };

/** Returns a function that asks for the location permission if necessary and takes a fresh fix. */
export function useRequestPosition(): () => Promise<PositionResult> {
	const { permissions, location } = useServices();

	return useCallback(async () => {
		const status = await permissions.requestPermission('location');
		if (status === 'granted') return location.getCurrentPosition();
		return { status: status === 'denied' ? 'permissionDenied' : 'permissionBlocked' };
	}, [permissions, location]);
}
