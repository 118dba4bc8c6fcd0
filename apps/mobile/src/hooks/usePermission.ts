import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../providers/PlatformServices';
import { useServices } from '../providers/ServicesProvider';
import { useSnackbar } from '../providers/SnackbarProvider';
import { useActivationCount } from './useActivationCount';

export interface Permission {
	/** Undefined until the first check has finished. */
	status: PermissionStatus | undefined;
	request(): Promise<PermissionStatus>;
}

/** Checks again on each return to the foreground, because the user may have been in Settings. */
export function usePermission(name: PermissionName): Permission {
	const { permissions } = useServices();
	const { showError } = useSnackbar();
	const activationCount = useActivationCount();
	const [status, setStatus] = useState<PermissionStatus>();

	useEffect(() => {
		permissions.checkPermission(name).then(setStatus, showError);
	}, [permissions, name, activationCount, showError]);

	const request = useCallback(async () => {
		const requested = await permissions.requestPermission(name);
		setStatus(requested);
		return requested;
	}, [permissions, name]);

	return { status, request };
}
