import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { borderRadius, useAppTheme } from '../theme/theme';

interface CardSegmentProps extends ViewProps {
	position: 'top' | 'middle' | 'bottom';
}

/** A horizontal slice of a card, for a card whose rows are items of a virtualised list. */
export function CardSegment({ position, style, ...viewProps }: CardSegmentProps): ReactElement {
	const { colors } = useAppTheme();
	const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
	return <View {...viewProps} style={[styles.middle, styles[position], colorStyle, style]} />;
}

const styles = StyleSheet.create({
	top: {
		borderTopWidth: 1,
		borderTopLeftRadius: borderRadius.large,
		borderTopRightRadius: borderRadius.large,
	},
	middle: { borderLeftWidth: 1, borderRightWidth: 1 },
	bottom: {
		minHeight: borderRadius.large,
		borderBottomWidth: 1,
		borderBottomLeftRadius: borderRadius.large,
		borderBottomRightRadius: borderRadius.large,
	},
});
