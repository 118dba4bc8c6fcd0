import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useAppTheme } from '../theme/theme';
import { AndroidStatusBar } from './AndroidStatusBar';

/** Screens lower in the stack stay mounted, so only the focused one may style the status bar. */
export function FocusedStatusBar({
	color,
}: {
	color: 'header' | 'background';
}): ReactElement | null {
	const { colors, dark } = useAppTheme();
	const isFocused = useIsFocused();
	const navigation = useNavigation();
	const statusBarStyle = dark || color === 'header' ? 'light' : 'dark';

	useLayoutEffect(() => navigation.setOptions({ statusBarStyle }), [navigation, statusBarStyle]);

	if (!isFocused) return null;
	return (
		<AndroidStatusBar barStyle={`${statusBarStyle}-content`} backgroundColor={colors[color]} />
	);
}
