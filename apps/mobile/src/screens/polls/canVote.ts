import type { PollView } from '@hallvote/engine';

/** Whether to offer the ballot. The engine decides whether it accepts a vote. */
export function canVote({ status, eligibility }: PollView): boolean {
	return status === 'open' && eligibility === 'eligible';
}
