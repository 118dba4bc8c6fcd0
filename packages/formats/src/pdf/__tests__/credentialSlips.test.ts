import { TestRoom } from '@hallvote/engine/test/TestRoom';
import { formatInviteLink, MAX_GROUP_NAME_LENGTH, parseInviteLink } from '@hallvote/protocol';
import { createCredentialSlips } from '../..';
import { TEST_SLIP_LABELS } from '../../../test/pdfLabels';
import { RecordingTask, UNINTERRUPTED_TASK } from '../../../test/tasks';
import { FONT_BYTES, getPageText, readPdfPages, scanQrCodes } from './pdfHelpers';

/** 288 dots per inch, less than an office printer has. */
const PIXELS_PER_POINT = 4;

/** The half of each slip that lies between its fold and its right edge. */
const RIGHT_HALF_BOXES = Array.from({ length: 10 }, (_, index) => ({
	x: 162.5 + (index % 2) * 270,
	y: 62 + Math.floor(index / 2) * 140,
	width: 135,
	height: 140,
}));

let room;
let links;

beforeAll(async () => {
	room = await TestRoom.create();
	({ links } = await room.admin.engine.createCredentialBatch(room.groupId, 11));
});

async function createSlipPages(slipLinks, task = UNINTERRUPTED_TASK) {
	const request = {
		groupName: 'Board',
		links: slipLinks,
		fontBytes: FONT_BYTES,
		labels: TEST_SLIP_LABELS,
	};
	return readPdfPages(await createCredentialSlips(request, task));
}

function scanSlips(page, slipCount) {
	return scanQrCodes(page, RIGHT_HALF_BOXES.slice(0, slipCount), PIXELS_PER_POINT);
}

it('prints a QR code with which a phone joins the group and holds a credential', async () => {
	const [page] = await createSlipPages(links);
	const [scannedLink] = await scanSlips(page, 1);
	const phone = await room.addPhone();

	await phone.engine.joinGroup(scannedLink);

	expect(phone.views.groups.get(room.groupId).hasOwnCredential).toBe(true);
});

it('prints each link once, on the half of its slip that the fold covers', async () => {
	const [firstPage, lastPage] = await createSlipPages(links);

	const scannedLinks = [...(await scanSlips(firstPage, 10)), ...(await scanSlips(lastPage, 2))];

	expect(scannedLinks).toEqual([...links, undefined]);
});

it('prints no number on a page', async () => {
	const [page] = await createSlipPages(links);

	expect(getPageText(page)).toMatch(/^\D*Voter pass\D*$/);
});

it('keeps the QR code readable with the longest group name in its link', async () => {
	const name = '𠮷'.repeat(MAX_GROUP_NAME_LENGTH);
	const link = formatInviteLink({ ...parseInviteLink(links[0]), name });

	const [page] = await createSlipPages([link]);

	expect(await scanSlips(page, 1)).toEqual([link]);
});

it('reports progress after each page and at the end', async () => {
	const task = new RecordingTask();

	await createSlipPages(links, task);

	expect(task.fractions).toEqual([expect.closeTo(0.82), 0.9, 1]);
});
