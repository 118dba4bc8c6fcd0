import { MAX_GROUP_COUNT, MAX_MESSAGE_BYTES } from '../../link/message';
import { MAINTENANCE_INTERVAL_MS } from '../BleTransport';
import { STALL_TIMEOUT_MS } from '../StallDetector';
import { BOARD, CHOIR, createGroup, OUT_OF_RANGE, TestRadio } from './TestRadio';

let radio: TestRadio;

beforeEach(() => {
	radio = new TestRadio();
});

function sendPayload({ transport }, payloadLength: number, peerId = transport.peers()[0].peerId) {
	const statuses = [];
	transport.send(peerId, {
		groupId: BOARD.groupId,
		priority: 'control',
		payload: new Uint8Array(payloadLength),
		onStatus: (status) => statuses.push(status),
	});
	return statuses;
}

describe('send', () => {
	it('delivers and acknowledges a payload of MAX_MESSAGE_BYTES', async () => {
		const [sender, receiver] = await radio.addSettledPhones(2);

		const statuses = sendPayload(sender, MAX_MESSAGE_BYTES);
		await radio.clock.advanceTime(5_000);

		expect(receiver.events.map(({ payload }) => payload.length)).toEqual([MAX_MESSAGE_BYTES]);
		expect(statuses).toEqual(['written', 'acknowledged']);
	});

	it('throws for a longer payload', async () => {
		const [sender] = await radio.addSettledPhones(2);

		expect(() => sendPayload(sender, MAX_MESSAGE_BYTES + 1)).toThrow(RangeError);
	});

	it('drops a message for an unknown peer', () => {
		expect(sendPayload(radio.addPhone(), 1, 'unknown')).toEqual(['dropped']);
	});

	it('drops a message for which a listener of the peer throws', async () => {
		const [sender, receiver] = await radio.addSettledPhones(2);
		receiver.transport.onEvent(({ type }) => {
			if (type === 'message') throw new Error('Storage is full');
		});

		const statuses = sendPayload(sender, 1);
		await radio.clock.advanceTime(1_000);

		expect(statuses).toEqual(['written', 'dropped']);
	});
});

describe('peers', () => {
	it('gives a neighbour a new peerId when it reconnects', async () => {
		const [phone, neighbor] = await radio.addSettledPhones(2);
		const [{ peerId }] = phone.transport.peers();

		neighbor.adapter.setState('off');
		neighbor.adapter.setState('on');
		await radio.clock.advanceTime(20_000);

		expect(phone.events[0]).toEqual({ type: 'peerDisconnected', peerId, groupId: 'board' });
		expect(phone.transport.peers()).toEqual([expect.not.objectContaining({ peerId })]);
	});

	it('reports no peer that shares no group', async () => {
		const phone = radio.addPhone({ groups: [BOARD] });
		radio.addPhone({ groups: [CHOIR] });

		await radio.clock.advanceTime(60_000);

		expect(phone.events).toEqual([{ type: 'stateChanged' }]);
	});

	it('logs a listener that fails on a peer event, and keeps the link', async () => {
		const [phone] = radio.addPhones(2);
		const error = new Error('The listener failed');
		phone.transport.onEvent(() => Promise.reject(error));

		await radio.clock.advanceTime(20_000);

		expect(phone.logger.warn).toHaveBeenCalledWith(expect.stringContaining('peerConnected'), error);
		expect(phone.transport.peers()).toHaveLength(1);
	});
});

describe('setGroups', () => {
	it.each([
		['joins', [BOARD], [BOARD, CHOIR], 'peerConnected'],
		['leaves', [CHOIR, BOARD], [BOARD], 'peerDisconnected'],
	])(
		'tells both ends of a live link when a phone %s a group',
		async (_verb, before, after, type) => {
			const phone = radio.addPhone({ groups: before });
			const [neighbor] = await radio.addSettledPhones(1, { groups: [BOARD, CHOIR] });
			phone.events.length = 0;

			phone.transport.setGroups(after);
			await radio.clock.advanceTime(1_000);

			for (const { events, transport } of [phone, neighbor]) {
				expect(events).toEqual([{ type, peerId: transport.peers()[0].peerId, groupId: 'choir' }]);
			}
		},
	);

	it('closes a link that no longer has a shared group', async () => {
		const [phone] = await radio.addSettledPhones(2);

		phone.transport.setGroups([CHOIR]);
		await radio.clock.advanceTime(1_000);

		expect(radio.network.getOpenConnectionCount()).toBe(0);
	});

	it('does not wait out the backoff for a neighbour that shared no group before', async () => {
		const phone = radio.addPhone({ groups: [CHOIR] });
		radio.addPhone({ faults: { isScanSuppressed: () => true } });
		await radio.clock.advanceTime(60_000);

		phone.transport.setGroups([CHOIR, BOARD]);
		await radio.clock.advanceTime(6_000);

		expect(phone.transport.peers()).toHaveLength(1);
	});

	it.each([MAX_GROUP_COUNT, MAX_GROUP_COUNT + 1])(
		'shares the last MAX_GROUP_COUNT of %i groups',
		async (groupCount) => {
			const groupIds = Array.from({ length: groupCount }, (_, index) => `group-${index}`);

			const [phone] = await radio.addSettledPhones(2, { groups: groupIds.map(createGroup) });

			expect(phone.transport.peers()[0].groupIds).toEqual(groupIds.slice(-MAX_GROUP_COUNT));
		},
	);
});

describe('radio use', () => {
	it.each([
		['stop', ({ transport }) => transport.stop()],
		['leaving the last group', ({ transport }) => transport.setGroups([])],
		['switching Bluetooth off', ({ adapter }) => adapter.setState('off')],
	])('leaves no connection, advertisement or timer after %s', async (_description, stopRadio) => {
		const phones = radio.addPhones(10);
		// Some links are established by now, and others are being connected.
		await radio.clock.advanceTime(4_100);

		phones.forEach(stopRadio);
		await radio.clock.advanceTime(200);

		expect(radio.network.getOpenConnectionCount()).toBe(0);
		expect(phones.some(({ adapter }) => adapter.isAdvertising)).toBe(false);
		expect(radio.clock.getActiveTimerCount()).toBe(0);
	});

	it('links again after a restart', async () => {
		const [phone] = await radio.addSettledPhones(2);

		phone.transport.stop();
		phone.transport.start();
		await radio.clock.advanceTime(10_000);

		expect(phone.transport.peers()).toHaveLength(1);
	});

	it("reports a change of the adapter's state", async () => {
		const [phone] = await radio.addSettledPhones(1);

		phone.adapter.setState('unauthorized');

		expect(phone.transport.state().bluetooth).toBe('unauthorized');
		expect(phone.events).toEqual([{ type: 'stateChanged' }]);
	});
});

describe('isStalled', () => {
	async function isolatePhone(durationMs: number) {
		const [phone, neighbor] = await radio.addSettledPhones(2);
		neighbor.adapter.moveTo(OUT_OF_RANGE);
		await radio.clock.advanceTime(durationMs);
		return phone;
	}

	it.each([
		[STALL_TIMEOUT_MS - 1, false],
		[STALL_TIMEOUT_MS + MAINTENANCE_INTERVAL_MS, true],
	])('%i ms after the last peer left, is %s', async (durationMs, isExpected) => {
		const phone = await isolatePhone(durationMs);

		expect(phone.transport.state().isStalled).toBe(isExpected);
	});

	it('is false on a phone that never had a peer', async () => {
		const phone = radio.addPhone();

		await radio.clock.advanceTime(2 * STALL_TIMEOUT_MS);

		expect(phone.transport.state().isStalled).toBe(false);
	});

	it('is false while Bluetooth is off', async () => {
		const phone = await isolatePhone(2 * STALL_TIMEOUT_MS);

		phone.adapter.setState('off');

		expect(phone.transport.state().isStalled).toBe(false);
	});

	it('becomes false when a peer connects', async () => {
		const phone = await isolatePhone(2 * STALL_TIMEOUT_MS);

		await radio.addSettledPhones(1);

		expect(phone.transport.state().isStalled).toBe(false);
	});

	it('ignores the peers from before a stop', async () => {
		const phone = await isolatePhone(0);

		phone.transport.stop();
		phone.transport.start();
		await radio.clock.advanceTime(2 * STALL_TIMEOUT_MS);

		expect(phone.transport.state().isStalled).toBe(false);
	});
});
