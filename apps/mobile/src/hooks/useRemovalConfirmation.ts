import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Confirmation } from '../components/ConfirmDialog';
import { useConfirmation } from '../providers/ConfirmationProvider';

/** While `isEnabled`, shows `confirmation` before the screen is removed. */
export function useRemovalConfirmation(isEnabled: boolean, confirmation: Confirmation): void {
	const navigation = useNavigation();
	const confirm = useConfirmation();

	usePreventRemove(isEnabled, async ({ data }) => {
		if (await confirm(confirmation)) navigation.dispatch(data.action);
	});
}
