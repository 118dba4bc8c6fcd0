import type { AdminView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { getCircleStyle, layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppTheme } from '../../theme/theme';

const TIME_REFRESH_INTERVAL_MS = 30_000;
const AVATAR_SIZE_DP = 44;

interface AdminRowProps {
	admin: AdminView;
	/** The creator's is 0, so a co-admin's index is also their number. */
	index: number;
}

export function AdminRow({ admin, index }: AdminRowProps): ReactElement {
	const { isCreator, isSelf, addedAt, fingerprint } = admin;
	const { t } = useTranslation(['coAdmins', 'common']);
	const { colors } = useAppTheme();
	const { formatDate, formatRelativeTime } = useFormatters();
	const nowMs = useCurrentTime(TIME_REFRESH_INTERVAL_MS);
	const backgroundColor = isCreator ? colors.primary : colors.primaryContainer;

	return (
		<View accessible style={[layoutStyles.row, styles.row]}>
			<View style={[getCircleStyle(AVATAR_SIZE_DP), { backgroundColor }]}>
				<Icon
					name={isCreator ? 'shield-star' : 'shield-account-outline'}
					color={isCreator ? 'onPrimary' : 'primary'}
				/>
			</View>
			<View style={layoutStyles.fill}>
				<View style={layoutStyles.wrappingRow}>
					<Text variant="titleMedium">
						{isCreator ? t('creator') : t('coAdmin', { number: index })}
					</Text>
					{isSelf && <Chip tone="primary" label={t('common:you')} />}
				</View>
				<Text color="onSurfaceVariant">
					{isCreator
						? t('since', { date: formatDate(addedAt) })
						: t('added', { relativeTime: formatRelativeTime(addedAt, nowMs) })}
				</Text>
				<Text variant="bodySmall" color="onSurfaceVariant" isTabular selectable>
					{fingerprint}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 10 },
});
