import type { CreateGroupOptions, DraftContent } from '@hallvote/engine';
import { SAMPLE_GROUP_NAME } from '@hallvote/preview/voters/samplePolls';
import {
	type Choice,
	createKeyPair,
	fromHex,
	getOptionId,
	parseInviteLink,
} from '@hallvote/protocol';
import { TestGroup } from '../../packages/protocol/test/TestGroup';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Phone } from './Phone';

// Every function here takes headless phones.

export { createLocation, HALL_COORDINATE } from '@hallvote/preview/settings/PhoneSettings';
export { createDraftContent, SAMPLE_POLLS } from '@hallvote/preview/voters/samplePolls';

const LATE_VOTE_DELAY_MS = 3_600_000;

/** Returns the group id. The relay is off unless `options` says otherwise. */
export async function seedGroup(
	admin: Phone,
	members: Phone[] = [],
	options: Partial<CreateGroupOptions> = {},
) {
	const defaults = { name: SAMPLE_GROUP_NAME, isRelayEnabled: false };
	const groupId = await admin.engine.createGroup({ ...defaults, ...options });
	const inviteLink = await admin.engine.getInviteLink(groupId);
	for (const member of members) await member.engine.joinGroup(inviteLink);
	return groupId;
}

/** Returns the poll id. */
export async function seedOpenPoll(admin: Phone, groupId: string, content: DraftContent) {
	const [draftId] = await admin.engine.createDrafts(groupId, [content]);
	return admin.engine.openPoll(groupId, draftId!);
}

/** Returns one link per voter credential. */
export function seedCredentials(admin: Phone, groupId: string, credentialCount: number) {
	return admin.headless.evaluate(
		async ({ engine }, { groupId, credentialCount }) => {
			const batch = await engine.createCredentialBatch(groupId, credentialCount);
			await batch.recordIssuance();
			return batch.links;
		},
		{ groupId, credentialCount },
	);
}

export function createOptionChoice(optionIndex: number): Choice {
	return { kind: 'option', value: getOptionId(optionIndex) };
}

interface VoteCounts {
	optionCounts?: number[];
	/** By write-in text. */
	writeInCounts?: Record<string, number>;
	abstainCount?: number;
}

function listChoices({ optionCounts = [], writeInCounts = {}, abstainCount = 0 }: VoteCounts) {
	const repeatChoice = (choice: Choice, count: number) => Array<Choice>(count).fill(choice);
	return [
		...optionCounts.flatMap((count, index) => repeatChoice(createOptionChoice(index), count)),
		...Object.entries(writeInCounts).flatMap(([value, count]) =>
			repeatChoice({ kind: 'writein', value }, count),
		),
		...repeatChoice({ kind: 'abstain', value: '' }, abstainCount),
	];
}

interface SeededVotes extends VoteCounts {
	/** Timestamps the votes after the poll's close. */
	isLate?: boolean;
	/** One per vote, in a poll that requires voter credentials. */
	credentialLinks?: string[];
}

/** Signs each vote with a new key, and passes it through the validation of `admin`'s engine. */
export async function seedVotes(admin: Phone, pollId: string, votes: SeededVotes) {
	const { groupId, openedAt, closedAt } = await waitForPoll(admin, pollId);
	const invite = parseInviteLink(await admin.engine.getInviteLink(groupId));
	const group = new TestGroup(randomUUID(), invite);
	const ts = votes.isLate ? (closedAt ?? openedAt) + LATE_VOTE_DELAY_MS : openedAt;
	const envelopes = listChoices(votes).map((choice, index) => {
		const credential = parseInviteLink(votes.credentialLinks?.[index] ?? '')?.credential;
		const voter = credential ? createKeyPair(fromHex(credential.seed)) : group.createKeyPair();
		const credentialSignature = credential?.signature ?? null;
		return group.createVote(pollId, { ...choice, ts, credentialSignature }, voter).envelope;
	});
	const statuses = await admin.headless.evaluate(
		({ meshGroups }, { groupId, envelopes }) => {
			const { eventStore } = meshGroups.get(groupId)!;
			return Promise.all(
				envelopes.map(async (envelope) => (await eventStore.receiveEnvelope(envelope)).status),
			);
		},
		{ groupId, envelopes },
	);
	expect(new Set(statuses)).toEqual(new Set(['accepted']));
}

/** Waits until the phone has the poll, and its `PollView` matches `expectedFields`. */
export async function waitForPoll(
	phone: Phone,
	pollId: string,
	expectedFields: Record<string, unknown> = {},
) {
	const getPoll = async () => (await phone.getEngineState()).polls[pollId];
	await expect.poll(getPoll, { intervals: [100] }).toMatchObject({ id: pollId, ...expectedFields });
	return (await getPoll())!;
}
