import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../components/ConfirmDialog';
import { useRemovalConfirmation } from './useRemovalConfirmation';

/** The dialog that asks whether unsaved input may be discarded. */
export function useDiscardDialog(): Confirmation {
	const { t } = useTranslation();

	return {
		title: t('discard.title'),
		message: t('discard.message'),
		confirmLabel: t('discard.confirm'),
		cancelLabel: t('discard.cancel'),
		isDestructive: true,
	};
}

/** `useRemovalConfirmation` for a form. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
	return useRemovalConfirmation(hasUnsavedChanges, useDiscardDialog());
}
