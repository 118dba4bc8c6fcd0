import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';
import { getCircleStyle } from './layoutStyles';

const INDICATOR_SIZE_DP = 24;

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
	const { colors } = useAppTheme();
	const colorStyle = isSelected
		? { backgroundColor: colors.primary }
		: { borderWidth: 2, borderColor: colors.outline };

	return (
		<View style={[getCircleStyle(INDICATOR_SIZE_DP), colorStyle]}>
			{isSelected && <Icon name="check-bold" size={16} color="onPrimary" />}
		</View>
	);
}
