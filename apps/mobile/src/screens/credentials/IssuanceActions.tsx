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
	const shareButton = (
		<Button icon="share-variant-outline" label={t('share')} onPress={shareBatch} />
	);

	switch (issuance.status) {
		case 'unrecorded':
			return (
				<>
					{shareButton}
					<Button variant="tonal" label={t('common:discard.confirm')} onPress={issuer.clearBatch} />
				</>
			);
		case 'unshared':
			return shareButton;
		case 'shared':
			return (
				<>
					<Button label={t('common:done')} onPress={issuer.clearBatch} />
					{/* Android reports a dismissed share sheet as shared, so this is also its retry. */}
					<Button
						variant="tonal"
						icon="share-variant-outline"
						label={t('shared.shareAgain')}
						onPress={shareBatch}
					/>
				</>
			);
	}
}
