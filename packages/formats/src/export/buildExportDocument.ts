import {
	decideOutcome,
	formatKeyFingerprint,
	getMajorityBase,
	getOptionId,
	toHex,
} from '@hallvote/protocol';
import {
	EXPORT_FORMAT_VERSION,
	type ExportDocument,
	type ExportedPoll,
	type ExportedVote,
} from './ExportDocument';
import type { ExportSource, ExportSourcePoll } from './ExportSource';

function formatTimestamp(timestamp: number): string {
	return new Date(timestamp).toISOString();
}

/** Rounds to one decimal place. Returns null if `base` is 0. */
export function computePercent(count: number, base: number): number | null {
	return base === 0 ? null : Math.round((1000 * count) / base) / 10;
}

function buildExportedPoll({ poll, tally, lateVotes }: ExportSourcePoll): ExportedPoll {
	const { definition, closedAt, result } = poll;
	const outcome = decideOutcome(definition, tally);
	const credentialCount = definition.credentialPolicy?.credentialCount ?? null;
	return {
		id: poll.id,
		title: definition.title,
		status: result ? 'published' : 'provisional',
		options: definition.optionLabels.map((label, index) => ({
			id: getOptionId(index),
			label,
			count: tally.optionCounts[index] ?? 0,
		})),
		writeIns: tally.writeIns,
		abstainCount: tally.abstainCount,
		voterCount: tally.voterCount,
		lateVoteCount: lateVotes.length,
		outcome: outcome.kind,
		winner: outcome.kind === 'winner' ? outcome.winner.label : null,
		majorityRule: definition.majorityRule,
		majorityBase: 'votesWithoutAbstentions',
		majorityBaseCount: getMajorityBase(tally),
		quorum: definition.quorum,
		credentialCount,
		turnoutPercent: computePercent(tally.voterCount, credentialCount ?? 0),
		allowWriteIn: definition.allowWriteIn,
		allowAbstain: definition.allowAbstain,
		openedAt: formatTimestamp(poll.openedAt),
		closedAt: closedAt === null ? null : formatTimestamp(closedAt),
		publishedAt: result && formatTimestamp(result.publishedAt),
	};
}

/** `votes` is the vote list of `source`, which takes long enough to be built separately. */
export function buildExportDocument(source: ExportSource, votes: ExportedVote[]): ExportDocument {
	const { id, name, creatorKey } = source.group;
	return {
		formatVersion: EXPORT_FORMAT_VERSION,
		exportedAt: formatTimestamp(source.exportedAt),
		group: { id, name, creatorKey, creatorFingerprint: formatKeyFingerprint(creatorKey) },
		polls: source.polls.map(buildExportedPoll),
		adminEvents: source.proofEvents.map((event) => ({
			type: event.type,
			pubKey: event.authorKey,
			sig: event.signature,
			payload: toHex(event.payloadBytes),
		})),
		votes,
	};
}
