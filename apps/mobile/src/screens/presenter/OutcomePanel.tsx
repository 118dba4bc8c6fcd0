import type { PollView } from '@hallvote/engine';
import { isQuorumMet, type Tally } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeOutcome } from '../../components/results/describeOutcome';
import { computeTurnoutPercent } from '../../components/results/turnout';
import { spacing } from '../../theme/theme';
import { fitFontSize } from './fitFontSize';
import { PresenterBadge } from './PresenterBadge';
import { PresenterText } from './PresenterText';

interface OutcomePanelProps {
	poll: PollView;
	tally: Tally;
}

export function OutcomePanel({ poll, tally }: OutcomePanelProps): ReactElement {
	const { t } = useTranslation('results');
	const { title, quorum, credentialCount } = poll;
	const { hasWinner, verdict, headline, explanation } = describeOutcome(t, poll, tally);

	const turnoutFacts: string[] = [t('voterCount', { count: tally.voterCount })];
	if (quorum !== null) {
		turnoutFacts.push(t(isQuorumMet(quorum, tally) ? 'quorum.met' : 'quorum.notMet', { quorum }));
	}
	const turnoutLines = [turnoutFacts.join(' · ')];
	if (credentialCount !== null) {
		const percent = computeTurnoutPercent(tally.voterCount, credentialCount);
		turnoutLines.push(t('turnout.share', { percent, count: credentialCount }));
	}

	return (
		<View style={styles.panel}>
			<PresenterText size={fitFontSize(title, 20, 56)} color="onBackgroundVariant">
				{title}
			</PresenterText>
			<PresenterText role="heading" size={fitFontSize(headline, 40, 24)} weight="700">
				{headline}
			</PresenterText>
			<View style={styles.verdict}>
				<PresenterBadge label={verdict} marker={hasWinner ? 'check' : undefined} />
				<PresenterText size={14} weight="400">
					{explanation}
				</PresenterText>
			</View>
			<PresenterText size={14} weight="400" color="onBackgroundVariant">
				{turnoutLines.join('\n')}
			</PresenterText>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { gap: spacing.small },
	verdict: { alignItems: 'flex-start', gap: spacing.small },
});
