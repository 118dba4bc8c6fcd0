import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../providers/ConfirmationProvider';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
	const { t } = useTranslation();
	const confirm = useConfirmation();

	return () =>
		confirm({
			title: t('discard.title'),
			message: t('discard.message'),
			confirmLabel: t('discard.confirm'),
			cancelLabel: t('discard.cancel'),
			isDestructive: true,
		});
}

/**
 * Asks before the screen is removed with unsaved changes. Call the returned function just before
 * navigating away after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
	const navigation = useNavigation();
	const confirmDiscard = useConfirmDiscard();
	const isRemovalAllowedRef = useRef(false);

	usePreventRemove(hasUnsavedChanges, async ({ data }) => {
		if (isRemovalAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
	});

	return useCallback(() => {
		isRemovalAllowedRef.current = true;
	}, []);
}
