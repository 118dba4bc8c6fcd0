import type { PollView } from '@hallvote/engine';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { ProvisionalNotice } from '../tally/ProvisionalNotice';

export interface PollAction {
	label: string;
	shortLabel: string;
	icon: IconName;
	confirmAndRun(): Promise<void>;
}

/** Returns Close for an open poll, Publish for a closed one, and null once it has a result. */
export function useNextPollAction(poll: PollView): PollAction | null {
	const { groupId, id: pollId, title } = poll;
	const { t } = useTranslation('admin');
	const engine = useEngine();
	const confirm = useConfirmation();

	async function closePoll(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('close.question'),
			message: t('close.message', { title }),
			confirmLabel: t('close.label'),
		});
		if (isConfirmed) await engine.closePoll(groupId, pollId);
	}

	async function publishResult(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('publish.question'),
			message: t('publish.message', { title }),
			confirmLabel: t(poll.isOpenedBySelf ? 'publish.label' : 'publish.anyway'),
			content: (
				<>
					{!poll.isOpenedBySelf && (
						<Notice
							tone="warning"
							title={t('publish.openedByOther.title')}
							message={t('publish.openedByOther.message')}
						/>
					)}
					<ProvisionalNotice groupId={groupId} pollId={pollId} />
				</>
			),
		});
		if (isConfirmed) await engine.publishResult(groupId, pollId);
	}

	if (poll.result) return null;
	if (poll.status === 'open') {
		const shortLabel = t('close.shortLabel');
		return { label: t('close.label'), shortLabel, icon: 'stop', confirmAndRun: closePoll };
	}
	return {
		label: t('publish.label'),
		shortLabel: t('publish.shortLabel'),
		icon: 'bullhorn-outline',
		confirmAndRun: publishResult,
	};
}
