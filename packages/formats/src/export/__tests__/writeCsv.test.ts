import Papa from 'papaparse';
import { createMeetingWithWriteIn, exportText } from './exportHelpers';

async function exportFirstRecords(meeting) {
	const blocks = (await exportText(meeting, 'csv')).split('\r\n\r\n');
	const [result, , , vote] = blocks.map((block) => Papa.parse(block, { header: true }).data[0]);
	return { result, vote };
}

it('starts with the byte order mark that makes Excel read UTF-8', async () => {
	const { bytes } = await createMeetingWithWriteIn('Zoé').exportPolls('csv');

	expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each([
	['=1+1', "'=1+1"],
	['+34 600', "'+34 600"],
	['-A1', "'-A1"],
	['@SUM(A1)', "'@SUM(A1)"],
	[' =1+1', "' =1+1"],
	['Ann;=1+1;', "Ann;'=1+1;"],
])('keeps the write-in %j from being read as a formula', async (text, expectedCell) => {
	const { vote } = await exportFirstRecords(createMeetingWithWriteIn(text));

	expect(vote.value).toBe(expectedCell);
});

it('keeps a title of several lines from being read as a formula', async () => {
	const { result } = await exportFirstRecords(createMeetingWithWriteIn('Ann', { title: '=1\n+1' }));

	expect(result.title).toBe("'=1\n+1");
});

it('gives the signed bytes of an escaped write-in in valueHex', async () => {
	const { vote } = await exportFirstRecords(createMeetingWithWriteIn('=1+1'));

	expect(vote.valueHex).toBe('3d312b31');
});

it('keeps a 200-character title with slashes, commas and quotes intact', async () => {
	const title = 'Año 27/28, "a\\b"; é.'.repeat(10);

	const { result } = await exportFirstRecords(createMeetingWithWriteIn('Ann', { title }));

	expect(result.title).toBe(title);
});
