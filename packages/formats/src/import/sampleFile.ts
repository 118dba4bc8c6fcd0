import { encodeUtf8, type MajorityRule, type PollContent } from '@hallvote/protocol';
import { BYTE_ORDER_MARK, type Cell, formatCsvRows } from '../csv';
import { createOutputFile, type OutputFile } from '../outputFile';
import { FIELD_NAMES, OPTION_SEPARATOR } from './fields';

/** In words, because a spreadsheet turns a fraction into a date. */
const MAJORITY_RULE_SPELLINGS: Record<MajorityRule, string> = {
	plurality: 'most votes',
	simpleMajority: 'more than half',
	twoThirds: 'two thirds',
};

function buildSampleRow(poll: PollContent): Cell[] {
	return [
		poll.title,
		poll.optionLabels.join(OPTION_SEPARATOR),
		poll.allowWriteIn ? 'y' : 'n',
		poll.allowAbstain ? 'y' : 'n',
		MAJORITY_RULE_SPELLINGS[poll.majorityRule],
		poll.quorum ?? '',
	];
}

/** Writes the app's own example `polls` as a CSV file that `importPolls` reads. */
export function createSampleImportFile(polls: readonly PollContent[]): OutputFile {
	const text = BYTE_ORDER_MARK + formatCsvRows([[...FIELD_NAMES], ...polls.map(buildSampleRow)]);
	return createOutputFile(['hallvote-sample'], 'csv', encodeUtf8(text));
}
