import type { ExportedPoll } from '@hallvote/formats/export';
import { formatKeyFingerprint, type MajorityRule } from '@hallvote/protocol';
import { quoteValue } from '../messages';
import type { Verification } from './verifyExportFile';

const MAX_LISTED_PROBLEM_COUNT = 20;
const MAX_LISTED_WRITE_IN_COUNT = 5;
const COUNT_COLUMN_WIDTH = 8;

const MAJORITY_RULE_NAMES: Record<MajorityRule, string> = {
	plurality: 'most votes',
	simpleMajority: 'more than half',
	twoThirds: 'two thirds',
};

function describeOutcome({ outcome, winner }: ExportedPoll): string {
	switch (outcome) {
		case 'winner':
			return `${quoteValue(winner)} has the required majority`;
		case 'tie':
			return 'tie';
		case 'noMajority':
			return 'no majority';
		case 'noQuorum':
			return 'no quorum';
	}
}

function describeParticipation(poll: ExportedPoll): string {
	const { voterCount, credentialCount, quorum, lateVoteCount } = poll;
	return [
		`Voters: ${voterCount}`,
		credentialCount === null ? '' : ` of ${credentialCount} valid voter passes`,
		quorum === null ? '' : `; quorum: ${quorum}`,
		lateVoteCount === 0 ? '' : `; late votes, not counted: ${lateVoteCount}`,
	].join('');
}

function listCountLines({ options, writeIns, allowAbstain, abstainCount }: ExportedPoll): string[] {
	const formatCount = (count: number, label: string): string =>
		`${String(count).padStart(COUNT_COLUMN_WIDTH)}  ${label}`;
	const otherWriteInCount = writeIns
		.slice(MAX_LISTED_WRITE_IN_COUNT)
		.reduce((sum, { count }) => sum + count, 0);
	return [
		...options.map(({ label, count }) => formatCount(count, quoteValue(label))),
		...writeIns
			.slice(0, MAX_LISTED_WRITE_IN_COUNT)
			.map(({ text, count }) => formatCount(count, `${quoteValue(text)} (write-in)`)),
		...(otherWriteInCount > 0 ? [formatCount(otherWriteInCount, 'other write-ins')] : []),
		...(allowAbstain ? [formatCount(abstainCount, 'abstained')] : []),
	];
}

function listPollLines(poll: ExportedPoll): string[] {
	const rule = MAJORITY_RULE_NAMES[poll.majorityRule];
	const hasExtraVoters = poll.credentialCount !== null && poll.voterCount > poll.credentialCount;
	return [
		`${quoteValue(poll.title)} (${poll.status === 'published' ? 'published' : 'PROVISIONAL'})`,
		...listCountLines(poll),
		`  ${describeParticipation(poll)}`,
		`  Rule: ${rule}; base: ${poll.majorityBaseCount} votes, without abstentions`,
		`  Outcome: ${describeOutcome(poll)}`,
		...(hasExtraVoters ? ['  WARNING: more passes voted than the admins declared.'] : []),
		'',
	];
}

function listSuccessLines(polls: ExportedPoll[]): string[] {
	const hasProvisionalPoll = polls.some(({ status }) => status === 'provisional');
	return [
		...polls.flatMap(listPollLines),
		'Not signed, so not checked: the group name, the export time, the formatting of a workbook,',
		'whether whole polls were left out, and whether late votes were added or left out.',
		...(hasProvisionalPoll
			? [
					'A PROVISIONAL poll has no signed result, so its close may be missing,',
					'and any vote may have been added or left out.',
				]
			: []),
		'',
		'VERIFIED, provided that the app shows the same creator key fingerprint.',
	];
}

function listFailureLines(problems: string[]): string[] {
	const omittedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
	return [
		'FAILED',
		...problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem) => `- ${problem}`),
		...(omittedCount > 0 ? [`- and ${omittedCount} more`] : []),
	];
}

export function formatReport({ group, problems, polls }: Verification): string {
	return [
		`Group: ${quoteValue(group.name)} (${group.id})`,
		`Creator key fingerprint: ${formatKeyFingerprint(group.creatorKey)}`,
		'',
		...(problems.length > 0 ? listFailureLines(problems) : listSuccessLines(polls)),
	].join('\n');
}
