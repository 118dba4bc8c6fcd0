import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorKey } from '../../i18n/getErrorKey';
import { FailureLayout } from './FailureLayout';

interface StartFailureScreenProps {
	error: unknown;
	onRetry(): void;
}

export function StartFailureScreen({ error, onRetry }: StartFailureScreenProps): ReactElement {
	const { t } = useTranslation(['common', 'errors']);
	const needsUpdate = getErrorKey(error) === 'storageVersionUnsupported';

	return (
		<FailureLayout
			title={t('startup.failureTitle')}
			message={needsUpdate ? t('errors:storageVersionUnsupported') : t('startup.failureMessage')}
			actionLabel={t('retry')}
			onAction={onRetry}
		/>
	);
}
