import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

interface IllustrationProps {
	width: number;
	height: number;
	children: ReactNode;
}

/** A decorative drawing that shrinks to fit a narrow parent. Shapes have no fill by default. */
export function Illustration({ width, height, children }: IllustrationProps): ReactElement {
	return (
		<View aria-hidden style={[styles.frame, { maxWidth: width }]}>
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
