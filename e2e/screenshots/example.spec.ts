import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
	createOptionChoice,
	SAMPLE_POLLS,
	seedGroup,
	seedOpenPoll,
	seedVotes,
	waitForPoll,
} from '../support/seeding';

test('polls tab', async ({ addPhone }) => {
	const admin = await addPhone();
	const voter = await addPhone();
	const groupId = await seedGroup(admin, [voter]);
	const agendaId = await seedOpenPoll(admin, groupId, SAMPLE_POLLS.agenda);
	await waitForPoll(voter, agendaId);
	await voter.engine.castVote(groupId, agendaId, createOptionChoice(0));
	await waitForPoll(voter, agendaId, { ownVote: { delivery: 'counted' } });
	await seedVotes(admin, agendaId, { optionCounts: [208, 106], abstainCount: 20 });
	await admin.engine.closePoll(groupId, agendaId);
	await admin.engine.publishResult(groupId, agendaId);
	await waitForPoll(voter, await seedOpenPoll(admin, groupId, SAMPLE_POLLS.surplus));

	const page = await voter.launchApp();
	await page.getByRole('button', { name: 'Riverside Co-op' }).click();
	await expect(page.getByText('1 nearby')).toBeVisible();
	await captureScreen(page, 'example-polls');

	await voter.updateSettings({ isBluetoothOn: false });
	await expect(page.getByText('1 nearby')).toBeHidden();
	await captureScreen(page, 'example-polls-bluetooth-off');
});
