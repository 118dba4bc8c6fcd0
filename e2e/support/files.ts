import { type FileChooser, type Locator, type Page, test } from '@playwright/test';
import { tapElement } from './tapElement';

/** Taps `button`, and answers the file picker that it opens. */
export async function pickFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
	const fileChooser = button.page().waitForEvent('filechooser');
	await tapElement(button);
	await (await fileChooser).setFiles(file);
}

/** Accepts the share sheet, and returns the path of the shared file. */
export async function downloadSharedFile(page: Page) {
	const downloadEvent = page.waitForEvent('download');
	await tapElement(page.getByRole('button', { name: 'Download' }));
	const download = await downloadEvent;
	const path = test.info().outputPath(download.suggestedFilename());
	await download.saveAs(path);
	return path;
}
