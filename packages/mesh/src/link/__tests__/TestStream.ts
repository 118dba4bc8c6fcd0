import { VirtualClock } from '../../../test/VirtualClock';
import type { OutboundMessage, SendStatus } from '../../transport/MeshTransport';
import { encodeFrameHeader, MAX_FRAME_BYTES } from '../frame';
import { encodeMessage } from '../message';
import { MessageStream } from '../MessageStream';
import { FakeConnection } from './FakeConnection';

/** A `MessageStream` whose peer is played by the test. */
export class TestStream {
	readonly clock = new VirtualClock(0);
	readonly connection = new FakeConnection();
	readonly listener = {
		getGroupChannel: jest.fn(() => 1),
		onMessage: jest.fn(),
		onClose: jest.fn(),
	};
	readonly stream = new MessageStream(this.connection, this.clock, this.listener);

	constructor() {
		this.stream.maxFrameLength = MAX_FRAME_BYTES;
		this.stream.startReceiving();
	}

	/** Returns the list to which each reported status is added. */
	sendMessage(payloadLength: number, overrides: Partial<OutboundMessage> = {}) {
		const statuses: SendStatus[] = [];
		this.stream.sendMessage({
			groupId: 'group',
			priority: 'routedVote',
			payload: new Uint8Array(payloadLength),
			onStatus: (status) => statuses.push(status),
			...overrides,
		});
		return statuses;
	}

	receiveEmptyFrame({ sentFrameCount = 0, processedFrameCount = 0 } = {}) {
		this.connection.receiveFrame(
			Uint8Array.of(encodeFrameHeader(sentFrameCount, processedFrameCount)),
		);
	}

	/** The frame holds one whole message. */
	receiveDataFrame(frameIndex: number) {
		const message = encodeMessage(1, Uint8Array.of(frameIndex));
		this.connection.receiveFrame(Uint8Array.of(encodeFrameHeader(frameIndex, 0), ...message));
	}

	async checkTimeoutsAfter(durationMs: number) {
		await this.clock.advanceTime(durationMs);
		this.stream.checkTimeouts();
		await this.clock.advanceTime(0);
	}

	listFrameLengths() {
		return this.connection.writtenFrames.map((frame) => frame.length);
	}
}
