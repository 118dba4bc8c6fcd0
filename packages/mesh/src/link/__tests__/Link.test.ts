import { encodeMessagePack, encodeUtf8, toHex } from '@hallvote/protocol';
import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { flushPromises, VirtualClock } from '../../../test/VirtualClock';
import { MIN_FRAME_BYTES } from '../frame';
import { decodeHandshakeMessage, LINK_PROTOCOL_VERSION } from '../handshakeMessage';
import { HANDSHAKE_TIMEOUT_MS, Link } from '../Link';
import { CHALLENGE_BYTES, NODE_ID_BYTES } from '../membershipProof';
import { encodeMessage, LINK_CONTROL_CHANNEL } from '../message';
import { MessageDecoder } from '../MessageDecoder';
import { FakeConnection } from './FakeConnection';

const [BOARD, CHOIR, UNION] = ['board-group', 'choir-group', 'union-group'].map((groupId) => ({
	groupId,
	linkKey: createSeededRandom(groupId).getBytes(32),
}));

let environment;

beforeEach(() => {
	environment = {
		clock: new VirtualClock(0),
		random: createSeededRandom(1),
		logger: { warn: jest.fn() },
	};
});

function createEndpoint(
	role,
	{
		groups = [BOARD],
		nodeId = environment.random.getBytes(NODE_ID_BYTES),
		maxFrameLength = 512,
		admission = 'accepted',
		rssi = 0,
	} = {},
) {
	const connection = new FakeConnection(maxFrameLength);
	const localNode = { nodeId, groups };
	const listener = {
		decideAdmission: jest.fn(() => admission),
		onEstablished: jest.fn(),
		onGroupsChanged: jest.fn(),
		onMessage: jest.fn(),
		onClose: jest.fn(),
	};
	const link = new Link({ connection, role, rssi, localNode, environment, listener });
	link.start();
	return { connection, localNode, listener, link };
}

async function connectEndpoints(centralOptions = {}, peripheralOptions = {}) {
	const central = createEndpoint('central', centralOptions);
	const peripheral = createEndpoint('peripheral', peripheralOptions);
	central.connection.connectTo(peripheral.connection);
	await flushPromises();
	return { central, peripheral };
}

describe('handshake', () => {
	it('finds the groups that both phones have', async () => {
		const { central, peripheral } = await connectEndpoints(
			{ groups: [CHOIR, BOARD] },
			{ groups: [BOARD, UNION] },
		);

		expect(central.link.getGroupIds()).toEqual([BOARD.groupId]);
		expect(peripheral.link.getGroupIds()).toEqual([BOARD.groupId]);
	});

	it("gives the peripheral the central's nodeId and RSSI", async () => {
		const { central, peripheral } = await connectEndpoints({ rssi: -71 });

		expect(peripheral.link.getPeerNodeId()).toBe(toHex(central.localNode.nodeId));
		expect(peripheral.link.rssi).toBe(-71);
	});

	it('uses the smallest frames until the hello of the peer arrives', async () => {
		const { connection } = createEndpoint('central');
		await flushPromises();

		expect(connection.writtenFrames[0]).toHaveLength(MIN_FRAME_BYTES);
	});

	it.each([
		[514, 514, 512],
		[514, 182, 182],
		[20, 514, 20],
	])(
		'with limits of %i and %i, uses frames of %i',
		async (localLimit, peerLimit, expectedLength) => {
			const { central } = await connectEndpoints(
				{ maxFrameLength: localLimit },
				{ maxFrameLength: peerLimit },
			);

			central.link.sendMessage({ ...BOARD, priority: 'control', payload: new Uint8Array(1_000) });
			await flushPromises();

			const frameLengths = central.connection.writtenFrames.map((frame) => frame.length);
			expect(Math.max(...frameLengths)).toBe(expectedLength);
		},
	);

	it.each([
		['accepted', 'accepted', 'open'],
		['required', 'refused', 'open'],
		['refused', 'required', 'open'],
		['accepted', 'refused', 'closed'],
		['refused', 'accepted', 'closed'],
	])('with admissions %s and %s, leaves both sides %s', async (first, second, expectedState) => {
		const { central, peripheral } = await connectEndpoints(
			{ admission: first },
			{ admission: second },
		);

		expect(central.link.getState()).toBe(expectedState);
		expect(peripheral.link.getState()).toBe(expectedState);
	});

	it.each([
		[HANDSHAKE_TIMEOUT_MS - 1, 'open'],
		[HANDSHAKE_TIMEOUT_MS, 'closing'],
	])('unanswered for %i ms, leaves the link %s', async (durationMs, expectedState) => {
		const { link } = createEndpoint('peripheral');
		await environment.clock.advanceTime(durationMs);

		link.checkTimeouts();

		expect(link.getState()).toBe(expectedState);
	});

	const encodeControl = (message) =>
		encodeMessage(LINK_CONTROL_CHANNEL, encodeMessagePack(message));
	const hello = encodeControl([
		'hello',
		LINK_PROTOCOL_VERSION,
		512,
		new Uint8Array(CHALLENGE_BYTES),
	]);

	it.each([
		['hello is repeated', [...hello, ...hello]],
		['proofs precede hello', encodeControl(['proofs', []])],
		['admission precedes proofs', [...hello, ...encodeControl(['admission', 'required', 0])]],
		['group message precedes admission', [...hello, ...encodeMessage(1, Uint8Array.of(1))]],
	])('fails when %s', (expectedMessage, bytes) => {
		const { connection, link } = createEndpoint('peripheral');

		connection.receiveFrame(Uint8Array.of(0, ...bytes));

		expect(link.getState()).toBe('closing');
		expect(environment.logger.warn.mock.lastCall[1].message).toBe(expectedMessage);
	});
});

describe('an outsider', () => {
	function expectRejection({ connection, listener }) {
		expect(listener.decideAdmission).not.toHaveBeenCalled();
		expect(connection.isClosed).toBe(true);
	}

	it('is rejected although it knows the group id', async () => {
		const { peripheral } = await connectEndpoints({
			groups: [{ ...BOARD, linkKey: CHOIR.linkKey }],
		});

		expectRejection(peripheral);
	});

	it("is rejected when it echoes a phone's frames", async () => {
		const endpoint = createEndpoint('peripheral');

		endpoint.connection.connectTo(endpoint.connection);
		await flushPromises();

		expectRejection(endpoint);
	});

	it("is rejected when it joins a phone's outbound connection to its inbound one", async () => {
		const nodeId = environment.random.getBytes(NODE_ID_BYTES);

		const { central, peripheral } = await connectEndpoints({ nodeId }, { nodeId });

		expectRejection(central);
		expectRejection(peripheral);
	});

	it("is rejected when it replays a member's handshake", async () => {
		const { central } = await connectEndpoints();
		const recordedBytes = central.connection.writtenFrames.flatMap((frame) => [...frame.slice(1)]);
		const endpoint = createEndpoint('peripheral');

		endpoint.connection.receiveFrame(Uint8Array.of(0, ...recordedBytes));
		await flushPromises();

		expectRejection(endpoint);
	});

	it('overhears neither the group id nor the nodeId', async () => {
		const { central } = await connectEndpoints();

		const recording = central.connection.writtenFrames
			.map((frame) => toHex(frame.slice(1)))
			.join('');

		expect(recording).not.toContain(toHex(encodeUtf8(BOARD.groupId)));
		expect(recording).not.toContain(toHex(central.localNode.nodeId));
	});

	it('overhears no part of a proof twice from the same phone', async () => {
		const nodeId = environment.random.getBytes(NODE_ID_BYTES);
		const pairs = [await connectEndpoints({ nodeId }), await connectEndpoints({ nodeId })];

		const proofParts = pairs.flatMap(({ central }) => {
			const decoder = new MessageDecoder();
			const messages = central.connection.writtenFrames.flatMap((frame) =>
				decoder.decodeFrame(frame),
			);
			const [, [proof]] = decodeHandshakeMessage(messages[1].payload);
			return toHex(proof).match(/.{16}/g);
		});

		expect(new Set(proofParts).size).toBe(6);
	});
});

describe('group messages', () => {
	const payload = Uint8Array.of(7);

	it('arrive under their group although the phones list their groups in different orders', async () => {
		const { central, peripheral } = await connectEndpoints(
			{ groups: [CHOIR, BOARD] },
			{ groups: [BOARD, CHOIR] },
		);

		central.link.sendMessage({ ...CHOIR, priority: 'chat', payload });
		await flushPromises();

		expect(peripheral.listener.onMessage.mock.lastCall.slice(1)).toEqual([CHOIR.groupId, payload]);
	});

	it("keep their group when the sender's list changes while they wait", async () => {
		const groups = [UNION, CHOIR, BOARD];
		const { central, peripheral } = await connectEndpoints({ groups }, { groups });

		central.link.sendMessage({ ...CHOIR, priority: 'chat', payload });
		central.localNode.groups = [CHOIR, BOARD];
		central.link.announceGroups();
		await flushPromises();

		expect(peripheral.listener.onMessage.mock.lastCall.slice(1)).toEqual([CHOIR.groupId, payload]);
	});

	it('are ignored by a phone that has just left their group', async () => {
		const groups = [CHOIR, BOARD];
		const { central, peripheral } = await connectEndpoints({ groups }, { groups });

		central.link.sendMessage({ ...CHOIR, priority: 'chat', payload });
		peripheral.localNode.groups = [BOARD];
		peripheral.link.announceGroups();
		await flushPromises();

		expect(peripheral.listener.onMessage).not.toHaveBeenCalled();
		expect(peripheral.link.getState()).toBe('open');
	});
});
