import type { ReactElement, ReactNode } from 'react';
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from 'react-native';
import { type Action, useAsyncAction } from '../hooks/useAsyncAction';
import { useDoubleTapGuard } from '../providers/DoubleTapProvider';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
	onPress: Action;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of every control: it dims while pressed, and runs `onPress` with `useAsyncAction`. */
export function Touchable({
	onPress,
	style,
	children,
	...pressableProps
}: TouchableProps): ReactElement {
	const { run, isPending } = useAsyncAction(onPress);
	const handlePress = useDoubleTapGuard(run);

	return (
		<Pressable
			role="button"
			aria-busy={isPending}
			{...pressableProps}
			onPress={handlePress}
			style={({ pressed }) => [style, pressed && styles.pressed]}
		>
			{typeof children === 'function' ? children(isPending) : children}
		</Pressable>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
});
