import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { parseMemberCode } from '@hallvote/protocol';
import { TEST_START_TIME_MS, TestGroup } from '@hallvote/protocol/test/TestGroup';
import fc from 'fast-check';
import { TestPhone } from '../../test/TestPhone';

const group = new TestGroup();
const { groupId } = group.keys;
const coAdmin = group.createKeyPair();
const { pollId, upsertEvent, openEvent } = group.createPoll({}, coAdmin);
const closedAt = TEST_START_TIME_MS + 60_000;
const [recastingVoter, lateVoter] = [group.createKeyPair(), group.createKeyPair()];

function createAdminAddEvent(adminKey) {
	return group.codec.createEvent(group.creator, 'admin.add', { adminKey, timestamp: 1 });
}

async function createJoinedPhone() {
	const clock = new VirtualClock(TEST_START_TIME_MS);
	const phone = new TestPhone(clock, 1);
	await phone.start();
	await phone.engine.joinGroup(group.getInviteLink());
	return { clock, phone };
}

it('gives the same tally for any order, duplication and batching of the same events', async () => {
	// Phones with one seed have one admin key.
	const { adminKey } = parseMemberCode(
		(await createJoinedPhone()).phone.engine.getMemberCode(groupId),
	);
	const events = [
		createAdminAddEvent(adminKey),
		createAdminAddEvent(coAdmin.publicKey),
		upsertEvent,
		openEvent,
		group.createCloseEvent(pollId, closedAt),
		group.createCloseEvent(pollId, closedAt + 30_000, coAdmin),
		group.createVote(pollId, { seq: 1, value: 'option-1' }, recastingVoter),
		group.createVote(pollId, { seq: 2, value: 'option-2' }, recastingVoter),
		group.createVote(pollId, { seq: 1, value: 'option-1' }, lateVoter),
		group.createVote(pollId, { seq: 2, value: 'option-2', ts: closedAt + 10_000 }, lateVoter),
		group.createVote(pollId, { kind: 'writein', value: 'Ann Lee' }),
		group.createVote(pollId, { kind: 'writein', value: 'ann lee ' }),
		group.createVote(pollId, { kind: 'abstain', value: '' }),
		group.createVote(pollId, { value: 'option-9' }),
	];
	const deliveries = fc.array(fc.constantFrom(...events)).chain((duplicates) => {
		const allEvents = [...events, ...duplicates];
		return fc.shuffledSubarray(allEvents, { minLength: allEvents.length });
	});

	await fc.assert(
		fc.asyncProperty(
			deliveries,
			fc.integer({ min: 1, max: 24 }),
			fc.boolean(),
			async (delivery, batchSize, shouldRestart) => {
				const { clock, phone } = await createJoinedPhone();

				for (let index = 0; index < delivery.length; index += batchSize) {
					const batch = delivery.slice(index, index + batchSize);
					await Promise.all(batch.map((event) => phone.receiveEvent(groupId, event)));
					if (shouldRestart) await phone.restart();
					await clock.advanceTime(1_000);
				}

				expect(phone.views.tallies.get(pollId)).toMatchObject({
					tally: {
						optionCounts: [1, 1],
						writeIns: [{ text: 'Ann Lee', count: 2 }],
						abstainCount: 1,
						voterCount: 5,
					},
					lateVoteCount: 1,
				});
			},
		),
		{ seed: 1, numRuns: 60 },
	);
});
