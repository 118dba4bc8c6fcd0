import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useAppSelector } from '../store/hooks';
import { selectUnreadCount } from '../store/selectors';
import { useAppTheme } from '../theme/theme';
import { HubTab } from './HubTab';
import type { HubTabParamList } from './routes';

interface HubTabBarProps extends BottomTabBarProps {
	groupId: string;
}

export function HubTabBar({
	groupId,
	state,
	navigation,
	insets,
}: HubTabBarProps): ReactElement | null {
	const { colors } = useAppTheme();
	const unreadCount = useAppSelector((rootState) => selectUnreadCount(rootState, groupId));
	const isKeyboardVisible = useKeyboardHeight() > 0;
	if (isKeyboardVisible) return null;

	const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
	return (
		<View role="tablist" style={[styles.bar, colorStyle, { paddingBottom: insets.bottom }]}>
			{state.routes.map((route, index) => (
				<HubTab
					key={route.key}
					name={route.name as keyof HubTabParamList}
					isSelected={index === state.index}
					unreadCount={route.name === 'Chat' ? unreadCount : 0}
					onPress={() => navigation.navigate(route.name, route.params)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', borderTopWidth: 1 },
});
