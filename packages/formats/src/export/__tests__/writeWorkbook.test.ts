import { read, utils } from '@e965/xlsx';
import { MAX_VOIDED_CREDENTIAL_COUNT, toHex } from '@hallvote/protocol';
import { createMeetingWithWriteIn } from './exportHelpers';

const MAX_EXCEL_CELL_LENGTH = 32_767;

async function exportSheets(meeting) {
	return read((await meeting.exportPolls('xlsx')).bytes).Sheets;
}

it('has one row per answer, with its count as a number', async () => {
	const { Results } = await exportSheets(createMeetingWithWriteIn('Zoé'));

	expect(utils.sheet_to_json(Results)).toMatchObject([
		{ kind: 'option', label: 'Yes', count: 0 },
		{ kind: 'option', label: 'No', count: 0 },
		{ kind: 'writein', label: 'Zoé', count: 1 },
		{ kind: 'abstain', count: 0 },
	]);
});

it.each([
	'=1+1',
	'007',
	'2/3',
	'</t><f>1</f>',
	'_x0041_',
	'a\uffffb',
	'one\ntwo',
	'𠮷/'.repeat(100),
])('keeps the title %j as text', async (title) => {
	const { Results } = await exportSheets(createMeetingWithWriteIn('Ann', { title }));

	expect(Results.A2).toMatchObject({ t: 's', v: title });
});

it('continues a payload that no Excel cell can hold in the next cells', async () => {
	const voidedKeyPrefixes = Array(MAX_VOIDED_CREDENTIAL_COUNT).fill('0123456789ab');
	const credentialPolicy = { credentialCount: 1, issuerKeys: [], voidedKeyPrefixes };
	const meeting = createMeetingWithWriteIn('Ann', { credentialPolicy });

	const { AdminEvents } = await exportSheets(meeting);

	const payloadCells = utils.sheet_to_json(AdminEvents, { header: 1 })[1].slice(3);
	expect(payloadCells.join('')).toBe(toHex(meeting.getExportSource().proofEvents[0].payloadBytes));
	expect(Math.max(...payloadCells.map(({ length }) => length))).toBeLessThanOrEqual(
		MAX_EXCEL_CELL_LENGTH,
	);
});
