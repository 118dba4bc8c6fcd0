import { useNavigation } from '@react-navigation/native';

/**
 * For going back after asynchronous work. If the user has left the screen meanwhile, `goBack` would
 * close the one below it.
 */
export function useCloseScreen(): () => void {
	const navigation = useNavigation();

	return () => {
		if (navigation.isFocused()) navigation.goBack();
	};
}
