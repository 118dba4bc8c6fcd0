import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIsReduceMotionEnabled } from '../hooks/useIsReduceMotionEnabled';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AddCoAdminScreen } from '../screens/coAdmins/AddCoAdminScreen';
import { CoAdminsScreen } from '../screens/coAdmins/CoAdminsScreen';
import { CreateGroupScreen } from '../screens/createGroup/CreateGroupScreen';
import { CredentialsScreen } from '../screens/credentials/CredentialsScreen';
import { VoidCredentialsScreen } from '../screens/credentials/VoidCredentialsScreen';
import { GeofenceScreen } from '../screens/geofence/GeofenceScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { GroupHubScreen } from '../screens/hub/GroupHubScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InviteScreen } from '../screens/invite/InviteScreen';
import { MemberCodeScreen } from '../screens/invite/MemberCodeScreen';
import { ScanCredentialScreen } from '../screens/join/ScanCredentialScreen';
import { ScanInviteScreen } from '../screens/join/ScanInviteScreen';
import { PollDetailScreen } from '../screens/pollDetail/PollDetailScreen';
import { PollEditorScreen } from '../screens/pollEditor/PollEditorScreen';
import { PresenterScreen } from '../screens/presenter/PresenterScreen';
import { TallyScreen } from '../screens/tally/TallyScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is a native modal, which on iOS would cover the dialogs, sheets and snackbar. */
export function RootNavigator(): ReactElement {
	const isReduceMotionEnabled = useIsReduceMotionEnabled();

	return (
		<Stack.Navigator
			screenOptions={{
				headerShown: false,
				orientation: 'portrait',
				animation: isReduceMotionEnabled ? 'fade' : 'default',
			}}
		>
			<Stack.Screen name="Groups" component={GroupsScreen} />
			<Stack.Screen name="About" component={AboutScreen} />
			<Stack.Screen name="GroupHub" component={GroupHubScreen} />
			<Stack.Screen name="Invite" component={InviteScreen} />
			<Stack.Screen name="MemberCode" component={MemberCodeScreen} />
			<Stack.Screen name="PollDetail" component={PollDetailScreen} />
			<Stack.Screen name="Tally" component={TallyScreen} />
			<Stack.Screen name="Import" component={ImportScreen} />
			<Stack.Screen name="Geofence" component={GeofenceScreen} />
			<Stack.Screen name="CoAdmins" component={CoAdminsScreen} />
			<Stack.Screen name="Credentials" component={CredentialsScreen} />
			<Stack.Screen
				name="Presenter"
				component={PresenterScreen}
				options={{
					orientation: 'landscape',
					animation: 'fade',
					gestureEnabled: false,
					statusBarHidden: true,
				}}
			/>
			<Stack.Group
				screenOptions={{ animation: isReduceMotionEnabled ? 'fade' : 'slide_from_bottom' }}
			>
				<Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
				<Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
				<Stack.Screen name="ScanCredential" component={ScanCredentialScreen} />
				<Stack.Screen name="PollEditor" component={PollEditorScreen} />
				<Stack.Screen name="AddCoAdmin" component={AddCoAdminScreen} />
				<Stack.Screen name="VoidCredentials" component={VoidCredentialsScreen} />
			</Stack.Group>
		</Stack.Navigator>
	);
}
