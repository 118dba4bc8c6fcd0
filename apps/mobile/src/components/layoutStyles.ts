import { StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from '../theme/theme';

export const layoutStyles = StyleSheet.create({
	fill: { flex: 1 },
	shrink: { flexShrink: 1 },
	centered: { alignItems: 'center', justifyContent: 'center' },
	row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
	/** Replaces `row` when the text is too large for it. */
	column: { alignItems: 'flex-start', gap: spacing.small },
	wrappingRow: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: spacing.medium,
		rowGap: spacing.extraSmall,
	},
	screenContent: {
		flexGrow: 1,
		padding: spacing.large,
		paddingTop: spacing.small,
		gap: spacing.medium,
	},
	tabContent: { flexGrow: 1, padding: spacing.large, gap: spacing.medium },
});

export function getCircleStyle(diameter: number): ViewStyle {
	return {
		...layoutStyles.centered,
		width: diameter,
		height: diameter,
		borderRadius: diameter / 2,
	};
}
