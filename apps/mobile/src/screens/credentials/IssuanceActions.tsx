import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { CredentialIssuer, Issuance } from './useCredentialIssuer';

interface IssuanceActionsProps {
	issuance: Issuance;
	issuer: CredentialIssuer;
}

export function IssuanceActions({ issuance, issuer }: IssuanceActionsProps): ReactElement {
	const { t } = useTranslation(['credentials', 'common']);
	const shareBatch = (): Promise<void> => issuer.shareBatch(issuance);

	switch (issuance.status) {
		case 'unshared':
			return (
				<>
					<Button icon="share-variant-outline" label={t('unshared.share')} onPress={shareBatch} />
					<Button variant="tonal" label={t('common:discard.confirm')} onPress={issuer.clearBatch} />
				</>
			);
		case 'unrecorded':
			return (
				<Button
					icon="refresh"
					label={t('common:retry')}
					onPress={() => issuer.recordBatch(issuance)}
				/>
			);
		case 'recorded':
			return (
				<>
					<Button label={t('common:done')} onPress={issuer.clearBatch} />
					{/* Android reports a dismissed share sheet as shared, so this is also its retry. */}
					<Button
						variant="tonal"
						icon="share-variant-outline"
						label={t('recorded.shareAgain')}
						onPress={shareBatch}
					/>
				</>
			);
	}
}
