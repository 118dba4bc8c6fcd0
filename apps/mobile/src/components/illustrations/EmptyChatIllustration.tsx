import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { MeshBackdrop } from './MeshBackdrop';

export function EmptyChatIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<MeshBackdrop>
			<Path
				d="M94 48h68q14 0 14 14v28q0 14-14 14H80V62q0-14 14-14Z"
				fill={colors.surface}
				stroke={colors.primary}
				strokeWidth={2.5}
			/>
			<Path d="M99 68h56M99 83h32" stroke={colors.primaryMuted} strokeWidth={6} />
			<Path
				d="M126 96h62q14 0 14 14v40h-76q-14 0-14-14v-26q0-14 14-14Z"
				fill={colors.illustrationFill}
			/>
			<Path d="M135 127L157 118L179 127" stroke={colors.onHeader} strokeWidth={2} />
			<Circle cx={135} cy={127} r={5} fill={colors.onHeader} />
			<Circle cx={157} cy={118} r={5} fill={colors.onHeader} />
			<Circle cx={179} cy={127} r={6} fill={colors.accent} />
		</MeshBackdrop>
	);
}
