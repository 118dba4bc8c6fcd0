import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHiddenBackground } from '../providers/BottomSheetHost';
import { borderRadius, MAX_BAR_FONT_SCALE, spacing } from '../theme/theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { ModalSurface } from './ModalSurface';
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
	useHiddenBackground(isVisible);

	return (
		<Portal>
			<ModalSurface
				role="dialog"
				label={title}
				isVisible={isVisible}
				onDismiss={onDismiss}
				overlayStyle={styles.overlay}
				surfaceStyle={styles.sheet}
			>
				<ScrollView
					bounces={false}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.content}
				>
					<View>
						<View style={styles.titleRow}>
							<Text
								role="heading"
								variant="titleLarge"
								maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
								style={styles.title}
							>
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
			</ModalSurface>
		</Portal>
	);
}

const styles = StyleSheet.create({
	overlay: { justifyContent: 'flex-end', marginBottom: 0 },
	sheet: {
		borderTopLeftRadius: borderRadius.extraLarge,
		borderTopRightRadius: borderRadius.extraLarge,
	},
	content: { gap: spacing.small, paddingHorizontal: spacing.large, paddingTop: spacing.medium },
	titleRow: { flexDirection: 'row', marginEnd: -spacing.medium },
	title: { flex: 1, paddingVertical: 10 },
	subtitle: { marginTop: -spacing.small, marginBottom: spacing.small },
});
