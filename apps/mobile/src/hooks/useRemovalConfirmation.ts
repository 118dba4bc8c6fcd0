import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Confirmation } from '../components/ConfirmDialog';
import { useConfirmation } from '../providers/ConfirmationProvider';

/**
 * While `isEnabled`, shows `confirmation` before the screen is removed. To leave without it, for
 * example after a save, call the returned function just before navigating.
 */
export function useRemovalConfirmation(isEnabled: boolean, confirmation: Confirmation): () => void {
	const navigation = useNavigation();
	const confirm = useConfirmation();
	const isRemovalAllowedRef = useRef(false);

	usePreventRemove(isEnabled, async ({ data }) => {
		if (isRemovalAllowedRef.current || (await confirm(confirmation))) {
			navigation.dispatch(data.action);
		}
	});

	return () => {
		isRemovalAllowedRef.current = true;
	};
}
