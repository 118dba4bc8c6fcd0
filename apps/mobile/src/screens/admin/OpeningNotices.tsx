import type { DraftContent } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';

interface OpeningNoticesProps {
	groupId: string;
	draft: DraftContent;
}

/** Says who will be able to vote, where that depends on the group as well as on the draft. */
export function OpeningNotices({ groupId, draft }: OpeningNoticesProps): ReactElement | null {
	const { t } = useTranslation('admin');
	const group = useAppSelector((state) => selectGroup(state, groupId));
	if (!group) return null;

	return (
		<>
			{group.credentials && draft.requiresCredential && (
				<Notice
					tone="info"
					icon="ticket-confirmation-outline"
					title={t('open.credentialRequired')}
					message={t('open.validCredentialCount', { count: group.credentials.validCount })}
				/>
			)}
			{group.credentials && !draft.requiresCredential && (
				<Notice
					tone="warning"
					title={t('open.credentialNotRequired.title')}
					message={t('open.credentialNotRequired.message')}
				/>
			)}
			{draft.isGeofenced && !group.geofence && (
				<Notice
					tone="warning"
					title={t('open.geofenceMissing.title')}
					message={t('open.geofenceMissing.message')}
				/>
			)}
		</>
	);
}
