import { importCsv } from './importHelpers';

async function importField(column, value) {
	const { rows } = await importCsv(`title,options,${column}`, `Adjourn,Yes|No,"${value}"`);
	return rows[0];
}

describe('majority', () => {
	it.each([
		['', 'plurality'],
		['Most votes', 'plurality'],
		['Mayoría relativa', 'plurality'],
		['more than half', 'simpleMajority'],
		['simpleMajority', 'simpleMajority'],
		['MAS DE LA MITAD', 'simpleMajority'],
		['50% + 1', 'simpleMajority'],
		['two-thirds', 'twoThirds'],
		['Dos tercios', 'twoThirds'],
		['2/3', 'twoThirds'],
		['⅔', 'twoThirds'],
		['66,67 %', 'twoThirds'],
		['0.666666667', 'twoThirds'],
	])('reads "%s" as %s', async (value, majorityRule) => {
		expect(await importField('majority', value)).toMatchObject({
			content: { majorityRule },
			errors: [],
		});
	});

	it.each(['3-Feb', '02-mar', 'Feb 3', '2/3/2027', '02/03/27', '2027-03-02'])(
		'reads the date "%s" as the 2/3 that it was typed as',
		async (value) => {
			expect((await importField('majority', value)).content.majorityRule).toBe('twoThirds');
		},
	);

	it.each(['4-Mar', '3/4/2027', '2027-01-02'])('says that "%s" is a date', async (value) => {
		expect((await importField('majority', value)).errors).toEqual([
			{ code: 'majorityIsDate', value },
		]);
	});

	it.each(['3/4', '60%', 'unanimous', 'mayoría absoluta'])('rejects "%s"', async (value) => {
		expect((await importField('majority', value)).errors).toEqual([
			{ code: 'majorityInvalid', value },
		]);
	});
});

describe('quorum', () => {
	it.each([
		['', null],
		['none', null],
		['0', null],
		['48', 48],
		['48.00', 48],
		['４８', 48],
		['1,200', 1200],
		['1.200', 1200],
		['1\u202f200', 1200],
	])('reads "%s" as %s', async (value, quorum) => {
		expect(await importField('quorum', value)).toMatchObject({ content: { quorum }, errors: [] });
	});

	it.each(['50%', '0.5', '47.5', '-48', 'half', '1000001'])('rejects "%s"', async (value) => {
		expect((await importField('quorum', value)).errors).toEqual([{ code: 'quorumInvalid' }]);
	});
});

describe('flags', () => {
	it.each([
		['Sí', true],
		['VERDADERO', true],
		['FALSO', false],
	])('reads the Spanish "%s" as %s', async (value, allowWriteIn) => {
		expect(await importField('writein', value)).toMatchObject({
			content: { allowWriteIn },
			errors: [],
		});
	});

	it.each([
		['writein', 'maybe', 'writeInInvalid'],
		['abstain', '-1', 'abstainInvalid'],
	])('names the value when %s is "%s"', async (column, value, code) => {
		expect((await importField(column, value)).errors).toEqual([{ code, value }]);
	});
});

describe('column names', () => {
	it('accepts Spanish', async () => {
		const { rows } = await importCsv(
			'Título;Opciones;Respuesta libre;Abstención;Mayoría;Quórum',
			'Cuentas;Sí|No;s;n;2/3;48',
		);

		expect(rows[0].content).toEqual({
			title: 'Cuentas',
			optionLabels: ['Sí', 'No'],
			allowWriteIn: true,
			allowAbstain: false,
			majorityRule: 'twoThirds',
			quorum: 48,
		});
	});

	it('prefers the English column to its translation', async () => {
		const { rows } = await importCsv('título,title,options', 'Cuentas,Accounts,Yes|No');

		expect(rows[0].content.title).toBe('Accounts');
	});
});
