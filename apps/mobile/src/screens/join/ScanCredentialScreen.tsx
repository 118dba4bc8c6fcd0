import { parseInviteLink } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScanFeedback, ScannerScreen } from '../../components/scanner/ScannerScreen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useJoinGroup } from './useJoinGroup';

export function ScanCredentialScreen({ route }: RootScreenProps<'ScanCredential'>): ReactElement {
	const { t } = useTranslation('join', { keyPrefix: 'credential' });
	const joinGroup = useJoinGroup();
	const closeScreen = useCloseScreen();

	async function handleCode(text: string): Promise<ScanFeedback | undefined> {
		const invite = parseInviteLink(text);
		if (!invite?.credential)
			return { tone: 'error', title: t('invalid'), message: t('invalidHint') };
		if (invite.groupId !== route.params.groupId) {
			return { tone: 'error', title: t('otherGroup'), message: t('invalidHint') };
		}
		if (await joinGroup(invite)) closeScreen();
		return undefined;
	}

	return (
		<ScannerScreen
			title={t('title')}
			instruction={t('instruction')}
			pasteLabel={t('paste')}
			onCode={handleCode}
		/>
	);
}
