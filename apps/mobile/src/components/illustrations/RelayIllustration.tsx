import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { Illustration } from './Illustration';
import { type NodeGeometry, Nodes } from './Nodes';

const EDGES_PATH =
	'M92 66L54 44L26 76L62 98ZM54 44L62 98M234 66L276 42L300 82L258 98ZM276 42L258 98';
const CLOUD_PATH = 'M163 58h-7a5.6 5.6 0 0 1-.5-11.2a7.6 7.6 0 0 1 15-.8';
const NODES: NodeGeometry[] = [
	[54, 44, 6],
	[26, 76, 6],
	[62, 98, 6],
	[276, 42, 6],
	[300, 82, 6],
	[258, 98, 6],
];

/** Two clusters of phones. The relay between them fades when it is disabled. */
export function RelayIllustration({ isEnabled }: { isEnabled: boolean }): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Illustration width={326} height={124}>
			<Rect width={326} height={124} rx={12} fill={colors.primaryTint} />
			<Path d={EDGES_PATH} stroke={colors.primaryMuted} strokeWidth={1.5} />
			<Nodes nodes={NODES} fill={colors.surface} stroke={colors.primaryMuted} strokeWidth={2} />
			<Circle cx={92} cy={66} r={8} fill={colors.primary} />
			<Circle cx={234} cy={66} r={8} fill={colors.primary} />
			<G opacity={isEnabled ? 1 : 0.2}>
				<Path
					d="M92 66Q112 46 136 46M190 46q24 0 44 20"
					stroke={colors.primary}
					strokeWidth={2.5}
					strokeDasharray="0.1 7"
				/>
				<Circle cx={163} cy={50} r={28} fill={colors.primary} />
				<Path d={CLOUD_PATH} stroke={colors.onPrimary} strokeWidth={2.5} />
				<Path d="M169.2 54v-2a2.6 2.6 0 0 1 5.2 0v2" stroke={colors.onPrimary} strokeWidth={1.6} />
				<Rect x={166.8} y={54} width={10} height={7.5} rx={1.5} fill={colors.onPrimary} />
			</G>
		</Illustration>
	);
}
