import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { MapPin } from './MapPin';
import { MeshBackdrop } from './MeshBackdrop';
import { WarningBadge } from './WarningBadge';

const QUESTION_MARK_PATH = 'M-4-4a4 4 0 1 1 6.4 3.2Q0 .8 0 3M0 7.5V8';

export function LocationNeededIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<MeshBackdrop>
			<Ellipse
				cx={140}
				cy={150}
				rx={48}
				ry={14}
				fill={colors.surface}
				stroke={colors.primary}
				strokeWidth={2}
				strokeDasharray="5 6"
			/>
			<MapPin
				transform="translate(140 150) scale(2.6)"
				fill={colors.illustrationFill}
				centerFill={colors.accent}
			/>
			<WarningBadge x={180} y={54} symbolPath={QUESTION_MARK_PATH} />
		</MeshBackdrop>
	);
}
