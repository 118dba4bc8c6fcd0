import * as v from 'valibot';
import {
	createReceiptFilter,
	createTypeFilter,
	type EventFilter,
	type FakeGroup,
} from './FakeGroup';
import type { FakeRelay } from './FakeRelay';
import { FakeRelayError, type Schemas } from './FakeRelayError';
import { clientMessageSchema, parseInput, parseJson } from './requestSchemas';

const SOCKET_PATH_PREFIX = '/ws/groups/';
const ERROR_CLOSE_CODE_OFFSET = 4_000;
const SERVICE_RESTART_CLOSE_CODE = 1_012;

const uploadSchema = v.object({ type: v.literal('event'), requestId: v.number() });

export interface ServerSocket {
	send(text: string): void;
	close(code: number): void;
}

/** The relay's end of one WebSocket. */
export class SocketSession {
	private group?: FakeGroup;
	private typeFilter: EventFilter = () => false;
	private watchedVoteIds: string[] = [];
	private sentEpoch: string | null = null;
	/** Keeps messages in order when `delayMs` decreases. */
	private lastOutput: Promise<unknown> = Promise.resolve();

	constructor(
		private readonly relay: FakeRelay,
		private readonly path: string,
		private readonly socket: ServerSocket,
	) {
		relay.offlineListeners.add(this.closeAsOffline);
	}

	handleFrame(text: string): void {
		let input: unknown;
		try {
			input = parseJson(text);
			this.handleMessage(parseInput(clientMessageSchema, input));
		} catch (error) {
			if (!(error instanceof FakeRelayError)) throw error;
			const requestId = this.group && v.is(uploadSchema, input) ? input.requestId : null;
			this.sendMessage({ type: 'error', requestId, error: error.body });
			if (requestId !== null) return;
			this.runAfterDelay(() => this.socket.close(ERROR_CLOSE_CODE_OFFSET + error.body.status));
		}
	}

	handleClose(): void {
		this.group?.listeners.delete(this.sendLivePage);
		this.relay.offlineListeners.delete(this.closeAsOffline);
	}

	private readonly closeAsOffline = (): void => this.socket.close(SERVICE_RESTART_CLOSE_CODE);

	private readonly sendLivePage = (page: Schemas['EventPage']): void => {
		const events = page.events.filter(this.typeFilter);
		if (events.length > 0 || page.epoch !== this.sentEpoch) this.sendPage({ ...page, events });
		this.sendReceipts(page.events, this.watchedVoteIds);
	};

	private handleMessage(message: Schemas['ClientMessage']): void {
		const { group } = this;
		if (!group) return this.startSubscription(message);
		switch (message.type) {
			case 'event': {
				this.relay.throwIfRefusing();
				const { epoch } = group.appendEvents(message.events);
				return this.sendMessage({ type: 'ack', requestId: message.requestId, epoch });
			}
			case 'watchReceipts': {
				const addedIds = message.voteIds.filter((id) => !this.watchedVoteIds.includes(id));
				this.watchedVoteIds = message.voteIds;
				return this.sendReceipts(group.events, addedIds);
			}
			case 'ping':
				return this.sendMessage({ type: 'pong' });
			case 'subscribe':
				throw new FakeRelayError('invalid_request', 'type: already subscribed');
		}
	}

	private startSubscription(message: Schemas['ClientMessage']): void {
		if (message.type !== 'subscribe') {
			throw new FakeRelayError('unauthorized', `type: expected subscribe, got ${message.type}`);
		}
		this.group = this.relay.authorizeGroup(
			this.path.replace(SOCKET_PATH_PREFIX, ''),
			message.token,
		);
		this.typeFilter = createTypeFilter(message.types);
		let page: Schemas['EventPage'] | undefined;
		do {
			page = this.group.readPage(this.typeFilter, page?.nextSince ?? message.since);
			this.sendPage(page);
		} while (page.hasMore);
		this.group.listeners.add(this.sendLivePage);
	}

	private sendPage(page: Schemas['EventPage']): void {
		this.sentEpoch = page.epoch;
		this.sendMessage({ type: 'event', ...page });
	}

	private sendReceipts(events: readonly Schemas['Envelope'][], voteIds: readonly string[]): void {
		const receipts = events.filter(createReceiptFilter(voteIds));
		if (receipts.length > 0) this.sendMessage({ type: 'receipt', events: receipts });
	}

	private sendMessage(message: Schemas['ServerMessage']): void {
		this.runAfterDelay(() => this.socket.send(JSON.stringify(message)));
	}

	private runAfterDelay(output: () => void): void {
		this.lastOutput = Promise.all([this.lastOutput, this.relay.waitForDelay()]).then(output);
	}
}
