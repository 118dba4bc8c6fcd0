import { CLOSE_FRAME } from '../../link/frame';
import { FakeConnection } from '../../link/__tests__/FakeConnection';
import { BOARD, CHOIR, OUT_OF_RANGE, TestRadio } from '../../transport/__tests__/TestRadio';
import { PROBE_INTERVAL_MS } from '../Connector';
import { MAX_INBOUND_HANDSHAKE_COUNT } from '../LinkTable';

const CENTRAL_ONLY = { isAdvertisingUnsupported: true };
const PERIPHERAL_ONLY = { isScanSuppressed: () => true };

let radio: TestRadio;

beforeEach(() => {
	radio = new TestRadio();
});

function countLinks({ transport }) {
	const outbound = transport.peers().filter((peer) => peer.isOutbound).length;
	return { outbound, inbound: transport.peers().length - outbound };
}

function hideAllExcept({ adapter }) {
	return { isAdvertiserHidden: (bleId: string) => bleId !== adapter.bleId };
}

async function addFullPhone() {
	const phones = await radio.addSettledPhones(15);
	return phones.find(({ transport }) => transport.peers().length === 7);
}

describe('two phones', () => {
	it.each([1, 2, 3, 4, 5])('link within 5 s with seed %i', async (seed) => {
		radio = new TestRadio(seed);
		const phones = radio.addPhones(2);

		await radio.clock.advanceTime(5_000);

		expect(phones.map(({ transport }) => transport.peers().length)).toEqual([1, 1]);
	});

	it('keep one of their two links, and then stop connecting to each other', async () => {
		const phones = await radio.addSettledPhones(2);
		const connectSpies = phones.map(({ adapter }) => jest.spyOn(adapter, 'connect'));

		await radio.clock.advanceTime(300_000);

		expect(phones.map(({ adapter }) => adapter.connections.size)).toEqual([1, 1]);
		expect(connectSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
	});

	it('replace a link that only its central knows to be lost', async () => {
		const central = radio.addPhone({ faults: CENTRAL_ONLY });
		const [peripheral] = await radio.addSettledPhones(1);
		const [connection] = central.adapter.connections;

		connection.deliverEvent('close');
		await radio.clock.advanceTime(5_000);

		expect(peripheral.events.map(({ type }) => type)).toEqual([
			'peerDisconnected',
			'peerConnected',
		]);
	});
});

describe('limits', () => {
	it('are never exceeded while a room fills', async () => {
		const phones = radio.addPhones(30);
		const counts = [];
		for (const phone of phones) phone.transport.onEvent(() => void counts.push(countLinks(phone)));

		await radio.clock.advanceTime(60_000);

		expect(Math.max(...counts.map(({ outbound }) => outbound))).toBe(3);
		expect(Math.max(...counts.map(({ inbound }) => inbound))).toBe(4);
	});

	it('leave the links of a settled room unchanged', async () => {
		const phones = await radio.addSettledPhones(20);

		await radio.clock.advanceTime(4 * PROBE_INTERVAL_MS);

		const eventTypes = phones.flatMap(({ events }) => events.map(({ type }) => type));
		expect(eventTypes).not.toContain('peerDisconnected');
	});

	it('refuse a connection beyond MAX_INBOUND_HANDSHAKE_COUNT', async () => {
		const { adapter, transport } = radio.addPhone({ groups: [] });
		const openServer = jest.spyOn(adapter, 'openServer');
		transport.setGroups([BOARD]);
		const [onConnection] = openServer.mock.lastCall;
		const connections = Array.from(
			{ length: MAX_INBOUND_HANDSHAKE_COUNT + 1 },
			() => new FakeConnection(),
		);

		for (const connection of connections) onConnection(connection);
		await radio.clock.advanceTime(0);

		expect(connections.filter(({ isClosed }) => isClosed)).toEqual([connections.at(-1)]);
		expect(connections.at(-1).writtenFrames).toEqual([CLOSE_FRAME]);
	});
});

describe('an admin', () => {
	const ADMIN_OPTIONS = { groups: [{ ...BOARD, isAdmin: () => true }] };

	it('opens five links of its own', async () => {
		radio.addPhones(8, { faults: PERIPHERAL_ONLY });

		const [admin] = await radio.addSettledPhones(1, ADMIN_OPTIONS);

		expect(countLinks(admin)).toEqual({ outbound: 5, inbound: 0 });
	});

	it('keeps its own links, and seven in all, when more peers require one', async () => {
		radio.addPhones(5, { faults: PERIPHERAL_ONLY });
		const [admin] = await radio.addSettledPhones(1, ADMIN_OPTIONS);

		await radio.addSettledPhones(4, { faults: { ...CENTRAL_ONLY, ...hideAllExcept(admin) } });

		expect(countLinks(admin)).toEqual({ outbound: 5, inbound: 2 });
	});
});

describe('a newcomer', () => {
	it('is admitted by its only neighbour although that is full', async () => {
		const fullPhone = await addFullPhone();

		const newcomer = radio.addPhone({ faults: { ...CENTRAL_ONLY, ...hideAllExcept(fullPhone) } });
		await radio.clock.advanceTime(5_000);

		expect(newcomer.transport.peers()).toHaveLength(1);
		expect(countLinks(fullPhone)).toEqual({ outbound: 3, inbound: 4 });
	});

	it('that cannot scan is found by a room with no free outbound slot', async () => {
		await radio.addSettledPhones(15);

		const newcomer = radio.addPhone({ faults: PERIPHERAL_ONLY });
		await radio.clock.advanceTime(PROBE_INTERVAL_MS);

		expect(countLinks(newcomer).inbound).toBeGreaterThan(0);
	});

	it('does not displace a peer that depends on its link', async () => {
		const fullPhone = await addFullPhone();
		const faults = { ...CENTRAL_ONLY, ...hideAllExcept(fullPhone) };
		const [dependentPhone] = await radio.addSettledPhones(1, { faults });

		await radio.addSettledPhones(1, { faults });

		expect(dependentPhone.events).toEqual([]);
	});

	it("does not displace a phone's only link in another group", async () => {
		const phone = radio.addPhone({ groups: [BOARD, CHOIR] });
		const [choirPhone] = await radio.addSettledPhones(1, { groups: [CHOIR], faults: CENTRAL_ONLY });

		await radio.addSettledPhones(6, { faults: CENTRAL_ONLY });

		expect(countLinks(phone).inbound).toBe(4);
		expect(choirPhone.events).toEqual([]);
	});
});

it('keeps a link of its own choice although every new peer requires one', async () => {
	const chosenPeers = radio.addPhones(3, { faults: PERIPHERAL_ONLY });
	await radio.addSettledPhones(1);
	for (const { events } of chosenPeers) events.length = 0;

	radio.addPhones(10, { faults: PERIPHERAL_ONLY });
	await radio.clock.advanceTime(20 * PROBE_INTERVAL_MS);

	expect(chosenPeers.filter(({ events }) => events.length === 0)).toHaveLength(1);
});

describe('replaceOutboundLink', () => {
	it('exchanges one outbound link for another', async () => {
		const phone = await addFullPhone();

		phone.transport.replaceOutboundLink();
		await radio.clock.advanceTime(10_000);

		expect(phone.events.map(({ type }) => type)).toEqual(['peerDisconnected', 'peerConnected']);
		expect(countLinks(phone)).toEqual({ outbound: 3, inbound: 4 });
	});

	it('keeps every link if no other phone is in range', async () => {
		radio.addPhones(3, { faults: PERIPHERAL_ONLY });
		radio.addPhone({ position: OUT_OF_RANGE });
		const [phone] = await radio.addSettledPhones(1);

		phone.transport.replaceOutboundLink();
		await radio.clock.advanceTime(60_000);

		expect(phone.events).toEqual([]);
		expect(countLinks(phone).outbound).toBe(3);
	});
});
