import { parseInviteLink } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScanFeedback, ScannerScreen } from '../../components/scanner/ScannerScreen';
import { createHubResetAction } from '../../navigation/createHubResetAction';
import type { RootScreenProps } from '../../navigation/routes';
import { useJoinGroup } from './useJoinGroup';

export function ScanInviteScreen({ navigation }: RootScreenProps<'ScanInvite'>): ReactElement {
	const { t } = useTranslation(['join', 'errors']);
	const joinGroup = useJoinGroup();

	async function handleCode(text: string): Promise<ScanFeedback | undefined> {
		const invite = parseInviteLink(text);
		if (!invite) {
			return { tone: 'error', title: t('errors:inviteInvalid'), message: t('invite.invalidHint') };
		}
		if (await joinGroup(invite)) navigation.dispatch(createHubResetAction(invite.groupId));
		return undefined;
	}

	return (
		<ScannerScreen
			title={t('invite.title')}
			instruction={t('invite.instruction')}
			pasteLabel={t('invite.paste')}
			onCode={handleCode}
		/>
	);
}
