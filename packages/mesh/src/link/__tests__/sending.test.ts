import { flushPromises } from '../../../test/VirtualClock';
import { WINDOW_FRAME_COUNT } from '../frame';
import { TestStream } from './TestStream';

/** With the frame header and the message header, this fills a frame exactly. */
const FULL_FRAME_PAYLOAD_BYTES = 508;

let local: TestStream;

beforeEach(() => {
	local = new TestStream();
});

async function sendFullFrames(frameCount: number) {
	const statusLists = Array.from({ length: frameCount }, () =>
		local.sendMessage(FULL_FRAME_PAYLOAD_BYTES),
	);
	await flushPromises();
	return statusLists;
}

it('packs messages into one frame, with 3 bytes of overhead each and 1 for the frame', async () => {
	local.sendMessage(182);
	local.sendMessage(182);
	await flushPromises();

	expect(local.listFrameLengths()).toEqual([371]);
});

it.each([
	[FULL_FRAME_PAYLOAD_BYTES, [512]],
	[FULL_FRAME_PAYLOAD_BYTES + 1, [512, 2]],
])('cuts a payload of %i bytes into frames of %j', async (payloadLength, expectedLengths) => {
	local.sendMessage(payloadLength);
	await flushPromises();

	expect(local.listFrameLengths()).toEqual(expectedLengths);
});

it('keeps one write outstanding', async () => {
	const writeFrame = jest
		.spyOn(local.connection, 'writeFrame')
		.mockReturnValue(new Promise(() => {}));

	await sendFullFrames(1);
	await sendFullFrames(1);

	expect(writeFrame).toHaveBeenCalledTimes(1);
});

it('stops writing when the window is full', async () => {
	await sendFullFrames(WINDOW_FRAME_COUNT + 1);

	expect(local.connection.writtenFrames).toHaveLength(WINDOW_FRAME_COUNT);
});

it('writes one more frame for each acknowledged frame', async () => {
	await sendFullFrames(2 * WINDOW_FRAME_COUNT);

	local.receiveEmptyFrame({ processedFrameCount: 3 });
	await flushPromises();

	expect(local.connection.writtenFrames).toHaveLength(WINDOW_FRAME_COUNT + 3);
});

it('lets a control message overtake waiting votes', async () => {
	const voteStatuses = (await sendFullFrames(WINDOW_FRAME_COUNT + 1)).at(-1);
	const controlStatuses = local.sendMessage(FULL_FRAME_PAYLOAD_BYTES, { priority: 'control' });

	local.receiveEmptyFrame({ processedFrameCount: 1 });
	await flushPromises();

	expect([controlStatuses, voteStatuses]).toEqual([['written'], []]);
});

it.each([
	[1, ['written']],
	[2, ['written', 'acknowledged']],
])(
	'with %i of 2 frames acknowledged, reports %j',
	async (processedFrameCount, expectedStatuses) => {
		const statuses = local.sendMessage(FULL_FRAME_PAYLOAD_BYTES + 1);
		await flushPromises();

		local.receiveEmptyFrame({ processedFrameCount });

		expect(statuses).toEqual(expectedStatuses);
	},
);

it('reports written first even if the acknowledgement overtakes the write', async () => {
	local.connection.writeFrame = async () => local.receiveEmptyFrame({ processedFrameCount: 1 });

	const [statuses] = await sendFullFrames(1);

	expect(statuses).toEqual(['written', 'acknowledged']);
});

it('drops a message that became obsolete while it waited', async () => {
	let isObsolete = false;
	await sendFullFrames(WINDOW_FRAME_COUNT);
	const statuses = local.sendMessage(1, { isObsolete: () => isObsolete });
	await flushPromises();

	isObsolete = true;
	local.receiveEmptyFrame({ processedFrameCount: 1 });
	await flushPromises();

	expect(statuses).toEqual(['dropped']);
});

it('drops a message for a group that the link does not carry', async () => {
	local.listener.getGroupChannel.mockReturnValue(undefined);

	const [statuses] = await sendFullFrames(1);

	expect(statuses).toEqual(['dropped']);
});

it('drops a message that its queue has no room for', () => {
	local.sendMessage(60_000, { priority: 'chat' });

	expect(local.sendMessage(60_000, { priority: 'chat' })).toEqual(['dropped']);
});

it('drops written, partly written and waiting messages on closing', async () => {
	const statusLists = [1, 10_000, 1].map((payloadLength) => local.sendMessage(payloadLength));
	await flushPromises();

	local.stream.close();

	expect(statusLists).toEqual([['written', 'dropped'], ['dropped'], ['dropped']]);
});

it('drops a message that is sent after closing', () => {
	local.stream.close();

	expect(local.sendMessage(1)).toEqual(['dropped']);
});

it('closes when the peer acknowledges a frame that was not sent', async () => {
	const [statuses] = await sendFullFrames(1);

	local.receiveEmptyFrame({ processedFrameCount: 2 });

	expect(statuses).toEqual(['written', 'dropped']);
});
