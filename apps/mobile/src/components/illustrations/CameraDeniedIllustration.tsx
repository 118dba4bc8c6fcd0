import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { MeshBackdrop } from './MeshBackdrop';
import { PhoneShape } from './PhoneShape';
import { WarningBadge } from './WarningBadge';

const FINDER_PATTERN_OFFSETS = ['119 76', '144 76', '119 101'];
const CROSSED_CAMERA_PATH =
	'M-9-5h4l2-2.5h6l2 2.5h4v12h-18ZM-3 1a3 3 0 1 0 6 0a3 3 0 1 0-6 0M-10-9L10 10';

export function CameraDeniedIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<MeshBackdrop>
			<PhoneShape />
			{FINDER_PATTERN_OFFSETS.map((offset) => (
				<G key={offset} transform={`translate(${offset})`}>
					<Rect width={17} height={17} rx={4} stroke={colors.primary} strokeWidth={3} />
					<Circle cx={8.5} cy={8.5} r={3} fill={colors.primary} />
				</G>
			))}
			<Circle cx={152.5} cy={109.5} r={8} fill={colors.accent} />
			<WarningBadge x={178} y={150} symbolPath={CROSSED_CAMERA_PATH} />
		</MeshBackdrop>
	);
}
