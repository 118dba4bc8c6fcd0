import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { presenterColors } from '../../theme/theme';
import { CHART_RADIUS, SEAT_RADIUS, SEATS } from './seatLayout';

const WIDTH = 2 * CHART_RADIUS;
// Without the margin, rounding to pixels flattens the lowest seats.
const BOTTOM_MARGIN = 2;
const HEIGHT = CHART_RADIUS + SEAT_RADIUS + BOTTOM_MARGIN;

export const SEAT_CHART_ASPECT_RATIO: number = WIDTH / HEIGHT;

interface SeatChartProps {
	filledSeatCount: number;
	/** If false, the empty seats stand for nobody, and are drawn faintly. */
	isElectorateKnown: boolean;
}

/** Fills its parent. */
export const SeatChart = memo(function SeatChart({
	filledSeatCount,
	isElectorateKnown,
}: SeatChartProps): ReactElement {
	const { accent, bar, track } = presenterColors;
	const filledSeat = { fill: accent, stroke: accent };
	const emptySeat = { fill: track, stroke: isElectorateKnown ? bar : track };

	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={`${-CHART_RADIUS} ${-CHART_RADIUS} ${WIDTH} ${HEIGHT}`}
			style={StyleSheet.absoluteFill}
		>
			{SEATS.map(({ x, y }, index) => (
				<Circle
					key={index}
					cx={x}
					cy={y}
					r={SEAT_RADIUS - 0.5}
					{...(index < filledSeatCount ? filledSeat : emptySeat)}
				/>
			))}
		</Svg>
	);
});
