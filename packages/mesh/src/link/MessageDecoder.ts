import { FRAME_HEADER_BYTES } from './frame';
import { allocateMessage, type InboundMessage, MESSAGE_HEADER_BYTES } from './message';

/** Reassembles messages from consecutive frames. A frame can end anywhere, even inside a header. */
export class MessageDecoder {
	private header = 0;
	private headerByteCount = 0;
	private message?: InboundMessage;
	private payloadByteCount = 0;

	/** Returns the messages that `frame` completes. */
	decodeFrame(frame: Uint8Array): InboundMessage[] {
		const completedMessages: InboundMessage[] = [];
		let offset = FRAME_HEADER_BYTES;
		while (offset < frame.length) {
			offset += this.message
				? this.readPayload(this.message.payload, frame, offset)
				: this.readHeaderByte(frame, offset);
			if (this.message?.payload.length === this.payloadByteCount) {
				completedMessages.push(this.message);
				this.resetMessage();
			}
		}
		return completedMessages;
	}

	private readHeaderByte(frame: Uint8Array, offset: number): number {
		this.header = (this.header << 8) | (frame[offset] ?? 0);
		this.headerByteCount += 1;
		if (this.headerByteCount === MESSAGE_HEADER_BYTES) this.message = allocateMessage(this.header);
		return 1;
	}

	private readPayload(payload: Uint8Array, frame: Uint8Array, offset: number): number {
		const chunk = frame.subarray(offset, offset + payload.length - this.payloadByteCount);
		payload.set(chunk, this.payloadByteCount);
		this.payloadByteCount += chunk.length;
		return chunk.length;
	}

	private resetMessage(): void {
		this.header = 0;
		this.headerByteCount = 0;
		this.message = undefined;
		this.payloadByteCount = 0;
	}
}
