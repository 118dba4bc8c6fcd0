import { getMajorityBase, type PollContent, type Tally } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FractionBar } from '../../components/FractionBar';
import { layoutStyles } from '../../components/layoutStyles';
import { listTallyBars, type TallyBar } from '../../components/results/tallyBars';
import { computeVotePercent } from '../../components/results/votePercent';
import { presenterColors, spacing } from '../../theme/theme';
import { fitFontSize } from './fitFontSize';
import { getListDensity, type ListDensity, MAX_LABEL_LINE_COUNT } from './listDensity';
import { PresenterText } from './PresenterText';

function ResultBar({ bar, density }: { bar: TallyBar; density: ListDensity }): ReactElement {
	const { t } = useTranslation('results');
	const { label, count, fraction } = bar;
	const { fontSize } = density;
	const isLeader = bar.kind === 'leader';
	const percent = computeVotePercent(fraction);

	return (
		<View
			accessible
			role="group"
			aria-label={t('barSummary', { label, count, percent })}
			style={{ width: density.itemWidth, gap: density.gap / 3 }}
		>
			<View style={styles.labels}>
				<PresenterText
					size={fitFontSize(label, fontSize, 30)}
					weight={isLeader ? '600' : '500'}
					numberOfLines={MAX_LABEL_LINE_COUNT}
					style={layoutStyles.fill}
				>
					{label}
				</PresenterText>
				<PresenterText size={fontSize} weight="600" color={isLeader ? 'accent' : 'onBackground'}>
					{t('number', { value: count })}
				</PresenterText>
				<PresenterText
					size={0.8 * fontSize}
					weight="400"
					color="onBackgroundVariant"
					style={[styles.percent, { minWidth: 2.5 * fontSize }]}
				>
					{t('percent', { percent })}
				</PresenterText>
			</View>
			<FractionBar
				fraction={fraction}
				height={density.barHeight}
				fillColor={isLeader ? presenterColors.accent : presenterColors.bar}
				trackColor={presenterColors.track}
			/>
		</View>
	);
}

interface ResultBarsPanelProps {
	poll: PollContent;
	tally: Tally;
}

export function ResultBarsPanel({ poll, tally }: ResultBarsPanelProps): ReactElement {
	const { t } = useTranslation(['presenter', 'results']);
	const bars = listTallyBars(poll, tally, t('results:writeIns'));
	const density = getListDensity(bars.length);
	const base = t('majorityBase', { count: getMajorityBase(tally) });
	const abstentions = t('abstainCount', { count: tally.abstainCount });

	return (
		<View style={{ gap: density.gap }}>
			<View style={[styles.bars, { rowGap: density.gap }]}>
				{bars.map((bar, index) => (
					<ResultBar key={index} bar={bar} density={density} />
				))}
			</View>
			<PresenterText size={14} weight="400" color="onBackgroundVariant">
				{`${base} · ${abstentions}`}
			</PresenterText>
		</View>
	);
}

const styles = StyleSheet.create({
	bars: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'flex-end',
		justifyContent: 'space-between',
	},
	labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
	percent: { textAlign: 'right' },
});
