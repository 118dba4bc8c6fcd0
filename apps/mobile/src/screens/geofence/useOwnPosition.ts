import { useCallback, useEffect, useState } from 'react';
import { usePermission } from '../../hooks/usePermission';
import type { LocationResult, PlatformServices } from '../../providers/PlatformServices';
import { useServices } from '../../providers/ServicesProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';

export type PositionResult = LocationResult | { status: 'permissionDenied' | 'permissionBlocked' };

interface OwnPosition {
	/** Undefined until the first attempt has finished. */
	result: PositionResult | undefined;
	refreshPosition(): Promise<PositionResult>;
}

async function requestPosition({
	permissions,
	location,
}: PlatformServices): Promise<PositionResult> {
	const status = await permissions.requestPermission('location');
	if (status === 'granted') return location.getCurrentPosition();
	return { status: status === 'denied' ? 'permissionDenied' : 'permissionBlocked' };
}

/** Takes a fix at once if that needs no permission prompt. Only `refreshPosition` prompts. */
export function useOwnPosition(): OwnPosition {
	const permissionStatus = usePermission('location').status;
	const services = useServices();
	const { showError } = useSnackbar();
	const [result, setResult] = useState<PositionResult>();

	const refreshPosition = useCallback(async () => {
		const nextResult = await requestPosition(services);
		setResult(nextResult);
		return nextResult;
	}, [services]);

	useEffect(() => {
		if (permissionStatus === 'denied') setResult({ status: 'permissionDenied' });
		else if (permissionStatus !== undefined) refreshPosition().catch(showError);
	}, [permissionStatus, refreshPosition, showError]);

	return { result, refreshPosition };
}
