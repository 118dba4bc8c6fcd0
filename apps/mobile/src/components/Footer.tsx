import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../theme/theme';

interface FooterProps {
	isTransparent?: boolean;
	children: ReactNode;
}

/** The actions at the bottom of a screen, clear of the home indicator. */
export function Footer({ isTransparent = false, children }: FooterProps): ReactElement {
	const { colors } = useAppTheme();
	const { bottom } = useSafeAreaInsets();
	const paddingBottom = Math.max(bottom + spacing.extraSmall, spacing.medium);
	const surfaceStyle = {
		backgroundColor: colors.surface,
		borderTopWidth: 1,
		borderColor: colors.outlineVariant,
	};

	return (
		<View style={[styles.footer, { paddingBottom }, !isTransparent && surfaceStyle]}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { gap: spacing.small, paddingHorizontal: spacing.large, paddingTop: spacing.medium },
});
