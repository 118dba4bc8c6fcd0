import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderRadius, useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

const ICON_SIZE_RATIO = 0.56;

interface IconTileProps {
	name: IconName;
	size?: number;
	isDestructive?: boolean;
}

export function IconTile({ name, size = 36, isDestructive = false }: IconTileProps): ReactElement {
	const { colors } = useAppTheme();
	const backgroundColor = isDestructive ? colors.errorContainer : colors.primaryTint;

	return (
		<View
			style={[
				layoutStyles.centered,
				{ width: size, height: size, borderRadius: borderRadius.medium, backgroundColor },
			]}
		>
			<Icon
				name={name}
				size={Math.round(size * ICON_SIZE_RATIO)}
				color={isDestructive ? 'error' : 'primary'}
			/>
		</View>
	);
}
