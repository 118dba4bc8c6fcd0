import { deriveGroupKeys, KEY_BYTES, NONCE_BYTES } from '@hallvote/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import WebSocket from 'ws';

/** The relay cannot read an event, so random bytes are a valid one. */
export function createEnvelope(type: string, overrides: object = {}) {
	return {
		v: 1,
		id: randomUUID(),
		type,
		nonce: randomBytes(NONCE_BYTES).toString('base64'),
		ciphertext: randomBytes(100).toString('base64'),
		...overrides,
	};
}

/** Calls a relay as a member of a new group, with no validation on the client's side. */
export class RelayTestClient {
	token: string;
	private readonly groupId: string;

	constructor(private readonly baseUrl: string) {
		const keys = deriveGroupKeys({
			inviteKey: randomBytes(KEY_BYTES).toString('hex'),
			creatorKey: randomBytes(KEY_BYTES).toString('hex'),
			isRelayEnabled: true,
		});
		this.groupId = keys.groupId;
		this.token = keys.relayToken;
	}

	sendRequest(method: string, path: string, body?: BodyInit, headers: object = {}) {
		return fetch(`${this.baseUrl}/groups/${this.groupId}${path}`, {
			method,
			body,
			headers: { Authorization: `Bearer ${this.token}`, ...headers },
		});
	}

	/** Returns the body of the response, which holds `status` only if it is an error. */
	async postJson(path: string, body: object) {
		const headers = { 'Content-Type': 'application/json' };
		return (await this.sendRequest('POST', path, JSON.stringify(body), headers)).json();
	}

	postEvents(events: object[]) {
		return this.postJson('/events', { events });
	}

	async getPage(query = '') {
		return (await this.sendRequest('GET', `/events?${query}`)).json();
	}

	/** Opens a socket and sends `subscribe`. Stopping the relay closes it. */
	async openSubscription(types: string[], since = 0) {
		const socket = new WebSocket(`${this.baseUrl}/ws/groups/${this.groupId}`);
		const frames = on(socket, 'message');
		const closeCode = once(socket, 'close').then(([code]) => code);
		const sendMessage = (message: object) => socket.send(JSON.stringify(message));
		const readMessage = async () => JSON.parse(String((await frames.next()).value[0]));
		await once(socket, 'open');
		sendMessage({ type: 'subscribe', token: this.token, since, types });
		return { firstMessage: await readMessage(), sendMessage, readMessage, closeCode };
	}
}
