import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTransition } from '../hooks/useAnimatedTransition';
import { borderRadius, sizes, spacing, type TextVariant, useAppTheme } from '../theme/theme';
import { getCircleStyle, layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_WIDTH_DP = 48;
const TRACK_PADDING_DP = 3;
const THUMB_SIZE_DP = 22;

interface SwitchRowProps {
	label: string;
	labelVariant?: TextVariant;
	description?: string;
	value: boolean;
	onValueChange(value: boolean): void;
}

/** The whole row is one switch. */
export function SwitchRow({
	label,
	labelVariant = 'bodyLarge',
	description,
	value,
	onValueChange,
}: SwitchRowProps): ReactElement {
	const { colors } = useAppTheme();
	const translateX = useAnimatedTransition(
		value ? TRACK_WIDTH_DP - 2 * TRACK_PADDING_DP - THUMB_SIZE_DP : 0,
	);
	const trackColor = value ? colors.primary : colors.outline;
	const thumbColor = value ? colors.onPrimary : colors.surface;

	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={value}
			accessibilityHint={description}
			onPress={() => onValueChange(!value)}
			style={[layoutStyles.row, styles.row]}
		>
			<View style={layoutStyles.fill}>
				<Text variant={labelVariant}>{label}</Text>
				{description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
			</View>
			<View style={[styles.track, { backgroundColor: trackColor }]}>
				<Animated.View
					style={[
						getCircleStyle(THUMB_SIZE_DP),
						{ backgroundColor: thumbColor, transform: [{ translateX }] },
					]}
				/>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: sizes.touchTarget, paddingVertical: spacing.extraSmall },
	track: { width: TRACK_WIDTH_DP, padding: TRACK_PADDING_DP, borderRadius: borderRadius.full },
});
