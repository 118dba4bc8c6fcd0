import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { PollHeading } from '../../components/PollHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { borderRadius, sizes, spacing, useAppTheme } from '../../theme/theme';
import { DeliveryIndicator } from './DeliveryIndicator';
import { canVote } from './canVote';

function getHintKey(
	poll: PollView,
): 'seeResult' | 'awaitingResult' | 'credentialNeeded' | undefined {
	if (poll.result) return 'seeResult';
	if (poll.status === 'closed') return 'awaitingResult';
	return canVote(poll) ? undefined : 'credentialNeeded';
}

/** The whole card is one button. Its "Vote" pill only shows what pressing the card does. */
export const PollListItem = memo(function PollListItem({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation(['polls', 'common']);
	const { colors } = useAppTheme();
	const navigation = useNavigation();
	const { id: pollId, groupId, title, status, ownVote } = poll;
	const needsVote = canVote(poll) && !ownVote;
	const hintKey = getHintKey(poll);
	const hint = hintKey && t(`hint.${hintKey}`);
	const delivery = ownVote?.countedEarlierChoice ? 'lateRecast' : ownVote?.delivery;
	const deliveryLabel = delivery
		? t(`delivery.${delivery}`, { count: ownVote?.peerCount ?? 0 })
		: t('notVoted');

	return (
		<Touchable
			aria-label={[title, t(`common:pollStatus.${status}`), deliveryLabel, hint]
				.filter(Boolean)
				.join(', ')}
			onPress={() => navigation.navigate('PollDetail', { groupId, pollId })}
		>
			<Card style={{ gap: needsVote ? spacing.large : spacing.medium }}>
				<PollHeading
					title={title}
					titleVariant={needsVote ? 'titleLarge' : 'titleMedium'}
					status={status}
				/>
				<View style={layoutStyles.wrappingRow}>
					<DeliveryIndicator delivery={delivery} label={deliveryLabel} />
					{hint !== undefined && (
						<Text
							variant={poll.result ? 'titleSmall' : 'bodyMedium'}
							color={poll.result ? 'primary' : 'onSurfaceVariant'}
						>
							{hint}
						</Text>
					)}
					{needsVote && (
						<View
							style={[layoutStyles.centered, styles.votePill, { backgroundColor: colors.primary }]}
						>
							<Text variant="titleSmall" color="onPrimary">
								{t('vote')}
							</Text>
						</View>
					)}
				</View>
			</Card>
		</Touchable>
	);
});

const styles = StyleSheet.create({
	votePill: {
		minWidth: 112,
		minHeight: sizes.compactButtonHeight,
		paddingHorizontal: spacing.extraLarge,
		paddingVertical: spacing.small,
		borderRadius: borderRadius.full,
	},
});
