import { DefaultTheme, NavigationContainer, type Route } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { BottomSheetHost } from '../providers/BottomSheetHost';
import { InviteLinkListener } from '../screens/join/InviteLinkListener';
import { PollOpenedAlert } from '../screens/polls/PollOpenedAlert';
import { useAppTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';

/** The screens, and the parts that can open one of them from anywhere. */
export function AppNavigation(): ReactElement {
	const { colors, dark } = useAppTheme();
	const [topRoute, setTopRoute] = useState<Route<string>>();
	const navigationTheme = useMemo(
		() => ({
			...DefaultTheme,
			dark,
			colors: { ...DefaultTheme.colors, background: colors.background },
		}),
		[colors, dark],
	);

	return (
		<NavigationContainer
			theme={navigationTheme}
			onStateChange={(state) => setTopRoute(state?.routes[state.index])}
		>
			<BottomSheetHost>
				<RootNavigator />
				<PollOpenedAlert topRoute={topRoute} />
			</BottomSheetHost>
			<InviteLinkListener />
		</NavigationContainer>
	);
}
