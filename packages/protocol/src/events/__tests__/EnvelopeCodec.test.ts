import fc from 'fast-check';
import {
	computePollId,
	decodePayload,
	encodeMessagePack,
	encryptBytes,
	EVENT_TYPES,
	MAX_VOIDED_CREDENTIAL_COUNT,
} from '../..';
import { TestGroup } from '../../../test/TestGroup';

const group = new TestGroup();
const { codec, creator } = group;
const { pollId, upsertEvent } = group.createPoll({ majorityRule: 'twoThirds', quorum: 48 });
const points = [
	{ latitude: 1, longitude: 1 },
	{ latitude: 1.5, longitude: 1 },
	{ latitude: 1, longitude: 1.5 },
];
const tally = {
	optionCounts: [3, 2],
	writeIns: [{ text: 'Ann Lee', count: 2 }],
	writeInCount: 4,
	abstainCount: 1,
	voterCount: 10,
};

const PAYLOADS = {
	'group.update': {
		version: 2,
		name: 'Board',
		createdAt: 5,
		geofence: { type: 'polygon', points },
		iconHash: 'ab'.repeat(32),
	},
	'admin.add': { adminKey: creator.publicKey, timestamp: 5 },
	'credential.update': {
		issuedCount: 2_000,
		voidedKeyPrefixes: ['0123456789ab'],
		salt: 'cd'.repeat(8),
	},
	'poll.upsert': upsertEvent.payload,
	'poll.state': { pollId, status: 'closed', timestamp: 5 },
	'poll.result': { pollId, closedAt: 5, publishedAt: 6, tally, votesHash: 'ef'.repeat(32) },
	vote: {
		pollId,
		seq: 1,
		ts: 5,
		kind: 'writein',
		value: 'Añá 🗳',
		credentialSignature: '12'.repeat(64),
	},
	'vote.receipt': {
		counted: ['01'.repeat(8), '02'.repeat(8)],
		late: [],
		superseded: ['03'.repeat(8)],
	},
	chat: { text: 'Two\nlines', timestamp: 5 },
	beacon: { sequenceNumber: 9, timestamp: 5, isCongested: true, isLargeGroup: false },
};

it.each(EVENT_TYPES)('round-trips an event of type %s', (type) => {
	const { envelope, signature } = codec.createEvent(creator, type, PAYLOADS[type]);

	expect(codec.decryptEnvelope(envelope)).toMatchObject({
		type,
		signature,
		authorKey: creator.publicKey,
		payload: PAYLOADS[type],
	});
});

it('gives an option and an abstention bodies of equal length', () => {
	const optionVote = group.createVote(pollId, { value: 'option-20' });
	const abstention = group.createVote(pollId, { kind: 'abstain', value: '' });

	expect(abstention.envelope.body).toHaveLength(optionVote.envelope.body.length);
});

it('fits the largest poll definition into one envelope', () => {
	const longestText = '🗳'.repeat(200);
	const voidedKeyPrefixes = Array(MAX_VOIDED_CREDENTIAL_COUNT).fill('0123456789ab');
	const credentialPolicy = {
		credentialCount: 1,
		issuerKeys: Array(100).fill(creator.publicKey),
		voidedKeyPrefixes,
	};

	const poll = group.createPoll({
		title: longestText,
		optionLabels: Array(20).fill(longestText),
		credentialPolicy,
	});

	expect(codec.decryptEnvelope(poll.upsertEvent.envelope).payload).toEqual(
		poll.upsertEvent.payload,
	);
});

it('changes the poll id when two labels are swapped', () => {
	const swappedEvent = codec.createEvent(creator, 'poll.upsert', {
		...upsertEvent.payload,
		optionLabels: ['No', 'Yes'],
	});

	expect(computePollId(swappedEvent)).not.toBe(pollId);
});

it.each(['Ann\nLee', 'Ann\u0000', '\ufeffAnn', ' ', 'x'.repeat(201)])(
	'refuses to sign the write-in %j',
	(value) => {
		expect(() => group.createVote(pollId, { kind: 'writein', value })).toThrow(RangeError);
	},
);

describe('decoding', () => {
	const eventTypes = fc.constantFrom(...EVENT_TYPES);
	const options = { seed: 1, numRuns: 2_000 };

	it('never throws for an arbitrary plaintext', () => {
		fc.assert(
			fc.property(eventTypes, fc.uint8Array({ maxLength: 200, size: 'max' }), (type, plaintext) => {
				const body = encryptBytes(group.keys.inviteKey, plaintext, group.random.getBytes);
				expect(() => codec.decryptEnvelope({ type, body })).not.toThrow();
			}),
			options,
		);
	});

	it('never throws for arbitrary MessagePack fields', () => {
		fc.assert(
			fc.property(
				eventTypes,
				fc.array(fc.oneof(fc.jsonValue(), fc.uint8Array())),
				(type, fields) => {
					expect(() => decodePayload(type, encodeMessagePack(fields))).not.toThrow();
				},
			),
			options,
		);
	});

	it.each(EVENT_TYPES)('never throws for a payload of type %s with one byte replaced', (type) => {
		const { payloadBytes } = codec.createEvent(creator, type, PAYLOADS[type]);

		fc.assert(
			fc.property(fc.nat(payloadBytes.length - 1), fc.nat(255), (index, byte) => {
				expect(() => decodePayload(type, payloadBytes.with(index, byte))).not.toThrow();
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});
