import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { borderRadius, useAppTheme } from '../theme/theme';
import { MeshMotif } from './illustrations/MeshMotif';

/** A blue card with the mesh motif. Its text uses `onHeader` and `onHeaderVariant`. */
export function BrandCard({ style, children, ...viewProps }: ViewProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View {...viewProps} style={[styles.card, { backgroundColor: colors.header }, style]}>
			<MeshMotif variant="card" />
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	card: { padding: 20, borderRadius: borderRadius.extraLarge, overflow: 'hidden' },
});
