import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkTheme, sizes } from '../../theme/theme';

/** The dark background at 85% opacity. */
export const SCRIM_COLOR = `${darkTheme.colors.background}D9`;

const HALF_SIZE_DP = sizes.viewfinderSize / 2;
const STROKE_MARGIN_DP = 4;
const HEIGHT_DP = sizes.viewfinderSize + 2 * STROKE_MARGIN_DP;
const EDGE_LENGTH_DP = sizes.viewfinderSize - 48;

// The origin is the centre of the viewfinder.
const WINDOW_PATH =
	`M${-HALF_SIZE_DP} ${24 - HALF_SIZE_DP}q0-24 24-24h${EDGE_LENGTH_DP}q24 0 24 24` +
	`v${EDGE_LENGTH_DP}q0 24-24 24h${-EDGE_LENGTH_DP}q-24 0-24-24Z`;
const CORNER_PATH = `M${-HALF_SIZE_DP} ${52 - HALF_SIZE_DP}v-28q0-24 24-24h28`;

/** A full-width band of the scrim with a clear window. */
export function Viewfinder(): ReactElement {
	const { width } = useWindowDimensions();
	const origin = `${-width / 2} ${-HEIGHT_DP / 2}`;

	return (
		<View aria-hidden>
			<Svg width={width} height={HEIGHT_DP} viewBox={`${origin} ${width} ${HEIGHT_DP}`}>
				<Path
					d={`M${origin}h${width}v${HEIGHT_DP}h${-width}Z${WINDOW_PATH}`}
					fill={SCRIM_COLOR}
					fillRule="evenodd"
				/>
				{[0, 90, 180, 270].map((degrees) => (
					<Path
						key={degrees}
						d={CORNER_PATH}
						transform={`rotate(${degrees})`}
						fill="none"
						stroke={darkTheme.colors.accent}
						strokeWidth={5}
						strokeLinecap="round"
					/>
				))}
			</Svg>
		</View>
	);
}
