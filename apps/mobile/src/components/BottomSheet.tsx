import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useHiddenBackground } from '../providers/BottomSheetHost';
import { borderRadius, spacing, useAppTheme } from '../theme/theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface BottomSheetProps {
	isVisible: boolean;
	title: string;
	subtitle?: string;
	onDismiss(): void;
	footer?: ReactNode;
	children: ReactNode;
}

export function BottomSheet({
	isVisible,
	title,
	subtitle,
	onDismiss,
	footer,
	children,
}: BottomSheetProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	useHiddenBackground(isVisible);

	return (
		<Portal>
			<Modal
				visible={isVisible}
				onDismiss={onDismiss}
				overlayAccessibilityLabel={t('dismiss')}
				style={styles.overlay}
				contentContainerStyle={[styles.sheet, { backgroundColor: colors.surface }]}
			>
				<View role="dialog" aria-label={title} aria-hidden={!isVisible} style={layoutStyles.shrink}>
					<ScrollView
						bounces={false}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.content}
					>
						<View>
							<View style={styles.titleRow}>
								<Text role="heading" variant="titleLarge" style={styles.title}>
									{title}
								</Text>
								<IconButton
									icon="close"
									label={t('close')}
									color="onSurfaceVariant"
									onPress={onDismiss}
								/>
							</View>
							{subtitle !== undefined && (
								<Text color="onSurfaceVariant" style={styles.subtitle}>
									{subtitle}
								</Text>
							)}
						</View>
						{children}
					</ScrollView>
					<Footer isTransparent>{footer}</Footer>
				</View>
			</Modal>
		</Portal>
	);
}

const styles = StyleSheet.create({
	overlay: { justifyContent: 'flex-end', marginBottom: 0 },
	sheet: {
		maxHeight: '96%',
		borderTopLeftRadius: borderRadius.extraLarge,
		borderTopRightRadius: borderRadius.extraLarge,
	},
	content: { gap: spacing.small, paddingHorizontal: spacing.large, paddingTop: spacing.medium },
	titleRow: { flexDirection: 'row', marginEnd: -spacing.medium },
	title: { flex: 1, paddingVertical: 10 },
	subtitle: { marginTop: -spacing.small, marginBottom: spacing.small },
});
