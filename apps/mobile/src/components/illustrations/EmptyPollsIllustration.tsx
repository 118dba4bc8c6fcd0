import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { MeshBackdrop } from './MeshBackdrop';

export function EmptyPollsIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<MeshBackdrop>
			<Rect
				x={92}
				y={40}
				width={96}
				height={120}
				rx={14}
				fill={colors.surface}
				stroke={colors.primary}
				strokeWidth={2.5}
			/>
			<Path d="M110 60h46" stroke={colors.primary} strokeWidth={8} />
			<Path d="M131 86h38M131 110h28M131 134h34" stroke={colors.primaryMuted} strokeWidth={6} />
			<Circle cx={113} cy={86} r={7} stroke={colors.primaryMuted} strokeWidth={2} />
			<Circle
				cx={113}
				cy={110}
				r={7}
				fill={colors.accent}
				stroke={colors.primary}
				strokeWidth={2}
			/>
			<Circle cx={113} cy={134} r={7} stroke={colors.primaryMuted} strokeWidth={2} />
		</MeshBackdrop>
	);
}
