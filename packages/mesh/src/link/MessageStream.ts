import type { CancelTimer, Clock } from '../environment';
import type { BleConnection } from '../transport/BleAdapter';
import { CLOSE_FRAME, decodeFrameHeader, FRAME_HEADER_BYTES, MIN_FRAME_BYTES } from './frame';
import { FrameReceiver, type MessageListener } from './FrameReceiver';
import { FrameSender, type GetGroupChannel } from './FrameSender';
import type { LinkMessage } from './message';

export const HEARTBEAT_INTERVAL_MS = 5_000;
/** Applies both to receiving any frame and to receiving an outstanding acknowledgement. */
export const LINK_TIMEOUT_MS = 20_000;
/** A single frame's acknowledgement waits this long for a data frame that can carry it. */
const ACKNOWLEDGEMENT_DELAY_MS = 50;

export interface MessageStreamListener {
	getGroupChannel: GetGroupChannel;
	onMessage: MessageListener;
	/** Called once, before the unacknowledged messages are reported as dropped. */
	onClose(error?: unknown): void;
}

/** Prioritised, acknowledged messages over one connection. It closes on any loss or failure. */
export class MessageStream {
	/** `closing`: the connection stays open only for the write of `CLOSE_FRAME`. */
	state: 'open' | 'closing' | 'closed' = 'open';
	maxFrameLength: number = MIN_FRAME_BYTES;

	private readonly sender: FrameSender;
	private readonly receiver: FrameReceiver;
	private isWriting = false;
	private isEmptyFrameDue = false;
	private acknowledgedFrameCount = 0;
	private cancelAcknowledgementTimer?: CancelTimer;
	private lastWriteTimeMs: number;
	private lastReceiveTimeMs: number;
	private lastWindowProgressTimeMs: number;

	constructor(
		private readonly connection: BleConnection,
		private readonly clock: Clock,
		private readonly listener: MessageStreamListener,
	) {
		this.sender = new FrameSender(listener.getGroupChannel);
		this.receiver = new FrameReceiver(listener.onMessage);
		const nowMs = clock.getMonotonicTimeMs();
		this.lastWriteTimeMs = nowMs;
		this.lastReceiveTimeMs = nowMs;
		this.lastWindowProgressTimeMs = nowMs;
	}

	startReceiving(): void {
		this.connection.setListener({
			onFrame: (frame) => {
				try {
					this.receiveFrame(frame);
				} catch (error) {
					this.close(error);
				}
			},
			onClose: () => this.destroy(),
		});
	}

	sendMessage(message: LinkMessage): void {
		if (this.state !== 'open') {
			message.onStatus?.('dropped');
			return;
		}
		this.sender.enqueueMessage(message);
		this.requestWrite();
	}

	checkTimeouts(): void {
		const nowMs = this.clock.getMonotonicTimeMs();
		if (!this.sender.hasUnacknowledgedFrames()) this.lastWindowProgressTimeMs = nowMs;
		const idleTimeMs = nowMs - Math.min(this.lastReceiveTimeMs, this.lastWindowProgressTimeMs);
		if (this.state !== 'open') this.destroy();
		else if (idleTimeMs >= LINK_TIMEOUT_MS) this.close();
		else this.sendHeartbeatIfDue(nowMs);
	}

	/** Tells the peer before disconnecting, because an iOS peripheral cannot drop its central. */
	close(error?: unknown): void {
		if (this.state !== 'open') return;
		this.state = 'closing';
		this.cancelAcknowledgementTimer?.();
		this.listener.onClose(error);
		this.sender.dropMessages();
		this.requestWrite();
	}

	/** Disconnects without waiting for any write. */
	destroy(error?: unknown): void {
		if (this.state === 'closed') return;
		this.close(error);
		this.state = 'closed';
		this.connection.close();
	}

	private receiveFrame(frame: Uint8Array): void {
		if (this.state !== 'open') return;
		const header = decodeFrameHeader(frame);
		if (header === 'close') {
			this.destroy();
			return;
		}
		const nowMs = this.clock.getMonotonicTimeMs();
		this.lastReceiveTimeMs = nowMs;
		this.receiver.validateSequenceNumber(header.sequenceNumber);
		if (this.sender.acknowledgeFrames(header.acknowledgementNumber) > 0) {
			this.lastWindowProgressTimeMs = nowMs;
			this.requestWrite();
		}
		if (frame.length > FRAME_HEADER_BYTES) {
			this.receiver.receiveDataFrame(frame).then(
				() => this.scheduleAcknowledgement(),
				(error: unknown) => this.close(error),
			);
		}
		// An app in the background is woken for Bluetooth events, but its timers may not run.
		this.sendHeartbeatIfDue(nowMs);
	}

	private scheduleAcknowledgement(): void {
		const frameCount = this.receiver.getProcessedFrameCount() - this.acknowledgedFrameCount;
		if (this.state !== 'open' || frameCount === 0) return;
		if (frameCount > 1) {
			this.requestEmptyFrame();
			return;
		}
		this.cancelAcknowledgementTimer ??= this.clock.setTimer(ACKNOWLEDGEMENT_DELAY_MS, () =>
			this.requestEmptyFrame(),
		);
	}

	private sendHeartbeatIfDue(nowMs: number): void {
		if (nowMs - this.lastWriteTimeMs >= HEARTBEAT_INTERVAL_MS) this.requestEmptyFrame();
	}

	private requestEmptyFrame(): void {
		this.isEmptyFrameDue = true;
		this.requestWrite();
	}

	private requestWrite(): void {
		if (this.isWriting) return;
		this.isWriting = true;
		this.writeFrames().catch((error: unknown) => this.destroy(error));
	}

	private async writeFrames(): Promise<void> {
		// Messages that are sent in the same turn of the event loop share a frame.
		await Promise.resolve();
		for (let frame = this.createFrame(); frame; frame = this.createFrame()) {
			await this.connection.writeFrame(frame);
			if (frame.length > FRAME_HEADER_BYTES) this.sender.markFrameWritten();
		}
		if (this.state === 'closing') {
			await this.connection.writeFrame(CLOSE_FRAME);
			this.destroy();
		}
		this.isWriting = false;
	}

	private createFrame(): Uint8Array | undefined {
		if (this.state !== 'open') return undefined;
		const processedFrameCount = this.receiver.getProcessedFrameCount();
		const dataFrame = this.sender.createDataFrame(processedFrameCount, this.maxFrameLength);
		if (!dataFrame && !this.isEmptyFrameDue) return undefined;

		this.isEmptyFrameDue = false;
		this.acknowledgedFrameCount = processedFrameCount;
		this.cancelAcknowledgementTimer?.();
		this.cancelAcknowledgementTimer = undefined;
		this.lastWriteTimeMs = this.clock.getMonotonicTimeMs();
		return dataFrame ?? this.sender.createEmptyFrame(processedFrameCount);
	}
}
