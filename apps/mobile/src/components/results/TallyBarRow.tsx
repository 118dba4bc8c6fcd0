import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type ColorName, spacing, useAppTheme } from '../../theme/theme';
import { FractionBar } from '../FractionBar';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import type { TallyBar } from './tallyBars';
import { computeVotePercent } from './votePercent';

export const PERCENT_COLUMN_WIDTH_DP = 54;

const BAR_COLORS: Record<TallyBar['kind'], ColorName> = {
	leader: 'primary',
	option: 'chartSecondary',
	writeIns: 'outline',
};

export const TallyBarRow = memo(function TallyBarRow({
	label,
	count,
	fraction,
	kind,
}: TallyBar): ReactElement {
	const { t } = useTranslation('results');
	const { colors } = useAppTheme();
	const isLargeText = useIsLargeText();
	const percent = computeVotePercent(fraction);

	return (
		<View accessible role="group" aria-label={t('barSummary', { label, count, percent })}>
			<View style={[styles.labels, isLargeText && styles.wrapping]}>
				<Text
					variant={kind === 'leader' ? 'titleMedium' : 'bodyLarge'}
					style={isLargeText ? styles.wideLabel : layoutStyles.fill}
				>
					{label}
				</Text>
				<Text variant="titleMedium" isTabular style={styles.count}>
					{t('number', { value: count })}
				</Text>
				<Text color="onSurfaceVariant" align="right" isTabular style={styles.percent}>
					{t('percent', { percent })}
				</Text>
			</View>
			<FractionBar
				fraction={fraction}
				fillColor={colors[BAR_COLORS[kind]]}
				trackColor={colors.surfaceVariant}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	labels: { flexDirection: 'row', alignItems: 'baseline', marginBottom: spacing.extraSmall },
	wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
	wideLabel: { flexGrow: 1, maxWidth: '100%' },
	count: { marginLeft: spacing.medium },
	percent: { minWidth: PERCENT_COLUMN_WIDTH_DP, paddingLeft: spacing.small },
});
