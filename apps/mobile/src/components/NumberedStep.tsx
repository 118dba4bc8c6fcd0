import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, MAX_BAR_FONT_SCALE, useAppTheme } from '../theme/theme';
import { getCircleStyle, layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { TONE_COLORS } from './toneColors';

const BADGE_SIZE_DP = 24;

interface NumberedStepProps {
	number: number;
	badgeColors?: { background: ColorName; foreground: ColorName };
	children: ReactNode;
}

export function NumberedStep({
	number,
	badgeColors = TONE_COLORS.primary,
	children,
}: NumberedStepProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View accessible style={layoutStyles.row}>
			<View
				style={[getCircleStyle(BADGE_SIZE_DP), { backgroundColor: colors[badgeColors.background] }]}
			>
				<Text
					variant="labelMedium"
					color={badgeColors.foreground}
					maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
				>
					{number}
				</Text>
			</View>
			<Text style={layoutStyles.fill}>{children}</Text>
		</View>
	);
}
