import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

/** The logo on a 96 × 96 grid, for use inside another drawing. */
export function LogoShape({ transform }: { transform?: string }): ReactElement {
	const { colors } = useAppTheme();

	return (
		<G transform={transform}>
			<Path d="M19 50L39 70L77 27" fill="none" stroke={colors.onHeader} strokeWidth={7} />
			<Circle cx={19} cy={50} r={8} fill={colors.onHeader} />
			<Circle cx={39} cy={70} r={8.5} fill={colors.onHeader} />
			<Circle cx={77} cy={27} r={9.5} fill={colors.accent} />
		</G>
	);
}

/** For blue or dark backgrounds. */
export function LogoMark({ size }: { size: number }): ReactElement {
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="8 8 80 80">
				<LogoShape />
			</Svg>
		</View>
	);
}
