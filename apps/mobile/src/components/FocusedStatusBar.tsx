import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useAppTheme } from '../theme/theme';

/** Screens lower in the stack stay mounted, so only the focused one may style the status bar. */
export function FocusedStatusBar({
	color,
}: {
	color: 'header' | 'background';
}): ReactElement | null {
	const { colors, dark } = useAppTheme();
	const isFocused = useIsFocused();
	if (!isFocused) return null;

	const barStyle = dark || color === 'header' ? 'light-content' : 'dark-content';
	return <StatusBar barStyle={barStyle} backgroundColor={colors[color]} />;
}
