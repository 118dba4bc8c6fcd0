import { MAX_PARSED_ROW_COUNT } from '../limits';
import { importCsv, importFile, listValidTitles } from './importHelpers';

it.each([',', ';', '\t'])(
	'takes the delimiter %j from the header, not from a title row',
	async (delimiter) => {
		const result = await importCsv(
			'Agenda; spring, summer, autumn; draft',
			['title', 'options'].join(delimiter),
			['Adjourn', 'Yes|No'].join(delimiter),
		);

		expect(listValidTitles(result)).toEqual(['Adjourn']);
	},
);

it('reads mixed line endings', async () => {
	const result = await importFile('agenda.csv', 'title,options\rOne,a|b\r\nTwo,a|b\nThree,a|b');

	expect(listValidTitles(result)).toEqual(['One', 'Two', 'Three']);
});

it('does not take a title row in brackets for JSON', async () => {
	const result = await importCsv('[Draft] Agenda', 'title,options', 'Adjourn,Yes|No');

	expect(listValidTitles(result)).toEqual(['Adjourn']);
});

it('removes the quotes of a cell that follows a space', async () => {
	const { rows } = await importCsv('"title", "options"', '"Adjourn", "Yes|No"');

	expect(rows[0].content.optionLabels).toEqual(['Yes', 'No']);
});

it('reports the row on which a quote is left open', async () => {
	const { rows } = await importCsv('title,options', 'One,a|b', '"Two,a|b', 'Three,a|b');

	expect(rows[1]).toMatchObject({ rowNumber: 3, errors: [{ code: 'quoteUnbalanced' }] });
});

it('reports an unquoted comma rather than importing a shortened option', async () => {
	const { rows } = await importCsv('title,options', 'Adjourn,Yes|No, not before noon');

	expect(rows[0].errors).toEqual([{ code: 'tooManyCells' }]);
});

it('rejects the file rather than dropping a row beyond the parsed rows', async () => {
	const blankRows = '\n'.repeat(MAX_PARSED_ROW_COUNT);

	const { fileError } = await importCsv('title,options', 'One,a|b', blankRows, 'Two,a|b');

	expect(fileError).toBe('too_many_rows');
});
