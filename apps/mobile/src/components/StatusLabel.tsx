import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../theme/theme';
import { Dot } from './Dot';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

export function StatusLabel({ label, color }: { label: string; color: ColorName }): ReactElement {
	return (
		<View style={styles.row}>
			<Dot color={color} />
			<Text variant="titleSmall" color={color} style={layoutStyles.shrink}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.small },
});
