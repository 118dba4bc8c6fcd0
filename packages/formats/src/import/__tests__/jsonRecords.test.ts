import { MAX_IMPORT_ROW_COUNT } from '../limits';
import { importFile } from './importHelpers';

const POLL = { title: 'Adjourn', options: ['Yes', 'No'] };

function importJson(value) {
	return importFile('agenda.json', JSON.stringify(value));
}

it.each([
	['an array', [POLL], 'rowNotObject'],
	['a string', 'Adjourn', 'rowNotObject'],
	['an object as its title', { ...POLL, title: { en: 'Adjourn' } }, 'titleNotText'],
	['an object among its options', { ...POLL, options: ['Yes', { label: 'No' }] }, 'optionNotText'],
	['an array among its options', { ...POLL, options: ['Yes', ['No']] }, 'optionNotText'],
	['an object as its options', { ...POLL, options: { a: 'Yes' } }, 'optionNotText'],
	['an array as its quorum', { ...POLL, quorum: [48] }, 'quorumInvalid'],
])('reports an item that is or has %s', async (_, item, code) => {
	const { rows } = await importJson([POLL, item]);

	expect(rows[1]).toMatchObject({ rowNumber: 2, errors: [{ code }] });
});

it.each(['[{"title": "Adjourn"', 'title,options', '{"agenda": []}', 'null'])(
	'rejects %s as invalid JSON',
	async (text) => {
		expect((await importFile('agenda.json', text)).fileError).toBe('invalid_json');
	},
);

it.each([
	[0, 'no_rows'],
	[MAX_IMPORT_ROW_COUNT, null],
	[MAX_IMPORT_ROW_COUNT + 1, 'too_many_rows'],
])('gives an array of %i items the file error %s', async (itemCount, expectedError) => {
	expect((await importJson(Array(itemCount).fill(POLL))).fileError).toBe(expectedError);
});
