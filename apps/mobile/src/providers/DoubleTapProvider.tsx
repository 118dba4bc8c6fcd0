import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	type RefObject,
	useId,
	useRef,
} from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';

const MAX_DOUBLE_TAP_INTERVAL_MS = 300;
const MAX_DOUBLE_TAP_DISTANCE_DP = 24;

interface Tap {
	controlId: string;
	timeMs: number;
	x: number;
	y: number;
}

const LastTapContext = createContext<RefObject<Tap | undefined> | null>(null);

export function DoubleTapProvider({ children }: PropsWithChildren): ReactElement {
	const lastTapRef = useRef<Tap>(undefined);
	return <LastTapContext value={lastTapRef}>{children}</LastTapContext>;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
	return (
		second.timeMs - first.timeMs < MAX_DOUBLE_TAP_INTERVAL_MS &&
		Math.hypot(second.x - first.x, second.y - first.y) < MAX_DOUBLE_TAP_DISTANCE_DP
	);
}

/**
 * The first tap of a double tap can put another control under the finger, such as a dialog's
 * confirm button. The returned handler ignores the second tap then. One control can still be tapped
 * repeatedly, and a call without a touch, as from Android's Back button, always passes.
 */
export function useDoubleTapGuard(onPress: () => void): (event?: GestureResponderEvent) => void {
	const lastTapRef = useRequiredContext(LastTapContext, 'DoubleTapProvider');
	const controlId = useId();

	return (event) => {
		const lastTap = lastTapRef.current;
		const tap = event && {
			controlId,
			timeMs: event.timeStamp,
			x: event.nativeEvent.pageX,
			y: event.nativeEvent.pageY,
		};
		if (lastTap && tap && lastTap.controlId !== controlId && isDoubleTap(lastTap, tap)) return;
		lastTapRef.current = tap;
		onPress();
	};
}
