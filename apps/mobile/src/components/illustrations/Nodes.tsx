import type { ReactElement } from 'react';
import { Circle, type CircleProps } from 'react-native-svg';

export type NodeGeometry = readonly [x: number, y: number, radius: number];

interface NodesProps extends CircleProps {
	nodes: readonly NodeGeometry[];
}

/** Circles that share one style. */
export function Nodes({ nodes, ...circleProps }: NodesProps): ReactElement {
	return (
		<>
			{nodes.map(([x, y, radius]) => (
				<Circle key={`${x},${y}`} cx={x} cy={y} r={radius} {...circleProps} />
			))}
		</>
	);
}
