import {
	collapseWhitespace,
	decideOutcome,
	encodeUtf8,
	formatKeyFingerprint,
	getMajorityBase,
	isQuorumMet,
	type MajorityRule,
	type Outcome,
} from '@hallvote/protocol';
import { concatChunks } from '../concatChunks';
import { forEachSlice, type TaskControl } from '../task';
import type { ExportSource, ExportSourcePoll } from './ExportSource';

const ANSWERS_PER_SLICE = 50;
const INDENT = '   ';

/** The words of the plain-text export, in the user's language. */
export interface MinutesLabels {
	title: string;
	exportedAt: string;
	creatorFingerprint: string;
	openedAt: string;
	closedAt: string;
	publishedAt: string;
	provisionalNotice: string;
	writeIn: string;
	abstentions: string;
	voters: string;
	lateVotes: string;
	majorityRule: string;
	outcome: string;
	majorityRules: Record<MajorityRule, string>;
	describeMajorityBase(voteCount: number): string;
	describeQuorum(quorum: number, isMet: boolean): string;
	describeTurnout(voterCount: number, credentialCount: number): string;
	describeOutcome(outcome: Outcome, majorityRule: MajorityRule): string;
	formatDateTime(timestamp: number): string;
	formatNumber(count: number): string;
	formatPercent(fraction: number): string;
}

/** Keeps each entry on one line, so that users' text cannot pose as another line of the result. */
function formatLines(lines: (string | null)[], indent: string): string {
	return lines
		.filter((line) => line !== null)
		.map((line) => (line === '' ? '\n' : `${indent}${collapseWhitespace(line)}\n`))
		.join('');
}

function listHeaderLines({ group, exportedAt }: ExportSource, labels: MinutesLabels): string[] {
	return [
		group.name,
		labels.title,
		'',
		`${labels.exportedAt}: ${labels.formatDateTime(exportedAt)}`,
		`${labels.creatorFingerprint}: ${formatKeyFingerprint(group.creatorKey)}`,
	];
}

function listOutcomeLines(
	{ poll, tally }: ExportSourcePoll,
	labels: MinutesLabels,
): (string | null)[] {
	const { majorityRule } = poll.definition;
	const outcome = decideOutcome(poll.definition, tally);
	return [
		'',
		poll.result ? null : labels.provisionalNotice,
		`${labels.outcome}: ${labels.describeOutcome(outcome, majorityRule)}`,
		`${labels.majorityRule}: ${labels.majorityRules[majorityRule]}`,
		'',
	];
}

function formatAnswer(label: string, count: number, base: number, labels: MinutesLabels): string {
	const share = base === 0 ? '' : ` (${labels.formatPercent(count / base)})`;
	return `- ${label}: ${labels.formatNumber(count)}${share}`;
}

function listSummaryLines(
	{ poll, tally, lateVotes }: ExportSourcePoll,
	labels: MinutesLabels,
): (string | null)[] {
	const { allowAbstain, quorum, credentialPolicy } = poll.definition;
	return [
		labels.describeMajorityBase(getMajorityBase(tally)),
		'',
		allowAbstain ? `${labels.abstentions}: ${labels.formatNumber(tally.abstainCount)}` : null,
		`${labels.voters}: ${labels.formatNumber(tally.voterCount)}`,
		credentialPolicy && labels.describeTurnout(tally.voterCount, credentialPolicy.credentialCount),
		quorum === null ? null : labels.describeQuorum(quorum, isQuorumMet(quorum, tally)),
		lateVotes.length > 0 ? `${labels.lateVotes}: ${labels.formatNumber(lateVotes.length)}` : null,
		'',
		`${labels.openedAt}: ${labels.formatDateTime(poll.openedAt)}`,
		poll.closedAt === null ? null : `${labels.closedAt}: ${labels.formatDateTime(poll.closedAt)}`,
		poll.result && `${labels.publishedAt}: ${labels.formatDateTime(poll.result.publishedAt)}`,
	];
}

/** Writes the results as text to paste into a meeting's minutes. It holds no vote list. */
export async function writeMinutes(
	source: ExportSource,
	labels: MinutesLabels,
	{ yieldControl, onProgress }: TaskControl,
): Promise<Uint8Array> {
	const chunks: Uint8Array[] = [];

	function writeLines(lines: (string | null)[], indent = INDENT): void {
		chunks.push(encodeUtf8(formatLines(lines, indent)));
	}

	writeLines(listHeaderLines(source, labels), '');
	for (const [pollIndex, sourcePoll] of source.polls.entries()) {
		const { poll, tally } = sourcePoll;
		const base = getMajorityBase(tally);
		const answers = [
			...poll.definition.optionLabels.map((label, index) => ({
				label,
				count: tally.optionCounts[index] ?? 0,
			})),
			...tally.writeIns.map(({ text, count }) => ({ label: `${text} (${labels.writeIn})`, count })),
		];
		writeLines(['', '', `${pollIndex + 1}. ${poll.definition.title}`], '');
		writeLines(listOutcomeLines(sourcePoll, labels));
		await forEachSlice(answers, ANSWERS_PER_SLICE, { yieldControl }, (slice) => {
			writeLines(slice.map(({ label, count }) => formatAnswer(label, count, base, labels)));
		});
		writeLines(listSummaryLines(sourcePoll, labels));
		onProgress?.((pollIndex + 1) / source.polls.length);
	}
	return concatChunks(chunks);
}
