import type { Page } from '@playwright/test';
import { captureScreen } from '../../support/captureScreen';
import { pickFile } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton } from '../../support/screens';
import { seedGroup } from '../../support/seeding';
import { LONGEST_POLL } from './adminData';

const AGENDA_CSV = `title,options,writein,abstain,majority,quorum
Repaint the stairwells,This spring|Next year|Not at all,y,y
Elect two new auditors,Ana|Bo|Cy|Di|Ed,y,y
Replace the front gate,Yes,n,y
Date of the summer party,5 June|12 June|19 June|26 June,y,n
Add guest parking spaces,Yes|No,n,y,two thirds
Hire a weekend caretaker,Yes|No,n,y`;

const INVALID_ROWS_CSV = `title,options,writein,majority
,Yes|yes,maybe
"${LONGEST_POLL.title} and more",Yes|No,n,nearly all`;

async function pickCsvFile(page: Page, buttonName: string, fileName: string, text: string) {
	const button = page.getByRole('button', { name: buttonName });
	await pickFile(button, { name: fileName, mimeType: 'text/csv', buffer: Buffer.from(text) });
	await expect(page.getByText(fileName)).toBeVisible();
}

test('import', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Import');
	await captureScreen(page, 'import-start');

	await pickCsvFile(page, 'Choose a file', 'members.csv', 'name,flat\nAna,3');
	await captureScreen(page, 'import-file-error');
	await pickCsvFile(page, 'Choose another file', 'notes.csv', INVALID_ROWS_CSV);
	await captureScreen(page, 'import-no-valid-rows');
	await pickCsvFile(page, 'Change', 'spring-agenda.csv', AGENDA_CSV);
	await captureScreen(page, 'import-preview');
});
