import { accessSync, constants } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import {
	createExportFile,
	EXPORT_FORMATS,
	type ExportFormat,
	type ExportSource,
	type MinutesLabels,
} from '@hallvote/formats';

export interface ExportTarget {
	path: string;
	format: ExportFormat;
}

const OUTCOME_LABELS = { tie: 'Tie', noMajority: 'No majority', noQuorum: 'No quorum' };

const MINUTES_LABELS: MinutesLabels = {
	title: 'Simulated voting results',
	exportedAt: 'Exported',
	creatorFingerprint: "Creator's key",
	openedAt: 'Opened',
	closedAt: 'Closed',
	publishedAt: 'Result published',
	provisionalNotice: 'Provisional',
	writeIn: 'write-in',
	abstentions: 'Abstained',
	voters: 'Voters',
	lateVotes: 'Late votes, not counted',
	majorityRule: 'Majority needed',
	outcome: 'Outcome',
	majorityRules: {
		plurality: 'Most votes',
		simpleMajority: 'More than half',
		twoThirds: 'Two thirds',
	},
	describeMajorityBase: (voteCount) =>
		`Percentages are of ${voteCount} votes, without abstentions.`,
	describeQuorum: (quorum, isMet) => `Quorum of ${quorum} ${isMet ? 'met' : 'not met'}`,
	describeTurnout: (voterCount, total) => `${voterCount} of ${total} voter passes used`,
	describeOutcome: (outcome) =>
		outcome.kind === 'winner' ? outcome.winner.label : OUTCOME_LABELS[outcome.kind],
	formatDateTime: (timestamp) => new Date(timestamp).toISOString(),
	formatNumber: String,
	formatPercent: (fraction) => `${(100 * fraction).toFixed(1)}%`,
};

/** Fails before a long run, not after it, if the export could not be written. */
export function parseExportTarget(path: string): ExportTarget {
	const format = EXPORT_FORMATS.find((name) => extname(path).toLowerCase() === `.${name}`);
	if (!format) throw new Error(`Expected one of the extensions ${EXPORT_FORMATS.join(', ')}.`);
	accessSync(dirname(path), constants.W_OK);
	return { path, format };
}

export async function writeExportFile(target: ExportTarget, source: ExportSource): Promise<void> {
	const request = { format: target.format, labels: MINUTES_LABELS };
	const { bytes } = await createExportFile(source, request, { yieldControl: async () => {} });
	await writeFile(target.path, bytes);
}
