import { expect, test } from '../support/fixtures';
import {
	castVote,
	createGroup,
	expectDeliveryState,
	fillField,
	getCard,
	getTallyRow,
	getVisibleText,
	launchGroupHub,
	launchPoll,
	launchTally,
	openYesNoPoll,
	selectTab,
	tapButton,
} from '../support/screens';
import { SAMPLE_POLLS, seedGroup, seedOpenPoll } from '../support/seeding';
import { tapElement } from '../support/tapElement';

const { agenda } = SAMPLE_POLLS;

test('acceptance 2: in airplane mode, an opened poll reaches the other phone within 10 s', async ({
	addPhone,
}) => {
	const admin = await addPhone({ isNetworkOn: false });
	const member = await addPhone({ isNetworkOn: false });
	await createGroup(await admin.launchApp(), 'Board', { isRelayEnabled: false });
	await tapButton(await member.launchApp(), 'Scan to join');

	await member.pointCameraAtPhone(admin);
	await expect(member.page.getByRole('heading', { name: 'Board' })).toBeVisible();
	await tapButton(admin.page, 'Done');
	await selectTab(admin.page, 'Admin');
	await openYesNoPoll(admin.page, agenda.title);

	await expect(getCard(member.page, agenda.title)).toBeVisible({ timeout: 10_000 });
});

test('acceptance 3: a vote reaches an admin who is out of range, through the phone between them', async ({
	addPhone,
}) => {
	const [admin, forwarder, voter] = [await addPhone(), await addPhone(), await addPhone()];
	await admin.updateSettings({ outOfRangeIds: [voter.id] });
	await voter.updateSettings({ outOfRangeIds: [admin.id] });
	await seedOpenPoll(admin, await seedGroup(admin, [forwarder, voter]), agenda);
	await launchGroupHub(forwarder);
	await launchTally(admin, agenda.title);
	await launchGroupHub(voter);
	await expect(getVisibleText(forwarder.page, '2 nearby')).toBeVisible();
	await expect(getVisibleText(voter.page, '1 nearby')).toBeVisible();
	await expect(getTallyRow(admin.page, '0 voters so far')).toBeVisible();

	await tapElement(getCard(voter.page, agenda.title));
	await castVote(voter.page, 'Yes');

	await expect(getTallyRow(admin.page, 'Yes: 1 vote, 100%')).toBeVisible();
});

test('acceptance 11: restarting the app empties the chat', async ({ addPhone }) => {
	const [sender, receiver] = [await addPhone(), await addPhone()];
	await seedGroup(sender, [receiver]);
	await selectTab(await launchGroupHub(receiver), 'Chat');
	await selectTab(await launchGroupHub(sender), 'Chat');
	await expect(getVisibleText(sender.page, '1 nearby')).toBeVisible();
	await fillField(sender.page, 'Message the room', 'Free seats in row 12.');
	await tapButton(sender.page, 'Send');
	await expect(getVisibleText(receiver.page, 'Free seats in row 12.')).toBeVisible();

	await selectTab(await launchGroupHub(receiver), 'Chat');

	await expect(getVisibleText(receiver.page, '1 nearby')).toBeVisible();
	await expect(getVisibleText(receiver.page, 'No messages yet')).toBeVisible();
});

test('a group with the relay off makes no network call', async ({ addPhone, context }) => {
	const requestedUrls: string[] = [];
	context.on('request', (request) => requestedUrls.push(request.url()));
	context.on('page', (page) => page.on('websocket', (socket) => requestedUrls.push(socket.url())));
	const [admin, voter] = [await addPhone(), await addPhone()];
	await seedOpenPoll(admin, await seedGroup(admin, [voter], { isRelayEnabled: false }), agenda);

	await castVote(await launchPoll(voter, agenda.title), 'Yes');
	await expectDeliveryState(voter.page, 'Counted');

	const requestedOrigins = new Set(requestedUrls.map((url) => new URL(url).origin));
	expect(requestedOrigins).toEqual(new Set([process.env.PREVIEW_URL]));
});
