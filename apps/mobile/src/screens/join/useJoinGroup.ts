import type { JoinResult } from '@hallvote/engine';
import { formatInviteLink, type Invite } from '@hallvote/protocol';
import { useTranslation } from 'react-i18next';
import { getErrorKey } from '../../i18n/getErrorKey';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';

/**
 * Returns a function that accepts an invite or a voter credential. It resolves to false if the
 * user declines to replace the credential that this phone holds.
 */
export function useJoinGroup(): (invite: Invite) => Promise<boolean> {
	const { t } = useTranslation('join');
	const engine = useEngine();
	const confirm = useConfirmation();
	const { showMessage } = useSnackbar();

	async function joinOrReplaceCredential(link: string): Promise<JoinResult | undefined> {
		try {
			return await engine.joinGroup(link);
		} catch (error) {
			if (getErrorKey(error) !== 'credentialAlreadyHeld') throw error;
		}
		const isConfirmed = await confirm({
			title: t('replace.title'),
			message: t('replace.message'),
			confirmLabel: t('replace.confirm'),
			cancelLabel: t('replace.cancel'),
		});
		return isConfirmed ? engine.joinGroup(link, { replaceCredential: true }) : undefined;
	}

	return async (invite) => {
		const result = await joinOrReplaceCredential(formatInviteLink(invite));
		if (!result) return false;
		if (result.outcome === 'credentialVoided') {
			showMessage(t('credentialVoided'));
		} else if (result.outcome === 'alreadyJoined') {
			showMessage(t(invite.credential ? 'credentialAlreadyAdded' : 'alreadyJoined'));
		} else if (invite.credential) {
			showMessage(t('credentialAdded'));
		}
		return true;
	};
}
