import {
	MaterialDesignIcons,
	type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { type ColorName, useAppTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
	name: IconName;
	size?: number;
	color?: ColorName;
}

/** Decorative. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps): ReactElement {
	const { colors } = useAppTheme();
	return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
