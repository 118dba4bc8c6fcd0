import type { ReactElement } from 'react';
import { Platform, StatusBar, type StatusBarProps } from 'react-native';

/**
 * On iOS, `StatusBar` calls methods that do nothing from iOS 27. The status bar there follows the
 * options of the route, and outside the navigator it follows the system's colour scheme.
 */
export function AndroidStatusBar(props: StatusBarProps): ReactElement | null {
	return Platform.OS === 'android' ? <StatusBar {...props} /> : null;
}
