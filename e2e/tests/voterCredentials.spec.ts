import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { readFile } from 'node:fs/promises';
import { downloadSharedFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import {
	castVote,
	fillField,
	getButton,
	getCard,
	getTallyRow,
	getVisibleText,
	launchAdminTab,
	launchPoll,
	openYesNoPoll,
	tapButton,
	tapDialogButton,
} from '../support/screens';
import { SAMPLE_POLLS, seedCredentials, seedGroup, seedOpenPoll } from '../support/seeding';
import { tapElement } from '../support/tapElement';

const { accounts } = SAMPLE_POLLS;
const PIXELS_PER_POINT = 3;

/** Returns the text of the only QR code on the first page. */
async function decodePdfQrCode(path: string) {
	const library = await PDFiumLibrary.init();
	const page = (await library.loadDocument(await readFile(path))).getPage(0);
	const { data, width, height } = await page.render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
	return jsQR(new Uint8ClampedArray(data), width, height)!.data;
}

test('a printed voter credential joins the group and votes in a poll that requires one', async ({
	addPhone,
}) => {
	const [admin, voter] = [await addPhone(), await addPhone()];
	await seedGroup(admin);
	await tapButton(await launchAdminTab(admin), 'Voter passes');
	await fillField(admin.page, 'Number of passes', '1');
	await tapButton(admin.page, 'Create passes');
	await tapButton(admin.page, 'Share PDF');
	const credentialLink = await decodePdfQrCode(await downloadSharedFile(admin.page));
	await tapButton(admin.page, 'Done');
	await tapDialogButton(admin.page, 'Yes, I have it');
	await openYesNoPoll(await launchAdminTab(admin), accounts.title);

	await tapButton(await voter.launchApp(), 'Scan to join');
	await voter.pointCameraAtQrCode(credentialLink);
	await tapElement(getCard(voter.page, accounts.title));
	await castVote(voter.page, 'Yes');

	await expect(getTallyRow(admin.page, 'Yes: 1 vote, 100%')).toBeVisible();
	await expect(getVisibleText(admin.page, '100% of 1 voter pass')).toBeVisible();
});

test('a guest is told that a voter credential is needed, and has no ballot', async ({
	addPhone,
}) => {
	const [admin, guest] = [await addPhone(), await addPhone()];
	const groupId = await seedGroup(admin, [guest]);
	await seedCredentials(admin, groupId, 5);
	await seedOpenPoll(admin, groupId, { ...accounts, requiresCredential: true });

	const page = await launchPoll(guest, accounts.title);

	await expect(getVisibleText(page, 'Voter pass needed to vote')).toBeVisible();
	await expect(getButton(page, 'Submit vote')).toBeHidden();
});
