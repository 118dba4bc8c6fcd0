import type { CancelTimer } from '@hallvote/mesh';
import * as v from 'valibot';
import type { GroupContext } from '../../group/GroupContext';
import { REQUEST_TIMEOUT_MS } from './RelayApi';
import { RelayError } from './RelayError';
import {
	type ClientMessage,
	type DataMessage,
	serverMessageSchema,
	type WireEventType,
} from './wireFormat';

/** Under the 60 s after which common proxies close an idle connection. */
export const PING_INTERVAL_MS = 25_000;
export const PONG_TIMEOUT_MS = 10_000;
/** About 25,000 votes. A WebSocket has no backpressure, so a reader further behind uses HTTP. */
export const MAX_UNREAD_TEXT_LENGTH = 8_000_000;

/** One subscription's WebSocket. Any failure closes it, and `readMessages` then rejects. */
export class RelaySocket {
	private readonly socket: WebSocket;
	private readonly unreadMessages: DataMessage[] = [];
	private unreadTextLength = 0;
	private closeReason?: Error;
	private resumeReader?: () => void;
	private cancelTimer?: CancelTimer;

	constructor(
		private readonly context: GroupContext,
		private readonly closeSignal: AbortSignal,
		filter: { types: WireEventType[]; since: number },
	) {
		const { relayNetwork } = context.engine;
		const baseUrl = relayNetwork.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '');
		this.socket = relayNetwork.createWebSocket(`${baseUrl}/ws/groups/${context.groupId}`);
		this.socket.onopen = () =>
			this.sendMessage({ type: 'subscribe', token: context.keys.relayToken, ...filter });
		this.socket.onmessage = ({ data }) => this.handleFrame(data);
		this.socket.onerror = this.close;
		this.socket.onclose = this.close;
		closeSignal.addEventListener('abort', this.close);
		this.expectMessage(REQUEST_TIMEOUT_MS);
	}

	readonly close = (): void => this.closeWithReason(new Error('The relay socket is closed'));

	sendMessage(message: ClientMessage): void {
		if (!this.closeReason) this.socket.send(JSON.stringify(message));
	}

	/** Waits for a message, and returns all that are unread. */
	async readMessages(): Promise<DataMessage[]> {
		if (this.unreadMessages.length === 0 && !this.closeReason) {
			await new Promise<void>((resolve) => (this.resumeReader = resolve));
		}
		if (this.closeReason) throw this.closeReason;
		this.unreadTextLength = 0;
		return this.unreadMessages.splice(0);
	}

	private handleFrame(text: string): void {
		if (this.closeReason) return;
		try {
			const message = v.parse(serverMessageSchema, JSON.parse(text));
			if (message.type === 'error') throw new RelayError(message.error.status, message.error);
			if (message.type !== 'pong') this.enqueueMessage(message, text.length);
			this.schedulePing();
		} catch (error) {
			// Skipping a malformed frame would let the next page move the cursor past its events.
			this.closeWithReason(error as Error);
		}
	}

	private enqueueMessage(message: DataMessage, textLength: number): void {
		this.unreadTextLength += textLength;
		if (this.unreadTextLength > MAX_UNREAD_TEXT_LENGTH) {
			throw new RangeError(
				`unreadTextLength ${this.unreadTextLength} exceeds ${MAX_UNREAD_TEXT_LENGTH}`,
			);
		}
		this.unreadMessages.push(message);
		this.resumeReader?.();
	}

	private schedulePing(): void {
		this.cancelTimer?.();
		this.cancelTimer = this.context.scheduler.setTimer(PING_INTERVAL_MS, () => {
			this.expectMessage(PONG_TIMEOUT_MS);
			this.sendMessage({ type: 'ping' });
		});
	}

	private expectMessage(timeoutMs: number): void {
		this.cancelTimer = this.context.scheduler.setTimer(timeoutMs, () =>
			this.closeWithReason(new Error(`The relay sent no message within ${timeoutMs} ms`)),
		);
	}

	private closeWithReason(reason: Error): void {
		if (this.closeReason) return;
		this.closeReason = reason;
		this.cancelTimer?.();
		this.closeSignal.removeEventListener('abort', this.close);
		this.socket.close();
		this.resumeReader?.();
	}
}
