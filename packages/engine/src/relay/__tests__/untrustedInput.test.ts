import { getVoteIdPrefix } from '@hallvote/protocol';
import { MAX_UNREAD_TEXT_LENGTH } from '../transport/RelaySocket';
import { encodeEnvelope } from '../transport/wireFormat';
import { getDelivery, getVoterCount, RelayRoom, YES } from './RelayRoom';

let room, member, pollId;

function createPage(overrides) {
	return { type: 'event', ...room.getRelayGroup().readPage(() => false, 0), ...overrides };
}

async function deliverMessage(message) {
	member.relayNetwork.sockets[0].deliverFrame(JSON.stringify(message));
	await room.waitForDelivery();
}

beforeEach(async () => {
	room = await RelayRoom.create();
	pollId = await room.openPoll();
	member = await room.addOnlineMember();
});

it('counts a vote that follows junk in the same page', async () => {
	const vote = encodeEnvelope(room.createVotes(pollId, 1)[0]);
	const junkFields = [
		{ v: 2 },
		{ nonce: 7 },
		{ nonce: '*' },
		{ ciphertext: '' },
		{ ciphertext: 'AAAA' },
	];

	room
		.getRelayGroup()
		.appendEvents([...junkFields.map((fields) => ({ ...vote, ...fields })), vote]);
	await room.waitForDelivery();

	expect(getVoterCount(room.admin, pollId)).toBe(1);
});

it('receipts a vote with a wrong id field under its computed id', async () => {
	const [vote, otherVote] = room.createVotes(pollId, 2);

	await room.uploadEvents([{ ...vote, id: otherVote.id }]);

	expect(room.getReceiptedVoteIds()).toEqual(new Set([vote.id]));
});

it('lists a vote once in a receipt if its page also holds a re-encrypted copy', async () => {
	const [vote] = room.createVotes(pollId, 1);

	await room.uploadEvents([
		vote,
		{ ...vote, envelope: room.eventFactory.codec.encryptEvent(vote) },
	]);

	expect(room.listRelayEvents('vote.receipt')).toMatchObject([{ voteIds: [vote.id] }]);
});

it('uploads a vote although another event on the relay has its id', async () => {
	const [vote, otherVote] = room.createVotes(pollId, 2);
	room.admin.relayNetwork.setConnected(false);
	await room.admin.receiveEvent(room.groupId, vote);
	await room.uploadEvents([{ ...otherVote, id: vote.id }]);

	room.admin.relayNetwork.setConnected(true);
	await room.waitForDelivery();

	expect(room.listRelayEvents('vote')).toContainEqual(encodeEnvelope(vote));
});

it.each([
	['is not JSON', '{"type":"eve'],
	['is binary', new ArrayBuffer(4)],
	['is null', 'null'],
	['has an unknown type', '{"type":"other"}'],
	[
		'has a negative cursor',
		'{"type":"event","events":[],"nextSince":-1,"hasMore":false,"epoch":null}',
	],
])('recovers the events of a frame that %s', async (_, frame) => {
	const [socket] = member.relayNetwork.sockets;
	jest.spyOn(socket, 'deliverFrame').mockImplementationOnce(() => socket.deliverFrame(frame));

	const pollIds = [await room.openPoll(), await room.openPoll()];

	expect([...member.views.polls.keys()]).toEqual([pollId, ...pollIds]);
});

it('closes a socket that outruns its reader', () => {
	const [socket] = member.relayNetwork.sockets;
	const frame = JSON.stringify(createPage({ events: ['x'.repeat(MAX_UNREAD_TEXT_LENGTH / 2)] }));

	socket.deliverFrame(frame);
	socket.deliverFrame(frame);

	expect(socket.isClosed).toBe(true);
});

it('recovers from a stored cursor that is past the last event', async () => {
	await deliverMessage(createPage({ nextSince: Number.MAX_SAFE_INTEGER }));
	await member.engine.stop();
	const laterPollId = await room.openPoll();

	await member.start();
	await room.waitForDelivery();

	expect(member.views.polls.has(laterPollId)).toBe(true);
});

it('backs off from pages that have more but do not advance', async () => {
	member.relayNetwork.interceptRequest = () => Response.json(createPage({ hasMore: true }));

	await member.restart();
	await room.waitForRetry();

	expect(member.relayNetwork.requests.length).toBeLessThan(10);
});

it('ignores a correctly signed chat message', async () => {
	const { codec, creator } = room.eventFactory;
	const payload = { text: 'Hello', timestamp: room.clock.getUnixTimeMs() };

	await deliverMessage(
		createPage({ events: [encodeEnvelope(codec.createEvent(creator, 'chat', payload))] }),
	);

	expect(member.views.chatMessages).toEqual([]);
});

it('ignores a receipt that no admin signed', async () => {
	await room.admin.engine.stop();
	await room.castVote(member, pollId, YES);
	const [{ id }] = room.listRelayEvents('vote');
	const { eventFactory } = room;
	const payload = { counted: [getVoteIdPrefix(id)], late: [], superseded: [] };
	const receipt = eventFactory.codec.createEvent(
		eventFactory.createKeyPair(),
		'vote.receipt',
		payload,
	);

	await deliverMessage({ type: 'receipt', events: [encodeEnvelope(receipt)] });

	expect(getDelivery(member, pollId)).toBe('relayed');
});
