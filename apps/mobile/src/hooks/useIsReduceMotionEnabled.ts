import { useAppTheme } from '../theme/theme';

/** `ThemeProvider` reads the system setting once, into Paper's animation scale. */
export function useIsReduceMotionEnabled(): boolean {
	return useAppTheme().animation.scale === 0;
}
