import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

export function Footnote({ icon, children }: { icon?: IconName; children: string }): ReactElement {
	return (
		<View style={styles.row}>
			{icon && <Icon name={icon} size={16} color="onSurfaceVariant" />}
			<Text variant="bodySmall" color="onSurfaceVariant" align="center" style={layoutStyles.shrink}>
				{children}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
