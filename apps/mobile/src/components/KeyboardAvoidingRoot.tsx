import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useAppTheme } from '../theme/theme';
import { layoutStyles } from './layoutStyles';

// From this API level the window is edge to edge, and `adjustResize` no longer shrinks it.
const EDGE_TO_EDGE_API_LEVEL = 35;

function getKeyboardOverlap(keyboardHeight: number, bottomInset: number): number {
	if (Platform.OS !== 'android') return keyboardHeight;
	return Platform.Version >= EDGE_TO_EDGE_API_LEVEL ? keyboardHeight + bottomInset : 0;
}

/** Ends the whole app above the keyboard, so that no screen, sheet or snackbar has to. */
export function KeyboardAvoidingRoot({ children }: PropsWithChildren): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const keyboardHeight = useKeyboardHeight();
	const isKeyboardVisible = keyboardHeight > 0;
	const paddingBottom = isKeyboardVisible ? getKeyboardOverlap(keyboardHeight, insets.bottom) : 0;
	const remainingInsets = useMemo(
		() => (isKeyboardVisible ? { ...insets, bottom: 0 } : insets),
		[insets, isKeyboardVisible],
	);

	return (
		<View style={[layoutStyles.fill, { backgroundColor: colors.background, paddingBottom }]}>
			<SafeAreaInsetsContext value={remainingInsets}>
				<View style={layoutStyles.fill}>{children}</View>
			</SafeAreaInsetsContext>
		</View>
	);
}
