import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';
import type { GroupContext } from '../../group/GroupContext';
import type { paths } from '../api.generated';
import { RelayError } from './RelayError';
import {
	batchAckSchema,
	errorBodySchema,
	type EventPage,
	eventPageSchema,
	type WireEnvelope,
	type WireEventType,
} from './wireFormat';

/** Enough for a full page or an icon at 200 kbit/s. */
export const REQUEST_TIMEOUT_MS = 30_000;

type SendRequest = (
	signal: AbortSignal,
) => Promise<{ data?: unknown; error?: unknown; response: Response }>;

/** One group's HTTP calls. Each rejects on an error status, a malformed response or a timeout. */
export class RelayApi {
	private readonly client: Client<paths>;
	private readonly path: { groupId: string };

	constructor(
		private readonly context: GroupContext,
		private readonly closeSignal: AbortSignal,
	) {
		const { relayNetwork } = context.engine;
		this.path = { groupId: context.groupId };
		this.client = createClient<paths>({
			baseUrl: relayNetwork.baseUrl,
			fetch: (request) => relayNetwork.fetch(request),
			headers: { Authorization: `Bearer ${context.keys.relayToken}` },
		});
	}

	async getEvents(types: WireEventType[], since: number): Promise<EventPage> {
		const params = { path: this.path, query: { types, since } };
		const body = await this.runRequest((signal) =>
			this.client.GET('/groups/{groupId}/events', { params, signal }),
		);
		return v.parse(eventPageSchema, body);
	}

	/** Returns the epoch in which `events` are stored. */
	async postEvents(events: WireEnvelope[]): Promise<string> {
		const params = { path: this.path };
		const body = await this.runRequest((signal) =>
			this.client.POST('/groups/{groupId}/events', { params, body: { events }, signal }),
		);
		return v.parse(batchAckSchema, body).epoch;
	}

	async getIcon(hash: string): Promise<Uint8Array> {
		const params = { path: this.path, query: { hash } };
		const body = await this.runRequest((signal) =>
			this.client.GET('/groups/{groupId}/icon', { params, parseAs: 'arrayBuffer', signal }),
		);
		return new Uint8Array(body as ArrayBuffer);
	}

	async putIcon(hash: string, encryptedIcon: Uint8Array): Promise<void> {
		await this.runRequest((signal) =>
			this.client.PUT('/groups/{groupId}/icon', {
				params: { path: this.path, query: { hash } },
				headers: { 'Content-Type': 'application/octet-stream' },
				// OpenAPI types a binary body as a string, so the serializer supplies the bytes.
				body: '',
				bodySerializer: () => encryptedIcon,
				signal,
			}),
		);
	}

	private async runRequest(sendRequest: SendRequest): Promise<unknown> {
		if (this.closeSignal.aborted) throw new Error('closeSignal is aborted');
		// React Native has neither AbortSignal.timeout nor AbortSignal.any.
		const controller = new AbortController();
		const abortRequest = (): void => controller.abort();
		const cancelTimeout = this.context.scheduler.setTimer(REQUEST_TIMEOUT_MS, abortRequest);
		this.closeSignal.addEventListener('abort', abortRequest);
		try {
			const { data, error, response } = await sendRequest(controller.signal);
			if (response.ok) return data;
			const errorBody = v.safeParse(errorBodySchema, error);
			throw new RelayError(response.status, errorBody.success ? errorBody.output : undefined);
		} finally {
			cancelTimeout();
			this.closeSignal.removeEventListener('abort', abortRequest);
		}
	}
}
