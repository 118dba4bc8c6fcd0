import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton, tapDialogButton } from '../../support/screens';
import { seedCredentials, seedGroup, seedOpenPoll, seedVotes } from '../../support/seeding';
import { LONGEST_POLL, SURPLUS_POLL, SURPLUS_VOTES } from './adminData';

const CASES = [
	{ name: 'presenter', draft: { ...SURPLUS_POLL, requiresCredential: true } },
	{ name: 'presenter-longest', draft: LONGEST_POLL },
];

for (const { name, draft } of CASES) {
	test(name, async ({ addPhone }) => {
		const admin = await addPhone();
		const groupId = await seedGroup(admin, [await addPhone()]);
		const credentialLinks = draft.requiresCredential
			? await seedCredentials(admin, groupId, 520)
			: [];
		await seedVotes(admin, await seedOpenPoll(admin, groupId, draft), {
			...SURPLUS_VOTES,
			credentialLinks,
		});
		const page = await launchAdminTab(admin);
		await tapButton(page, /^Tally: /);
		await expect(page.getByRole('group', { name: '412 voters so far' })).toBeVisible();
		await tapButton(page, 'Present');
		await captureScreen(page, `${name}-portrait`);
		await page.setViewportSize({ width: 844, height: 390 });
		await captureScreen(page, `${name}-open`);

		await tapButton(page, 'Close poll');
		await tapDialogButton(page, 'Close poll');
		await expect(page.getByText('Voting has closed')).toBeVisible();
		await captureScreen(page, `${name}-closed`);

		await tapButton(page, 'Publish result');
		await captureScreen(page, `${name}-confirm-publish`);
		await tapDialogButton(page, 'Publish result');
		await expect(page.getByText('20 abstained')).toBeVisible();
		await captureScreen(page, `${name}-published`);
	});
}
