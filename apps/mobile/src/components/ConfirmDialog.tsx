import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { borderRadius, spacing, useAppTheme } from '../theme/theme';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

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
	const { width, height } = useWindowDimensions();
	const isLandscape = width > height;
	const buttonStyle = isLandscape && layoutStyles.fill;

	return (
		<Modal
			visible
			onDismiss={() => onClose(false)}
			overlayAccessibilityLabel={t('dismiss')}
			style={styles.overlay}
			contentContainerStyle={[
				styles.dialog,
				isLandscape && styles.wideDialog,
				{ backgroundColor: colors.surface },
			]}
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
		</Modal>
	);
}

const styles = StyleSheet.create({
	overlay: { alignItems: 'center', padding: spacing.large },
	dialog: {
		width: '100%',
		maxWidth: 360,
		maxHeight: '100%',
		borderRadius: borderRadius.extraLarge,
	},
	wideDialog: { maxWidth: 560 },
	actionRow: { flexDirection: 'row-reverse' },
	content: { gap: spacing.medium, padding: 20 },
	actions: { gap: spacing.small, marginTop: spacing.small },
});
