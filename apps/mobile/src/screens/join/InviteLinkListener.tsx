import { formatKeyFingerprint, type Invite, parseInviteLink } from '@hallvote/protocol';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { createHubResetAction } from '../../navigation/createHubResetAction';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';
import { deepLinkHandled } from '../../store/deepLinkSlice';
import { useAppSelector } from '../../store/hooks';
import { selectGroups } from '../../store/selectors';
import { GroupSummary } from '../groups/GroupSummary';
import { useJoinGroup } from './useJoinGroup';

/** Handles `hallvote://` links. Any app or web page can open one, so joining needs confirmation. */
export function InviteLinkListener(): null {
	const { t } = useTranslation(['join', 'invite', 'errors']);
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const confirm = useConfirmation();
	const { showMessage, showError } = useSnackbar();
	const joinGroup = useJoinGroup();
	const groups = useAppSelector(selectGroups);
	const pendingUrl = useAppSelector((state) => state.deepLink.pendingUrl);

	async function confirmInvite(invite: Invite): Promise<boolean> {
		const { groupId, name, isRelayEnabled, creatorKey, credential } = invite;
		const joinedGroup = groups.find(({ id }) => id === groupId);
		if (joinedGroup && !credential) return true;

		const linkKind = credential ? 'credential' : 'invite';
		return confirm({
			title: t(`link.${linkKind}.title`),
			message: t(`link.${linkKind}.message`),
			confirmLabel: t(`link.${linkKind}.confirm`),
			content: (
				<>
					<Card>
						<GroupSummary
							group={joinedGroup ?? { id: groupId, name, isRelayEnabled, iconUri: null }}
						/>
					</Card>
					<Footnote>
						{t('invite:creatorKey', { fingerprint: formatKeyFingerprint(creatorKey) })}
					</Footnote>
				</>
			),
		});
	}

	async function openLink(url: string): Promise<void> {
		const invite = parseInviteLink(url);
		if (!invite) {
			showMessage(t('errors:inviteInvalid'));
		} else if ((await confirmInvite(invite)) && (await joinGroup(invite))) {
			navigation.dispatch(createHubResetAction(invite.groupId));
		}
	}

	const onLinkOpened = useEffectEvent((url: string) => void openLink(url).catch(showError));
	useEffect(() => {
		if (pendingUrl === null) return;
		dispatch(deepLinkHandled());
		onLinkOpened(pendingUrl);
	}, [dispatch, pendingUrl]);

	return null;
}
