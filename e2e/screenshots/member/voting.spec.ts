import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import {
	expectDeliveryState,
	fillField,
	getButton,
	getCard,
	getVisibleText,
	launchGroupHub,
	launchPoll,
	tapButton,
} from '../../support/screens';
import {
	createOptionChoice,
	SAMPLE_POLLS,
	seedCredentials,
	seedGroup,
	seedOpenPoll,
	seedVotes,
	waitForPoll,
} from '../../support/seeding';
import { tapElement } from '../../support/tapElement';

const { agenda, pets, quietHours, stairwells, surplus, treasurer } = SAMPLE_POLLS;

test('a vote from ballot to result', async ({ addPhone }) => {
	const admin = await addPhone();
	const voter = await addPhone();
	const neighbors = [await addPhone(), await addPhone()];
	const groupId = await seedGroup(admin, [voter, ...neighbors], { isRelayEnabled: true });
	const pollId = await seedOpenPoll(admin, groupId, surplus);
	for (const member of [voter, ...neighbors]) await waitForPoll(member, pollId);
	await seedVotes(admin, pollId, {
		optionCounts: [52, 27, 14],
		writeInCounts: { 'Bike shelter': 4 },
		abstainCount: 5,
	});
	await admin.stop();
	await voter.updateSettings({ isBluetoothOn: false, isNetworkOn: false });

	const page = await launchPoll(voter, surplus.title);
	await fillField(page, 'Your answer', ' ');
	await tapButton(page, 'Submit vote');
	await captureScreen(page, 'poll-write-in-error');
	await fillField(page, 'Your answer', '');
	await tapElement(page.getByRole('radio', { name: 'Solar panels' }));
	await captureScreen(page, 'poll-ballot');

	await tapButton(page, 'Submit vote');
	await expectDeliveryState(page, 'Queued');
	await captureScreen(page, 'poll-delivery-queued');
	await voter.updateSettings({ isNetworkOn: true });
	await expectDeliveryState(page, 'Relayed');
	await captureScreen(page, 'poll-delivery-relayed');
	await voter.updateSettings({ isBluetoothOn: true });
	await expectDeliveryState(page, 'Seen by 2 peers');
	await captureScreen(page, 'poll-delivery-seen');
	await admin.startHeadless();
	await expectDeliveryState(page, 'Counted');
	await captureScreen(page, 'poll-delivery-counted');
	await tapButton(page, 'Change vote');
	await captureScreen(page, 'poll-recast');

	await admin.engine.closePoll(groupId, pollId);
	await expect(getVisibleText(page, 'Voting has closed')).toBeVisible();
	await captureScreen(page, 'poll-closed');
	await admin.engine.publishResult(groupId, pollId);
	await expect(getVisibleText(page, 'Your vote was counted')).toBeVisible();
	await captureScreen(page, 'poll-result-counted');
});

test('polls tab', async ({ addPhone }) => {
	const admin = await addPhone();
	const voter = await addPhone();
	const neighbor = await addPhone();
	const groupId = await seedGroup(admin, [voter, neighbor], { isRelayEnabled: true });
	const pollIds: string[] = [];
	for (const content of [agenda, treasurer, quietHours, pets, surplus]) {
		pollIds.push(await seedOpenPoll(admin, groupId, content));
		for (const member of [voter, neighbor]) await waitForPoll(member, pollIds.at(-1)!);
	}
	async function castVoteUntil(pollId: string, delivery: string) {
		await voter.engine.castVote(groupId, pollId, createOptionChoice(0));
		await waitForPoll(voter, pollId, { ownVote: { delivery } });
	}
	await castVoteUntil(pollIds[0]!, 'counted');
	await admin.engine.closePoll(groupId, pollIds[0]!);
	await admin.engine.publishResult(groupId, pollIds[0]!);
	await waitForPoll(voter, pollIds[0]!, { result: { tally: { voterCount: 1 } } });
	await admin.stop();
	await castVoteUntil(pollIds[1]!, 'seen');
	await voter.updateSettings({ outOfRangeIds: [admin.id, neighbor.id] });
	await castVoteUntil(pollIds[2]!, 'relayed');
	await voter.updateSettings({ isNetworkOn: false });
	await castVoteUntil(pollIds[3]!, 'queued');

	const page = await launchGroupHub(voter);
	await captureScreen(page, 'polls');
	await tapButton(page, 'Group menu');
	await tapButton(page, 'Leave group');
	await captureScreen(page, 'hub-leave-undelivered');
	await tapButton(page, 'Cancel');

	await admin.startHeadless();
	await seedOpenPoll(admin, groupId, stairwells);
	await voter.updateSettings({ isNetworkOn: true });
	await expect(getButton(page, 'Vote now')).toBeVisible();
	await captureScreen(page, 'polls-opened-banner');
});

test('drafts and a storage failure', async ({ addPhone }) => {
	const admin = await addPhone();
	const groupId = await seedGroup(admin);
	await admin.engine.closePoll(groupId, await seedOpenPoll(admin, groupId, agenda));
	await seedOpenPoll(admin, groupId, pets);
	await admin.engine.createDrafts(groupId, [stairwells, treasurer]);

	const page = await launchGroupHub(admin);
	await captureScreen(page, 'polls-drafts');

	await tapElement(getCard(page, pets.title));
	await admin.updateSettings({ isStorageFull: true });
	await tapElement(page.getByRole('radio', { name: 'Yes' }));
	await tapButton(page, 'Submit vote');
	await expect(getVisibleText(page, 'Couldn’t save to this phone')).toBeVisible();
	await captureScreen(page, 'poll-storage-failure');
});

test('a vote that misses the result', async ({ addPhone }) => {
	const admin = await addPhone();
	const voter = await addPhone();
	const neighbor = await addPhone();
	const groupId = await seedGroup(admin, [voter, neighbor]);
	const pollId = await seedOpenPoll(admin, groupId, pets);
	await waitForPoll(voter, pollId);
	await voter.updateSettings({ outOfRangeIds: [admin.id, neighbor.id] });
	await voter.engine.castVote(groupId, pollId, createOptionChoice(0));
	await seedVotes(admin, pollId, { optionCounts: [30, 16], abstainCount: 2 });
	await admin.engine.closePoll(groupId, pollId);
	await admin.engine.publishResult(groupId, pollId);

	const page = await launchPoll(voter, pets.title);
	await waitForPoll(neighbor, pollId, { result: { tally: { voterCount: 48 } } });
	await admin.stop();
	await voter.updateSettings({ outOfRangeIds: [admin.id] });
	await expect(getVisibleText(page, 'Your vote is not confirmed')).toBeVisible();
	await captureScreen(page, 'poll-result-unconfirmed');
	await admin.startHeadless();
	await expect(getVisibleText(page, 'Your vote was not counted')).toBeVisible();
	await captureScreen(page, 'poll-result-not-counted');
	await tapButton(page, 'Back');
	await captureScreen(page, 'polls-not-counted');
});

test('a late recast', async ({ addPhone }) => {
	const admin = await addPhone();
	const voter = await addPhone();
	const groupId = await seedGroup(admin, [voter]);
	const pollId = await seedOpenPoll(admin, groupId, pets);
	await waitForPoll(voter, pollId);
	await voter.engine.castVote(groupId, pollId, createOptionChoice(0));
	await waitForPoll(voter, pollId, { ownVote: { delivery: 'counted' } });
	await voter.updateSettings({ isBluetoothOn: false });
	await seedVotes(admin, pollId, { optionCounts: [132, 67] });
	await admin.engine.closePoll(groupId, pollId);
	await admin.engine.publishResult(groupId, pollId);
	await voter.engine.castVote(groupId, pollId, createOptionChoice(1));
	const page = await launchPoll(voter, pets.title);

	await voter.updateSettings({ isBluetoothOn: true });
	await expect(getVisibleText(page, 'Your change came too late')).toBeVisible();
	await captureScreen(page, 'poll-result-late-recast');

	await tapButton(page, 'Back');
	await captureScreen(page, 'polls-late-recast');
});

test('a superseded vote', async ({ addPhone }) => {
	const admin = await addPhone();
	// Through the relay, a member receives receipts but not the votes of other phones.
	const voter = await addPhone({ isBluetoothOn: false });
	const secondPhone = await addPhone();
	const groupId = await seedGroup(admin, [], { isRelayEnabled: true });
	const [link] = await seedCredentials(admin, groupId, 1);
	const pollId = await seedOpenPoll(admin, groupId, { ...treasurer, requiresCredential: true });
	for (const phone of [voter, secondPhone]) {
		await phone.engine.joinGroup(link!);
		await waitForPoll(phone, pollId);
	}
	await voter.updateSettings({ isNetworkOn: false });
	await voter.engine.castVote(groupId, pollId, createOptionChoice(0));
	await secondPhone.engine.castVote(groupId, pollId, createOptionChoice(0));
	await secondPhone.engine.castVote(groupId, pollId, createOptionChoice(1));
	await waitForPoll(secondPhone, pollId, { ownVote: { delivery: 'counted' } });
	const page = await launchPoll(voter, treasurer.title);

	await voter.updateSettings({ isNetworkOn: true });
	await expect(getVisibleText(page, 'A later vote replaced this one')).toBeVisible();
	await captureScreen(page, 'poll-superseded');
});
