import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderRadius, sizes, spacing, useAppTheme } from '../theme/theme';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './toneColors';

interface ChipProps {
	label: string;
	tone?: Tone;
	icon?: IconName;
	hasDot?: boolean;
	maxFontSizeMultiplier?: number;
}

export function Chip({
	label,
	tone = 'neutral',
	icon,
	hasDot = false,
	maxFontSizeMultiplier,
}: ChipProps): ReactElement {
	const { colors } = useAppTheme();
	const { background, foreground } = TONE_COLORS[tone];

	return (
		<View style={[styles.chip, { backgroundColor: colors[background] }]}>
			{hasDot && <Dot size={6} color={tone === 'success' ? 'tertiary' : foreground} />}
			{icon && <Icon name={icon} size={14} color={foreground} />}
			<Text
				variant="labelMedium"
				color={foreground}
				maxFontSizeMultiplier={maxFontSizeMultiplier}
				style={layoutStyles.shrink}
			>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 5,
		maxWidth: '100%',
		minHeight: sizes.statusChipHeight,
		paddingHorizontal: 10,
		paddingVertical: spacing.extraSmall,
		borderRadius: borderRadius.extraLarge,
	},
});
