import type { SendStatus } from '../transport/MeshTransport';
import {
	encodeFrameHeader,
	FRAME_HEADER_BYTES,
	getFrameDistance,
	LinkProtocolError,
	WINDOW_FRAME_COUNT,
} from './frame';
import { encodeMessage, LINK_CONTROL_CHANNEL, type LinkMessage } from './message';
import { SendQueue } from './SendQueue';

/** Returns undefined if the link does not carry the group. */
export type GetGroupChannel = (groupId: string) => number | undefined;

interface UnacknowledgedFrame {
	/** The messages whose last byte is in this frame. */
	messages: LinkMessage[];
	isWritten: boolean;
}

interface PartialMessage {
	message: LinkMessage;
	remainingBytes: Uint8Array;
}

function reportStatus(messages: readonly LinkMessage[], status: SendStatus): void {
	for (const message of messages) message.onStatus?.(status);
}

/** Packs queued messages into numbered frames within the window, and reports their status. */
export class FrameSender {
	private readonly queue = new SendQueue();
	private readonly unacknowledgedFrames: UnacknowledgedFrame[] = [];
	private partialMessage?: PartialMessage;
	private sentFrameCount = 0;

	constructor(private readonly getGroupChannel: GetGroupChannel) {}

	enqueueMessage(message: LinkMessage): void {
		if (!this.queue.enqueue(message)) message.onStatus?.('dropped');
	}

	hasUnacknowledgedFrames(): boolean {
		return this.unacknowledgedFrames.length > 0;
	}

	createEmptyFrame(processedFrameCount: number): Uint8Array {
		return Uint8Array.of(encodeFrameHeader(this.sentFrameCount, processedFrameCount));
	}

	/** Returns undefined if the window is full or no message is waiting. */
	createDataFrame(processedFrameCount: number, maxFrameLength: number): Uint8Array | undefined {
		if (this.unacknowledgedFrames.length === WINDOW_FRAME_COUNT) return undefined;
		this.partialMessage ??= this.dequeueMessage();
		if (!this.partialMessage) return undefined;

		const frame = new Uint8Array(maxFrameLength);
		frame[0] = encodeFrameHeader(this.sentFrameCount, processedFrameCount);
		const messages: LinkMessage[] = [];
		this.unacknowledgedFrames.push({ messages, isWritten: false });
		this.sentFrameCount += 1;

		let frameLength = FRAME_HEADER_BYTES;
		while (this.partialMessage) {
			const { message, remainingBytes } = this.partialMessage;
			const freeByteCount = frame.length - frameLength;
			if (remainingBytes.length > freeByteCount) {
				frame.set(remainingBytes.subarray(0, freeByteCount), frameLength);
				this.partialMessage.remainingBytes = remainingBytes.subarray(freeByteCount);
				return frame;
			}
			frame.set(remainingBytes, frameLength);
			frameLength += remainingBytes.length;
			messages.push(message);
			this.partialMessage = undefined;
			if (frameLength < frame.length) this.partialMessage = this.dequeueMessage();
		}
		return frame.subarray(0, frameLength);
	}

	/** Call it when the write of the latest data frame has resolved. */
	markFrameWritten(): void {
		const frame = this.unacknowledgedFrames[this.unacknowledgedFrames.length - 1];
		if (!frame) return;
		frame.isWritten = true;
		reportStatus(frame.messages, 'written');
	}

	/** Returns the number of frames that `acknowledgementNumber` newly acknowledges. */
	acknowledgeFrames(acknowledgementNumber: number): number {
		const unacknowledgedCount = this.unacknowledgedFrames.length;
		const acknowledgedCount = this.sentFrameCount - unacknowledgedCount;
		const frameCount = getFrameDistance(acknowledgedCount, acknowledgementNumber);
		if (frameCount > unacknowledgedCount) {
			throw new LinkProtocolError(
				`acknowledged frameCount ${frameCount} exceeds unacknowledgedCount ${unacknowledgedCount}`,
			);
		}
		for (const frame of this.unacknowledgedFrames.splice(0, frameCount)) {
			// The acknowledgement can overtake the result of the write.
			if (!frame.isWritten) reportStatus(frame.messages, 'written');
			reportStatus(frame.messages, 'acknowledged');
		}
		return frameCount;
	}

	/** Reports every unacknowledged message as dropped, in the order of sending. */
	dropMessages(): void {
		const messages = this.unacknowledgedFrames.splice(0).flatMap((frame) => frame.messages);
		if (this.partialMessage) messages.push(this.partialMessage.message);
		this.partialMessage = undefined;
		for (let message = this.queue.dequeue(); message; message = this.queue.dequeue()) {
			messages.push(message);
		}
		reportStatus(messages, 'dropped');
	}

	private dequeueMessage(): PartialMessage | undefined {
		for (let message = this.queue.dequeue(); message; message = this.queue.dequeue()) {
			const channel = this.getChannel(message);
			if (channel !== undefined) {
				return { message, remainingBytes: encodeMessage(channel, message.payload) };
			}
			message.onStatus?.('dropped');
		}
		return undefined;
	}

	/** Returns undefined if `message` must no longer be sent. */
	private getChannel(message: LinkMessage): number | undefined {
		if (message.priority === 'linkControl') return LINK_CONTROL_CHANNEL;
		return message.isObsolete?.() ? undefined : this.getGroupChannel(message.groupId);
	}
}
