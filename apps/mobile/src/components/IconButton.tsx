import type { ReactElement } from 'react';
import type { Action } from '../hooks/useAsyncAction';
import { type ColorName, sizes, useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { getCircleStyle } from './layoutStyles';
import { Touchable } from './Touchable';

interface IconButtonProps {
	icon: IconName;
	label: string;
	onPress: Action;
	color?: ColorName;
	backgroundColor?: ColorName;
	isDisabled?: boolean;
}

export function IconButton({
	icon,
	label,
	onPress,
	color,
	backgroundColor,
	isDisabled = false,
}: IconButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const fillStyle = backgroundColor && {
		backgroundColor: colors[isDisabled ? 'surfaceDisabled' : backgroundColor],
	};

	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			onPress={onPress}
			style={[getCircleStyle(sizes.touchTarget), fillStyle]}
		>
			<Icon name={icon} color={isDisabled ? 'onSurfaceDisabled' : color} />
		</Touchable>
	);
}
