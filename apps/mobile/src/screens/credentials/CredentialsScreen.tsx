import { MAX_CREDENTIAL_BATCH_SIZE } from '@hallvote/protocol';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressIndicator } from '../../components/ProgressIndicator';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { getErrorKey } from '../../i18n/getErrorKey';
import { parseWholeNumber } from '../../i18n/parseWholeNumber';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { CredentialGuide } from './CredentialGuide';
import { CredentialSummary } from './CredentialSummary';
import { IssuanceActions } from './IssuanceActions';
import { useCredentialIssuer } from './useCredentialIssuer';

const STATUS_TONES = { unrecorded: 'info', unshared: 'warning', shared: 'success' } as const;

export function CredentialsScreen({
	navigation,
	route,
}: RootScreenProps<'Credentials'>): ReactElement | null {
	const { groupId } = route.params;
	const { t } = useTranslation('credentials');
	const group = useAppSelector((state) => selectGroup(state, groupId));
	const issuer = useCredentialIssuer(groupId, group?.name ?? '');
	const { issuance, percent } = issuer;
	const countInputRef = useRef<TextInput>(null);
	const [countText, setCountText] = useState('');
	const [hasCountError, setHasCountError] = useState(false);

	function changeCountText(text: string): void {
		setCountText(text);
		setHasCountError(false);
	}

	async function createBatch(): Promise<void> {
		Keyboard.dismiss();
		try {
			await issuer.createBatch(parseWholeNumber(countText));
			setCountText('');
		} catch (error) {
			if (getErrorKey(error) !== 'credentialCountInvalid') throw error;
			setHasCountError(true);
			countInputRef.current?.focus();
		}
	}

	if (!group) return null;

	return (
		<Screen
			title={t('title')}
			footer={
				issuance ? (
					<IssuanceActions issuance={issuance} issuer={issuer} />
				) : (
					<>
						{percent !== null && <ProgressIndicator label={t('creating')} percent={percent} />}
						<Button icon="plus" label={t('create')} onPress={createBatch} />
					</>
				)
			}
		>
			<CredentialSummary credentials={group.credentials} />
			{issuance ? (
				<Notice
					tone={STATUS_TONES[issuance.status]}
					title={t(`${issuance.status}.title`, { count: issuance.batch.links.length })}
					message={t(`${issuance.status}.message`)}
				/>
			) : (
				<TextField
					ref={countInputRef}
					label={t(group.credentials ? 'additionalCount' : 'count')}
					placeholder={t('countPlaceholder', { limit: MAX_CREDENTIAL_BATCH_SIZE })}
					error={hasCountError ? t('countError', { limit: MAX_CREDENTIAL_BATCH_SIZE }) : undefined}
					value={countText}
					onChangeText={changeCountText}
					readOnly={percent !== null}
					inputMode="numeric"
					returnKeyType="done"
				/>
			)}
			<CredentialGuide />
			{group.credentials && (
				<Button
					variant="outlined"
					icon="qrcode-scan"
					label={t('void.start')}
					onPress={() => navigation.navigate('VoidCredentials', { groupId })}
				/>
			)}
		</Screen>
	);
}
