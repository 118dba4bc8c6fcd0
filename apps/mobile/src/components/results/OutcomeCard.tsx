import type { PollContent, Tally } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { BrandCard } from '../BrandCard';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { describeOutcome } from './describeOutcome';

const MAX_LARGE_HEADLINE_LENGTH = 60;

interface OutcomeCardProps {
	poll: PollContent;
	tally: Tally;
	isProvisional?: boolean;
}

export function OutcomeCard({ poll, tally, isProvisional }: OutcomeCardProps): ReactElement {
	const { t } = useTranslation('results');
	const { hasWinner, verdict, headline, explanation } = describeOutcome(t, poll, tally);
	const isDecided = hasWinner && !isProvisional;
	const headlineVariant =
		headline.length > MAX_LARGE_HEADLINE_LENGTH ? 'titleMedium' : 'headlineSmall';

	return (
		<BrandCard style={styles.card}>
			<View style={styles.verdict}>
				<Chip
					label={isProvisional ? t('verdict.provisional') : verdict}
					tone={isDecided ? 'accent' : 'warning'}
					icon={isDecided ? 'check-bold' : 'scale-balance'}
				/>
			</View>
			<Text role="heading" variant={headlineVariant} color="onHeader">
				{headline}
			</Text>
			<Text color="onHeaderVariant">{explanation}</Text>
		</BrandCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.extraSmall },
	verdict: { flexDirection: 'row', marginBottom: spacing.medium },
});
