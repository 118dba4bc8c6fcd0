import { useCallback, useEffect, useState } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { type PositionResult, useRequestPosition } from '../../hooks/useRequestPosition';
import { useSnackbar } from '../../providers/SnackbarProvider';

interface OwnPosition {
	/** Undefined until the first attempt has finished. */
	result: PositionResult | undefined;
	refreshPosition(): Promise<PositionResult>;
}

/** Takes a fix at once if that needs no permission prompt. Only `refreshPosition` prompts. */
export function useOwnPosition(): OwnPosition {
	const permissionStatus = usePermission('location').status;
	const requestPosition = useRequestPosition();
	const { showError } = useSnackbar();
	const [result, setResult] = useState<PositionResult>();

	const refreshPosition = useCallback(async () => {
		const nextResult = await requestPosition();
		setResult(nextResult);
		return nextResult;
	}, [requestPosition]);

	useEffect(() => {
		if (permissionStatus === 'denied') setResult({ status: 'permissionDenied' });
		else if (permissionStatus !== undefined) refreshPosition().catch(showError);
	}, [permissionStatus, refreshPosition, showError]);

	return { result, refreshPosition };
}
