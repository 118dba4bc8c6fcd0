import { flushPromises } from '../../../test/VirtualClock';
import { CLOSE_FRAME } from '../frame';
import { HEARTBEAT_INTERVAL_MS, LINK_TIMEOUT_MS } from '../MessageStream';
import { TestStream } from './TestStream';

let local: TestStream;

beforeEach(() => {
	local = new TestStream();
});

describe('timeouts', () => {
	it.each([
		[HEARTBEAT_INTERVAL_MS - 1, []],
		[HEARTBEAT_INTERVAL_MS, [1]],
	])('after %i ms without a write, sends frames of %j', async (durationMs, expectedLengths) => {
		await local.checkTimeoutsAfter(durationMs);

		expect(local.listFrameLengths()).toEqual(expectedLengths);
	});

	it('sends a due heartbeat on receiving a frame while its timers do not run', async () => {
		await local.clock.advanceTime(HEARTBEAT_INTERVAL_MS);

		local.receiveEmptyFrame();
		await flushPromises();

		expect(local.listFrameLengths()).toEqual([1]);
	});

	it.each([
		[LINK_TIMEOUT_MS - 1, 'open'],
		[LINK_TIMEOUT_MS, 'closed'],
	])('%i ms after the last frame, is %s', async (durationMs, expectedState) => {
		await local.clock.advanceTime(10_000);
		local.receiveEmptyFrame();

		await local.checkTimeoutsAfter(durationMs);

		expect(local.stream.state).toBe(expectedState);
	});

	it('closes when the peer sends heartbeats and acknowledges nothing', async () => {
		local.sendMessage(1);
		await local.checkTimeoutsAfter(LINK_TIMEOUT_MS - 1);
		local.receiveEmptyFrame();

		await local.checkTimeoutsAfter(1);

		expect(local.connection.isClosed).toBe(true);
	});
});

describe('closing', () => {
	it('tells the peer and then disconnects', async () => {
		local.stream.close();
		await flushPromises();

		expect(local.connection).toMatchObject({ writtenFrames: [CLOSE_FRAME], isClosed: true });
	});

	it('disconnects without a reply when the peer tells it to', async () => {
		local.connection.receiveFrame(CLOSE_FRAME);
		await flushPromises();

		expect(local.connection).toMatchObject({ writtenFrames: [], isClosed: true });
	});

	it('disconnects at the next timeout check if the close frame hangs', async () => {
		local.connection.writeFrame = () => new Promise(() => {});
		local.stream.close();

		await local.checkTimeoutsAfter(0);

		expect(local.connection.isClosed).toBe(true);
	});

	it('disconnects when a write fails', async () => {
		local.connection.writeFrame = () => Promise.reject(new Error('status 133'));

		local.sendMessage(1);
		await flushPromises();

		expect(local.connection.isClosed).toBe(true);
	});

	it('notifies its listener once', () => {
		local.stream.close();
		local.connection.listener?.onClose();
		local.stream.destroy();

		expect(local.listener.onClose).toHaveBeenCalledTimes(1);
	});

	it('cancels a delayed acknowledgement', async () => {
		local.receiveDataFrame(0);
		await flushPromises();

		local.stream.destroy();

		expect(local.clock.getActiveTimerCount()).toBe(0);
	});
});
