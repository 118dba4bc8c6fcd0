import type { PollView } from '@hallvote/engine';
import { isQuorumMet } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { computeTurnoutPercent } from '../../components/results/turnout';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import { PresenterText } from './PresenterText';
import { SEAT_CHART_ASPECT_RATIO, SeatChart } from './SeatChart';
import { computeVotersPerSeat } from './seatLayout';

interface TurnoutPanelProps {
	poll: PollView;
	voterCount: number;
}

export function TurnoutPanel({ poll, voterCount }: TurnoutPanelProps): ReactElement {
	const { t } = useTranslation(['presenter', 'results']);
	const { formatNumber } = useFormatters();
	const { credentialCount, quorum } = poll;
	const hasQuorum = isQuorumMet(quorum, { voterCount });
	const votersPerSeat = computeVotersPerSeat(voterCount);
	const filledSeatCount =
		credentialCount === null
			? Math.floor(voterCount / votersPerSeat)
			: computeTurnoutPercent(voterCount, credentialCount);

	return (
		<View style={styles.panel}>
			<View accessible style={styles.chart}>
				<SeatChart filledSeatCount={filledSeatCount} isElectorateKnown={credentialCount !== null} />
				<PresenterText size={voterCount < 1_000 ? 68 : 44} weight="700">
					{formatNumber(voterCount)}
				</PresenterText>
				<PresenterText size={20} color="onBackgroundVariant" style={styles.caption}>
					{t('haveVoted', { count: voterCount })}
				</PresenterText>
			</View>
			{credentialCount === null ? (
				<PresenterText size={16} weight="400" color="onBackgroundVariant">
					{t('votersPerSeat', { count: votersPerSeat })}
				</PresenterText>
			) : (
				<PresenterText size={20} weight="600">
					{t('results:turnout.share', { percent: filledSeatCount, count: credentialCount })}
				</PresenterText>
			)}
			{quorum !== null && (
				<View style={styles.quorum}>
					<Icon
						name={hasQuorum ? 'check-circle' : 'alert-circle-outline'}
						size={18}
						color={hasQuorum ? 'accent' : 'warningAccent'}
					/>
					<PresenterText size={16} weight="400" color="onBackgroundVariant">
						{t(hasQuorum ? 'results:quorum.met' : 'results:quorum.notMet', { quorum })}
					</PresenterText>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { alignItems: 'center', gap: 6 },
	chart: {
		width: '100%',
		aspectRatio: SEAT_CHART_ASPECT_RATIO,
		alignItems: 'center',
		justifyContent: 'flex-end',
		marginBottom: spacing.large,
	},
	caption: { marginTop: -spacing.medium, marginBottom: -spacing.extraSmall },
	quorum: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
