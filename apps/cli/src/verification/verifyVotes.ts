import type { ExportedVote } from '@hallvote/formats/export';
import {
	computeVoterHash,
	findVoteError,
	isVoteInTime,
	type Poll,
	verifyVoteSignature,
	type Vote,
	type VoteError,
} from '@hallvote/protocol';
import type { VerificationInput } from '../exportReading/verificationInput';
import { verifier } from './verifier';

/** Enough to keep Node's thread pool busy, and few enough to bound memory. */
const CONCURRENT_VOTE_COUNT = 256;

const VOTE_ERROR_MESSAGES: Record<VoteError, string> = {
	unknownOption: 'the poll has no such option',
	writeInNotAllowed: 'the poll does not allow write-ins',
	writeInInvalid: 'the write-in is empty, too long or not one line',
	abstainNotAllowed: 'the poll does not allow this abstention',
	credentialMissing: 'the poll requires a voter credential, and the vote has none',
	credentialUnexpected: 'the vote has a voter credential, and the poll takes none',
	credentialVoided: 'the voter credential was voided before the poll opened',
	credentialInvalid: "the voter credential is not signed by one of the poll's issuers",
};

export function decodeVote(exported: ExportedVote): Vote {
	const { pollId, seq, ts, kind, value, credentialSig: credentialSignature } = exported;
	return {
		authorKey: exported.pubKey,
		signature: exported.sig,
		payload: { pollId, seq, ts, kind, value, credentialSignature },
	};
}

/** The start of the signature lets a person find the vote in any format. */
export function formatVoteLocation({ sig }: ExportedVote, voteIndex: number): string {
	return `vote ${voteIndex + 1} (sig ${sig.slice(0, 12)}…)`;
}

function findStatusProblem({ status, ts }: ExportedVote, poll: Poll): string | undefined {
	const isInTime = isVoteInTime(ts, poll.closedAt);
	if (status === 'counted' && !isInTime) {
		return 'its status is "counted", but it was cast after the poll closed';
	}
	// After a result is published, a vote is late whatever its `ts`. The result's hash decides.
	if (status === 'late' && isInTime && !poll.result) {
		return 'its status is "late", but it was cast in time';
	}
	return undefined;
}

async function findVoteProblem(
	groupId: string,
	exported: ExportedVote,
	poll: Poll | undefined,
): Promise<string | undefined> {
	const vote = decodeVote(exported);
	if (!(await verifyVoteSignature(verifier, groupId, vote))) {
		return 'the signature is invalid, so the vote was changed';
	}
	if (exported.voterHash !== computeVoterHash(groupId, exported.pubKey)) {
		return 'voterHash is not the hash of pubKey';
	}
	if (!poll) return `the file has no poll ${exported.pollId}`;
	const voteError = await findVoteError(verifier, groupId, poll.definition, vote);
	return voteError ? VOTE_ERROR_MESSAGES[voteError] : findStatusProblem(exported, poll);
}

/** Checks each vote on its own, and returns a description of each that is invalid. */
export async function verifyVotes(
	{ group, votes }: VerificationInput,
	polls: Poll[],
): Promise<string[]> {
	const pollsById = new Map(polls.map((poll) => [poll.id, poll]));
	const problems: string[] = [];
	for (let startIndex = 0; startIndex < votes.length; startIndex += CONCURRENT_VOTE_COUNT) {
		const batch = votes.slice(startIndex, startIndex + CONCURRENT_VOTE_COUNT);
		const batchProblems = await Promise.all(
			batch.map(async (vote, offset) => {
				const problem = await findVoteProblem(group.id, vote, pollsById.get(vote.pollId));
				return problem ? [`${formatVoteLocation(vote, startIndex + offset)}: ${problem}`] : [];
			}),
		);
		problems.push(...batchProblems.flat());
	}
	return problems;
}
