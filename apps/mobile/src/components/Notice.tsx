import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../hooks/useAsyncAction';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { borderRadius, sizes, spacing, useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { TONE_COLORS } from './toneColors';
import { Touchable } from './Touchable';

export type NoticeTone = 'info' | 'success' | 'warning' | 'error';

const DEFAULT_ICONS: Record<NoticeTone, IconName> = {
	info: 'information-outline',
	success: 'check-circle',
	warning: 'alert-outline',
	error: 'alert-circle-outline',
};

export interface NoticeAction {
	label: string;
	onPress: Action;
}

interface NoticeProps {
	tone: NoticeTone;
	icon?: IconName;
	title: string;
	message?: string;
	action?: NoticeAction;
	children?: ReactNode;
}

export function Notice({
	tone,
	icon = DEFAULT_ICONS[tone],
	title,
	message,
	action,
	children,
}: NoticeProps): ReactElement {
	const { colors } = useAppTheme();
	const isLargeText = useIsLargeText();
	const { background, foreground } = TONE_COLORS[tone === 'info' ? 'primary' : tone];

	return (
		<View style={[styles.notice, { backgroundColor: colors[background] }]}>
			<View style={!isLargeText && layoutStyles.row}>
				{!isLargeText && <Icon name={icon} color={foreground} />}
				<View accessible style={!isLargeText && layoutStyles.fill}>
					<Text variant={children ? 'titleMedium' : 'titleSmall'} color={foreground}>
						{title}
					</Text>
					{message !== undefined && <Text color={foreground}>{message}</Text>}
				</View>
				{action && (
					<Touchable onPress={action.onPress} style={styles.action}>
						<Text variant="titleSmall" color={foreground} style={styles.actionLabel}>
							{action.label}
						</Text>
					</Touchable>
				)}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		gap: spacing.medium,
		paddingHorizontal: spacing.large,
		paddingVertical: spacing.medium,
		borderRadius: borderRadius.large,
	},
	action: {
		minHeight: sizes.touchTarget,
		minWidth: sizes.touchTarget,
		marginVertical: -spacing.extraSmall,
		justifyContent: 'center',
	},
	actionLabel: { textDecorationLine: 'underline' },
});
