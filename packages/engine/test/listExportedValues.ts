import { computeVoterHash, type Hex } from '@hallvote/protocol';
import type { TestRoom } from './TestRoom';

/** The key, signature and voter hash of each counted vote in the export of `pollId`. */
export async function listExportedValues(
	{ admin, groupId }: TestRoom,
	pollId: string,
): Promise<Hex[]> {
	const { polls } = await admin.engine.getExportSource(groupId, [pollId]);
	return polls
		.flatMap(({ countedVotes }) => countedVotes)
		.flatMap(({ authorKey, signature }) => [
			authorKey,
			signature,
			computeVoterHash(groupId, authorKey),
		]);
}
