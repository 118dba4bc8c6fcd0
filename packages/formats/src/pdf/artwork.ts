import type { Canvas, Point } from './Canvas';
import { COLORS } from './theme';

/** Nodes joined by lines, in units of the artwork's width. */
interface Artwork<NodeName extends string> {
	nodes: Record<NodeName, Point & { radius: number }>;
	edges: [NodeName, NodeName][];
	accentNode: NodeName;
	lineThickness: number;
	color: string;
}

export const LOGO_MARK: Artwork<'left' | 'bottom' | 'right'> = {
	nodes: {
		left: { x: 0.14, y: 0.52, radius: 0.1 },
		bottom: { x: 0.39, y: 0.77, radius: 0.106 },
		right: { x: 0.86, y: 0.24, radius: 0.119 },
	},
	edges: [
		['left', 'bottom'],
		['bottom', 'right'],
	],
	accentNode: 'right',
	lineThickness: 0.088,
	color: COLORS.onPrimary,
};

export const MESH_MOTIF: Artwork<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'hub'> = {
	nodes: {
		a: { x: 0.14, y: 0.02, radius: 0.014 },
		b: { x: 0.3, y: 0.24, radius: 0.024 },
		c: { x: 0.62, y: 0.04, radius: 0.018 },
		d: { x: 0.02, y: 0.44, radius: 0.02 },
		e: { x: 0.23, y: 0.66, radius: 0.027 },
		f: { x: 0.78, y: 0.68, radius: 0.02 },
		g: { x: 0.98, y: 0.36, radius: 0.024 },
		hub: { x: 0.55, y: 0.46, radius: 0.036 },
	},
	edges: [
		['a', 'b'],
		['b', 'c'],
		['b', 'd'],
		['b', 'e'],
		['d', 'e'],
		['f', 'g'],
		['c', 'g'],
		['hub', 'b'],
		['hub', 'c'],
		['hub', 'e'],
		['hub', 'f'],
		['hub', 'g'],
	],
	accentNode: 'hub',
	lineThickness: 0.008,
	color: COLORS.motif,
};

export function drawArtwork<NodeName extends string>(
	canvas: Canvas,
	{ nodes, edges, accentNode, lineThickness, color }: Artwork<NodeName>,
	topLeft: Point,
	width: number,
): void {
	const getPosition = (name: NodeName): Point => ({
		x: topLeft.x + nodes[name].x * width,
		y: topLeft.y + nodes[name].y * width,
	});
	const lineStyle = { thickness: lineThickness * width, color };
	for (const [start, end] of edges)
		canvas.drawLine(getPosition(start), getPosition(end), lineStyle);
	for (const name of Object.keys(nodes) as NodeName[]) {
		const nodeColor = name === accentNode ? COLORS.accent : color;
		canvas.drawCircle(getPosition(name), nodes[name].radius * width, nodeColor);
	}
}
