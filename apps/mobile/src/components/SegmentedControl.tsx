import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { borderRadius, spacing, useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT_DP = 44;

interface SegmentedControlProps<Value extends string> {
	label: string;
	value: Value;
	onValueChange(value: Value): void;
	segments: readonly { value: Value; label: string; icon?: IconName }[];
}

export function SegmentedControl<Value extends string>({
	label,
	value,
	onValueChange,
	segments,
}: SegmentedControlProps<Value>): ReactElement {
	const { colors } = useAppTheme();
	const isStacked = useIsLargeText();
	const separatorStyle = isStacked ? styles.topSeparator : styles.startSeparator;

	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.control, !isStacked && styles.horizontal, { borderColor: colors.outline }]}
		>
			{segments.map((segment, index) => {
				const isSelected = segment.value === value;
				const foreground = isSelected ? 'onPrimary' : 'onSurface';
				const backgroundColor = isSelected ? colors.primary : colors.surface;
				return (
					<Touchable
						key={segment.value}
						role="radio"
						aria-label={segment.label}
						aria-checked={isSelected}
						onPress={() => onValueChange(segment.value)}
						style={[
							styles.segment,
							index > 0 && separatorStyle,
							{ backgroundColor, borderColor: colors.outline },
						]}
					>
						{segment.icon && <Icon name={segment.icon} size={18} color={foreground} />}
						<Text
							variant="titleSmall"
							color={foreground}
							align="center"
							style={layoutStyles.shrink}
						>
							{segment.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	control: { borderWidth: 1, borderRadius: borderRadius.extraLarge, overflow: 'hidden' },
	horizontal: { flexDirection: 'row' },
	segment: {
		flexDirection: 'row',
		flexGrow: 1,
		flexShrink: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.small,
		minHeight: SEGMENT_HEIGHT_DP,
		paddingHorizontal: spacing.small,
		paddingVertical: spacing.extraSmall,
	},
	startSeparator: { borderStartWidth: 1 },
	topSeparator: { borderTopWidth: 1 },
});
