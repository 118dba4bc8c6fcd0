import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { Illustration } from './Illustration';
import { type NodeGeometry, Nodes } from './Nodes';
import { PhoneSymbol } from './PhoneSymbol';

const NODES: NodeGeometry[] = [
	[46, 30, 9],
	[22, 84, 9],
	[76, 104, 9],
	[218, 22, 9],
	[258, 62, 9],
	[214, 102, 9],
];
const EDGES_PATH = NODES.map(([x, y]) => `M140 62L${x} ${y}`).join('');

export function NoPeersIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Illustration width={280} height={124}>
			<Circle cx={140} cy={62} r={60} fill={colors.primaryTint} />
			<Circle cx={140} cy={62} r={42} fill={colors.primaryContainer} />
			<Path d={EDGES_PATH} stroke={colors.outline} strokeWidth={1.5} strokeDasharray="0.1 6" />
			<Nodes
				nodes={NODES}
				fill={colors.surface}
				stroke={colors.outline}
				strokeWidth={1.5}
				strokeDasharray="3 4.07"
			/>
			<Circle cx={140} cy={62} r={25} fill={colors.secondary} />
			<PhoneSymbol x={140} y={62} height={24} color={colors.onSecondary} />
		</Illustration>
	);
}
