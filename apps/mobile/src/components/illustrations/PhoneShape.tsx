import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

/** A blank phone in the centre of `MeshBackdrop`. */
export function PhoneShape(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<>
			<Rect
				x={102}
				y={32}
				width={76}
				height={136}
				rx={16}
				fill={colors.surface}
				stroke={colors.primary}
				strokeWidth={2.5}
			/>
			<Path d="M132 44h16" stroke={colors.primaryMuted} strokeWidth={4} />
		</>
	);
}
