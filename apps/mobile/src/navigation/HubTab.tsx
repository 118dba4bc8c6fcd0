import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { layoutStyles } from '../components/layoutStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { borderRadius, MAX_BAR_FONT_SCALE, sizes, spacing, useAppTheme } from '../theme/theme';
import type { HubTabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS = {
	Polls: 'vote',
	Chat: 'message-text',
	Mesh: 'hub',
	Admin: 'shield-account',
} as const;

interface HubTabProps {
	name: keyof HubTabParamList;
	isSelected: boolean;
	unreadCount: number;
	onPress(): void;
}

export function HubTab({ name, isSelected, unreadCount, onPress }: HubTabProps): ReactElement {
	const { t } = useTranslation('hub');
	const { colors } = useAppTheme();
	const label = t(`tabs.${name}`);
	const icon = TAB_ICONS[name];
	const color = isSelected ? 'primary' : 'onSurfaceVariant';
	const indicatorColor = isSelected ? colors.primaryContainer : colors.surface;

	return (
		<Touchable
			role="tab"
			aria-label={unreadCount > 0 ? t('tabWithUnread', { label, count: unreadCount }) : label}
			aria-selected={isSelected}
			onPress={onPress}
			style={styles.tab}
		>
			<View style={[layoutStyles.centered, styles.indicator, { backgroundColor: indicatorColor }]}>
				<Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
				{unreadCount > 0 && (
					<View style={[layoutStyles.centered, styles.badge, { backgroundColor: colors.error }]}>
						<Text variant="labelMedium" color="onError" allowFontScaling={false} numberOfLines={1}>
							{unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
						</Text>
					</View>
				)}
			</View>
			<Text
				variant={isSelected ? 'labelMedium' : 'labelSmall'}
				color={color}
				maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
			>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	tab: {
		flexGrow: 1,
		alignItems: 'center',
		gap: 3,
		minHeight: sizes.tabBarHeight,
		paddingTop: 7,
		paddingBottom: 2,
	},
	indicator: { width: 64, height: 32, borderRadius: borderRadius.large },
	badge: {
		position: 'absolute',
		top: -3,
		end: 6,
		minWidth: 18,
		height: 18,
		paddingHorizontal: spacing.extraSmall,
		borderRadius: borderRadius.full,
	},
});
