import { formatInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { createInvitePoster } from '../..';
import { TEST_POSTER_LABELS } from '../../../test/pdfLabels';
import { UNINTERRUPTED_TASK } from '../../../test/tasks';
import { PAGE_SIZE } from '../theme';
import { FONT_BYTES, getPageText, readPdfPages, scanQrCodes } from './pdfHelpers';

const LINK = formatInviteLink(new TestGroup().invite);

async function createPosterPages(groupName = 'Riverside Co-op') {
	const request = { groupName, link: LINK, fontBytes: FONT_BYTES, labels: TEST_POSTER_LABELS };
	return readPdfPages(await createInvitePoster(request, UNINTERRUPTED_TASK));
}

it('is one page as wide as A4 and as high as Letter', async () => {
	const pages = await createPosterPages();

	expect(pages.map((page) => page.getOriginalSize())).toEqual([
		{ originalWidth: 595, originalHeight: 792 },
	]);
});

it('shows the invite link as a QR code', async () => {
	const [page] = await createPosterPages();

	expect(await scanQrCodes(page, [{ x: 0, y: 0, ...PAGE_SIZE }], 1)).toEqual([LINK]);
});

it('wraps a name of the greatest length without cutting it', async () => {
	const groupName = 'Asociación de Vecinas del Barrio de Nuestra Señora de Łódź 2';

	const [page] = await createPosterPages(groupName);

	expect(getPageText(page)).toContain(groupName);
});

it('breaks a name that is one long word across lines', async () => {
	const [page] = await createPosterPages('W'.repeat(60));

	expect(getPageText(page)).toMatch(/ W{20} W{20} W{20} /);
});

it('leaves out the characters that the font lacks', async () => {
	const [page] = await createPosterPages('Coro 🎶 東京 del Sur');

	expect(getPageText(page)).toContain('Coro del Sur');
});

it('leaves out a name of which the font has no character', async () => {
	const [page] = await createPosterPages('東京の会');

	expect(getPageText(page)).toMatch(/^Hallvote Únete y vota/);
});
