import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTransition } from '../hooks/useAnimatedTransition';
import { borderRadius, sizes } from '../theme/theme';

interface FractionBarProps {
	/** From 0 to 1. */
	fraction: number;
	fillColor: string;
	trackColor: string;
	height?: number;
}

export function FractionBar({
	fraction,
	fillColor,
	trackColor,
	height = sizes.barHeight,
}: FractionBarProps): ReactElement {
	const width = useAnimatedTransition(fraction).interpolate({
		inputRange: [0, 1],
		outputRange: ['0%', '100%'],
	});
	// One vote in thousands must still look different from none.
	const minWidth = fraction > 0 ? height : 0;

	return (
		<View style={[styles.rounded, { height, backgroundColor: trackColor }]}>
			<Animated.View
				style={[styles.rounded, { width, minWidth, height, backgroundColor: fillColor }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	rounded: { borderRadius: borderRadius.full },
});
