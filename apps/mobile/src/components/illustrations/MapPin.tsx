import type { ReactElement } from 'react';
import { Circle, G, type GProps, Path } from 'react-native-svg';

interface MapPinProps extends GProps {
	centerFill: string;
}

/** Its tip is at the origin. */
export function MapPin({ centerFill, ...groupProps }: MapPinProps): ReactElement {
	return (
		<G {...groupProps}>
			<Path d="M0 0C-7-9-15-16-15-26a15 15 0 0 1 30 0C15-16 7-9 0 0Z" />
			<Circle cy={-26} r={6} fill={centerFill} />
		</G>
	);
}
