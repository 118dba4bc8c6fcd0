import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_DP = 720;

/** Whether the window holds few lines of text, because it is small or the text is large. */
export function useIsShortWindow(): boolean {
	const { height, fontScale } = useWindowDimensions();
	return height / fontScale < MIN_REGULAR_HEIGHT_DP;
}
