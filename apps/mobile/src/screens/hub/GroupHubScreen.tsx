import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { HubNavigator } from '../../navigation/HubNavigator';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { BluetoothPrompts } from './BluetoothPrompts';
import { GroupMenu } from './GroupMenu';
import { HubHeader } from './HubHeader';

export function GroupHubScreen({ route }: RootScreenProps<'GroupHub'>): ReactElement | null {
	const group = useAppSelector((state) => selectGroup(state, route.params.groupId));
	const [isMenuVisible, setIsMenuVisible] = useState(false);
	if (!group) return null;

	return (
		<View style={layoutStyles.fill}>
			<HubHeader group={group} onMenuPress={() => setIsMenuVisible(true)} />
			<BluetoothPrompts groupId={group.id} />
			<HubNavigator group={group} />
			<GroupMenu
				group={group}
				isVisible={isMenuVisible}
				onDismiss={() => setIsMenuVisible(false)}
			/>
		</View>
	);
}
