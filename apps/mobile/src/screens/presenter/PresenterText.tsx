import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '../../components/Text';
import { presenterColors } from '../../theme/theme';

const LINE_HEIGHT_RATIO = 1.25;

interface PresenterTextProps extends TextProps {
	size: number;
	weight?: '400' | '500' | '600' | '700';
	color?: keyof typeof presenterColors;
}

/** Sized for a projector, so it ignores the text size that the phone's owner has set. */
export function PresenterText({
	size,
	weight = '500',
	color = 'onBackground',
	style,
	...textProps
}: PresenterTextProps): ReactElement {
	const fontStyle = {
		color: presenterColors[color],
		fontSize: size,
		fontWeight: weight,
		lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
		letterSpacing: size >= 24 ? -0.5 : 0,
	};
	return <Text {...textProps} allowFontScaling={false} style={[fontStyle, style]} />;
}
