import { isDeepStrictEqual } from 'node:util';
import type { ExportedVote, ExportSourcePoll } from '@hallvote/formats/export';
import {
	computeVotesHash,
	type Hex,
	type Poll,
	truncateWriteIns,
	VoteCounter,
} from '@hallvote/protocol';
import { quoteValue } from '../messages';
import { decodeVote, formatVoteLocation } from './verifyVotes';

interface Recount {
	problems: string[];
	polls: ExportSourcePoll[];
}

/** A voter has at most one counted vote in a poll, and one later recast that came too late. */
function findDuplicateVotes(votes: ExportedVote[], counters: Map<string, VoteCounter>): string[] {
	const voteIndexesBySignature = new Map<Hex, number>();
	return votes.flatMap((vote, voteIndex) => {
		const location = formatVoteLocation(vote, voteIndex);
		const originalIndex = voteIndexesBySignature.get(vote.sig);
		if (originalIndex !== undefined) return [`${location}: duplicate of vote ${originalIndex + 1}`];
		voteIndexesBySignature.set(vote.sig, voteIndex);

		const status = counters.get(vote.pollId)?.getVoteStatus(decodeVote(vote));
		return status === 'superseded'
			? [`${location}: duplicate voter, whose later vote in this poll replaces this one`]
			: [];
	});
}

async function findResultProblem(recounted: ExportSourcePoll): Promise<string | undefined> {
	const { poll, tally, countedVotes } = recounted;
	if (!poll.result) return undefined;

	const signedCount = poll.result.tally.voterCount;
	if (tally.voterCount !== signedCount) {
		const change = tally.voterCount > signedCount ? 'added' : 'removed';
		return `a counted vote was ${change}: the file counts ${tally.voterCount} votes, and the signed result ${signedCount}`;
	}
	if ((await computeVotesHash(countedVotes)) !== poll.result.votesHash) {
		return 'a counted vote was replaced: the hash of the counted votes differs from the signed result';
	}
	if (!isDeepStrictEqual(truncateWriteIns(tally), poll.result.tally)) {
		return 'the counts in the signed result differ from the recount of its own votes';
	}
	return undefined;
}

/** Counts `votes`, which must all be valid, and compares each count with its signed result. */
export async function recountVotes(votes: ExportedVote[], polls: Poll[]): Promise<Recount> {
	const pollCounters = polls.map((poll) => ({
		poll,
		counter: new VoteCounter(poll.definition.optionLabels.length),
	}));
	const counters = new Map(pollCounters.map(({ poll, counter }) => [poll.id, counter]));
	for (const vote of votes) {
		counters.get(vote.pollId)?.addVote(decodeVote(vote), vote.status === 'counted');
	}
	const recountedPolls = pollCounters.map(({ poll, counter }) => ({
		poll,
		tally: counter.getTally(),
		countedVotes: counter.listCountedVotes(),
		lateVotes: counter.listLateVotes(),
	}));

	const problems = findDuplicateVotes(votes, counters);
	for (const recounted of recountedPolls) {
		const problem = await findResultProblem(recounted);
		if (problem) problems.push(`poll ${quoteValue(recounted.poll.definition.title)}: ${problem}`);
	}
	return { problems, polls: recountedPolls };
}
