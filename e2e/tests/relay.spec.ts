import { decryptBytes, parseInviteLink } from '@hallvote/protocol';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { dumpRelayDatabase, listStoredEvents, waitForStoredEvents } from '../support/relayDatabase';
import {
	castVote,
	castWriteIn,
	expectDeliveryState,
	getTallyRow,
	launchPoll,
	launchTally,
	tapButton,
} from '../support/screens';
import {
	createOptionChoice,
	SAMPLE_POLLS,
	seedGroup,
	seedOpenPoll,
	waitForPoll,
} from '../support/seeding';

const { agenda, pets, surplus } = SAMPLE_POLLS;
const RELAY_ONLY = { isBluetoothOn: false };

/** Casts a vote and intercepts its upload, so that the relay never receives it. */
async function captureVote(page: Page, optionLabel: string) {
	await page.route('**/events', (route) => route.abort());
	const upload = page.waitForRequest((request) => /"vote"/.test(request.postData() ?? ''));
	await castVote(page, optionLabel);
	const request = await upload;
	const { events }: { events: { type: string; ciphertext: string }[] } = request.postDataJSON();
	const { authorization = '' } = request.headers();
	return { url: request.url(), authorization, event: events.find(({ type }) => type === 'vote')! };
}

async function replayVote({ url, authorization, event }: Awaited<ReturnType<typeof captureVote>>) {
	const headers = { authorization, 'content-type': 'application/json' };
	const body = JSON.stringify({ events: [event] });
	expect((await fetch(url, { method: 'POST', headers, body })).ok).toBe(true);
}

function flipLastBit(base64: string) {
	const bytes = Buffer.from(base64, 'base64');
	bytes[bytes.length - 1]! ^= 1;
	return bytes.toString('base64');
}

/** Returns `bytes` as they are, in hexadecimal, and in both Base64 alphabets. */
function listEncodings(bytes: Buffer) {
	const base64 = bytes.toString('base64').replaceAll('=', '');
	return [bytes, bytes.toString('hex'), base64, bytes.toString('base64url')];
}

test('acceptance 6: a captured vote with one byte changed is rejected', async ({ addPhone }) => {
	const admin = await addPhone(RELAY_ONLY);
	const [voter, laterVoter] = [await addPhone(RELAY_ONLY), await addPhone(RELAY_ONLY)];
	const groupId = await seedGroup(admin, [voter, laterVoter], { isRelayEnabled: true });
	const pollId = await seedOpenPoll(admin, groupId, agenda);
	await waitForPoll(laterVoter, pollId);
	await launchTally(admin, agenda.title);
	const vote = await captureVote(await launchPoll(voter, agenda.title), 'Yes');
	await voter.stop();

	const ciphertext = flipLastBit(vote.event.ciphertext);
	await replayVote({ ...vote, event: { ...vote.event, ciphertext } });

	// The relay delivers in order, so the admin has judged the altered vote once a later one counts.
	await laterVoter.engine.castVote(groupId, pollId, createOptionChoice(1));
	await expect(getTallyRow(admin.page, 'No: 1 vote, 100%')).toBeVisible();
	await expect(getTallyRow(admin.page, '1 voter so far')).toBeVisible();
	// The changed byte was the only reason for the rejection.
	await replayVote(vote);
	await expect(getTallyRow(admin.page, 'Yes: 1 vote, 50%')).toBeVisible();
});

test('acceptance 7: a phone that joins over the network alone shows all open polls within 5 s', async ({
	addPhone,
}) => {
	const [admin, joiner] = [await addPhone(), await addPhone(RELAY_ONLY)];
	const groupId = await seedGroup(admin, [], { isRelayEnabled: true });
	for (const poll of [agenda, pets, surplus]) await seedOpenPoll(admin, groupId, poll);
	const inviteLink = await admin.engine.getInviteLink(groupId);
	await waitForStoredEvents(groupId, 'poll.state', 3);
	await admin.stop();
	await tapButton(await joiner.launchApp(), 'Scan to join');

	await joiner.pointCameraAtQrCode(inviteLink);
	await expect(joiner.page.getByRole('tab', { name: 'Polls' })).toBeVisible();

	const openPollCards = joiner.page.getByRole('button', { name: ', Open, Not voted' });
	await expect(openPollCards).toHaveCount(3, { timeout: 5_000 });
});

test('acceptance 12: the relay stores only ciphertext, and no invite key', async ({ addPhone }) => {
	const [admin, voter] = [await addPhone(RELAY_ONLY), await addPhone(RELAY_ONLY)];
	const groupId = await seedGroup(admin, [voter], { isRelayEnabled: true });
	const invite = parseInviteLink(await admin.engine.getInviteLink(groupId))!;
	await seedOpenPoll(admin, groupId, surplus);
	await castWriteIn(await launchPoll(voter, surplus.title), 'Bike shelter');
	await expectDeliveryState(voter.page, 'Counted');
	const inviteKey = Buffer.from(invite.inviteKey, 'hex');
	const contents = [
		...[invite.name, surplus.title, 'Bike shelter'].map((text) => Buffer.from(text)),
		Buffer.from(invite.creatorKey, 'hex'),
	];

	const dump = await dumpRelayDatabase();
	const plaintexts = (await listStoredEvents(groupId)).map(({ nonce, ciphertext }) =>
		decryptBytes(inviteKey, Buffer.concat([nonce, ciphertext])),
	);

	const secrets = [inviteKey, ...contents].flatMap(listEncodings);
	expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
	expect(plaintexts).not.toContain(undefined);
	const decryptedBytes = Buffer.concat(plaintexts as Uint8Array[]);
	expect(contents.filter((content) => decryptedBytes.includes(content))).toEqual(contents);
});
