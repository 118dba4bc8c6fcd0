import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import { selectIsDisconnected, selectTally } from '../../store/selectors';

const TIME_REFRESH_INTERVAL_MS = 1_000;
/** Votes count as still arriving until none has been stored for this long. */
const IDLE_TIMEOUT_SECONDS = 15;

interface ProvisionalNoticeProps {
	groupId: string;
	pollId: string;
}

/** Tells an admin whether to wait before publishing a closed poll's result. */
export function ProvisionalNotice({ groupId, pollId }: ProvisionalNoticeProps): ReactElement {
	const { t } = useTranslation('tally');
	const nowMs = useCurrentTime(TIME_REFRESH_INTERVAL_MS);
	const isDisconnected = useAppSelector((state) => selectIsDisconnected(state, groupId));
	const lastVoteReceivedAt = useAppSelector(
		(state) => selectTally(state, pollId)?.lastVoteReceivedAt ?? 0,
	);
	const title = t('provisional.title');

	if (isDisconnected) {
		return <Notice tone="warning" title={title} message={t('provisional.disconnected')} />;
	}
	if (nowMs - lastVoteReceivedAt < IDLE_TIMEOUT_SECONDS * 1_000) {
		return (
			<Notice tone="warning" icon="timer-sand" title={title} message={t('provisional.arriving')} />
		);
	}
	return (
		<Notice
			tone="info"
			icon="timer-sand-complete"
			title={title}
			message={t('provisional.idle', { seconds: IDLE_TIMEOUT_SECONDS })}
		/>
	);
}
