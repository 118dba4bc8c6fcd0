import type { BleConnection, ScanResult } from '@hallvote/mesh';
import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { RADIO_PROFILES, RadioNetwork, type SimulatedBleAdapter } from '..';

const FRAME = new Uint8Array(512);

let clock: VirtualClock;
let network: RadioNetwork;

function createNetwork(profileName = 'nominal') {
	clock = new VirtualClock(0);
	network = new RadioNetwork({ clock, profile: RADIO_PROFILES[profileName], seed: 1 });
}

function addAdvertiser(x = 0, mtu?: number) {
	const adapter = network.createAdapter({ position: { x, y: 0 }, mtu });
	void adapter.openServer(() => {});
	void adapter.startAdvertising();
	return adapter;
}

function createList<Item>(length: number, createItem: () => Item) {
	return Array.from({ length }, () => createItem());
}

/** Retries through the model's connection failures. Returns both ends of every link. */
async function connectPairs(pairs: SimulatedBleAdapter[][]) {
	const connectPair = ([central, peripheral]) =>
		central.connect(peripheral.bleId).catch(() => connectPair([central, peripheral]));
	const connections = Promise.all(pairs.map(connectPair));
	await clock.advanceTime(30_000);
	return (await connections).flatMap(({ link }) => [
		link.centralConnection,
		link.peripheralConnection,
	]);
}

async function measureBytesPerSecond(connections: BleConnection[]) {
	let byteCount = 0;
	for (const connection of connections) {
		connection.setListener({ onFrame: (frame) => (byteCount += frame.length), onClose() {} });
		const writeNextFrame = () => void connection.writeFrame(FRAME).then(writeNextFrame);
		writeNextFrame();
	}
	await clock.advanceTime(10_000);
	return byteCount / 10;
}

async function runScan(adapter: SimulatedBleAdapter) {
	const results: ScanResult[] = [];
	await adapter.startScan((result) => results.push(result));
	await clock.advanceTime(500);
	return results;
}

function expectJustBelow(actual: number, limit: number) {
	expect(actual).toBeLessThanOrEqual(limit);
	expect(actual).toBeGreaterThan(0.98 * limit);
}

beforeEach(() => createNetwork());

describe.each([
	['nominal', 20_000, 50_000, 15],
	['degraded', 8_000, 25_000, 10],
])('the %s profile', (profileName, linkBytesPerSecond, phoneBytesPerSecond, rangeMeters) => {
	beforeEach(() => createNetwork(profileName));

	it('limits both directions of a link together', async () => {
		const connections = await connectPairs([createList(2, addAdvertiser)]);

		expectJustBelow(await measureBytesPerSecond(connections), linkBytesPerSecond);
	});

	it("limits all of a phone's links together", async () => {
		const central = addAdvertiser();

		const connections = await connectPairs(createList(7, () => [central, addAdvertiser()]));

		expectJustBelow(await measureBytesPerSecond(connections), phoneBytesPerSecond);
	});

	it('finds an advertiser at its range and none beyond it', async () => {
		const { bleId } = addAdvertiser(-rangeMeters);
		addAdvertiser(rangeMeters + 0.01);

		expect(await runScan(addAdvertiser())).toEqual([{ bleId, rssi: -92 }]);
	});
});

it.each([
	['one cell', [0, 29], 1_000_000],
	['two cells', [0, 30], 2_000_000],
])('limits the transmitters of %s together', async (_description, offsets, bytesPerSecond) => {
	const pairs = offsets.flatMap((x) => createList(60, () => [addAdvertiser(x), addAdvertiser(x)]));

	expectJustBelow(await measureBytesPerSecond(await connectPairs(pairs)), bytesPerSecond);
});

it.each([
	[50, 0],
	[51, 1],
])('%i ms after a write of one byte, has delivered %i', async (durationMs, expectedByteCount) => {
	const [central, peripheral] = createList(2, addAdvertiser);
	const [connection] = await connectPairs([[central, peripheral]]);

	void connection.writeFrame(Uint8Array.of(1));
	await clock.advanceTime(durationMs);

	expect([central.bytesSent, peripheral.bytesReceived]).toEqual([1, expectedByteCount]);
});

it('opens no connection in less than 1.5 s', async () => {
	createList(10, () => addAdvertiser().connect(addAdvertiser().bleId));

	await clock.advanceTime(1_499);

	expect(network.getOpenConnectionCount()).toBe(0);
});

it('fails about 15% of connection attempts', async () => {
	const attempts = Promise.allSettled(
		createList(2_000, () => addAdvertiser().connect(addAdvertiser().bleId)),
	);

	await clock.advanceTime(1_500);

	const failureCount = (await attempts).filter(({ status }) => status === 'rejected').length;
	expect(Math.abs(failureCount - 300)).toBeLessThan(40);
});

it('limits frames by the lower MTU', async () => {
	const [connection] = await connectPairs([[addAdvertiser(0, 517), addAdvertiser(0, 185)]]);

	expect(connection.maxFrameLength).toBe(182);
});

it('reports a bounded sample of distinct advertisers in a crowd', async () => {
	createList(100, addAdvertiser);

	const results = await runScan(addAdvertiser());

	expect(new Set(results.map(({ bleId }) => bleId)).size).toBe(16);
});

it('closes both ends of a link when a phone moves out of range', async () => {
	const adapters = createList(2, addAdvertiser);
	const listener = { onFrame: jest.fn(), onClose: jest.fn() };
	for (const connection of await connectPairs([adapters])) connection.setListener(listener);

	adapters[0].moveTo({ x: 16, y: 0 });
	await clock.advanceTime(100);

	expect(listener.onClose).toHaveBeenCalledTimes(2);
});
