import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { createGroup, getCard, getTallyRow, selectTab, tapButton } from '../support/screens';
import { SAMPLE_POLLS } from '../support/seeding';
import { tapElement } from '../support/tapElement';

test.use({ viewport: { width: 1440, height: 900 } });

function getPhoneScreen(page: Page, phoneId: string) {
	return page.frameLocator(`iframe[title="Phone ${phoneId}"]`);
}

test('the sample meeting has a live tally of the simulated voters', async ({ page }) => {
	await page.goto(`${process.env.PREVIEW_URL}/devices`);

	await tapButton(page, 'Load a sample meeting');

	const voterCount = page.getByRole('status', { name: 'Simulated voters' });
	await expect(voterCount).toHaveText('30', { timeout: 120_000 });
	const admin = getPhoneScreen(page, 'A');
	await tapElement(getCard(admin, 'Riverside Co-op'));
	await selectTab(admin, 'Admin');
	await tapButton(admin, `Tally: ${SAMPLE_POLLS.surplus.title}`);
	await expect(getTallyRow(admin, '30 voters so far')).toBeVisible();
});

test('a second tab is another phone, which can scan the first', async ({ page, context }) => {
	await page.goto(`${process.env.PREVIEW_URL}/`);
	await createGroup(getPhoneScreen(page, '1'), 'Board', { isRelayEnabled: false });
	const secondTab = await context.newPage();
	await secondTab.goto(`${process.env.PREVIEW_URL}/`);
	const member = getPhoneScreen(secondTab, '2');

	await tapButton(member, 'Scan to join');
	await secondTab.getByLabel('Camera points at').selectOption({ label: 'Phone 1' });

	await expect(member.getByText('1 nearby')).toBeVisible();
});
