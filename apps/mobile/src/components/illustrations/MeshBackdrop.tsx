import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { Illustration } from './Illustration';
import { type NodeGeometry, Nodes } from './Nodes';

const EDGES_PATH =
	'M104 12L50 46L18 96L56 144L140 100L50 46L56 144M180 188L226 152L262 96L226 40L140 100L226 152V40';
const MUTED_NODES: NodeGeometry[] = [
	[18, 96, 4],
	[50, 46, 7],
	[104, 12, 3.5],
	[262, 96, 4],
	[226, 152, 7],
	[180, 188, 3.5],
];
const PRIMARY_NODES: NodeGeometry[] = [
	[56, 144, 6],
	[226, 40, 6],
];

/** The 280 × 200 illustration of a mesh that the empty states draw their subject on. */
export function MeshBackdrop({ children }: PropsWithChildren): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Illustration width={280} height={200}>
			<Circle cx={140} cy={100} r={84} fill={colors.primaryContainer} opacity={0.6} />
			<Path d={EDGES_PATH} stroke={colors.primaryMuted} strokeWidth={1.5} />
			<Nodes nodes={MUTED_NODES} fill={colors.primaryMuted} />
			<Nodes nodes={PRIMARY_NODES} fill={colors.primary} />
			{children}
		</Illustration>
	);
}
