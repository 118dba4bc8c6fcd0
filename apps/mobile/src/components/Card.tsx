import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { borderRadius, spacing, useAppTheme } from '../theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
	const { colors } = useAppTheme();
	const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
	return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
	// The padding and the border together make one layout margin.
	card: { padding: spacing.large - 1, borderWidth: 1, borderRadius: borderRadius.large },
});
