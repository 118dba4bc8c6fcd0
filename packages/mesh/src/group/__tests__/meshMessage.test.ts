import { encodeMessagePack } from '@hallvote/protocol';
import fc from 'fast-check';
import { TestMesh } from '../../../test/TestMesh';
import { MAX_DIGEST_RANGE_COUNT, MAX_QUERY_COUNT } from '../../digest/ranges';
import { CONTROL_LOG_ID } from '../../MeshGroup';
import { decodeMeshMessage, encodeMeshMessage, type MeshMessage } from '../meshMessage';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2_000 };
const POLL_ID = '01234567-89ab-8def-8123-456789abcdef';
const body = Uint8Array.of(1, 2, 3);
const range = { logId: CONTROL_LOG_ID, prefix: '', fingerprint: 2 ** 48 - 1 };
const query = { logId: POLL_ID, prefix: 'a0', heldIdPrefixes: ['a0b1c2d3e4f58697'] };

const MESSAGES: MeshMessage[] = [
	{ kind: 'event', hopCount: 12, envelope: { type: 'chat', body } },
	{ kind: 'digest', isReply: true, ranges: [range] },
	{ kind: 'request', queries: [query, { ...query, heldIdPrefixes: null }] },
	{ kind: 'beacon', distance: 4, body },
	{ kind: 'routedVote', routeId: 0xffffffff, hopCount: 1, backlog: 2, body },
	{ kind: 'receipt', body },
	{ kind: 'queueState', routeId: 7, hasBacklog: true },
	{ kind: 'tunnel', routeId: 1, returnRouteId: 2, hopCount: 3, payload: body },
];

const corruptedMessage = fc
	.tuple(fc.constantFrom(...MESSAGES), fc.nat(), fc.nat(255))
	.map(([message, index, byte]) => {
		const payload = encodeMeshMessage(message);
		payload[index % payload.length] = byte;
		return payload;
	});

const arbitraryFields = fc
	.tuple(fc.nat(8), fc.array(fc.oneof(fc.nat(), fc.uint8Array(), fc.jsonValue()), { maxLength: 4 }))
	.map(([code, fields]) => encodeMessagePack([code, ...fields]));

const arbitraryPayload = fc.oneof(fc.uint8Array(), corruptedMessage, arbitraryFields);

it.each(MESSAGES)('decodes an encoded $kind', (message) => {
	expect(decodeMeshMessage(encodeMeshMessage(message))).toEqual(message);
});

it('encodes a routed option vote in 182 bytes', () => {
	const { testGroup, poll } = new TestMesh();
	const { body } = testGroup.createVote(poll.pollId, { seq: 1_800_000_000 }).envelope;

	const payload = encodeMeshMessage({
		kind: 'routedVote',
		routeId: 0xffffffff,
		hopCount: 99,
		backlog: 127,
		body,
	});

	expect(payload).toHaveLength(182);
});

it.each([
	[MAX_DIGEST_RANGE_COUNT, 'digest'],
	[MAX_DIGEST_RANGE_COUNT + 1, undefined],
])('decodes a digest of %i ranges as %s', (rangeCount, expectedKind) => {
	const ranges = new Array(rangeCount).fill(range);

	const message = decodeMeshMessage(encodeMeshMessage({ kind: 'digest', isReply: false, ranges }));

	expect(message?.kind).toBe(expectedKind);
});

it.each([
	[MAX_QUERY_COUNT, 'request'],
	[MAX_QUERY_COUNT + 1, undefined],
])('decodes a request of %i queries as %s', (queryCount, expectedKind) => {
	const queries = new Array(queryCount).fill(query);

	const message = decodeMeshMessage(encodeMeshMessage({ kind: 'request', queries }));

	expect(message?.kind).toBe(expectedKind);
});

it('never throws on arbitrary bytes', () => {
	fc.assert(
		fc.property(arbitraryPayload, (payload) => {
			expect(() => decodeMeshMessage(payload)).not.toThrow();
		}),
		PROPERTY_OPTIONS,
	);
});

it('keeps delivering after a neighbour has sent arbitrary bytes', async () => {
	const network = new TestMesh();
	const [admin, forwarder, sender] = [network.addAdmin(), ...network.addPhones(2)];
	await network.connectPhones(admin, forwarder, sender);

	for (const payload of fc.sample(arbitraryPayload, PROPERTY_OPTIONS))
		sender.injectMessage(payload);
	await network.deliverMessages();
	const vote = sender.castVote();
	await network.deliverMessages();

	expect(admin.hasEvent(vote)).toBe(true);
});
