import type { PollView, TallyView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectIsDisconnected } from '../../store/selectors';
import { OutcomeSection } from './OutcomeSection';
import { ProvisionalNotice } from './ProvisionalNotice';
import { VoterCountCard } from './VoterCountCard';

interface TallySummaryProps {
	poll: PollView;
	tallyView: TallyView;
}

/** The content above the bars. */
export function TallySummary({ poll, tallyView }: TallySummaryProps): ReactElement {
	const { t } = useTranslation('tally');
	const isDisconnected = useAppSelector((state) => selectIsDisconnected(state, poll.groupId));

	return (
		<>
			<Text role="heading" variant="titleMedium">
				{poll.title}
			</Text>
			{poll.status === 'open' && isDisconnected && (
				<Notice
					tone="warning"
					title={t('disconnected.title')}
					message={t('disconnected.message')}
				/>
			)}
			{poll.status === 'closed' && !poll.result && (
				<ProvisionalNotice groupId={poll.groupId} pollId={poll.id} />
			)}
			{poll.result && <OutcomeSection poll={poll} tally={tallyView.tally} />}
			<VoterCountCard poll={poll} tallyView={tallyView} />
		</>
	);
}
