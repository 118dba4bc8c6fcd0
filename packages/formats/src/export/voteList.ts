import { compareStrings, computeVoterHash, type Hex, type Vote } from '@hallvote/protocol';
import { forEachSlice, type TaskControl } from '../task';
import type { ExportedVote } from './ExportDocument';
import type { ExportSource } from './ExportSource';

const VOTES_PER_SLICE = 50;
/** One sort of every vote would block the thread, so votes are sorted in 256 buckets. */
const BUCKET_PREFIX_LENGTH = 2;

function buildExportedVote(
	{ authorKey, signature, payload }: Vote,
	voterHash: Hex,
	status: ExportedVote['status'],
): ExportedVote {
	return {
		pollId: payload.pollId,
		voterHash,
		kind: payload.kind,
		value: payload.value,
		seq: payload.seq,
		ts: payload.ts,
		sig: signature,
		pubKey: authorKey,
		status,
		credentialSig: payload.credentialSignature,
	};
}

function compareVotes(left: ExportedVote, right: ExportedVote): number {
	return (
		compareStrings(left.voterHash, right.voterHash) ||
		compareStrings(left.pollId, right.pollId) ||
		compareStrings(left.status, right.status)
	);
}

async function groupVotesByPrefix(
	{ group, polls }: ExportSource,
	{ yieldControl, onProgress }: TaskControl,
): Promise<Map<string, ExportedVote[]>> {
	const batches = polls.flatMap(({ countedVotes, lateVotes }) => [
		{ votes: countedVotes, status: 'counted' as const },
		{ votes: lateVotes, status: 'late' as const },
	]);
	const totalCount = batches.reduce((sum, { votes }) => sum + votes.length, 0);
	const voterHashes = new Map<Hex, Hex>();
	const buckets = new Map<string, ExportedVote[]>();
	let completedCount = 0;

	for (const { votes, status } of batches) {
		await forEachSlice(votes, VOTES_PER_SLICE, { yieldControl }, (slice) => {
			for (const vote of slice) {
				const { authorKey } = vote;
				const voterHash = voterHashes.get(authorKey) ?? computeVoterHash(group.id, authorKey);
				voterHashes.set(authorKey, voterHash);
				const prefix = voterHash.slice(0, BUCKET_PREFIX_LENGTH);
				const bucket = buckets.get(prefix) ?? [];
				bucket.push(buildExportedVote(vote, voterHash, status));
				buckets.set(prefix, bucket);
			}
			completedCount += slice.length;
			onProgress?.(completedCount / totalCount);
		});
	}
	return buckets;
}

/** Sorted by `voterHash`, because the order of arrival shows who voted near whom. */
export async function buildVoteList(
	source: ExportSource,
	task: TaskControl,
): Promise<ExportedVote[]> {
	const buckets = await groupVotesByPrefix(source, task);
	const sortedVotes: ExportedVote[] = [];
	for (const [, bucket] of [...buckets].sort(([left], [right]) => compareStrings(left, right))) {
		await task.yieldControl();
		sortedVotes.push(...bucket.sort(compareVotes));
	}
	return sortedVotes;
}
