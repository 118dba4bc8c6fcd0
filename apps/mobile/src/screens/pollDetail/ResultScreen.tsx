import type { PollView, ResultView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PollStatusChip } from '../../components/PollStatusChip';
import { PublishedResult } from '../../components/results/PublishedResult';
import { Screen } from '../../components/Screen';
import { VoteOutcomeNotice } from './VoteOutcomeNotice';

export function ResultScreen({
	poll,
	result,
}: {
	poll: PollView;
	result: ResultView;
}): ReactElement {
	const { t } = useTranslation('ballot');

	return (
		<Screen
			title={t('resultTitle')}
			headerAccessory={<PollStatusChip status="closed" />}
			isScrollable={false}
		>
			<PublishedResult poll={poll} result={result} notice={<VoteOutcomeNotice poll={poll} />} />
		</Screen>
	);
}
