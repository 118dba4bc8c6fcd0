import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from '../theme/theme';

/** Follows the system's colour scheme and Reduce Motion settings. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
	const baseTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
	const [isReduceMotionEnabled, setIsReduceMotionEnabled] = useState(false);

	useEffect(() => {
		void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduceMotionEnabled);
		const subscription = AccessibilityInfo.addEventListener(
			'reduceMotionChanged',
			setIsReduceMotionEnabled,
		);
		return () => subscription.remove();
	}, []);

	const theme = useMemo(
		() => ({ ...baseTheme, animation: { scale: isReduceMotionEnabled ? 0 : 1 } }),
		[baseTheme, isReduceMotionEnabled],
	);

	// PaperProvider overwrites the animation scale of the theme that it is given.
	return (
		<PaperProvider theme={baseTheme}>
			<PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
		</PaperProvider>
	);
}
