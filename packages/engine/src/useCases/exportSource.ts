import type { ExportSource, ExportSourcePoll } from '@hallvote/formats';
import { computeVotesHash } from '@hallvote/protocol';
import type { ProgressListener } from '../api/Engine';
import { EngineError } from '../api/EngineError';
import type { GroupSession } from '../group/GroupSession';

async function readPoll(
	{ context, votes }: GroupSession,
	pollId: string,
): Promise<ExportSourcePoll> {
	const { id } = context.requirePoll(pollId);
	const source = await votes.getPollVotes(id).readCount(({ counter }) => ({
		poll: context.requirePoll(id),
		tally: counter.getTally(),
		countedVotes: counter.listCountedVotes(),
		lateVotes: counter.listLateVotes(),
	}));
	const { result } = source.poll;
	if (
		result &&
		result.votesHash !== (await computeVotesHash(source.countedVotes, context.engine.yieldControl))
	) {
		throw new EngineError(
			'resultVotesMismatch',
			`The votes of pollId ${id} do not match votesHash`,
		);
	}
	return source;
}

export async function getExportSource(
	session: GroupSession,
	pollIds: readonly string[],
	onProgress?: ProgressListener,
): Promise<ExportSource> {
	const { engine, groupId, state } = session.context;
	const polls: ExportSourcePoll[] = [];
	for (const pollId of pollIds) {
		polls.push(await readPoll(session, pollId));
		onProgress?.(polls.length / pollIds.length);
	}
	// A close or result that arrived meanwhile would make the proof contradict the counts.
	if (polls.some(({ poll }) => poll !== state.getPoll(poll.id))) {
		return getExportSource(session, pollIds, onProgress);
	}
	return {
		group: { id: groupId, name: session.context.getName(), creatorKey: state.creatorKey },
		exportedAt: engine.clock.getUnixTimeMs(),
		proofEvents: state.listProofEvents(pollIds),
		polls,
	};
}
