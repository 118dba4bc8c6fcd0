import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { borderRadius, spacing, useAppTheme } from '../theme/theme';
import { Button } from './Button';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 360;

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
	const { colors } = useAppTheme();
	const { title, message, confirmLabel, cancelLabel, isDestructive, content } = confirmation;

	return (
		<Modal
			visible
			onDismiss={() => onClose(false)}
			overlayAccessibilityLabel={t('dismiss')}
			style={styles.overlay}
			contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
		>
			<ScrollView
				role="alertdialog"
				aria-label={title}
				bounces={false}
				contentContainerStyle={styles.content}
			>
				<Text role="heading" variant="titleLarge">
					{title}
				</Text>
				<Text variant="bodyLarge" color="onSurfaceVariant">
					{message}
				</Text>
				{content}
				<View style={styles.actions}>
					<Button
						label={confirmLabel}
						variant={isDestructive ? 'destructive' : 'primary'}
						onPress={() => onClose(true)}
					/>
					<Button
						label={cancelLabel ?? t('cancel')}
						variant="tonal"
						onPress={() => onClose(false)}
					/>
				</View>
			</ScrollView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	overlay: { alignItems: 'center', padding: spacing.large },
	dialog: {
		width: '100%',
		maxWidth: MAX_DIALOG_WIDTH,
		maxHeight: '100%',
		borderRadius: borderRadius.extraLarge,
	},
	content: { gap: spacing.medium, padding: 20 },
	actions: { gap: spacing.small, marginTop: spacing.small },
});
