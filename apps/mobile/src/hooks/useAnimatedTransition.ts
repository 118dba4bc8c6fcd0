import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsReduceMotionEnabled } from './useIsReduceMotionEnabled';

const TRANSITION_DURATION_MS = 400;

/** Returns a value that follows `target`. It uses the JavaScript driver, so it can drive layout. */
export function useAnimatedTransition(target: number): Animated.Value {
	const isReduceMotionEnabled = useIsReduceMotionEnabled();
	const [value] = useState(() => new Animated.Value(target));
	const previousTargetRef = useRef(target);

	useEffect(() => {
		if (previousTargetRef.current === target) return;
		previousTargetRef.current = target;
		Animated.timing(value, {
			toValue: target,
			duration: isReduceMotionEnabled ? 0 : TRANSITION_DURATION_MS,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: false,
		}).start();
	}, [value, target, isReduceMotionEnabled]);

	return value;
}
