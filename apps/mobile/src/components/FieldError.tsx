import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
	useAnnouncement(message);

	return (
		<View accessible role="alert" style={styles.row}>
			<Icon name="alert-circle" size={16} color="error" />
			<Text color="error" style={layoutStyles.shrink}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
