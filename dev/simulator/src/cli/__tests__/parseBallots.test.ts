import { parseBallots } from '../parseBallots';

const MAX_BALLOT_COUNT = 10;
const VALID_CSV = 'ballot_count,kind,value\n2,option,"Lee, Ann"\n1,option,Bo\n';

it('expands each row into its ballots', () => {
	const ballots = parseBallots(`${VALID_CSV}1,writein,Cy\n1,abstain,\n`, MAX_BALLOT_COUNT);

	expect(ballots).toEqual({
		optionLabels: ['Lee, Ann', 'Bo'],
		choices: [
			{ kind: 'option', value: 'option-1' },
			{ kind: 'option', value: 'option-1' },
			{ kind: 'option', value: 'option-2' },
			{ kind: 'writein', value: 'Cy' },
			{ kind: 'abstain', value: '' },
		],
	});
});

it.each([
	['name\nAnn\n', 'Row 2: expected the columns ballot_count, kind and value.'],
	[`${VALID_CSV}-1,option,Bo`, 'Row 4: ballot_count must be an integer.'],
	[`${VALID_CSV}1,spoiled,`, 'Row 4: kind must be option, writein or abstain.'],
	[`${VALID_CSV}1,writein,`, 'Row 4: value is invalid (writeInInvalid).'],
	[`${VALID_CSV}8,option,Bo`, 'Expected 1 to 10 ballots, got 11.'],
	['', 'Expected 1 to 10 ballots, got 0.'],
	['ballot_count,kind,value\n1,option,Bo', 'The options are invalid: tooFewOptions.'],
])('rejects %j', (csv, expectedMessage) => {
	expect(() => parseBallots(csv, MAX_BALLOT_COUNT)).toThrow(expectedMessage);
});
