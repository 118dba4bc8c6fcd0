import type { ReactElement } from 'react';
import {
	Text as NativeText,
	type TextProps as NativeTextProps,
	StyleSheet,
	type TextStyle,
} from 'react-native';
import { type ColorName, type TextVariant, useAppTheme } from '../theme/theme';

/** Headings grow less than body text, as in both systems' own apps, so that words still fit. */
const MAX_SCALED_FONT_SIZE_DP = 36;

interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	align?: TextStyle['textAlign'];
	/** Gives digits equal widths, so that a changing count does not shift. */
	isTabular?: boolean;
}

export function Text({
	variant = 'bodyMedium',
	color = 'onSurface',
	align,
	isTabular = false,
	style,
	...textProps
}: TextProps): ReactElement {
	const { colors, fonts } = useAppTheme();

	return (
		<NativeText
			maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE_DP / fonts[variant].fontSize)}
			{...textProps}
			style={[
				fonts[variant],
				{ color: colors[color], textAlign: align },
				isTabular && styles.tabular,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	tabular: { fontVariant: ['tabular-nums'] },
});
