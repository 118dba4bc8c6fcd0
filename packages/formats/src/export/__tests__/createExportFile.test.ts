import { unzipSync } from 'fflate';
import { EXPORT_FORMATS } from '../..';
import { readSampleExport } from '../../../test/sampleExports';
import { holdSampleMeeting } from '../../../test/sampleMeeting';
import { RecordingTask } from '../../../test/tasks';
import { createMeetingWithWriteIn, exportText } from './exportHelpers';

let meeting;

beforeAll(async () => {
	meeting = await holdSampleMeeting();
});

describe('format version 1', () => {
	it.each(['json', 'csv', 'txt'])('still writes the committed %s sample', async (format) => {
		expect(await exportText(meeting, format)).toBe(
			Buffer.from(readSampleExport(format)).toString(),
		);
	});

	it('still writes the parts of the committed workbook', async () => {
		const { bytes } = await meeting.exportPolls('xlsx');

		expect(unzipSync(bytes)).toEqual(unzipSync(readSampleExport('xlsx')));
	});
});

it.each(EXPORT_FORMATS)('reports progress that rises to 1 for %s', async (format) => {
	const task = new RecordingTask();

	await meeting.exportPolls(format, task);

	expect(task.fractions[0]).toBeLessThan(0.5);
	expect(task.fractions).toEqual(task.fractions.toSorted((left, right) => left - right));
	expect(task.fractions.at(-1)).toBe(1);
});

describe('file name', () => {
	async function getFileName(title) {
		return (await createMeetingWithWriteIn('Ann', { title }).exportPolls('csv')).fileName;
	}

	it('is the group name and the date when there are several polls', async () => {
		const { fileName } = await meeting.exportPolls('xlsx');

		expect(fileName).toMatch(/^Riverside-Co-op-2027-03-0[34]\.xlsx$/);
	});

	it.each([
		['Élection 2027/28', 'Élection-2027-28-'],
		['../../a\\b: 50% #1?\n"c"', 'a-b-50-1-c-'],
		['photo\u202egpj', 'photo-gpj-'],
		['???', ''],
	])('is safe for the title %j', async (title, expectedPrefix) => {
		expect(await getFileName(title)).toMatch(new RegExp(`^${expectedPrefix}2027-03-0[34]\\.csv$`));
	});

	it('fits 255 bytes for a title of 200 four-byte characters', async () => {
		expect(Buffer.byteLength(await getFileName('𠮷'.repeat(200)))).toBeLessThanOrEqual(255);
	});
});
