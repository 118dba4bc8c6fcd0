import { expect, test } from '../support/fixtures';
import {
	castVote,
	castWriteIn,
	expectDeliveryState,
	getButton,
	getCard,
	getTallyRow,
	getVisibleText,
	launchAdminTab,
	launchPoll,
	launchTally,
	tapButton,
	tapDialogButton,
} from '../support/screens';
import {
	createDraftContent,
	createLocation,
	SAMPLE_POLLS,
	seedGroup,
	seedOpenPoll,
	waitForPoll,
} from '../support/seeding';

const { agenda } = SAMPLE_POLLS;

test('acceptance 4: a recast moves the vote, keeps the total and shows its own delivery state', async ({
	addPhone,
}) => {
	const [admin, voter] = [await addPhone(), await addPhone()];
	await seedOpenPoll(admin, await seedGroup(admin, [voter]), agenda);
	await launchTally(admin, agenda.title);
	await castVote(await launchPoll(voter, agenda.title), 'Yes');
	await expectDeliveryState(voter.page, 'Counted');
	await expect(getTallyRow(admin.page, 'Yes: 1 vote, 100%')).toBeVisible();

	// With Bluetooth off, the state of the recast differs from that of the first vote.
	await voter.updateSettings({ isBluetoothOn: false });
	await tapButton(voter.page, 'Change vote');
	await castVote(voter.page, 'No');
	await expectDeliveryState(voter.page, 'Queued');
	await voter.updateSettings({ isBluetoothOn: true });

	await expect(getTallyRow(admin.page, 'No: 1 vote, 100%')).toBeVisible();
	await expect(getTallyRow(admin.page, 'Yes: 0 votes, 0%')).toBeVisible();
	await expect(getTallyRow(admin.page, '1 voter so far')).toBeVisible();
	await expectDeliveryState(voter.page, 'Counted');
});

test('acceptance 5: write-ins that differ in case and spacing form one group', async ({
	addPhone,
}) => {
	const poll = createDraftContent('Elect a chair', { allowWriteIn: true });
	const [admin, firstVoter, secondVoter] = [await addPhone(), await addPhone(), await addPhone()];
	await seedOpenPoll(admin, await seedGroup(admin, [firstVoter, secondVoter]), poll);
	await launchTally(admin, poll.title);

	await castWriteIn(await launchPoll(firstVoter, poll.title), 'Ann Lee');
	await castWriteIn(await launchPoll(secondVoter, poll.title), 'ann lee ');

	await expect(getTallyRow(admin.page, /ann lee/i)).toHaveAccessibleName(/^ann lee: 2 votes$/i);
});

test('acceptance 8: a voting area 1 km away blocks the vote with a boundary message', async ({
	addPhone,
}) => {
	const admin = await addPhone({ location: createLocation(1_000) });
	const voter = await addPhone({ location: createLocation(0) });
	const groupId = await seedGroup(admin, [voter]);
	await admin.engine.createDrafts(groupId, [{ ...agenda, isGeofenced: true }]);
	await tapButton(await launchAdminTab(admin), 'Voting area');
	await tapButton(admin.page, 'Save area');
	await tapButton(admin.page, `Open: ${agenda.title}`);
	await tapDialogButton(admin.page, 'Open poll');

	await launchPoll(voter, agenda.title);

	await expect(getVisibleText(voter.page, 'You’re outside the voting area')).toBeVisible();
	await expect(getButton(voter.page, 'Submit vote')).toBeDisabled();
});

test('a Queued vote survives a restart and is counted afterwards', async ({ addPhone }) => {
	const [admin, voter] = [await addPhone(), await addPhone()];
	await waitForPoll(voter, await seedOpenPoll(admin, await seedGroup(admin, [voter]), agenda));
	await voter.updateSettings({ isBluetoothOn: false });
	await castVote(await launchPoll(voter, agenda.title), 'Yes');
	await expectDeliveryState(voter.page, 'Queued');

	await launchPoll(voter, agenda.title);

	await expectDeliveryState(voter.page, 'Queued');
	await voter.updateSettings({ isBluetoothOn: true });
	await expectDeliveryState(voter.page, 'Counted');
});

test('a vote that cannot be stored shows an error and no delivery state', async ({ addPhone }) => {
	const [admin, voter] = [await addPhone(), await addPhone()];
	await seedOpenPoll(admin, await seedGroup(admin, [voter]), agenda);
	const page = await launchPoll(voter, agenda.title);
	await voter.updateSettings({ isStorageFull: true });

	await castVote(page, 'Yes');

	await expect(getVisibleText(page, 'Couldn’t save to this phone')).toBeVisible();
	await tapButton(page, 'Back');
	await tapDialogButton(page, 'Discard');
	await expect(getCard(page, agenda.title)).toContainText('Not voted');
});

test('a double tap on Change vote leaves the ballot open', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedOpenPoll(admin, await seedGroup(admin), agenda);
	await castVote(await launchPoll(admin, agenda.title), 'Yes');
	await expectDeliveryState(admin.page, 'Counted');
	const page = await launchPoll(admin, agenda.title);

	await getButton(page, 'Change vote').dblclick();

	await expect(getButton(page, 'Submit vote')).toBeVisible();
});
