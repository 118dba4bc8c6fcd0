import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';

interface ScaleToFitProps {
	contentWidth: number;
	children: ReactNode;
}

/**
 * Lays `children` out at `contentWidth` and scales them to fit, as a slide is. The projected image
 * is then the same from any phone, and an audience that cannot scroll misses nothing.
 */
export function ScaleToFit({ contentWidth, children }: ScaleToFitProps): ReactElement {
	const [frame, setFrame] = useState<LayoutRectangle>();
	const [contentHeight, setContentHeight] = useState(1);
	const scale = frame ? Math.min(frame.width / contentWidth, frame.height / contentHeight) : 1;

	return (
		<View
			style={[layoutStyles.fill, layoutStyles.centered]}
			onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
		>
			<View
				style={[styles.content, { width: contentWidth, transform: [{ scale }] }]}
				onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
			>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	content: { position: 'absolute' },
});
