import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

export function FieldLabel({ label, detail }: { label: string; detail?: ReactNode }): ReactElement {
	return (
		<View style={layoutStyles.wrappingRow}>
			<Text variant="titleSmall">{label}</Text>
			{detail !== undefined && (
				<Text variant="bodySmall" color="onSurfaceVariant">
					{detail}
				</Text>
			)}
		</View>
	);
}
