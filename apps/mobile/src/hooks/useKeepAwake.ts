import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../providers/ServicesProvider';

/**
 * Keeps the display on while the calling screen is focused. React runs every cleanup of a commit
 * before any effect, so moving between two such screens leaves it enabled.
 */
export function useKeepAwake(): void {
	const { device } = useServices();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (!isFocused) return undefined;
		device.setKeepAwake(true);
		return () => device.setKeepAwake(false);
	}, [device, isFocused]);
}
