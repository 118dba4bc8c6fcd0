import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Parameters hold ids only. A screen reads everything else from the store.
type GroupParams = { groupId: string };
type PollParams = { groupId: string; pollId: string };

export type RootStackParamList = {
	Groups: undefined;
	About: undefined;
	CreateGroup: undefined;
	ScanInvite: undefined;
	GroupHub: GroupParams;
	Invite: GroupParams;
	MemberCode: GroupParams;
	ScanCredential: GroupParams;
	PollDetail: PollParams;

	PollEditor: GroupParams & { draftId?: string; runoffOfPollId?: string };
	Tally: PollParams;
	Presenter: PollParams;
	Import: GroupParams;
	Geofence: GroupParams;
	CoAdmins: GroupParams;
	AddCoAdmin: GroupParams;
	Credentials: GroupParams;
	VoidCredentials: GroupParams;
};

export type HubTabParamList = Record<'Polls' | 'Chat' | 'Mesh' | 'Admin', GroupParams>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
	RootStackParamList,
	Name
>;

export type HubTabScreenProps<Name extends keyof HubTabParamList> = CompositeScreenProps<
	BottomTabScreenProps<HubTabParamList, Name>,
	RootScreenProps<'GroupHub'>
>;

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type
		interface RootParamList extends RootStackParamList {}
	}
}
