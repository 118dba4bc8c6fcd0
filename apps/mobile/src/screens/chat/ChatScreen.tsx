import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { layoutStyles } from '../../components/layoutStyles';
import type { HubTabScreenProps } from '../../navigation/routes';
import { chatRead } from '../../store/chatSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadCount } from '../../store/selectors';
import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';

export function ChatScreen({ route }: HubTabScreenProps<'Chat'>): ReactElement {
	const { groupId } = route.params;
	const dispatch = useDispatch();
	const isFocused = useIsFocused();
	const unreadCount = useAppSelector((state) => selectUnreadCount(state, groupId));

	useEffect(() => {
		if (isFocused && unreadCount > 0) dispatch(chatRead({ groupId }));
	}, [dispatch, groupId, isFocused, unreadCount]);

	return (
		<View style={layoutStyles.fill}>
			<MessageList groupId={groupId} />
			<ChatComposer groupId={groupId} />
		</View>
	);
}
