import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { encodePayload, EVENT_TYPES } from '@hallvote/protocol';
import { TEST_START_TIME_MS, TestGroup } from '@hallvote/protocol/test/TestGroup';
import fc from 'fast-check';
import { TestPhone } from '../../test/TestPhone';
import { MAX_PENDING_EVENT_COUNT } from '../events/PendingEvents';

let group, phone, pollId;

const receiveEvent = (event) => phone.receiveEvent(group.keys.groupId, event);
const getReceiveStatus = async (event) => (await receiveEvent(event)).status;
const listStoredIds = (logId) =>
	phone.getMeshGroup(group.keys.groupId).eventStore.listEventIds(logId);
const encryptEvent = (event) => ({ envelope: group.codec.encryptEvent(event) });

async function receivePoll(poll) {
	await receiveEvent(poll.upsertEvent);
	await receiveEvent(poll.openEvent);
	return poll.pollId;
}

function replacePayload(vote, changes) {
	return encryptEvent({
		...vote,
		payloadBytes: encodePayload('vote', { ...vote.payload, ...changes }),
	});
}

function listSingleByteChanges(bytes) {
	return Array.from(bytes, (_, changedIndex) =>
		bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte)),
	);
}

beforeEach(async () => {
	group = new TestGroup();
	phone = new TestPhone(new VirtualClock(TEST_START_TIME_MS), 1);
	await phone.start();
	await phone.engine.joinGroup(group.getInviteLink());
	pollId = await receivePoll(group.createPoll({ allowWriteIn: false, allowAbstain: false }));
});

describe('an altered vote', () => {
	it('is rejected for a change in any byte of its body', async () => {
		const bodies = listSingleByteChanges(group.createVote(pollId).envelope.body);

		const statuses = await Promise.all(
			bodies.map((body) => getReceiveStatus({ envelope: { type: 'vote', body } })),
		);

		expect(new Set(statuses)).toEqual(new Set(['rejected']));
	});

	it('is rejected when a member changes any byte of its payload and encrypts it again', async () => {
		const vote = group.createVote(pollId);
		const copies = listSingleByteChanges(vote.payloadBytes).map((payloadBytes) =>
			encryptEvent({ ...vote, payloadBytes }),
		);

		const statuses = await Promise.all(copies.map(getReceiveStatus));

		expect(new Set(statuses)).toEqual(new Set(['rejected']));
	});

	it('is rejected under any other event type', async () => {
		const { body } = group.createVote(pollId).envelope;
		const otherTypes = EVENT_TYPES.filter((type) => type !== 'vote');

		const statuses = await Promise.all(
			otherTypes.map((type) => getReceiveStatus({ envelope: { type, body } })),
		);

		expect(new Set(statuses)).toEqual(new Set(['rejected']));
	});

	it('does not suppress the real vote with the same id', async () => {
		const vote = group.createVote(pollId);
		await receiveEvent(replacePayload(vote, { value: 'option-2' }));

		expect(await getReceiveStatus(vote)).toBe('accepted');
	});

	it('is not taken for a duplicate of the real vote', async () => {
		const vote = group.createVote(pollId);
		await receiveEvent(vote);

		expect(await getReceiveStatus(replacePayload(vote, { value: 'option-2' }))).toBe('rejected');
	});
});

describe('a replayed vote', () => {
	it('is a duplicate even when encrypted again', async () => {
		const vote = group.createVote(pollId);
		await receiveEvent(vote);

		expect(await getReceiveStatus(encryptEvent(vote))).toBe('duplicate');
	});

	it('is stored once when two copies arrive together', async () => {
		const vote = group.createVote(pollId);

		const statuses = await Promise.all([getReceiveStatus(vote), getReceiveStatus(vote)]);

		expect(statuses).toEqual(['accepted', 'duplicate']);
	});

	it('is rejected in another poll', async () => {
		const otherPollId = await receivePoll(group.createPoll());

		const result = await receiveEvent(
			replacePayload(group.createVote(pollId), { pollId: otherPollId }),
		);

		expect(result).toEqual({ status: 'rejected', reason: 'invalidSignature' });
	});

	it('is rejected in another group', async () => {
		const result = await receiveEvent(encryptEvent(new TestGroup('other').createVote(pollId)));

		expect(result).toEqual({ status: 'rejected', reason: 'invalidSignature' });
	});
});

describe('a correctly signed vote', () => {
	it.each([
		['unknownOption', { value: 'option-3' }],
		['writeInNotAllowed', { kind: 'writein', value: 'Ann Lee' }],
		['abstainNotAllowed', { kind: 'abstain', value: '' }],
		['credentialUnexpected', { credentialSignature: '00'.repeat(64) }],
	])('is rejected with the reason %s', async (reason, payload) => {
		expect(await receiveEvent(group.createVote(pollId, payload))).toEqual({
			status: 'rejected',
			reason,
		});
	});

	it('is rejected when its key has small order', async () => {
		const identityPoint = '01'.padEnd(64, '0');
		const vote = {
			...group.createVote(pollId),
			authorKey: identityPoint,
			signature: identityPoint.padEnd(128, '0'),
		};

		expect(await getReceiveStatus(encryptEvent(vote))).toBe('rejected');
	});
});

describe('an admin event signed by a member', () => {
	it('opens no poll', async () => {
		await receivePoll(group.createPoll({}, group.createKeyPair()));

		expect([...phone.views.polls.keys()]).toEqual([pollId]);
	});

	it('closes no poll', async () => {
		await receiveEvent(group.createCloseEvent(pollId, TEST_START_TIME_MS, group.createKeyPair()));

		expect(phone.views.polls.get(pollId).status).toBe('open');
	});

	it('publishes no result', async () => {
		const resultEvent = group.codec.createEvent(group.createKeyPair(), 'poll.result', {
			pollId,
			closedAt: TEST_START_TIME_MS,
			publishedAt: TEST_START_TIME_MS,
			tally: {
				optionCounts: [9, 0],
				writeIns: [],
				writeInCount: 0,
				abstainCount: 0,
				voterCount: 9,
			},
			votesHash: '00'.repeat(32),
		});

		await receiveEvent(resultEvent);

		expect(phone.views.polls.get(pollId).result).toBeNull();
	});

	it('adds no admin', async () => {
		const member = group.createKeyPair();

		await receiveEvent(
			group.codec.createEvent(member, 'admin.add', { adminKey: member.publicKey, timestamp: 1 }),
		);

		expect(phone.views.groups.get(group.keys.groupId).admins).toHaveLength(1);
	});

	it('is rejected if it is a receipt', async () => {
		const payload = { counted: [], late: [], superseded: [] };

		const result = await receiveEvent(
			group.codec.createEvent(group.createKeyPair(), 'vote.receipt', payload),
		);

		expect(result).toEqual({ status: 'rejected', reason: 'unknownAdmin' });
	});
});

describe('an event that arrives before its dependency', () => {
	it('is stored when its poll arrives, also after a restart', async () => {
		const poll = group.createPoll();
		const vote = group.createVote(poll.pollId);
		await receiveEvent(vote);
		await phone.restart();

		await receivePoll(poll);

		expect(await listStoredIds(poll.pollId)).toEqual([vote.id]);
	});

	it('takes effect when its author becomes an admin', async () => {
		const coAdmin = group.createKeyPair();
		const newPollId = await receivePoll(group.createPoll({}, coAdmin));

		await receiveEvent(
			group.codec.createEvent(group.creator, 'admin.add', {
				adminKey: coAdmin.publicKey,
				timestamp: 1,
			}),
		);

		expect(phone.views.polls.get(newPollId).status).toBe('open');
	});

	it('evicts the oldest pending event past MAX_PENDING_EVENT_COUNT', async () => {
		const poll = group.createPoll();
		const votes = Array.from({ length: MAX_PENDING_EVENT_COUNT + 1 }, () =>
			group.createVote(poll.pollId),
		);
		for (const vote of votes) await receiveEvent(vote);

		await receivePoll(poll);

		expect(await listStoredIds(poll.pollId)).toEqual(votes.slice(1).map((vote) => vote.id));
	});

	it('stays hidden if it is a poll whose geofence has not arrived', async () => {
		const geofencedPollId = await receivePoll(group.createPoll({ geofenceVersion: 2 }));

		expect(phone.views.polls.has(geofencedPollId)).toBe(false);
	});
});

it('rejects arbitrary bytes without throwing', async () => {
	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom(...EVENT_TYPES),
			fc.uint8Array({ maxLength: 300, size: 'max' }),
			async (type, body) => {
				expect(await getReceiveStatus({ envelope: { type, body } })).toBe('rejected');
			},
		),
		{ seed: 1 },
	);
});
