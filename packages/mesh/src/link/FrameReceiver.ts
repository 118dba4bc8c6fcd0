import { getFrameDistance, LinkProtocolError, WINDOW_FRAME_COUNT } from './frame';
import type { InboundMessage } from './message';
import { MessageDecoder } from './MessageDecoder';

/** Must not throw. The message is processed when the returned promise, if any, resolves. */
export type MessageListener = (message: InboundMessage) => void | Promise<unknown>;

/** Checks frame numbers, delivers messages in order, and counts the frames that are processed. */
export class FrameReceiver {
	private readonly decoder = new MessageDecoder();
	/** From the oldest frame that is still being processed to the latest frame. */
	private readonly pendingFrames: { isProcessed: boolean }[] = [];
	private receivedFrameCount = 0;

	constructor(private readonly onMessage: MessageListener) {}

	getProcessedFrameCount(): number {
		return this.receivedFrameCount - this.pendingFrames.length;
	}

	validateSequenceNumber(sequenceNumber: number): void {
		const missingFrameCount = getFrameDistance(this.receivedFrameCount, sequenceNumber);
		if (missingFrameCount > 0) {
			throw new LinkProtocolError(
				`sequenceNumber ${sequenceNumber} skips ${missingFrameCount} frames`,
			);
		}
	}

	/** Throws if `frame` is invalid. Resolves when the messages that it completes are processed. */
	receiveDataFrame(frame: Uint8Array): Promise<void> {
		if (this.pendingFrames.length === WINDOW_FRAME_COUNT) {
			throw new LinkProtocolError(`peer exceeds WINDOW_FRAME_COUNT ${WINDOW_FRAME_COUNT}`);
		}
		const pendingFrame = { isProcessed: false };
		this.pendingFrames.push(pendingFrame);
		this.receivedFrameCount += 1;

		const results = this.decoder.decodeFrame(frame).map(this.onMessage);
		return Promise.all(results).then(() => {
			pendingFrame.isProcessed = true;
			while (this.pendingFrames[0]?.isProcessed) this.pendingFrames.shift();
		});
	}
}
