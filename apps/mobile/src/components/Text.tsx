import type { ReactElement } from 'react';
import {
	Text as NativeText,
	type TextProps as NativeTextProps,
	StyleSheet,
	type TextStyle,
} from 'react-native';
import { type ColorName, type TextVariant, useAppTheme } from '../theme/theme';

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
