import type { TallyView } from '@hallvote/engine';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useAppTheme } from '../../theme/theme';
import { createArrivalSeries } from './arrivalSeries';

const TIME_REFRESH_INTERVAL_MS = 5_000;
const MIN_CHART_WIDTH_DP = 112;
const CHART_HEIGHT_DP = 48;
const BAR_GAP_DP = 3;
const BAR_RADIUS_DP = 3;
/** The height of an empty or nearly empty minute, as a share of the highest bar. */
const MIN_BAR_FRACTION = 0.12;

interface ArrivalsChartProps {
	arrivals: TallyView['recentArrivals'];
	/** A live chart ends at the current minute. Any other ends at the last arrival. */
	isLive: boolean;
}

export function ArrivalsChart({ arrivals, isLive }: ArrivalsChartProps): ReactElement {
	const { t } = useTranslation('tally');
	const { colors } = useAppTheme();
	const { formatTime } = useFormatters();
	const nowMs = useCurrentTime(TIME_REFRESH_INTERVAL_MS);
	const { fontScale } = useWindowDimensions();
	const [width, setWidth] = useState(0);

	const lastArrivalTime = arrivals.at(-1)?.minuteStart ?? nowMs;
	const { voterCounts, firstMinuteStart, lastMinuteStart } = createArrivalSeries(
		arrivals,
		isLive ? Math.max(nowMs, lastArrivalTime) : lastArrivalTime,
	);
	const maxVoterCount = Math.max(1, ...voterCounts);
	const bars = voterCounts.map((voterCount, index) => {
		const isCurrent = isLive && index === voterCounts.length - 1;
		const filledColor = isCurrent ? colors.tertiary : colors.chartSecondary;
		return {
			value: Math.max(MIN_BAR_FRACTION, voterCount / maxVoterCount),
			frontColor: voterCount > 0 ? filledColor : colors.surfaceVariant,
		};
	});

	return (
		<View
			accessible
			role="img"
			aria-label={t('arrivals.summary', { voterCounts: voterCounts.join(', ') })}
			style={[styles.container, { flexBasis: MIN_CHART_WIDTH_DP * fontScale }]}
		>
			<Text variant="bodySmall" color="onSurfaceVariant" align="right">
				{t('arrivals.title')}
			</Text>
			<View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
				{width > 0 && (
					<BarChart
						data={bars}
						maxValue={1}
						width={width}
						height={CHART_HEIGHT_DP}
						barWidth={(width + BAR_GAP_DP) / bars.length - BAR_GAP_DP}
						barBorderRadius={BAR_RADIUS_DP}
						spacing={BAR_GAP_DP}
						initialSpacing={0}
						endSpacing={0}
						yAxisLabelWidth={0}
						yAxisThickness={0}
						yAxisExtraHeight={0}
						xAxisThickness={0}
						xAxisLabelsHeight={0}
						hideAxesAndRules
						disableScroll
						disablePress
					/>
				)}
			</View>
			<View style={styles.times}>
				<Text variant="bodySmall" color="onSurfaceVariant">
					{formatTime(firstMinuteStart)}
				</Text>
				<Text variant="bodySmall" color={isLive ? 'tertiary' : 'onSurfaceVariant'}>
					{isLive ? t('arrivals.now') : formatTime(lastMinuteStart)}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, paddingTop: spacing.small },
	times: { flexDirection: 'row', justifyContent: 'space-between' },
	plot: { height: CHART_HEIGHT_DP, marginTop: 10, marginBottom: 6, pointerEvents: 'none' },
});
