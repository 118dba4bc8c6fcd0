import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, useAppTheme } from '../theme/theme';
import { getCircleStyle } from './layoutStyles';

export function Dot({ color, size = 8 }: { color: ColorName; size?: number }): ReactElement {
	const { colors } = useAppTheme();
	return <View style={[getCircleStyle(size), { backgroundColor: colors[color] }]} />;
}
