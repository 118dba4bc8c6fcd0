import {
	type Choice,
	findChoiceError,
	findPollContentErrors,
	getOptionId,
} from '@hallvote/protocol';
import { TEST_POLL_CONTENT } from '@hallvote/protocol/test/TestGroup';
import Papa from 'papaparse';
import * as v from 'valibot';
import type { Ballots } from '../harness/SimulationOptions';

const rowSchema = v.object(
	{
		ballot_count: v.pipe(v.string(), v.digits('ballot_count must be an integer'), v.toNumber()),
		kind: v.picklist(['option', 'writein', 'abstain'], 'kind must be option, writein or abstain'),
		value: v.pipe(v.string(), v.trim()),
	},
	'expected the columns ballot_count, kind and value',
);

function createRowError(rowIndex: number, reason: string): Error {
	return new Error(`Row ${rowIndex + 2}: ${reason}.`);
}

/** Parses CSV in which each row stands for `ballot_count` votes of one `kind` and `value`. */
export function parseBallots(csv: string, maxBallotCount: number): Ballots {
	const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map((row, index) => {
		const result = v.safeParse(rowSchema, row);
		if (!result.success) throw createRowError(index, result.issues[0].message);
		return result.output;
	});
	const ballotCount = rows.reduce((sum, row) => sum + row.ballot_count, 0);
	if (ballotCount < 1 || ballotCount > maxBallotCount) {
		throw new Error(`Expected 1 to ${maxBallotCount} ballots, got ${ballotCount}.`);
	}

	const optionRows = rows.filter(({ kind, value }) => kind === 'option' && value !== '');
	const optionLabels = [...new Set(optionRows.map(({ value }) => value))];
	const content = { ...TEST_POLL_CONTENT, optionLabels };
	const [contentError] = findPollContentErrors(content);
	if (contentError) throw new Error(`The options are invalid: ${contentError.code}.`);

	const choices = rows.flatMap(({ ballot_count, kind, value }, index) => {
		const optionId = getOptionId(optionLabels.indexOf(value));
		const choice = { kind, value: kind === 'option' ? optionId : value };
		const choiceError = findChoiceError(content, choice);
		if (choiceError) throw createRowError(index, `value is invalid (${choiceError})`);
		return new Array<Choice>(ballot_count).fill(choice);
	});
	return { optionLabels, choices };
}
