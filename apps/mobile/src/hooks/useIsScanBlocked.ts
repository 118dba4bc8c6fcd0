import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

/** Whether Bluetooth scans fail because Location is switched off. */
export function useIsScanBlocked(): boolean {
	const services = useServices();
	const [isScanBlocked, setIsScanBlocked] = useState(false);

	useEffect(() => services.observeScanBlocked?.(setIsScanBlocked), [services]);

	return isScanBlocked;
}
