import type { PollView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupIcon } from '../../components/GroupIcon';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { borderRadius, MAX_BAR_FONT_SCALE, spacing, useAppTheme } from '../../theme/theme';
import { canVote } from './canVote';

interface PollOpenedBannerProps {
	poll: PollView;
	onOpen(): void;
	onDismiss(): void;
}

export function PollOpenedBanner({
	poll,
	onOpen,
	onDismiss,
}: PollOpenedBannerProps): ReactElement | null {
	const { t } = useTranslation(['polls', 'common']);
	const { colors } = useAppTheme();
	const { top } = useSafeAreaInsets();
	const group = useAppSelector((state) => selectGroup(state, poll.groupId));
	if (!group) return null;

	return (
		<Card
			role="alert"
			style={[
				styles.banner,
				{ top, borderColor: colors.primaryMuted, boxShadow: `0 8px 24px -4px ${colors.backdrop}` },
			]}
		>
			<View style={styles.row}>
				<GroupIcon group={group} size={44} />
				<View accessible style={layoutStyles.fill}>
					<Text
						variant="labelMedium"
						color="tertiary"
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					>
						{t('opened.heading', { groupName: group.name })}
					</Text>
					<Text variant="titleMedium" numberOfLines={3} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
						{poll.title}
					</Text>
				</View>
				<View style={styles.dismissButton}>
					<IconButton
						icon="close"
						label={t('common:dismiss')}
						color="onSurfaceVariant"
						onPress={onDismiss}
					/>
				</View>
			</View>
			<Button label={t(canVote(poll) ? 'opened.vote' : 'opened.view')} isCompact onPress={onOpen} />
		</Card>
	);
}

const styles = StyleSheet.create({
	banner: {
		position: 'absolute',
		start: 0,
		end: 0,
		gap: spacing.small,
		margin: spacing.small,
		paddingBottom: spacing.medium,
		borderRadius: borderRadius.extraLarge,
	},
	row: { flexDirection: 'row', gap: spacing.medium },
	dismissButton: { margin: -spacing.medium },
});
