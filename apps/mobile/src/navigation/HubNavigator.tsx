import type { GroupView } from '@hallvote/engine';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { MeshScreen } from '../screens/mesh/MeshScreen';
import { PollsScreen } from '../screens/polls/PollsScreen';
import { HubTabBar } from './HubTabBar';
import type { HubTabParamList } from './routes';

const Tab = createBottomTabNavigator<HubTabParamList>();

export function HubNavigator({ group }: { group: GroupView }): ReactElement {
	const params = { groupId: group.id };

	return (
		<Tab.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(tabBarProps) => <HubTabBar {...tabBarProps} groupId={group.id} />}
		>
			<Tab.Screen name="Polls" component={PollsScreen} initialParams={params} />
			<Tab.Screen name="Chat" component={ChatScreen} initialParams={params} />
			<Tab.Screen name="Mesh" component={MeshScreen} initialParams={params} />
			{group.role === 'admin' && (
				<Tab.Screen name="Admin" component={AdminScreen} initialParams={params} />
			)}
		</Tab.Navigator>
	);
}
