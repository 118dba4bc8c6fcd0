import { FakeConnection } from '../../link/__tests__/FakeConnection';
import { BOARD, TestRadio } from '../../transport/__tests__/TestRadio';
import { CONNECT_TIMEOUT_MS, connectWithTimeout } from '../connectWithTimeout';
import { MIN_SCAN_START_INTERVAL_MS } from '../ScanScheduler';

let radio: TestRadio;
let adapter;
let transport;

beforeEach(() => {
	radio = new TestRadio();
	// Without a group the radio is idle, so each test can install its spies first.
	({ adapter, transport } = radio.addPhone({ groups: [] }));
});

describe('scanning', () => {
	function recordScanIntervals() {
		const intervalsMs: number[] = [];
		let lastStartTimeMs: number | undefined;
		adapter.startScan = async () => {
			const nowMs = radio.clock.getMonotonicTimeMs();
			if (lastStartTimeMs !== undefined) intervalsMs.push(nowMs - lastStartTimeMs);
			lastStartTimeMs = nowMs;
		};
		return intervalsMs;
	}

	it('keeps its starts 7 s apart while the transport restarts every second', async () => {
		const intervalsMs = recordScanIntervals();
		transport.setGroups([BOARD]);

		for (let count = 0; count < 60; count++) {
			await radio.clock.advanceTime(1_000);
			transport.stop();
			transport.start();
		}

		expect(Math.min(...intervalsMs)).toBe(MIN_SCAN_START_INTERVAL_MS);
	});

	it('restarts periodically while it finds nobody', async () => {
		const intervalsMs = recordScanIntervals();

		transport.setGroups([BOARD]);
		await radio.clock.advanceTime(60_000);

		expect(intervalsMs).toEqual([16_000, 16_000, 16_000]);
	});

	it('is retried after a failed start', async () => {
		jest.spyOn(adapter, 'startScan').mockRejectedValueOnce(new Error('Scan failed'));
		radio.addPhone({ faults: { isScanSuppressed: () => true } });

		transport.setGroups([BOARD]);
		await radio.clock.advanceTime(14_000);

		expect(transport.peers()).toHaveLength(1);
	});

	it('stops once the outbound slots are in use', async () => {
		const stopScan = jest.spyOn(adapter, 'stopScan');
		radio.addPhones(4, { faults: { isScanSuppressed: () => true } });

		transport.setGroups([BOARD]);
		await radio.clock.advanceTime(14_000);

		expect(stopScan).toHaveBeenCalledTimes(1);
	});
});

describe('advertising', () => {
	it('is not restarted while it runs', async () => {
		const startAdvertising = jest.spyOn(adapter, 'startAdvertising');

		transport.setGroups([BOARD]);
		await radio.addSettledPhones(10);

		expect(startAdvertising).toHaveBeenCalledTimes(1);
	});

	it.each(['openServer', 'startAdvertising'])('is retried 2 s after %s fails', async (method) => {
		jest.spyOn(adapter, method).mockRejectedValueOnce(new Error('Internal error'));

		transport.setGroups([BOARD]);
		await radio.clock.advanceTime(2_000);

		expect(adapter.isAdvertising).toBe(true);
	});

	it('is retried once a minute on a phone that cannot advertise', async () => {
		adapter.faults.isAdvertisingUnsupported = true;
		transport.setGroups([BOARD]);
		await radio.clock.advanceTime(120_000);
		const startAdvertising = jest.spyOn(adapter, 'startAdvertising');

		await radio.clock.advanceTime(180_000);

		expect(startAdvertising).toHaveBeenCalledTimes(3);
	});

	it('does not start if the transport stops while the server is opening', async () => {
		const startAdvertising = jest.spyOn(adapter, 'startAdvertising');

		transport.setGroups([BOARD]);
		transport.stop();
		await radio.clock.advanceTime(0);

		expect(startAdvertising).not.toHaveBeenCalled();
	});
});

describe('connecting', () => {
	it('makes one attempt at a time', async () => {
		adapter.faults.getConnectFault = jest.fn(() => 'hang');
		radio.addPhones(5);

		transport.setGroups([BOARD]);
		await radio.clock.advanceTime(CONNECT_TIMEOUT_MS);

		expect(adapter.faults.getConnectFault).toHaveBeenCalledTimes(1);
	});

	it.each([
		[CONNECT_TIMEOUT_MS - 1, 0],
		[CONNECT_TIMEOUT_MS, 1],
	])('after a hang of %i ms, has cancelled %i attempts', async (durationMs, expectedCount) => {
		adapter.faults.getConnectFault = () => 'hang';
		const cancelConnect = jest.spyOn(adapter, 'cancelConnect');
		const onResult = jest.fn();

		connectWithTimeout(adapter, radio.clock, 'peer', onResult);
		await radio.clock.advanceTime(durationMs);

		expect(cancelConnect).toHaveBeenCalledTimes(expectedCount);
		expect(onResult).toHaveBeenCalledTimes(expectedCount);
	});

	it('closes a connection that arrives after the timeout', async () => {
		const connection = new FakeConnection();
		adapter.connect = () =>
			new Promise((resolve) =>
				radio.clock.setTimer(CONNECT_TIMEOUT_MS + 1, () => resolve(connection)),
			);

		connectWithTimeout(adapter, radio.clock, 'peer', jest.fn());
		await radio.clock.advanceTime(CONNECT_TIMEOUT_MS + 1);

		expect(connection.isClosed).toBe(true);
	});
});
