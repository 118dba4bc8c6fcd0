import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

export const EXCLAMATION_MARK_PATH = 'M0-8V2M0 7.5V8';

interface WarningBadgeProps {
	x: number;
	y: number;
	/** Stroked, with its origin at the centre of the badge. */
	symbolPath: string;
}

export function WarningBadge({ x, y, symbolPath }: WarningBadgeProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<G transform={`translate(${x} ${y})`} stroke={colors.warning}>
			<Circle r={19} fill={colors.warningContainer} strokeWidth={2.5} />
			<Path d={symbolPath} strokeWidth={2.2} />
		</G>
	);
}
