import type { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { RADIO_PROFILES, RadioNetwork } from '@hallvote/simulator/src/radio';
import { AdapterPair, recordEvents, type TestPhone } from './AdapterPair';
import { createMockPhone } from './createMockPhone';
import { MockRadio, type PlatformName } from './MockRadio';

jest.useRealTimers();

interface ContractPhone extends TestPhone {
	setPowered(isPowered: boolean): void;
	removeAdvertiser(): void;
}

function createSimulatedPhones(clock: VirtualClock) {
	const network = new RadioNetwork({ clock, profile: RADIO_PROFILES.nominal, seed: 1 });
	// The radio model otherwise fails connections at random.
	network.random.getFraction = () => 0.5;
	return [0, 1].map((x) => {
		const adapter = network.createAdapter({ position: { x, y: 0 } });
		return {
			adapter,
			bleId: adapter.bleId,
			setPowered: (isPowered) => adapter.setState(isPowered ? 'on' : 'off'),
			removeAdvertiser: () => (adapter.faults.isAdvertisingUnsupported = true),
		};
	});
}

function createNativePhones(clock: VirtualClock, platforms: PlatformName[]) {
	const radio = new MockRadio(clock);
	return platforms.map((platform) => {
		const phone = createMockPhone(radio, platform);
		return { ...phone, removeAdvertiser: () => (phone.peripheralModule.canAdvertise = false) };
	});
}

describe.each([
	['SimulatedBleAdapter', createSimulatedPhones],
	[
		'NativeBleAdapter from Android to iOS',
		(clock) => createNativePhones(clock, ['android', 'ios']),
	],
	[
		'NativeBleAdapter from iOS to Android',
		(clock) => createNativePhones(clock, ['ios', 'android']),
	],
])('%s', (_name, createPhones) => {
	let pair: AdapterPair<ContractPhone>;

	beforeEach(async () => {
		pair = new AdapterPair(createPhones);
		await pair.runUntilIdle();
		await pair.startAdvertising();
	});

	describe('state', () => {
		it('reports the current state and then each change', async () => {
			const listener = jest.fn();
			pair.central.adapter.observeState(listener);

			pair.central.setPowered(false);
			pair.central.setPowered(true);
			await pair.runUntilIdle();

			expect(listener.mock.calls.flat()).toEqual(['on', 'off', 'on']);
		});

		it('reports no change after unsubscribing', async () => {
			const listener = jest.fn();
			const unsubscribe = pair.central.adapter.observeState(listener);

			unsubscribe();
			pair.central.setPowered(false);
			await pair.runUntilIdle();

			expect(listener).not.toHaveBeenCalledWith('off');
		});

		it.each(['startScan', 'openServer'] as const)('rejects %s while off', async (method) => {
			pair.central.setPowered(false);
			await pair.runUntilIdle();

			await expect(pair.central.adapter[method](jest.fn())).rejects.toThrow('off');
		});

		it.each(['central', 'peripheral'] as const)(
			'closes both ends when the %s is switched off',
			async (role) => {
				const { outbound, inbound } = await pair.connect();
				const events = [outbound, inbound].map(recordEvents);

				pair[role].setPowered(false);
				await pair.runUntilIdle();

				expect(events).toEqual([['close'], ['close']]);
			},
		);

		it('does not resume a scan after a power cycle', async () => {
			const onResult = jest.fn();
			await pair.central.adapter.startScan(onResult);

			pair.central.setPowered(false);
			pair.central.setPowered(true);
			await pair.runUntilIdle();

			expect(onResult).not.toHaveBeenCalled();
		});

		it('accepts one connection on a server reopened after a power cycle', async () => {
			pair.peripheral.setPowered(false);
			pair.peripheral.setPowered(true);
			await pair.runUntilIdle();

			await pair.startAdvertising();
			await pair.connect();

			expect(pair.inboundConnections).toHaveLength(1);
		});
	});

	describe('discovery', () => {
		it('finds an advertiser', async () => {
			expect(await pair.scanForIds()).toEqual([pair.peripheral.bleId]);
		});

		it.each(['stopAdvertising', 'closeServer'] as const)(
			'finds nothing after %s',
			async (method) => {
				await pair.peripheral.adapter[method]();

				expect(await pair.scanForIds()).toEqual([]);
			},
		);

		it('stops a scan that was started twice', async () => {
			const onResult = jest.fn();
			await pair.central.adapter.startScan(onResult);
			await pair.central.adapter.startScan(onResult);

			await pair.runUntilIdle(pair.central.adapter.stopScan());

			expect(onResult).not.toHaveBeenCalled();
		});

		it('rejects advertising without a server', async () => {
			await expect(pair.central.adapter.startAdvertising()).rejects.toThrow('server');
		});

		it('rejects advertising on a phone without an advertiser', async () => {
			pair.peripheral.removeAdvertiser();

			await expect(pair.peripheral.adapter.startAdvertising()).rejects.toThrow('advertise');
		});
	});

	describe('connecting', () => {
		it('rejects when the peer has stopped advertising', async () => {
			await pair.peripheral.adapter.stopAdvertising();

			await expect(pair.connect()).rejects.toThrow('133');
		});

		it('rejects a cancelled attempt and opens no connection', async () => {
			const attempt = pair.central.adapter.connect(pair.peripheral.bleId);

			pair.central.adapter.cancelConnect(pair.peripheral.bleId);

			await expect(pair.runUntilIdle(attempt)).rejects.toThrow();
			expect(pair.inboundConnections).toEqual([]);
		});

		it('reconnects after closing', async () => {
			(await pair.connect()).outbound.close();

			const { outbound, inbound } = await pair.connect();
			await pair.runUntilIdle(outbound.writeFrame(Uint8Array.of(1)));

			expect(recordEvents(inbound)).toEqual([[1]]);
		});

		it('keeps a connection when advertising stops', async () => {
			const { outbound, inbound } = await pair.connect();

			await pair.peripheral.adapter.stopAdvertising();
			await pair.runUntilIdle(inbound.writeFrame(Uint8Array.of(1)));

			expect(recordEvents(outbound)).toEqual([[1]]);
		});
	});

	describe.each([
		['outbound', 'inbound'],
		['inbound', 'outbound'],
	] as const)('the %s end', (senderName, receiverName) => {
		it('delivers full-length frames in order', async () => {
			const { [senderName]: sender, [receiverName]: receiver } = await pair.connect();
			const events = recordEvents(receiver);
			const frames = [0, 1, 2].map((offset) =>
				Array.from({ length: sender.maxFrameLength }, (_, index) => (offset + index) % 256),
			);

			for (const frame of frames)
				await pair.runUntilIdle(sender.writeFrame(Uint8Array.from(frame)));

			expect(events).toEqual(frames);
		});

		it('rejects a frame longer than maxFrameLength', async () => {
			const { [senderName]: sender } = await pair.connect();

			const write = sender.writeFrame(new Uint8Array(sender.maxFrameLength + 1));

			await expect(write).rejects.toThrow('exceeds maxFrameLength');
		});

		it('rejects a write after close', async () => {
			const { [senderName]: sender } = await pair.connect();

			sender.close();

			await expect(sender.writeFrame(Uint8Array.of(1))).rejects.toThrow('closed');
		});

		it('does not report its own close, even if repeated', async () => {
			const { [senderName]: connection } = await pair.connect();
			const events = recordEvents(connection);

			connection.close();
			connection.close();
			await pair.runUntilIdle();

			expect(events).toEqual([]);
		});
	});

	it('replays earlier frames and the closure to a late listener', async () => {
		const { outbound, inbound } = await pair.connect();
		await pair.runUntilIdle(outbound.writeFrame(Uint8Array.of(1)));
		await pair.runUntilIdle(outbound.writeFrame(Uint8Array.of(2)));

		outbound.close();
		await pair.runUntilIdle();

		expect(recordEvents(inbound)).toEqual([[1], [2], 'close']);
	});

	it('closes inbound connections with the server', async () => {
		const { inbound } = await pair.connect();

		await pair.runUntilIdle(pair.peripheral.adapter.closeServer());

		expect(recordEvents(inbound)).toEqual(['close']);
	});
});
