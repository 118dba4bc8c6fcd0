import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';

interface MapFrameProps {
	map: ReactNode;
	/** Controls that are drawn over the map. */
	children?: ReactNode;
}

export function MapFrame({ map, children }: MapFrameProps): ReactElement {
	return (
		<Card style={styles.frame}>
			<View style={StyleSheet.absoluteFill}>{map}</View>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	frame: { flexGrow: 1, minHeight: 280, overflow: 'hidden' },
});
