import fc from 'fast-check';
import { flushPromises } from '../../../test/VirtualClock';
import { CLOSE_FRAME, encodeFrameHeader, LinkProtocolError, WINDOW_FRAME_COUNT } from '../frame';
import { TestStream } from './TestStream';

let local: TestStream;

beforeEach(() => {
	local = new TestStream();
});

it('acknowledges a single frame after a short delay', async () => {
	local.receiveDataFrame(0);
	await local.clock.advanceTime(100);

	expect(local.connection.writtenFrames).toEqual([Uint8Array.of(encodeFrameHeader(0, 1))]);
});

it('acknowledges two frames at once, with one frame', async () => {
	local.receiveDataFrame(0);
	local.receiveDataFrame(1);
	await flushPromises();

	expect(local.connection.writtenFrames).toEqual([Uint8Array.of(encodeFrameHeader(0, 2))]);
});

it('sends no separate acknowledgement when a data frame carries it', async () => {
	local.receiveDataFrame(0);
	await flushPromises();

	local.sendMessage(10);
	await local.clock.advanceTime(100);

	expect(local.connection.writtenFrames.map(([header]) => header)).toEqual([
		encodeFrameHeader(0, 1),
	]);
});

it('acknowledges nothing while an earlier message is being processed', async () => {
	local.listener.onMessage.mockReturnValueOnce(new Promise(() => {}));

	local.receiveDataFrame(0);
	local.receiveDataFrame(1);
	await local.clock.advanceTime(1_000);

	expect(local.connection.writtenFrames).toEqual([]);
});

it('closes without acknowledging when processing fails', async () => {
	local.listener.onMessage.mockRejectedValue(new Error('Storage is full'));

	local.receiveDataFrame(0);
	await local.clock.advanceTime(1_000);

	expect(local.connection.writtenFrames).toEqual([CLOSE_FRAME]);
});

it.each([
	[WINDOW_FRAME_COUNT, 'open'],
	[WINDOW_FRAME_COUNT + 1, 'closing'],
])('with %i unprocessed frames, is %s', (frameCount, expectedState) => {
	local.listener.onMessage.mockReturnValue(new Promise(() => {}));

	for (let frameIndex = 0; frameIndex < frameCount; frameIndex++)
		local.receiveDataFrame(frameIndex);

	expect(local.stream.state).toBe(expectedState);
});

it.each([
	['follows a gap', 2],
	['is repeated', 0],
])('closes instead of delivering a frame that %s', (_description, frameIndex) => {
	local.receiveDataFrame(0);

	local.receiveDataFrame(frameIndex);

	expect(local.listener.onMessage).toHaveBeenCalledTimes(1);
	expect(local.listener.onClose).toHaveBeenCalledWith(expect.any(LinkProtocolError));
});

it('detects the loss of the last data frame from the next heartbeat', () => {
	local.receiveEmptyFrame({ sentFrameCount: 1 });

	expect(local.listener.onClose).toHaveBeenCalledWith(expect.any(LinkProtocolError));
});

it('answers arbitrary frames with nothing worse than a LinkProtocolError', () => {
	const frame = fc
		.tuple(fc.oneof(fc.constantFrom(0x00, 0x10, 0x20), fc.nat(255)), fc.uint8Array())
		.map(([header, payload]) => Uint8Array.of(header, ...payload));

	fc.assert(
		fc.property(fc.array(frame), (frames) => {
			const { connection, listener } = new TestStream();

			for (const bytes of frames) connection.receiveFrame(bytes);

			return listener.onClose.mock.calls.every(
				([error]) => error === undefined || error instanceof LinkProtocolError,
			);
		}),
		{ seed: 1, numRuns: 500 },
	);
});
