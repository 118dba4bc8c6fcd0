import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Rises each time the app becomes active. As an effect's dependency, it repeats the effect then. */
export function useActivationCount(): number {
	const [activationCount, setActivationCount] = useState(0);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (state) => {
			if (state === 'active') setActivationCount((count) => count + 1);
		});
		return () => subscription.remove();
	}, []);

	return activationCount;
}
