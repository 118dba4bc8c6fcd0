import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { borderRadius, spacing } from '../theme/theme';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';
import { ModalSurface } from './ModalSurface';
import { Text } from './Text';

const MAX_PORTRAIT_WIDTH_DP = 360;
const MAX_LANDSCAPE_WIDTH_DP = 560;

export interface Confirmation {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
	/** Shown below the message. It is rendered outside the navigation container. */
	content?: ReactNode;
}

interface ConfirmDialogProps {
	confirmation: Confirmation;
	onClose(isConfirmed: boolean): void;
}

export function ConfirmDialog({ confirmation, onClose }: ConfirmDialogProps): ReactElement {
	const { t } = useTranslation();
	const { title, message, confirmLabel, cancelLabel, isDestructive, content } = confirmation;
	const windowSize = useWindowDimensions();
	const isLandscape = windowSize.width > windowSize.height;
	const maxWidth = isLandscape ? MAX_LANDSCAPE_WIDTH_DP : MAX_PORTRAIT_WIDTH_DP;
	const width = Math.min(maxWidth, windowSize.width - 2 * spacing.extraLarge);
	const buttonStyle = isLandscape && layoutStyles.fill;

	return (
		<ModalSurface
			role="alertdialog"
			label={title}
			isVisible
			onDismiss={() => onClose(false)}
			overlayStyle={layoutStyles.centered}
			surfaceStyle={{ width, borderRadius: borderRadius.extraLarge }}
		>
			<ScrollView bounces={false} contentContainerStyle={styles.content}>
				<Text role="heading" variant="titleLarge">
					{title}
				</Text>
				<Text variant="bodyLarge" color="onSurfaceVariant">
					{message}
				</Text>
				{content}
				<View style={[styles.actions, isLandscape && styles.actionRow]}>
					<Button
						label={confirmLabel}
						variant={isDestructive ? 'destructive' : 'primary'}
						onPress={() => onClose(true)}
						style={buttonStyle}
					/>
					<Button
						label={cancelLabel ?? t('cancel')}
						variant="tonal"
						onPress={() => onClose(false)}
						style={buttonStyle}
					/>
				</View>
			</ScrollView>
		</ModalSurface>
	);
}

const styles = StyleSheet.create({
	content: { gap: spacing.medium, padding: 20 },
	actions: { gap: spacing.small, marginTop: spacing.small },
	actionRow: { flexDirection: 'row-reverse' },
});
