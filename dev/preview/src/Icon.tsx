import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }): ReactElement {
	return (
		<span aria-hidden style={{ font: '18px/1 MaterialDesignIcons' }}>
			{String.fromCodePoint(glyphs[name])}
		</span>
	);
}
