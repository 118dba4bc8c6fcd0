import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const MAX_COMPACT_HEIGHT_DP = 124;

interface IllustrationProps {
	width: number;
	height: number;
	/** By default a drawing shrinks in a short window, so that the text below it stays in view. */
	canShrinkVertically?: boolean;
	children: ReactNode;
}

/** A decorative drawing that shrinks to fit a narrow parent. Shapes have no fill by default. */
export function Illustration({
	width,
	height,
	canShrinkVertically = true,
	children,
}: IllustrationProps): ReactElement {
	const isCompact = useIsShortWindow() && canShrinkVertically;
	const scale = isCompact ? Math.min(1, MAX_COMPACT_HEIGHT_DP / height) : 1;

	return (
		<View aria-hidden style={[styles.frame, { maxWidth: width * scale }]}>
			<View style={{ aspectRatio: width / height }}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
					<G fill="none" strokeLinecap="round" strokeLinejoin="round">
						{children}
					</G>
				</Svg>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { width: '100%', alignSelf: 'center' },
});
