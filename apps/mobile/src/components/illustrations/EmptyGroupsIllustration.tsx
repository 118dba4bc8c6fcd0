import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { Illustration } from './Illustration';
import { LogoShape } from './LogoMark';
import { type NodeGeometry, Nodes } from './Nodes';

/** Spreads `nodeCount` nodes over a semicircle around the origin. */
function createArc(radius: number, nodeCount: number): NodeGeometry[] {
	return Array.from({ length: nodeCount }, (_, index) => {
		const angle = (Math.PI * index) / (nodeCount - 1);
		return [radius * Math.cos(angle), -radius * Math.sin(angle), 6];
	});
}

const ARCS = [createArc(72, 5), createArc(108, 8), createArc(144, 11)];
const ARC_EDGES_PATH = ARCS.map(
	(arc) => `M${arc.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
).join('');
const RADIAL_EDGES_PATH =
	'M72 0H144M51-51L97-47L137-44.5M97-47L116.5-85M67-84L85-116.5M0-72L24-105L44.5-137M24-105L0-144' +
	'M-24-105L-44.5-137M-51-51L-67-84L-85-116.5M-97-47L-137-44.5M-72 0H-144';
const ROUTES_PATH = 'M116.5-85L67-84L51-51L0 0M0-144L-24-105L0-72V0M-116.5-85L-97-47L-51-51L0 0';
const ROUTE_NODES: NodeGeometry[] = [
	[67.3, -84.4, 7.5],
	[50.9, -50.9, 7.5],
	[-24, -105.3, 7.5],
	[0, -72, 7.5],
	[-97.3, -46.9, 7.5],
	[-50.9, -50.9, 7.5],
];
const PHONE_OFFSETS = ['116.5 -87', '0 -147', '-116.5 -87'];

/** An assembly hall, with three votes on their way to the chair. */
export function EmptyGroupsIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Illustration width={320} height={216}>
			<G transform="translate(160 170)">
				<Path
					d="M-158 0a158 158 0 0 1 316 0q0 16-16 16H-142q-16 0-16-16Z"
					fill={colors.primaryContainer}
					opacity={0.6}
				/>
				<Path
					d={ARC_EDGES_PATH + RADIAL_EDGES_PATH}
					stroke={colors.primaryMuted}
					strokeWidth={1.2}
				/>
				<Path d={ROUTES_PATH} stroke={colors.primary} strokeWidth={3} />
				<Nodes
					nodes={ARCS.flat()}
					fill={colors.surface}
					stroke={colors.primaryMuted}
					strokeWidth={2}
				/>
				<Nodes nodes={ROUTE_NODES} fill={colors.primary} />
				{PHONE_OFFSETS.map((offset) => (
					<G key={offset} transform={`translate(${offset})`}>
						<Rect
							x={-13}
							y={-19}
							width={26}
							height={42}
							rx={7}
							fill={colors.surface}
							stroke={colors.primary}
							strokeWidth={2.5}
						/>
						<Circle r={8} fill={colors.accent} />
						<Path d="M-3.5 0L-1 2.5L3.5-2.5" stroke={colors.onAccent} strokeWidth={1.8} />
						<Path d="M-4 16h8" stroke={colors.primaryMuted} strokeWidth={2} />
					</G>
				))}
				<Circle r={42} fill={colors.illustrationFill} />
				<LogoShape transform="translate(-32 -30) scale(0.65)" />
			</G>
		</Illustration>
	);
}
