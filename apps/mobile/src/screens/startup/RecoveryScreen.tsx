import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureLayout } from './FailureLayout';

export function RecoveryScreen({ onRecover }: { onRecover(): void }): ReactElement {
	const { t } = useTranslation();

	return (
		<FailureLayout
			title={t('recovery.title')}
			message={t('recovery.message')}
			actionLabel={t('recovery.action')}
			onAction={onRecover}
		/>
	);
}
