import { type ReactElement, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPoll } from '../../store/selectors';
import { canVote } from '../polls/canVote';
import { BallotScreen } from './BallotScreen';
import { ResultScreen } from './ResultScreen';
import { VoteSummaryScreen } from './VoteSummaryScreen';

/** Follows one poll from its ballot to its published result. */
export function PollDetailScreen({ route }: RootScreenProps<'PollDetail'>): ReactElement | null {
	const poll = useAppSelector((state) => selectPoll(state, route.params.pollId));
	const [isChangingVote, setIsChangingVote] = useState(false);

	if (!poll) return null;
	if (poll.result) return <ResultScreen poll={poll} result={poll.result} />;
	if (canVote(poll) && (!poll.ownVote || isChangingVote)) {
		return <BallotScreen poll={poll} onFinish={() => setIsChangingVote(false)} />;
	}
	return <VoteSummaryScreen poll={poll} onChangeVote={() => setIsChangingVote(true)} />;
}
