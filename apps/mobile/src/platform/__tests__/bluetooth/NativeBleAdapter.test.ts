import { AdapterPair, recordEvents } from './AdapterPair';
import { createMockPhone } from './createMockPhone';
import { BleErrorCode, CONNECT_DURATION_MS } from './MockBlePlxModule';
import { MockRadio } from './MockRadio';

jest.useRealTimers();

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
	let radio: MockRadio;
	let pair: AdapterPair<ReturnType<typeof createMockPhone>>;

	beforeEach(async () => {
		pair = new AdapterPair((clock) => {
			radio = new MockRadio(clock);
			return [createMockPhone(radio, platform), createMockPhone(radio, platform)];
		});
		await pair.runUntilIdle();
		await pair.startAdvertising();
	});

	describe('without the permission', () => {
		function createUnauthorizedPhone() {
			const observePermission = jest.fn();
			const phone = createMockPhone(radio, platform, { observePermission });
			const setPermission = observePermission.mock.calls[0][1];
			const stateListener = jest.fn();
			phone.adapter.observeState(stateListener);
			setPermission('denied');
			return { ...phone, setPermission, stateListener };
		}

		it('reports unauthorized without creating a client, which would prompt', () => {
			const { stateListener, centralModule } = createUnauthorizedPhone();

			expect(stateListener).toHaveBeenLastCalledWith('unauthorized');
			expect(centralModule.createClient).not.toHaveBeenCalled();
		});

		it('follows the radio once the permission is granted', async () => {
			const { stateListener, setPermission } = createUnauthorizedPhone();

			setPermission('granted');
			await pair.runUntilIdle();

			expect(stateListener).toHaveBeenLastCalledWith('on');
		});

		it('reports unsupported if the permission does not exist', () => {
			const { stateListener, setPermission } = createUnauthorizedPhone();

			setPermission('unavailable');

			expect(stateListener).toHaveBeenLastCalledWith('unsupported');
		});
	});

	it('uses the negotiated MTU at both ends', async () => {
		const { outbound, inbound } = await pair.connect();

		const expectedLength = platform === 'android' ? 514 : 182;
		expect([outbound.maxFrameLength, inbound.maxFrameLength]).toEqual([
			expectedLength,
			expectedLength,
		]);
	});

	it('delivers a frame written before the subscription completes', async () => {
		const connectPromise = pair.central.adapter.connect(pair.peripheral.bleId);

		await pair.runUntilIdle(
			connectPromise.then((connection) => connection.writeFrame(Uint8Array.of(7))),
		);

		expect(recordEvents(pair.inboundConnections[0])).toEqual([[7]]);
	});

	it('rejects a scan that fails through the listener', async () => {
		pair.central.centralModule.scanErrorCode = BleErrorCode.LocationServicesDisabled;

		await expect(pair.central.adapter.startScan(jest.fn())).rejects.toThrow('errorCode 601');
	});

	describe('observeScanBlocked', () => {
		async function recordScanBlocked(errorCodes: (number | undefined)[]) {
			const values: boolean[] = [];
			pair.central.adapter.observeScanBlocked((isScanBlocked) => values.push(isScanBlocked));
			for (const errorCode of errorCodes) {
				pair.central.centralModule.scanErrorCode = errorCode;
				await Promise.allSettled([pair.central.adapter.startScan(jest.fn())]);
			}
			return values;
		}

		it('reports true once for repeated scans with Location switched off', async () => {
			const errorCodes = Array(2).fill(BleErrorCode.LocationServicesDisabled);

			expect(await recordScanBlocked(errorCodes)).toEqual([false, true]);
		});

		it('reports false again when a scan starts', async () => {
			const errorCodes = [BleErrorCode.LocationServicesDisabled, undefined];

			expect(await recordScanBlocked(errorCodes)).toEqual([false, true, false]);
		});

		it('ignores any other scan error', async () => {
			expect(await recordScanBlocked([BleErrorCode.OperationCancelled])).toEqual([false]);
		});
	});

	it('ignores a scan result without a signal strength', async () => {
		pair.central.centralModule.rssi = 127;

		expect(await pair.scanForIds()).toEqual([]);
	});

	it("keeps the peer's address out of errors", async () => {
		await pair.peripheral.adapter.stopAdvertising();

		const error = await pair.connect().catch((reason) => reason);

		expect(error.message).toBe('BleError with errorCode 201 and platformCode 133');
	});

	it('refuses a second connect and keeps the first connection', async () => {
		const { outbound } = await pair.connect();

		await expect(pair.connect()).rejects.toThrow('already connected');

		expect(recordEvents(outbound)).toEqual([]);
	});

	it('releases the link when a connect is cancelled in the same tick', async () => {
		const attempt = pair.central.adapter.connect(pair.peripheral.bleId);

		pair.central.adapter.cancelConnect(pair.peripheral.bleId);

		await expect(pair.runUntilIdle(attempt)).rejects.toThrow();
		expect(radio.links.size).toBe(0);
	});

	it.each([
		['connecting', CONNECT_DURATION_MS - 1],
		['discovering services', CONNECT_DURATION_MS + 1],
	])('releases the link when cancelled while %s', async (_step, delayMs) => {
		const attempt = pair.central.adapter.connect(pair.peripheral.bleId);
		await pair.clock.advanceTime(delayMs);

		pair.central.adapter.cancelConnect(pair.peripheral.bleId);

		await expect(pair.runUntilIdle(attempt)).rejects.toThrow();
		expect(radio.links.size).toBe(0);
	});

	it('does not let a cancelled attempt end its successor', async () => {
		pair.central.adapter.connect(pair.peripheral.bleId).catch(() => undefined);
		await pair.clock.advanceTime(1);

		pair.central.adapter.cancelConnect(pair.peripheral.bleId);
		const { outbound } = await pair.connect();

		expect(recordEvents(outbound)).toEqual([]);
	});

	it('rejects when the link drops during service discovery', async () => {
		const attempt = pair.central.adapter.connect(pair.peripheral.bleId);
		await pair.clock.advanceTime(CONNECT_DURATION_MS + 1);

		pair.peripheral.setPowered(false);

		await expect(pair.runUntilIdle(attempt)).rejects.toThrow('errorCode 205');
	});

	it('closes a connection to a peer whose service is gone', async () => {
		const attempt = pair.central.adapter.connect(pair.peripheral.bleId);
		await pair.clock.advanceTime(CONNECT_DURATION_MS + 1);

		await pair.peripheral.adapter.closeServer();

		expect(recordEvents(await pair.runUntilIdle(attempt))).toEqual(['close']);
		expect(radio.links.size).toBe(0);
	});

	it('replaces the connection of a central that subscribes again', async () => {
		const { outbound, inbound } = await pair.connect();
		const [link] = radio.links;

		pair.peripheral.peripheralModule.handleSubscription(link);
		await pair.runUntilIdle(outbound.writeFrame(Uint8Array.of(1)));

		expect(recordEvents(inbound)).toEqual(['close']);
		expect(recordEvents(pair.inboundConnections[1])).toEqual([[1]]);
	});

	it('removes its native listeners when a connection closes', async () => {
		const { outbound } = await pair.connect();

		outbound.close();
		await pair.runUntilIdle();

		const { events } = pair.central.centralModule;
		expect(events.countListeners('ReadEvent', 'DisconnectionEvent')).toBe(0);
	});

	it('disconnects the connections that the system restores', async () => {
		const { centralModule } = pair.central;
		const device = await pair.runUntilIdle(centralModule.connectToDevice(pair.peripheral.bleId));

		centralModule.events.emit('RestoreStateEvent', { connectedPeripherals: [device] });
		await pair.runUntilIdle();

		expect(radio.links.size).toBe(0);
	});
});
