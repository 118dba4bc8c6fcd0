import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

/** Returns the Unix time in milliseconds, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
	const { clock } = useServices().environment;
	const [timeMs, setTimeMs] = useState(() => clock.getUnixTimeMs());

	useEffect(() => {
		const interval = setInterval(() => setTimeMs(clock.getUnixTimeMs()), intervalMs);
		return () => clearInterval(interval);
	}, [clock, intervalMs]);

	return timeMs;
}
