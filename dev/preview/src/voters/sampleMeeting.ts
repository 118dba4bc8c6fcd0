import type { DraftContent, PollView } from '@hallvote/engine';
import waitUntil from 'p-wait-for';
import { type HeadlessPhone, startHeadlessPhone } from '../headless/HeadlessPhone';
import { acquirePhoneLock } from '../phone/phoneLock';
import { openPhoneStorage } from '../services/storage';
import { SettingsStore } from '../settings/SettingsStore';
import { SAMPLE_GROUP_NAME, SAMPLE_POLLS } from './samplePolls';
import { castRandomVote, enableAutomaticVoting, startVoters } from './simulatedVoters';

const DELIVERY_TIMEOUT_MS = 90_000;

/** Uses the default settings, so that the phone's current ones cannot keep it off the radio. */
function startStoredPhone(phoneId: string): Promise<HeadlessPhone> {
	const settingsStore = new SettingsStore();
	return startHeadlessPhone(phoneId, settingsStore, openPhoneStorage(phoneId, settingsStore));
}

function waitForPoll({ state }: HeadlessPhone, pollId: string): Promise<PollView> {
	return waitUntil(
		() => {
			const poll = state.polls[pollId];
			return poll !== undefined && waitUntil.resolveWith(poll);
		},
		{ timeout: DELIVERY_TIMEOUT_MS },
	);
}

async function openPolls(
	{ engine }: HeadlessPhone,
	groupId: string,
	contents: DraftContent[],
): Promise<string[]> {
	const pollIds: string[] = [];
	for (const draftId of await engine.createDrafts(groupId, contents)) {
		pollIds.push(await engine.openPoll(groupId, draftId));
	}
	return pollIds;
}

async function holdMeeting(
	admin: HeadlessPhone,
	members: HeadlessPhone[],
	voterCount: number,
): Promise<string> {
	const { agenda, accounts, pets, surplus, stairwells, quietHours, treasurer } = SAMPLE_POLLS;
	const groupId = await admin.engine.createGroup({ name: SAMPLE_GROUP_NAME, isRelayEnabled: true });
	const inviteLink = admin.engine.getInviteLink(groupId);
	await Promise.all(members.map((member) => member.engine.joinGroup(inviteLink)));
	const voters = await startVoters(inviteLink, voterCount);
	const phones = [admin, ...members, ...voters];

	for (const [index, pollId] of (await openPolls(admin, groupId, [agenda, accounts])).entries()) {
		await Promise.all(
			phones.map(async (phone) => castRandomVote(phone, await waitForPoll(phone, pollId))),
		);
		await waitUntil(() => admin.state.tallies[pollId]?.tally.voterCount === phones.length, {
			timeout: DELIVERY_TIMEOUT_MS,
		});
		await admin.engine.closePoll(groupId, pollId);
		if (index === 0) await admin.engine.publishResult(groupId, pollId);
	}

	voters.forEach(enableAutomaticVoting);
	await admin.engine.createDrafts(groupId, [stairwells, quietHours, treasurer]);
	await openPolls(admin, groupId, [pets, surplus]);
	return inviteLink;
}

/**
 * Adds a group in the middle of its meeting to the storage of `phoneIds`, once their apps have
 * stopped. The first of them is the admin. Returns the invite link.
 */
export async function loadSampleMeeting(phoneIds: string[], voterCount: number): Promise<string> {
	const lockReleases = await Promise.all(phoneIds.map(acquirePhoneLock));
	const phones: HeadlessPhone[] = [];
	try {
		for (const phoneId of phoneIds) phones.push(await startStoredPhone(phoneId));
		const [admin, ...members] = phones;
		if (!admin) throw new Error('phoneIds is empty');
		return await holdMeeting(admin, members, voterCount);
	} finally {
		await Promise.all(phones.map((phone) => phone.stop()));
		lockReleases.forEach((releaseLock) => releaseLock());
	}
}
