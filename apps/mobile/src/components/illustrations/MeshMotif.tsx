import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { Nodes } from './Nodes';

const MOTIFS = {
	header: {
		width: 390,
		height: 148,
		edgesPath:
			'M250 54L274 84L232 110L196 138L220 162L262 136L232 110M262 136L274 84L318 58L310 114L274 84' +
			'M310 114L262 136L298 160L346 138L310 114L376 110L346 138M404 140L376 110L408 84',
		nodes: [
			[196, 138, 2.5],
			[232, 110, 3],
			[262, 136, 4],
			[274, 84, 3.5],
			[318, 58, 2.5],
			[346, 138, 3],
			[376, 110, 3.5],
			[250, 54, 2],
		],
		accentCenter: { cx: 310, cy: 114 },
	},
	card: {
		width: 120,
		height: 80,
		edgesPath: 'M66 6L30-10L14 12L46 30L66 6L88 34L46 30M66 6L126 14L88 34L104 66L130 50',
		nodes: [
			[14, 12, 2.5],
			[46, 30, 3],
			[66, 6, 2.5],
			[104, 66, 3],
		],
		accentCenter: { cx: 88, cy: 34 },
	},
	presenter: {
		width: 300,
		height: 70,
		edgesPath:
			'M98 10L40-14L10 14L58 40L98 10L146 36L58 40M98 10L160-16L200 16L146 36L244 46L200 16M244 46L280 8',
		nodes: [
			[10, 14, 2],
			[58, 40, 3],
			[98, 10, 2.5],
			[200, 16, 3],
			[244, 46, 2.5],
			[280, 8, 2],
		],
		accentCenter: { cx: 146, cy: 36 },
	},
} as const;

/** The faint mesh in a corner of a blue surface. It positions itself in its parent. */
export function MeshMotif({ variant }: { variant: keyof typeof MOTIFS }): ReactElement {
	const { colors } = useAppTheme();
	const { width, height, edgesPath, nodes, accentCenter } = MOTIFS[variant];

	return (
		<View aria-hidden style={[styles.motif, styles[variant]]}>
			<Svg width={width} height={height}>
				<G opacity={0.24}>
					<Path d={edgesPath} fill="none" stroke={colors.onHeader} />
					<Nodes nodes={nodes} fill={colors.onHeader} />
				</G>
				<Circle {...accentCenter} r={9} fill={colors.accent} opacity={0.2} />
				<Circle {...accentCenter} r={4} fill={colors.accent} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	motif: { position: 'absolute', right: 0, pointerEvents: 'none' },
	header: { bottom: 0 },
	card: { top: 0 },
	presenter: { top: 0, right: '28%' },
});
