import type { PollView, TallyView } from '@hallvote/engine';
import { isQuorumMet, type Tally } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { TurnoutMeter } from '../../components/results/TurnoutMeter';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import { ArrivalsChart } from './ArrivalsChart';

/** Keeps a count of six digits on one line of a 320 dp screen. */
const MAX_COUNT_FONT_SCALE = 1.1;

function QuorumStatus({ quorum, tally }: { quorum: number; tally: Tally }): ReactElement {
	const { t } = useTranslation('results');
	const isMet = isQuorumMet(quorum, tally);
	const color = isMet ? 'tertiary' : 'warning';

	return (
		<View style={styles.quorum}>
			<Icon name={isMet ? 'check-circle' : 'alert-circle-outline'} size={14} color={color} />
			<Text variant="labelMedium" color={color} style={layoutStyles.shrink}>
				{t(isMet ? 'quorum.met' : 'quorum.notMet', { quorum })}
			</Text>
		</View>
	);
}

interface VoterCountCardProps {
	poll: PollView;
	tallyView: TallyView;
}

export function VoterCountCard({ poll, tallyView }: VoterCountCardProps): ReactElement {
	const { t } = useTranslation('tally');
	const { formatNumber } = useFormatters();
	const { tally, recentArrivals } = tallyView;
	const isOpen = poll.status === 'open';
	const voterCountText = formatNumber(tally.voterCount);
	const caption = t(isOpen ? 'votersSoFar' : 'voters', { count: tally.voterCount });

	return (
		<Card style={styles.card}>
			<View style={styles.columns}>
				<View style={layoutStyles.shrink}>
					<View accessible role="group" aria-label={`${voterCountText} ${caption}`}>
						<Text variant="displayLarge" isTabular maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}>
							{voterCountText}
						</Text>
						<Text color="onSurfaceVariant" style={styles.caption}>
							{caption}
						</Text>
					</View>
					{poll.quorum !== null && <QuorumStatus quorum={poll.quorum} tally={tally} />}
				</View>
				{(isOpen || recentArrivals.length > 0) && (
					<ArrivalsChart arrivals={recentArrivals} isLive={isOpen} />
				)}
			</View>
			{poll.credentialCount !== null && (
				<>
					<Divider />
					<TurnoutMeter voterCount={tally.voterCount} credentialCount={poll.credentialCount} />
				</>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.medium, paddingTop: 6 },
	columns: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'flex-end',
		justifyContent: 'space-between',
		columnGap: spacing.large,
		rowGap: spacing.small,
	},
	caption: { marginTop: -6 },
	quorum: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.extraSmall,
		marginTop: spacing.extraSmall,
	},
});
