import { useTranslation } from 'react-i18next';
import { useRemovalConfirmation } from './useRemovalConfirmation';

/** `useRemovalConfirmation` with the wording for a form. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
	const { t } = useTranslation();

	return useRemovalConfirmation(hasUnsavedChanges, {
		title: t('discard.title'),
		message: t('discard.message'),
		confirmLabel: t('discard.confirm'),
		cancelLabel: t('discard.cancel'),
		isDestructive: true,
	});
}
