import type { GroupView } from '@hallvote/engine';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useAppSelector } from '../../store/hooks';
import { selectUndeliveredVoteCount } from '../../store/selectors';

function LeaveWarnings({ group }: { group: GroupView }): ReactElement {
	const { t } = useTranslation('hub', { keyPrefix: 'leave' });
	const count = useAppSelector((state) => selectUndeliveredVoteCount(state, group.id));
	const adminKey = group.admins.length === 1 ? 'onlyAdmin' : 'admin';

	return (
		<>
			{count > 0 && (
				<Notice
					tone="warning"
					title={t('undelivered.title', { count })}
					message={t('undelivered.message', { count })}
				/>
			)}
			{group.role === 'admin' && (
				<Notice tone="warning" title={t(`${adminKey}.title`)} message={t(`${adminKey}.message`)} />
			)}
			{group.hasOwnCredential && (
				<Notice tone="info" title={t('credential.title')} message={t('credential.message')} />
			)}
		</>
	);
}

/** Returns a function that says what would be lost, and leaves `group` if the user confirms. */
export function useLeaveGroup(group: GroupView): () => Promise<void> {
	const { t } = useTranslation('hub', { keyPrefix: 'leave' });
	const navigation = useNavigation();
	const engine = useEngine();
	const confirm = useConfirmation();

	return async () => {
		const isConfirmed = await confirm({
			title: t('title'),
			message: t('message'),
			confirmLabel: t('confirm'),
			isDestructive: true,
			content: <LeaveWarnings group={group} />,
		});
		if (!isConfirmed) return;
		await engine.leaveGroup(group.id);
		navigation.dispatch(StackActions.popToTop());
	};
}
