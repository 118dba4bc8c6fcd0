import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDoubleTapGuard } from '../providers/DoubleTapProvider';
import { spacing, useAppTheme } from '../theme/theme';

interface ModalSurfaceProps {
	role: 'dialog' | 'alertdialog';
	label: string;
	isVisible: boolean;
	onDismiss(): void;
	/** Positions the surface in the window. */
	overlayStyle: StyleProp<ViewStyle>;
	surfaceStyle: ComponentProps<typeof Modal>['contentContainerStyle'];
	children: ReactNode;
}

/** The base of dialogs and sheets. The backdrop and Android's Back button dismiss it. */
export function ModalSurface({
	role,
	label,
	isVisible,
	onDismiss,
	overlayStyle,
	surfaceStyle,
	children,
}: ModalSurfaceProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const { top, bottom } = useSafeAreaInsets();
	// Not a percentage: on iOS, Paper puts the surface in a wrapper that has no definite height.
	const maxHeight = useWindowDimensions().height - top - bottom - spacing.extraExtraLarge;
	const handleDismiss = useDoubleTapGuard(onDismiss);
	useAnnouncement(isVisible ? label : undefined);

	useEffect(() => {
		if (isVisible) Keyboard.dismiss();
	}, [isVisible]);

	return (
		<Modal
			visible={isVisible}
			onDismiss={handleDismiss}
			overlayAccessibilityLabel={t('dismiss')}
			style={overlayStyle}
			contentContainerStyle={[{ backgroundColor: colors.surface }, surfaceStyle]}
		>
			<View role={role} aria-label={label} aria-hidden={!isVisible} style={{ maxHeight }}>
				{children}
			</View>
		</Modal>
	);
}
