import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { Text } from './Text';

const MAX_TEXT_WIDTH_DP = 300;

const SIZES = {
	small: { titleVariant: 'titleMedium', messageVariant: 'bodyMedium', gap: 6, textGap: 0 },
	medium: {
		titleVariant: 'titleLarge',
		messageVariant: 'bodyLarge',
		gap: 18,
		textGap: spacing.small,
	},
	large: {
		titleVariant: 'headlineSmall',
		messageVariant: 'bodyLarge',
		gap: 20,
		textGap: spacing.small,
	},
} as const;

interface EmptyStateProps {
	illustration: ReactNode;
	title: string;
	message: string;
	size?: keyof typeof SIZES;
	children?: ReactNode;
}

export function EmptyState({
	illustration,
	title,
	message,
	size = 'medium',
	children,
}: EmptyStateProps): ReactElement {
	const { titleVariant, messageVariant, gap, textGap } = SIZES[size];

	return (
		<View style={[styles.container, { gap, paddingVertical: gap }]}>
			{illustration}
			<View style={[styles.text, { gap: textGap }]}>
				<Text role="heading" variant={titleVariant} align="center">
					{title}
				</Text>
				<Text variant={messageVariant} color="onSurfaceVariant" align="center">
					{message}
				</Text>
			</View>
			{children && <View style={styles.action}>{children}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
	action: { minWidth: 200, maxWidth: '100%' },
	text: { width: '100%', maxWidth: MAX_TEXT_WIDTH_DP },
});
