import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

const UNSCALED_HEIGHT = 24;

interface PhoneSymbolProps {
	x: number;
	y: number;
	height: number;
	color: string;
}

/** The outline of a phone, centred on `x` and `y`. */
export function PhoneSymbol({ x, y, height, color }: PhoneSymbolProps): ReactElement {
	return (
		<Path
			d="M-6.5-11h13v22h-13Zm0 2h13m-13 18h13"
			transform={`translate(${x} ${y}) scale(${height / UNSCALED_HEIGHT})`}
			stroke={color}
			strokeWidth={2.2}
		/>
	);
}
